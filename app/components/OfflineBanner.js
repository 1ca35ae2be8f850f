import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { createStyles } from '../theme/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

const MESSAGE = "You're offline. Checkout, quotes and forms need a connection.";

export function OfflineBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  useAnnouncement(!isOnline && MESSAGE);
  if (isOnline) return null;
  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <Text variant="captionStrong" color="warning">
        {MESSAGE}{' '}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    justifyContent: 'center',
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningFill,
  },
}));
