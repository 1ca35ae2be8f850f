import { ACCOUNT_DELETION_EFFECTS } from '@hobandhatch/domain/accounts/accountSettings.js';
import { useDeleteAccountMutation } from '../../api/account.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { endSession } from '../../stores/sessionStore.js';
import { CURRENT_PASSWORD_FIELD } from './accountFields.js';
import { FormScreen } from './FormScreen.js';

const FIELDS = [{ ...CURRENT_PASSWORD_FIELD, hint: "To confirm that it's you." }];

function leaveDeletedAccount() {
  navigateToTab('Home');
  endSession('signedOut');
}

export function DeleteAccountScreen() {
  return (
    <FormScreen
      title="Delete account"
      fields={FIELDS}
      mutation={useDeleteAccountMutation()}
      submitButton={{ label: 'Delete my account', variant: 'danger' }}
      successMessage="Your account has been deleted"
      onSaved={leaveDeletedAccount}
    >
      <Notice tone="warning" title="This can't be undone" />
      {ACCOUNT_DELETION_EFFECTS.map((effect) => (
        <Text key={effect} color="secondary">
          {effect}
        </Text>
      ))}
    </FormScreen>
  );
}
