import { listEnglishVoices } from '@hobandhatch/domain/accounts/speech.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useUpdateProfileMutation } from '../../api/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useServices } from '../../services/useServices.js';
import { showToast } from '../../stores/feedbackStore.js';
import { useUser } from '../../stores/sessionStore.js';
import { ReadAloudCard } from './ReadAloudCard.js';

const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
const SAMPLE_TEXT = 'This is how product descriptions will sound when you press Listen.';

/** Android names a voice by its identifier, such as "en-gb-x-gba-local". */
const formatVoiceName = (name, index) => (/^en[-_]/i.test(name) ? `Voice ${index + 1}` : name);

function VoiceCard({ voiceId, onChange }) {
  const { speech } = useServices();
  const { data: voices = [], isPending } = useQuery({
    queryKey: ['voices'],
    queryFn: () => speech.getVoices(),
    select: listEnglishVoices,
    networkMode: 'always',
  });
  const isVoiceMissing =
    Boolean(voiceId) && !isPending && !voices.some((voice) => voice.identifier === voiceId);
  return (
    <Card title="Voice">
      {isVoiceMissing && (
        <Notice message="Your saved voice isn't on this device, so another English voice reads here. Your other devices keep it." />
      )}
      <Stack gap="sm" role="radiogroup" aria-label="Voice">
        <RadioRow
          label="Device default"
          description="English UK"
          isSelected={!voiceId}
          onPress={() => onChange(null)}
        />
        {voices.map(({ identifier, name, language }, index) => (
          <RadioRow
            key={identifier}
            label={formatVoiceName(name, index)}
            description={language.replace(/^en[-_]?/i, 'English ').replace('GB', 'UK')}
            isSelected={identifier === voiceId}
            onPress={() => onChange(identifier)}
          />
        ))}
      </Stack>
      {isPending && <Spinner />}
    </Card>
  );
}

export function VoiceSettingsScreen({ navigation }) {
  const user = useUser();
  const mutation = useUpdateProfileMutation();
  const [changes, setChanges] = useState({});
  const settings = { ...user, ...changes };
  const hasChanges = Object.entries(changes).some(([name, value]) => value !== user[name]);
  const leaveScreen = useDiscardGuard(hasChanges);

  const saveSettings = () =>
    mutation.mutate(changes, {
      onSuccess() {
        showToast('Voice settings saved');
        leaveScreen(() => navigation.goBack());
      },
    });
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label="Save"
        requiresConnection
        isDisabled={!hasChanges}
        isBusy={mutation.isPending}
        onPress={saveSettings}
      />
    </>
  );

  return (
    <Screen title="Voice settings" footer={footer}>
      <ReadAloudCard title="Try it" text={SAMPLE_TEXT} settings={settings}>
        <Text color="secondary">
          Choose how descriptions are read aloud. Your account keeps the choice for all your devices.
        </Text>
      </ReadAloudCard>
      <Card title="Speaking speed">
        <Row gap="sm" isWrapping>
          {SPEECH_RATES.map((speechRate) => (
            <Chip
              key={speechRate}
              label={speechRate === 1 ? 'Normal' : `${speechRate}×`}
              isSelected={speechRate === settings.speechRate}
              onPress={() => setChanges({ ...changes, speechRate })}
            />
          ))}
        </Row>
      </Card>
      <VoiceCard voiceId={settings.voiceId} onChange={(voiceId) => setChanges({ ...changes, voiceId })} />
    </Screen>
  );
}
