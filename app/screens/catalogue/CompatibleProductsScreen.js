import { getCompatibleProductsPath } from '../../api/catalogue.js';
import { ListingScreen } from './ListingScreen.js';

/** Lists the spares for the model `productId`, or with the `type` spare, the models that it fits. */
export function CompatibleProductsScreen({ route }) {
  const { productId, type } = route.params;
  return (
    <ListingScreen
      key={productId}
      title={type === 'spare' ? 'Fits these models' : 'Spares for this model'}
      scope={{ path: getCompatibleProductsPath({ id: productId, type }) }}
      emptyMessage="Search by the code on the rating plate, or ask us in Help."
    />
  );
}
