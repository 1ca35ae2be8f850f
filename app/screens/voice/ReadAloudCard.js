import { Platform } from 'react-native';
import { useProfileQuery } from '../../api/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { useReadAloud } from './useReadAloud.js';

/** A card whose Listen button reads `text` with `settings`, a `{ voiceId?, speechRate? }`. */
export function ReadAloudCard({ title, text, settings, children }) {
  // Picks up a voice or rate that another device changed.
  useProfileQuery();
  const { status, startReading, stopReading } = useReadAloud();
  const isReading = status === 'reading';
  const action = (
    <Button
      label={isReading ? 'Stop' : 'Listen'}
      icon={isReading ? 'stop-circle-outline' : 'volume-high-outline'}
      variant="tinted"
      isCompact
      onPress={isReading ? stopReading : () => startReading(text, settings)}
    />
  );
  return (
    <Card title={title} action={action}>
      {isReading && Platform.OS === 'ios' && (
        <Notice icon="volume-mute-outline" message="Can't hear anything? Turn off silent mode." />
      )}
      {status === 'failed' && (
        <Notice
          tone="warning"
          message="We couldn't read this aloud. Check that your device has an English voice installed."
        />
      )}
      {children}
    </Card>
  );
}
