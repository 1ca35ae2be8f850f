import { useProductQuery } from '../../api/catalogue.js';
import { ItemQueryScreen } from './item/ItemQueryScreen.js';
import { ProductPage } from './ProductPage.js';

export function ProductScreen({ route }) {
  const query = useProductQuery(route.params.productId);
  return (
    <ItemQueryScreen query={query}>
      {(product) => (
        <ProductPage key={product.id} product={product} isPlaceholder={query.isPlaceholderData} />
      )}
    </ItemQueryScreen>
  );
}
