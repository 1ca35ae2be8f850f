import { summarizeProduct } from '@hobandhatch/domain/catalogue/summarizeProduct.js';
import { toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { findProduct } from '../../products/queries.js';

/** Returns the family's `summary` with the values of the variant that `matchedSelections` determine. */
async function summarizeVariant(database, summary, { matchedSelections, today }) {
  const family = await findProduct(database, summary.id, toUkTime(today).toJSDate());
  const variant = summarizeProduct({ ...family, matchedSelections });
  return {
    ...Object.fromEntries(Object.keys(summary).map((field) => [field, variant[field] ?? null])),
    sku: summary.sku,
    specifications: variant.specifications.slice(0, 2),
  };
}

/**
 * Adds `matchedSelections` to the items of `list` for which one of `matches` names choices. Where those determine
 * a variant, the item has its title, stock, size, supply and price on the UK date `today`.
 */
export async function applyCodeMatches(database, list, { matches, today }) {
  if (!matches.some(({ selections }) => selections?.length > 0)) return list;
  const applyMatch = async (item) => {
    const { selections: matchedSelections, isVariant } =
      matches.find(({ productId }) => productId === item.id) ?? {};
    if (!matchedSelections?.length) return item;
    const summary = isVariant ? await summarizeVariant(database, item, { matchedSelections, today }) : item;
    return { ...summary, matchedSelections };
  };
  const items = await Promise.all(JSON.parse(list.itemsJson).map(applyMatch));
  return { ...list, itemsJson: JSON.stringify(items) };
}
