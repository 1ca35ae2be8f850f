import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';

/** The status events of an order, quote, lease request or form, oldest first. `getLabel(status)` labels each. */
export function StatusTimeline({ events, getLabel }) {
  const styles = useStyles();
  return (
    <View role="list">
      {events.map(({ status, note, createdAt }, index) => {
        const isLatest = index === events.length - 1;
        return (
          <Row key={index} role="listitem" style={styles.event}>
            <View style={styles.marker}>
              <View style={[styles.dot, isLatest && styles.latestDot]} />
              {!isLatest && <View style={styles.connector} />}
            </View>
            <Stack gap="xxs" isFlexible style={!isLatest && styles.spaced}>
              <Text variant="bodyStrong">{getLabel(status)}</Text>
              <Text variant="caption" color="secondary">
                {formatDateTime(createdAt)}
              </Text>
              {Boolean(note) && <Text>{note}</Text>}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  event: { alignItems: 'stretch' },
  marker: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  latestDot: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md },
}));
