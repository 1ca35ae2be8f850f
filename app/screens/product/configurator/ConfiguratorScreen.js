import { useProductQuery } from '../../../api/catalogue.js';
import { ItemQueryScreen, omitPlaceholder } from '../item/ItemQueryScreen.js';
import { Configurator } from './Configurator.js';

export function ConfiguratorScreen({ route }) {
  return (
    <ItemQueryScreen title="Configure" query={omitPlaceholder(useProductQuery(route.params.productId))}>
      {(product) => <Configurator key={product.id} product={product} />}
    </ItemQueryScreen>
  );
}
