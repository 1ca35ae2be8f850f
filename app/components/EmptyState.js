import { createStyles } from '../theme/theme.js';
import { Button } from './Button.js';
import { IconDisc } from './Icon.js';
import { Stack } from './Stack.js';
import { Heading, Text } from './Text.js';

/** Explains why there is nothing to show. `action`, the props of a Button, is what to do next. */
export function EmptyState({ icon, tone, title, message, action }) {
  const styles = useStyles();
  return (
    <Stack style={styles.container}>
      <IconDisc name={icon} tone={tone} size={76} />
      <Heading isCentered>{title}</Heading>
      {Boolean(message) && (
        <Text color="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  message: { maxWidth: 360 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
}));
