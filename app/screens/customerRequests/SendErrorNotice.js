import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';

/** Shows why a request was not sent. If an earlier attempt did arrive, it leads to the screen `listName`. */
export function SendErrorNotice({ error, listName }) {
  const navigation = useNavigation();
  if (error?.code !== 'idempotency_key_reused') return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="warning"
      message="Your earlier attempt reached us, without the changes you have made since."
    >
      <Button
        label="See what we received"
        variant="outline"
        isCompact
        onPress={() => navigation.navigate(listName)}
      />
    </Notice>
  );
}
