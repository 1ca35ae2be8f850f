import { PagedList } from '../../components/PagedList.js';
import { useLayout } from '../../hooks/useLayout.js';
import { COMPARE_TRAY_CLEARANCE, CompareTray } from '../compare/CompareTray.js';
import { ProductCard } from './ProductCard.js';

const MIN_TILE_WIDTH = 230;

const getItems = (list) => list.items;
const renderRow = ({ item }) => <ProductCard product={item} layout="row" />;
const renderTile = ({ item }) => <ProductCard product={item} layout="tile" />;

/** The products of `query`, as rows on a phone and a grid on a tablet. Other props go to PagedList. */
export function ProductList({ isTab, ...listProps }) {
  const { isTablet, contentWidth } = useLayout();
  return (
    <>
      <PagedList
        getItems={getItems}
        renderItem={isTablet ? renderTile : renderRow}
        columnCount={isTablet ? Math.floor(contentWidth / MIN_TILE_WIDTH) : 1}
        bottomClearance={COMPARE_TRAY_CLEARANCE}
        {...listProps}
      />
      <CompareTray isTab={isTab} />
    </>
  );
}
