import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { View } from 'react-native';
import { useSearchQuery } from '../../api/catalogue.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';

const TYPE_LABELS = { product: 'Products', spare: 'Spares' };
const TITLE_WIDTH = 140;
const MAX_WIDTH = 194;

/** Chooses products or spares, beside the screen's title. While `isSearching`, it has the counts of `request`. */
export function TypeToggle({ request, type, isSearching, onChange }) {
  const styles = useStyles();
  const { contentWidth } = useLayout();
  const { data } = useSearchQuery(request, { enabled: isSearching });
  const typeCounts = isSearching && data?.typeCounts;
  return (
    <View style={[styles.track, { maxWidth: Math.min(MAX_WIDTH, contentWidth - TITLE_WIDTH) }]}>
      {Object.entries(TYPE_LABELS).map(([value, label]) => (
        <Touchable
          key={value}
          aria-pressed={value === type}
          accessibilityState={{ selected: value === type }}
          onPress={() => onChange(value)}
          style={[styles.segment, value === type && styles.selected]}
        >
          <Text
            variant="captionStrong"
            color={value === type ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.2}
            isCentered
          >
            {typeCounts ? `${label} (${formatCount(typeCounts[value])})` : label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.primary },
}));
