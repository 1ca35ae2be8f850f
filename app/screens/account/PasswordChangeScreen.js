import { useChangePasswordMutation } from '../../api/account.js';
import { Text } from '../../components/Text.js';
import { CURRENT_PASSWORD_FIELD, NEW_PASSWORD_FIELD } from './accountFields.js';
import { FormScreen } from './FormScreen.js';

const FIELDS = [
  { ...CURRENT_PASSWORD_FIELD, name: 'currentPassword', label: 'Current password' },
  { ...NEW_PASSWORD_FIELD, name: 'newPassword', label: 'New password' },
];

export function PasswordChangeScreen() {
  return (
    <FormScreen
      title="Change password"
      fields={FIELDS}
      mutation={useChangePasswordMutation()}
      submitButton={{ label: 'Save password' }}
      successMessage="Password changed"
    >
      <Text color="secondary">You stay signed in here. Your other devices will be signed out.</Text>
    </FormScreen>
  );
}
