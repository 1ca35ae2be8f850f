import { listProducts } from '../../dev/demo/listProducts.js';
import { assembleProduct } from '../../domain/catalogue/assembleProduct.js';
import { listChoices } from '../../domain/catalogue/options/model/selections.js';

const DATE = '2027-01-08';

/** Returns the demo products that have choices, assembled without a database. */
export function listDemoProductsWithChoices() {
  const sources = listProducts(new Date(DATE));
  return sources
    .map((source) => assembleProduct({ ...source, linkedProducts: sources }, DATE))
    .filter((product) => listChoices(product).length > 0);
}
