import { useUpdateProfileMutation } from '../../api/account.js';
import { Text } from '../../components/Text.js';
import { useUser } from '../../stores/sessionStore.js';
import { PROFILE_FIELDS } from './accountFields.js';
import { FormScreen } from './FormScreen.js';

export function ProfileScreen() {
  const { name, company, email } = useUser();
  return (
    <FormScreen
      title="Profile"
      fields={PROFILE_FIELDS}
      defaultValues={{ name, company: company ?? '' }}
      mutation={useUpdateProfileMutation()}
      submitButton={{ label: 'Save profile' }}
      successMessage="Profile saved"
    >
      <Text color="secondary">
        You sign in as <Text variant="bodyStrong">{email}</Text>. These names go on your future invoices.
      </Text>
    </FormScreen>
  );
}
