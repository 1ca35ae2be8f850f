import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSignInMutation, useSignUpMutation } from '../../api/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldList } from '../../components/FieldList.js';
import { Logo } from '../../components/Logo.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { PrivacyPolicyLink } from '../../components/PrivacyPolicyLink.js';
import { Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { setPendingAction, takePendingAction, useSessionStore } from '../../stores/sessionStore.js';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD, PROFILE_FIELDS } from './accountFields.js';

const SIGN_IN_FIELDS = [EMAIL_FIELD, CURRENT_PASSWORD_FIELD];
const SIGN_UP_FIELDS = [...PROFILE_FIELDS, EMAIL_FIELD, NEW_PASSWORD_FIELD];

/** Signs in or creates an account, then returns to the previous screen and resumes its pending action. */
export function SignInScreen({ navigation, route }) {
  const [isSignUp, setIsSignUp] = useState(route.params?.mode === 'signUp');
  const hasSessionExpired = useSessionStore((state) => state.endReason === 'expired');
  // The form library would focus errors in the order of registration, where the sign-up fields come last.
  const form = useForm({ shouldUnregister: true, shouldFocusError: false });
  const signInMutation = useSignInMutation();
  const signUpMutation = useSignUpMutation();
  const mutation = isSignUp ? signUpMutation : signInMutation;
  const fields = isSignUp ? SIGN_UP_FIELDS : SIGN_IN_FIELDS;
  const title = isSignUp ? 'Create account' : 'Sign in';

  // Leaving without signing in abandons the action.
  useEffect(() => navigation.addListener('beforeRemove', () => setPendingAction(null)), [navigation]);

  const resumePendingAction = () => {
    const pendingAction = takePendingAction();
    navigation.goBack();
    pendingAction?.();
  };
  const submitForm = form.handleSubmit(
    (values) => mutation.mutate(values, { onSuccess: resumePendingAction }),
    (errors) => form.setFocus(fields.find(({ name }) => errors[name]).name),
  );
  const toggleMode = () => {
    form.clearErrors();
    setIsSignUp(!isSignUp);
  };

  return (
    <Screen title={title}>
      <Card>
        <Row gap="lg">
          <Logo size={60} />
          <Stack gap="xxs" isFlexible>
            <Heading variant="title">{isSignUp ? 'Kit out your kitchen' : 'Welcome back'}</Heading>
            <Text color="secondary">Your orders, quotes, invoices and saved cards in one place.</Text>
          </Stack>
        </Row>
      </Card>
      {hasSessionExpired && !isSignUp && (
        <Notice message="You've been signed out. Sign in again to carry on." />
      )}
      <Card>
        <FieldList form={form} fields={fields} onSubmit={mutation.isPending ? undefined : submitForm} />
        <ErrorNotice error={mutation.error} />
        <Button label={title} isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
        {isSignUp ? (
          <PrivacyPolicyLink />
        ) : (
          <Button
            label="Forgotten your password?"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('PasswordReset')}
          />
        )}
      </Card>
      <Button
        label={isSignUp ? 'I already have an account' : 'New here? Create an account'}
        variant="text"
        onPress={toggleMode}
      />
    </Screen>
  );
}
