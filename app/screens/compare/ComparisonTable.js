import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../components/IconButton.js';
import { LiveText } from '../../components/LiveText.js';
import { Row } from '../../components/Stack.js';
import { COMPARE_LIMITS } from '../../stores/compareStore.js';
import { sizes } from '../../theme/metrics.js';
import { createStyles } from '../../theme/theme.js';
import { BuyRow, COLUMN_GAP, ComparisonRow, ImageRow, NameRow, PinnedView } from './ComparisonRows.js';

const MIN_COLUMN_WIDTH = 170;

/** Sizes the columns so that a whole number of them fills the screen. */
function useColumnLayout(columnCount) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const viewportWidth = Math.min(width - insets.left - insets.right, sizes.wideContent);
  const fittingCount = Math.floor(viewportWidth / (MIN_COLUMN_WIDTH * fontScale));
  const visibleCount = Math.min(columnCount, Math.max(COMPARE_LIMITS.min, fittingCount));
  return { viewportWidth, visibleCount, columnWidth: (viewportWidth - COLUMN_GAP) / visibleCount };
}

function ColumnPager({ firstIndex, visibleCount, columnCount, onChange }) {
  const endIndex = firstIndex + visibleCount;
  return (
    <Row isSpread style={useStyles().pager}>
      <IconButton
        icon="arrow-back"
        label="Previous product"
        color="primary"
        isPlain
        isDisabled={firstIndex === 0}
        onPress={() => onChange(firstIndex - 1)}
      />
      <LiveText variant="captionStrong" color="secondary">
        {`Products ${firstIndex + 1}–${endIndex} of ${columnCount}`}
      </LiveText>
      <IconButton
        icon="arrow-forward"
        label="Next product"
        color="primary"
        isPlain
        isDisabled={endIndex === columnCount}
        onPress={() => onChange(firstIndex + 1)}
      />
    </Row>
  );
}

/**
 * Shows `columns` side by side, for a Screen that is not scrollable. The names and the buy buttons stay in view while
 * the `rows` scroll, and the rows' labels while the columns do. `footer` follows the rows.
 */
export function ComparisonTable({ columns, rows, footer }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { viewportWidth, visibleCount, columnWidth } = useColumnLayout(columns.length);
  const hiddenCount = columns.length - visibleCount;
  const scrollRef = useRef(null);
  const [firstIndex, setFirstIndex] = useState(0);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
    scheduleOnRN(setFirstIndex, Math.max(0, Math.round(contentOffset.x / columnWidth)));
  });
  return (
    <>
      {hiddenCount > 0 && (
        <ColumnPager
          firstIndex={Math.min(firstIndex, hiddenCount)}
          visibleCount={visibleCount}
          columnCount={columns.length}
          onChange={(index) => scrollRef.current.scrollTo({ x: index * columnWidth })}
        />
      )}
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={columnWidth}
        decelerationRate="fast"
        bounces={false}
        onScroll={trackScroll}
        style={styles.viewport}
      >
        <View
          role="table"
          aria-label="Comparison"
          style={{ width: columns.length * columnWidth + COLUMN_GAP }}
        >
          <NameRow columns={columns} />
          <ScrollView
            role="rowgroup"
            nestedScrollEnabled
            showsVerticalScrollIndicator={false}
            style={styles.rows}
          >
            <ImageRow columns={columns} />
            {rows.map((row, index) => (
              <ComparisonRow
                key={`${index} ${row.label}`}
                row={row}
                columns={columns}
                scrollOffset={scrollOffset}
              />
            ))}
            {footer && (
              <PinnedView
                role="row"
                scrollOffset={scrollOffset}
                style={[styles.footer, { width: viewportWidth }]}
              >
                <View role="cell">{footer}</View>
              </PinnedView>
            )}
          </ScrollView>
          <BuyRow columns={columns} bottomInset={insets.bottom} />
        </View>
      </Animated.ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  pager: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
  viewport: { flex: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  rows: { flex: 1 },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
