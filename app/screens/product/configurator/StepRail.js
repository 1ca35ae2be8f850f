import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { sizes } from '../../../theme/metrics.js';
import { createStyles } from '../../../theme/theme.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';

const MARKER_SIZE = 28;
const TITLED_STEP_WIDTH = 92;
const MAX_FONT_SCALE = 1.2;
const STATUSES = {
  current: { color: 'onPrimary', description: 'current' },
  complete: { color: 'primary', description: 'done', icon: 'checkmark' },
  incomplete: { color: 'warning', description: 'needs attention', icon: 'alert' },
  upcoming: { color: 'secondary', description: 'to do' },
};

function StepMarker({ status, stepNumber }) {
  const styles = useStyles();
  const { icon, color } = STATUSES[status];
  return (
    <View style={[styles.marker, styles[status]]}>
      {icon ? (
        <Icon name={icon} size={16} color={color} />
      ) : (
        <Text
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.number}
        >
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

function StepTitle({ title, isCurrent }) {
  return (
    <Text
      variant={isCurrent ? 'captionStrong' : 'caption'}
      color={isCurrent ? 'primary' : 'secondary'}
      isCentered
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {title}
    </Text>
  );
}

/** Progress through `steps`, each `{ title, status }`. Any step can be opened, and the current one stays in view. */
export const StepRail = memoizeByValue(({ steps, onOpenStep }) => {
  const styles = useStyles();
  const { isTablet, gutter, contentWidth } = useLayout();
  const scrollRef = useRef(null);
  const [railWidth, setRailWidth] = useState(0);
  const stepWidth = Math.max(isTablet ? TITLED_STEP_WIDTH : sizes.touchTarget, contentWidth / steps.length);
  const currentIndex = steps.findIndex((step) => step.status === 'current');
  const scrollOffset = Math.max(0, (currentIndex + 0.5) * stepWidth - contentWidth / 2);
  useEffect(() => {
    if (railWidth > 0) scrollRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset, railWidth]);

  const renderTrack = (toIndex) => (
    <View
      style={[
        styles.track,
        toIndex <= currentIndex && styles.passedTrack,
        (toIndex === 0 || toIndex === steps.length) && styles.hiddenTrack,
      ]}
    />
  );
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setRailWidth(width)}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {steps.map(({ title, status }, index) => (
        <Touchable
          key={index}
          aria-label={`Step ${index + 1}, ${title}, ${STATUSES[status].description}`}
          onPress={() => onOpenStep(index)}
          style={{ width: stepWidth }}
        >
          <View style={styles.markerRow}>
            {renderTrack(index)}
            <StepMarker status={status} stepNumber={index + 1} />
            {renderTrack(index + 1)}
          </View>
          {isTablet && <StepTitle title={title} isCurrent={index === currentIndex} />}
        </Touchable>
      ))}
    </ScrollView>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  markerRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  track: { flexGrow: 1, height: 2, backgroundColor: colors.border },
  passedTrack: { backgroundColor: colors.primary },
  hiddenTrack: { backgroundColor: colors.transparent },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  number: { flexShrink: 0 },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  complete: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  incomplete: { borderColor: colors.warning, backgroundColor: colors.warningFill },
  upcoming: { borderColor: colors.border, backgroundColor: colors.surface },
}));
