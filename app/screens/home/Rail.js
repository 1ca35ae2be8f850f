import { useDeferredValue } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { spacing } from '../../theme/metrics.js';

/**
 * A line of cards, each `itemWidth` wide, that scrolls sideways through the gutters and snaps to a card.
 * The cards beyond the screen's edge render after the first frame.
 */
export function Rail({ items, itemWidth, renderItem }) {
  const { gutter, contentWidth } = useLayout();
  const interval = itemWidth + spacing.md;
  const renderedCount = useDeferredValue(Infinity, Math.ceil((contentWidth + gutter) / interval));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={interval}
      decelerationRate="fast"
      style={{ flexGrow: 0, marginHorizontal: -gutter, marginBottom: -spacing.lg }}
      contentContainerStyle={{ gap: spacing.md, paddingHorizontal: gutter, paddingBottom: spacing.lg }}
    >
      {items.slice(0, renderedCount).map(renderItem)}
    </ScrollView>
  );
}
