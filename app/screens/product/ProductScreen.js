import { addDefaultSelections } from '@hobandhatch/domain/catalogue/options/addDefaultSelections.js';
import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { useMemo } from 'react';
import { useProductQuery } from '../../api/catalogue.js';
import { ItemQueryScreen } from './item/ItemQueryScreen.js';
import { parseSelections } from './item/parseSelections.js';
import { ProductPage } from './ProductPage.js';

/** Returns the choices that the route names, with the defaults that they allow, or undefined when it names none. */
function findRequestedSelections(product, productId, selectionsJson) {
  const selections = selectVariant(product, productId, parseSelections(selectionsJson));
  return selections.length > 0 ? addDefaultSelections(product, selections) : undefined;
}

/** Shows `productId`, which may be a variant's id, with the optional `selections` (see `buildProductParams`). */
export function ProductScreen({ route }) {
  const { productId, selections } = route.params;
  const query = useProductQuery(productId);
  const { data, isPlaceholderData } = query;
  const requestedSelections = useMemo(
    () => (data && !isPlaceholderData ? findRequestedSelections(data, productId, selections) : undefined),
    [data, isPlaceholderData, productId, selections],
  );
  return (
    <ItemQueryScreen query={query}>
      {(product) => (
        <ProductPage
          key={`${productId} ${selections}`}
          product={product}
          requestedSelections={requestedSelections}
          isPlaceholder={isPlaceholderData}
        />
      )}
    </ItemQueryScreen>
  );
}
