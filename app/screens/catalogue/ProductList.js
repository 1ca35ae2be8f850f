import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { useLayout } from '../../hooks/useLayout.js';
import { listActiveFilters, NO_FILTERS } from './filters/filters.js';
import { ProductCard } from './ProductCard.js';

const MIN_TILE_WIDTH = 230;
const MIN_ROW_WIDTH = 340;
const MAX_DRAW_DISTANCE = 250;
// FlashList draws twice the distance, so a step adds less than half a row.
const DRAW_DISTANCE_STEP = 25;

const getItems = (list) => list.items;
const renderRow = ({ item }) => <ProductCard product={item} layout="row" />;
const renderNarrowRow = ({ item }) => <ProductCard product={item} layout="narrowRow" />;
const renderTile = ({ item }) => <ProductCard product={item} layout="tile" />;

/** Returns FlashList props that draw nothing beyond the screen's edge at first, and a step more on each scroll event. */
function useGrowingDrawDistance(resetKey) {
  const [state, setState] = useState({ resetKey, drawDistance: 0 });
  const drawDistance = state.resetKey === resetKey ? state.drawDistance : 0;
  const increaseDistance = () => setState({ resetKey, drawDistance: drawDistance + DRAW_DISTANCE_STEP });
  return { drawDistance, onScroll: drawDistance < MAX_DRAW_DISTANCE ? increaseDistance : undefined };
}

/**
 * The products of `query`, as rows on a phone and a grid on a tablet. `empty` shows for a list that is empty without
 * `filters`. Other props go to PagedList.
 */
export function ProductList({ filters, onChangeFilters, empty, scrollResetKey, ...listProps }) {
  const { isTablet, contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const drawDistanceProps = useGrowingDrawDistance(scrollResetKey);
  const noMatches = listActiveFilters(filters).length > 0 && (
    <EmptyState
      icon="funnel-outline"
      title="No products match"
      message="Remove a filter, or allow a larger size or price."
      action={{ label: 'Clear filters', onPress: () => onChangeFilters(NO_FILTERS) }}
    />
  );
  const renderPhoneRow = contentWidth < MIN_ROW_WIDTH * fontScale ? renderNarrowRow : renderRow;
  const tileCount = Math.max(2, Math.floor(contentWidth / (MIN_TILE_WIDTH * fontScale)));
  return (
    <PagedList
      getItems={getItems}
      renderItem={isTablet ? renderTile : renderPhoneRow}
      columnCount={isTablet ? tileCount : 1}
      isFlush={!isTablet}
      scrollResetKey={scrollResetKey}
      {...drawDistanceProps}
      empty={!listProps.query.isPlaceholderData && (noMatches || empty)}
      {...listProps}
    />
  );
}
