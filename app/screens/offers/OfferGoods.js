import { summarizeProduct } from '@hobandhatch/domain/catalogue/summarizeProduct.js';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { useNavigation } from '@react-navigation/native';
import { useProductQueries, useShortListQuery } from '../../api/catalogue.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { spacing } from '../../theme/metrics.js';
import { ProductCard } from '../catalogue/ProductCard.js';

const PREVIEW_COUNT = 3;
const CARD_STYLE = { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.xs };

function ProductRows({ products }) {
  if (products.length === 0) return null;
  return (
    <Card style={CARD_STYLE}>
      {products.map((product) => (
        <ProductCard key={product.id} product={product} layout="inline" />
      ))}
    </Card>
  );
}

/** The offer's product, or its variant, at today's price. */
export function OfferProduct({ offer: { productId } }) {
  const navigation = useNavigation();
  const [{ data: summary }] = useProductQueries([productId], summarizeProduct);
  return (
    <>
      <Button label="View product" onPress={() => navigation.navigate('Product', { productId })} />
      <ProductRows products={summary ? [summary] : []} />
    </>
  );
}

/** The offer's category, and the first of its products that are on sale. */
export function OfferCategory({ offer: { categoryId, targetName } }) {
  const navigation = useNavigation();
  const { data: list } = useShortListQuery({ categoryId, onSale: true, limit: PREVIEW_COUNT });
  return (
    <>
      <Button label={`Shop ${targetName}`} onPress={() => navigation.navigate('Category', { categoryId })} />
      <ProductRows products={list?.items ?? []} />
      {list?.totalCount > PREVIEW_COUNT && (
        <Button
          label={`See all ${formatCount(list.totalCount)} on sale`}
          variant="tinted"
          onPress={() => navigation.navigate('Category', { categoryId, onSale: true })}
        />
      )}
    </>
  );
}
