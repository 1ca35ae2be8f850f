import { useCompatibleProductsQuery } from '../../../api/catalogue.js';
import { Card } from '../../../components/Card.js';
import { QueryState } from '../../../components/QueryState.js';
import { ProductCard } from '../../catalogue/ProductCard.js';
import { ShowMoreButton } from './ShowMoreButton.js';

export function CompatibleProducts({ product }) {
  const query = useCompatibleProductsQuery(product);
  // Many products have none, so the card waits for the response.
  if (query.isPending || query.data?.items.length === 0) return null;
  return (
    <Card title={product.type === 'spare' ? 'Fits these models' : 'Spares for this model'}>
      <QueryState query={query}>
        {({ items }) => items.map((item) => <ProductCard key={item.id} product={item} layout="inline" />)}
      </QueryState>
      <ShowMoreButton query={query} label="Show more" />
    </Card>
  );
}
