import { accountRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button.js';
import { PasswordField } from '../../../components/PasswordField.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetTextInput } from '../../../components/SheetTextInput.js';
import { Text } from '../../../components/Text.js';
import { useReauthenticateMutation } from '../../../purchase/usePasswordRequest.js';
import { useUser } from '../../../stores/sessionStore.js';

/** Responds to the `passwordRequest` of `usePurchase`. */
export function PasswordSheet({ message, respond }) {
  const navigation = useNavigation();
  const email = useUser()?.email;
  const { control, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });
  const mutation = useReauthenticateMutation();
  const submitForm = handleSubmit(({ password }) =>
    mutation.mutate(password, {
      onSuccess: () => respond(true),
      onError: (error) => setError('password', { message: error.message }, { shouldFocus: true }),
    }),
  );
  const openPasswordReset = () => {
    respond(false);
    navigation.navigate('PasswordReset');
  };
  return (
    <Sheet isOpen title="Confirm that it's you" onClose={() => respond(false)}>
      <Text color="secondary">{`${message} We won't ask for repeat orders.`}</Text>
      <PasswordField
        control={control}
        name="password"
        rule={accountRules.currentPassword}
        label="Password"
        hint={`For ${email}`}
        autoComplete="current-password"
        enterKeyHint="go"
        Input={SheetTextInput}
        onSubmitEditing={submitForm}
      />
      <Button
        label="Confirm order"
        icon="lock-closed-outline"
        isBusy={mutation.isPending}
        requiresConnection
        onPress={submitForm}
      />
      <Button label="Forgotten your password?" variant="text" isCompact onPress={openPasswordReset} />
    </Sheet>
  );
}
