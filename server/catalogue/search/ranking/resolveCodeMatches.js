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
 * Resolves the result of `findCodeMatches` for `text` to one `{ productId, codeRank, selections }`
 * for each product that `text` is a code of.
 */
export async function resolveCodeMatches(database, text, { codedIds, codeRanks }) {
  if (!codedIds) return [];
  const ranksByProductId = new Map(codedIds.map((id, index) => [id, codeRanks[index]]).reverse());
  const products = await listCodedProducts(database, [...ranksByProductId.keys()]);
  return products.flatMap((product) => {
    const codeRank = ranksByProductId.get(product.id);
    const match = {
      productId: product.id,
      codeRank,
      selections: findCodeSelections(product, text, codeRank),
    };
    if (codeRank !== CODE_RANKS.skuPrefix) return [match];
    return match.selections ? [{ ...match, codeRank: CODE_RANKS.configuredSku }] : [];
  });
}

/** Adds `matchedSelections` to the items of `list` for which one of `matches` names choices. */
export function addMatchedSelections(list, matches) {
  if (!matches.some(({ selections }) => selections?.length > 0)) return list;
  const items = JSON.parse(list.itemsJson).map((item) => {
    const { selections } = matches.find(({ productId }) => productId === item.id) ?? {};
    return selections?.length > 0 ? { ...item, matchedSelections: selections } : item;
  });
  return { ...list, itemsJson: JSON.stringify(items) };
}
