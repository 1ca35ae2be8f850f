import { usePasswordResetMutation } from '../../api/account.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { EMAIL_FIELD } from './accountFields.js';
import { FormScreen } from './FormScreen.js';

const TITLE = 'Reset password';

export function PasswordResetScreen({ navigation }) {
  const mutation = usePasswordResetMutation();
  if (mutation.isSuccess) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="mail-unread-outline"
          tone="success"
          title="Check your email"
          message={`If ${mutation.variables.email} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Back to sign in', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      fields={[EMAIL_FIELD]}
      mutation={mutation}
      submitButton={{ label: 'Email me a link' }}
      onSaved={() => {}}
    >
      <Text color="secondary">Enter the email address that you sign in with.</Text>
    </FormScreen>
  );
}
