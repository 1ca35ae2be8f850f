import { isOrderEligibleForForms } from '@hobandhatch/domain/serviceFormWindows.js';
import { useNavigation } from '@react-navigation/native';
import { useFormWindowsQuery } from '../../api/serviceForms.js';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryState } from '../../components/QueryState.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { FORM_KINDS } from './formKinds.js';

function FormAction({ orderId, formWindow: { kind, isOpen, message } }) {
  const navigation = useNavigation();
  const { icon, actionLabel } = FORM_KINDS[kind];
  if (isOpen) {
    const openForm = () => navigation.navigate('ServiceFormNew', { orderId, kind });
    return <MenuRow icon={icon} label={actionLabel} description={message} onPress={openForm} />;
  }
  return (
    <Row accessible>
      <IconDisc name="lock-closed-outline" tone="secondary" size={40} />
      <Stack gap="xxs" isFlexible>
        <Text variant="bodyStrong" color="secondary">
          {actionLabel}
        </Text>
        <Text variant="caption" color="secondary">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

function FormActionsCard({ order }) {
  return (
    <Card title="Returns and claims">
      <QueryState query={useFormWindowsQuery(order)} offlineTitle="Forms need a connection">
        {(formWindows) =>
          formWindows.map((formWindow) => (
            <FormAction key={formWindow.kind} orderId={order.id} formWindow={formWindow} />
          ))
        }
      </QueryState>
    </Card>
  );
}

/** Starts a return or claim for `order`, or says why one is closed. Absent for a pending or cancelled order. */
export function ServiceFormActions({ order }) {
  return isOrderEligibleForForms(order) ? <FormActionsCard order={order} /> : null;
}
