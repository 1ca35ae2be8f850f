import { useFeedbackStore } from '../stores/feedbackStore.js';
import { createStyles } from '../theme/theme.js';
import { Button } from './Button.js';
import { IconDisc } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Stack } from './Stack.js';
import { Heading, Text } from './Text.js';

/** Renders the prompt that `showPrompt` opened. */
export function PromptHost() {
  const styles = useStyles();
  const prompt = useFeedbackStore((state) => state.prompt);
  if (!prompt) return null;
  const {
    id,
    icon = 'help-outline',
    tone,
    title,
    message,
    confirmLabel = 'OK',
    cancelLabel,
    respond,
  } = prompt;
  return (
    <Sheet key={id} isOpen label={title} onClose={() => respond(false)}>
      <Stack style={styles.summary}>
        <IconDisc name={icon} tone={tone} size={64} />
        <Heading variant="title" isCentered>
          {title}
        </Heading>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </Stack>
      <Button
        label={confirmLabel}
        variant={tone === 'danger' && cancelLabel ? 'danger' : 'primary'}
        onPress={() => respond(true)}
      />
      {cancelLabel && <Button label={cancelLabel} variant="text" onPress={() => respond(false)} />}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({ summary: { alignItems: 'center', padding: spacing.sm } }));
