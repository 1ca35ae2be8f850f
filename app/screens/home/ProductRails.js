import { useNavigation } from '@react-navigation/native';
import { useShortListQuery } from '../../api/catalogue.js';
import { Section } from '../../components/Section.js';
import { ProductCard } from '../catalogue/ProductCard.js';
import { Rail } from './Rail.js';

const TILE_STYLE = { width: 228, flexGrow: 0 };
// The default order weighs a rating by its number of reviews.
const STOCKED_PRODUCTS = { type: 'product', inStock: true, counts: false };

const renderTile = (product) => (
  <ProductCard key={product.id} product={product} layout="tile" style={TILE_STYLE} />
);

function ProductRail({ products = [], ...sectionProps }) {
  if (products.length === 0) return null;
  return (
    <Section {...sectionProps}>
      <Rail items={products} itemWidth={TILE_STYLE.width} renderItem={renderTile} />
    </Section>
  );
}

export function SaleRail() {
  const navigation = useNavigation();
  const { data } = useShortListQuery({ ...STOCKED_PRODUCTS, onSale: true });
  return (
    <ProductRail
      title="On sale"
      link={{ label: 'See all', 'aria-label': 'See all on sale', onPress: () => navigation.navigate('Sale') }}
      // A cached list can hold sales that have ended.
      products={data?.items.filter((product) => product.isOnSale)}
    />
  );
}

/** A shop without reviews shows what it has in stock. */
export function TopRatedRail() {
  const products = useShortListQuery(STOCKED_PRODUCTS).data?.items ?? [];
  const ratedProducts = products.filter((product) => product.ratingCount > 0);
  if (ratedProducts.length === 0) return <ProductRail title="In stock now" products={products} />;
  return <ProductRail title="Top rated" products={ratedProducts} />;
}
