import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';

/** Shows why a request was not sent. If an earlier attempt did arrive, it leads to the screen `listName`. */
function SendErrorNotice({ error, listName }) {
  const navigation = useNavigation();
  if (error?.code !== 'idempotency_key_reused') return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="warning"
      message="Your earlier attempt reached us, without the changes you have made since."
      actions={[{ label: 'See what we received', onPress: () => navigation.navigate(listName) }]}
    />
  );
}

/** The button that sends a request through `mutation`. Above it is a `problem`, or else a `caption`. */
export function SendFooter({ label, mutation, listName, problem, caption, isDisabled, onSend }) {
  // It stays busy while the next screen slides in, when a second tap would send a second request.
  const isSending = mutation.isPending || mutation.isSuccess;
  return (
    <>
      <SendErrorNotice error={mutation.error} listName={listName} />
      {Boolean(problem || caption) && (
        <Text variant="caption" color={problem ? 'danger' : 'secondary'} isCentered>
          {problem || caption}
        </Text>
      )}
      <Button
        label={label}
        isBusy={isSending}
        isDisabled={isDisabled && !isSending}
        requiresConnection
        onPress={onSend}
      />
    </>
  );
}
