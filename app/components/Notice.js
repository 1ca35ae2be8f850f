import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { createStyles, useTheme } from '../theme/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';

const TONE_ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

function NoticeActions({ actions }) {
  const styles = useStyles();
  if (actions.length === 0) return null;
  return (
    <Row gap="sm" isWrapping style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} variant="outline" isCompact {...action} style={styles.action} />
      ))}
    </Row>
  );
}

/**
 * An inline message. `children` follow the text, and then a Button for each truthy item of `actions`.
 * `isPlain` leaves out the tinted box, for use inside a card.
 */
export function Notice({ tone = 'info', icon, title, message, actions = [], isPlain, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  // The other tones explain the screen, and report no result.
  useAnnouncement(tone in TONE_ICONS && [title, message].filter(Boolean).join('\n'));
  return (
    <Row
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, !isPlain && [styles.box, { backgroundColor: colors[`${tone}Fill`] }]]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'} color={tone} />
      <Stack gap="xs" isFlexible>
        {Boolean(title) && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text color={tone}>{message}</Text>}
        {children}
        <NoticeActions actions={actions.filter(Boolean)} />
      </Stack>
    </Row>
  );
}

/** Shows the message of `error`, and nothing when there is none. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="danger" message={error.message} /> : null;
}

const useStyles = createStyles(({ radii, spacing }) => ({
  notice: { alignItems: 'flex-start' },
  box: { padding: spacing.md, borderRadius: radii.tile },
  actions: { marginTop: spacing.xs },
  action: { flexShrink: 1 },
}));
