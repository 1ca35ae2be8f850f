import { useSignOutMutation } from '../../api/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Screen } from '../../components/Screen.js';
import { useUser } from '../../stores/sessionStore.js';

export function AccountScreen({ navigation }) {
  const user = useUser();
  const signOutMutation = useSignOutMutation();
  return (
    <Screen title="Account" isTab>
      {user ? (
        <Card title={user.name}>
          <MenuRow icon="receipt-outline" label="Orders" onPress={() => navigation.navigate('Orders')} />
          <Button label="Sign out" variant="outline" onPress={() => signOutMutation.mutate()} />
        </Card>
      ) : (
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      )}
    </Screen>
  );
}
