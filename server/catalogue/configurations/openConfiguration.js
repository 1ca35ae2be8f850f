import { findProduct } from '../products/queries.js';
import { findConfiguration } from './queries.js';

/** Returns `{ configuration, product }` for `shareCode`, or null when the code is unknown. */
export async function openConfiguration(database, shareCode) {
  const configuration = await findConfiguration(database, shareCode);
  if (!configuration) return null;
  return { configuration, product: await findProduct(database, configuration.productId) };
}
