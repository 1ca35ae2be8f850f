import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { sizes } from '../../theme/metrics.js';
import { createStyles } from '../../theme/theme.js';

const MARKER_SIZE = 28;
const STATUSES = {
  current: { color: 'onPrimary', description: 'current' },
  complete: { color: 'primary', description: 'done', icon: 'checkmark' },
  incomplete: { color: 'warning', description: 'needs attention', icon: 'alert' },
  upcoming: { color: 'secondary', description: 'to do' },
};

/** Progress through `steps`, each `{ title, status }`. Any step can be opened, and the current one stays in view. */
export function StepRail({ steps, onOpenStep }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);
  const currentIndex = steps.findIndex((step) => step.status === 'current');
  useEffect(() => {
    if (width > 0)
      scrollRef.current.scrollTo({ x: Math.max(0, (currentIndex + 0.5) * sizes.touchTarget - width / 2) });
  }, [currentIndex, width]);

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
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={styles.rail}
    >
      {steps.map(({ title, status }, index) => {
        const { icon, color, description } = STATUSES[status];
        return (
          <Touchable
            key={index}
            aria-label={`Step ${index + 1}, ${title}, ${description}`}
            onPress={() => onOpenStep(index)}
            style={styles.step}
          >
            {renderTrack(index)}
            <View style={[styles.marker, styles[status]]}>
              {icon ? (
                <Icon name={icon} size={16} color={color} />
              ) : (
                <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
                  {index + 1}
                </Text>
              )}
            </View>
            {renderTrack(index + 1)}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  rail: { flexGrow: 1 },
  step: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  track: { flexGrow: 1, height: 2, backgroundColor: colors.border },
  passedTrack: { backgroundColor: colors.primary },
  hiddenTrack: { backgroundColor: colors.transparent },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  complete: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
  incomplete: { borderColor: colors.warning, backgroundColor: colors.warningFill },
  upcoming: { borderColor: colors.border, backgroundColor: colors.surface },
}));
