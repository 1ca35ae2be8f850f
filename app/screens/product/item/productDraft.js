import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import {
  deleteConfiguratorDraft,
  findConfiguratorDraft,
  saveConfiguratorDraft,
} from '../../../stores/configuratorDraftStore.js';

/** What a draft holds besides its selections. One stored by release 1.0.0 has only the two indexes. */
export const INITIAL_PROGRESS = { stepIndex: 0, furthestIndex: 0, qty: 1, wallLengthMm: null };

/** A draft that was started before its product joined a family is stored under the variant's id. */
function listStoredDrafts({ id, variants = [] }) {
  return [{ id }, ...variants].flatMap((item) => findConfiguratorDraft(item.id) ?? []);
}

/** Returns the `{ selections, ...INITIAL_PROGRESS }` that the customer left in the configurator of `product`. */
export function findProductDraft(product) {
  const [storedDraft] = listStoredDrafts(product);
  if (!storedDraft) return undefined;
  const { productId, selections, ...progress } = storedDraft;
  return { ...INITIAL_PROGRESS, ...progress, selections: selectVariant(product, productId, selections) };
}

export function saveProductDraft(product, draft) {
  saveConfiguratorDraft({ ...draft, productId: product.id });
}

export function deleteProductDraft(product) {
  for (const { productId } of listStoredDrafts(product)) deleteConfiguratorDraft(productId);
}
