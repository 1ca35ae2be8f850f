import { isDeepStrictEqual } from 'node:util';
import { validateProductOptions } from '@hobandhatch/domain/catalogue/validateProductOptions.js';
import { formatPence, formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { formatExamples, quoteValue } from '../../../platform/dataFiles/problems.js';
import { buildSource } from './buildSource.js';

/** A variant always has its family's value for these. */
const FAMILY_FIELDS = ['type', 'brand', 'vatRate', 'options', 'optionSetIds'];

/** A stored sale that has ended does not constrain a later price. */
function* checkSale({ sku, sale, patch }, regularPence, today) {
  if (!sale || (!patch.sale && sale.endsOn < today) || sale.priceExVatPence < regularPence) return;
  const regularPrice = regularPence ? formatPence(regularPence) : 'POA';
  const message = `the sale price ${formatPence(sale.priceExVatPence)} must be below the regular price (${regularPrice})`;
  yield { sku, field: patch.sale ? 'sale' : 'priceExVatPence', message };
}

function* checkVariant(variant, family, today) {
  const { sku, patch, stored, priceExVatPence = family.priceExVatPence } = variant;
  yield* checkSale(variant, priceExVatPence, today);
  // Joining a family must not change the VAT of an existing product unnoticed.
  const ownValues = stored && patch.familySku ? { vatRate: stored.vatRate, ...patch } : patch;
  for (const field of FAMILY_FIELDS) {
    const value = ownValues[field];
    if (value == null || value.length === 0 || isDeepStrictEqual(value, family[field])) continue;
    yield { sku, field, message: `a variant must have the ${field} of its family ${quoteValue(family.sku)}` };
  }
}

/** Refuses a price or sale that no variant would take. A price beside the list of `variants` is their default. */
function* checkFamilyPrices({ sku, patch }, variants, entry) {
  if (variants.length === 0 || variants.some(({ priceExVatPence }) => priceExVatPence === undefined)) return;
  const field = (entry?.variantSkus ? ['sale'] : ['sale', 'priceExVatPence']).find((name) => patch[name]);
  const variantSkus = formatExamples(variants.map((variant) => variant.sku));
  if (field) yield { sku, field, message: `each variant has its own price. Set this on ${variantSkus}` };
}

/** A variant's price includes its choices, so one that took its family's price would lose their extra price. */
function* checkInheritedPrices(variants, options) {
  const pricedChoices = options.flatMap(({ choices }) => choices).filter((choice) => choice.priceDeltaPence);
  for (const { sku, choiceIds, priceExVatPence } of variants) {
    const choice = priceExVatPence === undefined && pricedChoices.find(({ id }) => choiceIds.includes(id));
    if (!choice) continue;
    const message = `this variant needs a price of its own, which includes the ${formatPenceDelta(choice.priceDeltaPence)} of ${quoteValue(choice.label)}`;
    yield { sku, field: 'priceExVatPence', message };
  }
}

function* checkOptions(draft, product, variants) {
  const { sku, options, optionSetIds } = product;
  if (options.length + optionSetIds.length + variants.length === 0) return;
  const source = buildSource(draft, product);
  const unknownIds = optionSetIds.filter((id) => !source.optionSets.some((set) => set.id === id));
  for (const id of unknownIds)
    yield { sku, field: 'optionSetIds', message: `unknown option set ${quoteValue(id)}` };
  if (unknownIds.length === 0) yield* validateProductOptions(source).map((message) => ({ sku, message }));
}

/** Yields `{ sku, field?, message }` for each reason to refuse `product`. `entry` is its entry in the file, if any. */
export function* checkProduct(draft, product, { entry, today }) {
  const variants = draft.listVariants(product);
  const familyProblems = [...checkFamilyPrices(product, variants, entry)];
  yield* familyProblems.length > 0 ? familyProblems : checkSale(product, product.priceExVatPence, today);
  for (const variant of variants) yield* checkVariant(variant, product, today);
  if (variants.length > 0) yield* checkInheritedPrices(variants, draft.listOptions(product));
  yield* checkOptions(draft, product, variants);
}
