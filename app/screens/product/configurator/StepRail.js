import { memo, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { createStyles } from '../../../theme/theme.js';

const MARKER_SIZE = 26;
const STEP_WIDTHS = { min: 64, max: 180 };
const MAX_FONT_SCALE = 1.2;
const STATUSES = {
  current: { color: 'onPrimary', titleColor: 'primary', description: 'current' },
  complete: { color: 'primary', titleColor: 'secondary', description: 'done', icon: 'checkmark' },
  incomplete: { color: 'warning', titleColor: 'warning', description: 'needs attention', icon: 'alert' },
  upcoming: { color: 'secondary', titleColor: 'secondary', description: 'to do' },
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

/** `trackBefore` and `trackAfter` name the style of the track on each side of the marker. */
const RailStep = memo(({ ref, index, title, status, trackBefore, trackAfter, onOpenStep }) => {
  const styles = useStyles();
  const { titleColor, description } = STATUSES[status];
  return (
    <Touchable
      ref={ref}
      aria-label={`Step ${index + 1}, ${title}, ${description}`}
      onPress={() => onOpenStep(index)}
      style={styles.step}
    >
      <View style={styles.markerRow}>
        <View style={styles[trackBefore]} />
        <StepMarker status={status} stepNumber={index + 1} />
        <View style={styles[trackAfter]} />
      </View>
      <Text
        variant={status === 'current' ? 'captionStrong' : 'caption'}
        color={titleColor}
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
});

/** Progress through `steps`, each `{ title, status }`. Any step can be opened, and the current one stays in view. */
export const StepRail = memoizeByValue(({ steps, onOpenStep }) => {
  const styles = useStyles();
  const { gutter, contentWidth } = useLayout();
  const scrollRef = useRef(null);
  const currentStepRef = useRef(null);
  const [railWidth, setRailWidth] = useState(0);
  const currentIndex = steps.findIndex((step) => step.status === 'current');
  useEffect(() => {
    if (railWidth === 0) return;
    currentStepRef.current.measureLayout(scrollRef.current.getInnerViewRef(), (left, top, width) =>
      scrollRef.current?.scrollTo({ x: Math.max(0, left + (width - contentWidth) / 2 - gutter) }),
    );
  }, [currentIndex, railWidth, contentWidth, gutter]);

  const getTrackStyleName = (toIndex) => {
    if (toIndex === 0 || toIndex === steps.length) return 'hiddenTrack';
    return toIndex <= currentIndex ? 'passedTrack' : 'track';
  };
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setRailWidth(width)}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={styles.rail}
    >
      {steps.map(({ title, status }, index) => (
        <RailStep
          key={index}
          ref={index === currentIndex ? currentStepRef : undefined}
          index={index}
          title={title}
          status={status}
          trackBefore={getTrackStyleName(index)}
          trackAfter={getTrackStyleName(index + 1)}
          onOpenStep={onOpenStep}
        />
      ))}
    </ScrollView>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  rail: { flexGrow: 1, paddingHorizontal: spacing.sm },
  step: { flexGrow: 1, minWidth: STEP_WIDTHS.min, gap: spacing.xxs },
  title: { alignSelf: 'center', maxWidth: STEP_WIDTHS.max, paddingHorizontal: spacing.sm },
  markerRow: { flexDirection: 'row', alignItems: 'center' },
  hiddenTrack: { flexGrow: 1 },
  track: { flexGrow: 1, height: 2, backgroundColor: colors.border },
  passedTrack: { flexGrow: 1, height: 2, backgroundColor: colors.primary },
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
