import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { STATUS_ICONS } from './statusWording.js';

const MARKER_SIZE = 36;

function listSteps({ paymentMethod, depot }) {
  return [
    PAYMENT_METHODS[paymentMethod].isOnline
      ? { status: 'paid', label: 'Paid' }
      : { status: 'pending', label: 'Placed' },
    { status: 'processing', label: 'Preparing' },
    depot ? { status: 'readyToCollect', label: 'Ready' } : { status: 'dispatched', label: 'Sent' },
    { status: 'completed', label: depot ? 'Collected' : 'Delivered' },
  ];
}

export function StatusRail({ order }) {
  const styles = useStyles();
  const steps = listSteps(order);
  const currentIndex = steps.findIndex((step) => step.status === order.status);
  const stepPercent = 100 / steps.length;
  const getTrackBounds = (endIndex) => ({
    left: `${stepPercent / 2}%`,
    width: `${Math.max(endIndex, 0) * stepPercent}%`,
  });
  return (
    <View
      accessible
      role="img"
      aria-label={`Order progress: ${currentIndex + 1} of ${steps.length} steps`}
      style={styles.rail}
    >
      <View style={[styles.track, getTrackBounds(steps.length - 1)]} />
      <View style={[styles.track, styles.reached, getTrackBounds(currentIndex)]} />
      {steps.map(({ status, label }, index) => {
        const isReached = index <= currentIndex;
        return (
          <Stack key={status} gap="xs" isFlexible style={styles.step}>
            <View style={[styles.marker, isReached && styles.reached]}>
              <Icon name={STATUS_ICONS[status]} size={18} color={isReached ? 'onPrimary' : 'secondary'} />
            </View>
            <Text
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              color={isReached ? 'primary' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCentered
              style={styles.label}
            >
              {label}
            </Text>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  rail: { flexDirection: 'row', marginTop: spacing.xs, marginHorizontal: -spacing.sm },
  track: { position: 'absolute', top: MARKER_SIZE / 2 - 1, height: 2, backgroundColor: colors.border },
  step: { alignItems: 'center' },
  // Long and short labels alternate, so each may overlap its neighbours' columns.
  label: { minWidth: '115%' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.secondaryFill,
  },
  reached: { backgroundColor: colors.primary },
}));
