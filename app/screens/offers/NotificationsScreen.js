import { useUpdateProfileMutation } from '../../api/account.js';
import { usePushPermissionMutation, usePushRegistrationQuery } from '../../api/pushDevice.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { MenuRow } from '../../components/MenuRow.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useUser } from '../../stores/sessionStore.js';

function DeviceStatus({ onRequestPermission }) {
  const { data: hasPermission, isFetching, isError } = usePushRegistrationQuery();
  if (hasPermission) return <Notice tone="success" message="This device will get our offers." />;
  if (isFetching) return null;
  return (
    <>
      <Notice
        tone="warning"
        title={isError ? "We couldn't set up this device" : 'Notifications are off on this device'}
        message="Allow them for Hob & Hatch here or in your device's settings. Every offer still arrives in your offers inbox."
      />
      <Button label="Allow notifications" variant="tinted" requiresConnection onPress={onRequestPermission} />
    </>
  );
}

export function NotificationsScreen({ navigation }) {
  const { pushOptIn } = useUser();
  const isOnline = useIsOnline();
  const profileMutation = useUpdateProfileMutation();
  const permissionMutation = usePushPermissionMutation();
  const requestPermission = () => permissionMutation.mutate();
  const saveOptIn = (isOptedIn) =>
    profileMutation.mutate(
      { pushOptIn: isOptedIn },
      { onSuccess: isOptedIn ? requestPermission : undefined },
    );

  return (
    <Screen title="Notifications">
      <Card title="Sales and offers">
        <Checkbox
          label="Send me push notifications about sales and offers"
          description="These are marketing messages from Hob & Hatch. You can turn them off here at any time."
          isChecked={profileMutation.isPending ? profileMutation.variables.pushOptIn : pushOptIn}
          isDisabled={!isOnline || profileMutation.isPending}
          onChange={saveOptIn}
        />
        <ErrorNotice error={profileMutation.error} />
        {pushOptIn && isOnline && !permissionMutation.isPending && (
          <DeviceStatus onRequestPermission={() => permissionMutation.mutate({ shouldOpenSettings: true })} />
        )}
      </Card>
      <Card>
        <MenuRow
          icon="pricetags-outline"
          label="Offers inbox"
          description="Always open, with or without notifications"
          onPress={() => navigation.navigate('Offers', undefined, { pop: true })}
        />
      </Card>
    </Screen>
  );
}
