import { listChoices } from './model/selections.js';
import { isVariantOption } from './model/variantMatching.js';

// Suffixes that are prefixes of each other can be read in exponentially many ways.
const MAX_PARSE_STEPS = 20_000;

const NORMALIZERS = [
  (text) => text.trim().toUpperCase(),
  (text) => text.toUpperCase().replace(/[^\p{L}\p{N}]/gu, ''),
];

function areCompatible(left, right) {
  if (left.option === right.option && left.option.kind === 'select') return false;
  return !left.choice.excludes?.includes(right.choice.id) && !right.choice.excludes?.includes(left.choice.id);
}

/** Returns compatible `candidates`, in their order, whose suffixes extend `baseSku` to `sku`, or null. */
function parseSuffixes({ sku, normalize, budget }, baseSku, candidates, chosen = []) {
  if (normalize(baseSku) === sku) return chosen;
  if (!sku.startsWith(normalize(baseSku))) return null;
  for (const [index, entry] of candidates.entries()) {
    if (budget.remainingSteps-- <= 0) break;
    const extendedSku = baseSku + entry.choice.skuSuffix;
    const isProgress = normalize(entry.choice.skuSuffix) !== '' && sku.startsWith(normalize(extendedSku));
    if (!isProgress) continue;
    const remaining = candidates.slice(index + 1).filter((other) => areCompatible(entry, other));
    const parsed = parseSuffixes({ sku, normalize, budget }, extendedSku, remaining, [...chosen, entry]);
    if (parsed) return parsed;
  }
  return null;
}

function parseSku(product, search) {
  const entries = listChoices(product);
  const suffixed = entries.filter(({ choice }) => choice.skuSuffix);
  const suffixedBesideVariant = suffixed.filter(({ option }) => !isVariantOption(product, option));
  const variants = (product.variants ?? [])
    .filter(({ sku }) => search.sku.startsWith(search.normalize(sku)))
    .sort((left, right) => right.sku.length - left.sku.length);
  for (const { sku, choiceIds } of variants) {
    const parsed = parseSuffixes(search, sku, suffixedBesideVariant);
    if (parsed)
      return entries.filter((entry) => parsed.includes(entry) || choiceIds.includes(entry.choice.id));
  }
  return parseSuffixes(search, product.sku, suffixed);
}

/**
 * Reads `text` as the SKU of `product` or of a variant, followed by suffixes, in any case and with or without
 * punctuation. Returns the `{ optionId, choiceId }` selections that it names, or null when it is no such SKU.
 */
export function findSkuSelections(product, text) {
  for (const normalize of NORMALIZERS) {
    const entries = parseSku(product, {
      sku: normalize(text),
      normalize,
      budget: { remainingSteps: MAX_PARSE_STEPS },
    });
    if (entries) return entries.map(({ option, choice }) => ({ optionId: option.id, choiceId: choice.id }));
  }
  return null;
}
