import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { findProduct } from '../products/queries.js';
import { findConfiguration } from './queries.js';

const SHARE_CODE_PATTERN = /^[\da-f]+$/;

/**
 * Returns `{ configuration, product }` for `shareCode`, or null when the code is unknown.
 * If its product has since joined a family, they describe that family with the variant's choices.
 */
export async function openConfiguration({ pool, clock }, shareCode) {
  const stored = SHARE_CODE_PATTERN.test(shareCode) && (await findConfiguration(pool, shareCode));
  if (!stored) return null;
  const product = await findProduct(pool, stored.productId, clock.now());
  const selections = selectVariant(product, stored.productId, stored.selections);
  return { configuration: { ...stored, productId: product.id, selections }, product };
}
