import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { useLayout } from '../../hooks/useLayout.js';
import { listActiveFilters, NO_FILTERS } from './filters/filters.js';
import { ProductCard } from './ProductCard.js';

const MIN_TILE_WIDTH = 230;
const MIN_ROW_WIDTH = 340;
const DRAW_DISTANCE = 250;

const getItems = (list) => list.items;
const renderRow = ({ item }) => <ProductCard product={item} layout="row" />;
const renderNarrowRow = ({ item }) => <ProductCard product={item} layout="narrowRow" />;
const renderTile = ({ item }) => <ProductCard product={item} layout="tile" />;

/**
 * The products of `query`, as rows on a phone and a grid on a tablet. `empty` shows for a list that is empty without
 * `filters`. Other props go to PagedList.
 */
export function ProductList({ filters, onChangeFilters, empty, scrollResetKey, ...listProps }) {
  const { isTablet, contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  // Products beyond the screen's edge render only once this list has been scrolled.
  const [scrolledKey, setScrolledKey] = useState(null);
  const isScrolled = scrolledKey === scrollResetKey;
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
      drawDistance={isScrolled ? DRAW_DISTANCE : 0}
      onScroll={isScrolled ? undefined : () => setScrolledKey(scrollResetKey)}
      empty={!listProps.query.isPlaceholderData && (noMatches || empty)}
      {...listProps}
    />
  );
}
