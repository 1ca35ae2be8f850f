import { findSkuSelections } from '@hobandhatch/domain/catalogue/options/findSkuSelections.js';
import { CODE_RANKS, listExactKeys, listLookupKeys } from '../text/codes.js';
import { listCodedProducts } from './codeQueries.js';

/** Returns the selections that `text` names, or null. A part number that several variants share names none. */
function findCodeSelections(product, text, codeRank) {
  const key = listLookupKeys(text).find((lookupKey) => lookupKey.startsWith(codeRank));
  const variants = product.variants.filter((variant) => listExactKeys(variant).includes(key));
  return findSkuSelections(product, variants.length === 1 ? variants[0].sku : text);
}

/**
 * Resolves the result of `findCodeMatches` for `text` to one `{ productId, codeRank, selections, isVariant }`
 * for each product that `text` is a code of.
 */
export async function resolveCodeMatches(database, text, { codedIds, codeRanks }) {
  if (!codedIds) return [];
  const ranksByProductId = new Map(codedIds.map((id, index) => [id, codeRanks[index]]).reverse());
  const products = await listCodedProducts(database, [...ranksByProductId.keys()]);
  return products.flatMap((product) => {
    const codeRank = ranksByProductId.get(product.id);
    const selections = findCodeSelections(product, text, codeRank);
    const isSelected = (id) => selections?.some(({ choiceId }) => choiceId === id);
    const isVariant = product.variants.some(({ choiceIds }) => choiceIds.every(isSelected));
    const match = { productId: product.id, codeRank, selections, isVariant };
    if (codeRank !== CODE_RANKS.skuPrefix) return [match];
    return selections ? [{ ...match, codeRank: CODE_RANKS.configuredSku }] : [];
  });
}
