import { isDeepStrictEqual } from 'node:util';
import { listBarcodeKeys, normalizeSku } from '../validation/checkCodes.js';
import { deriveListedProduct } from './deriveListedProduct.js';

function listRatings({ patch, reviewRatings = [], customerRatings = [] }) {
  const importedRatings = patch.reviews?.map(({ rating }) => rating) ?? reviewRatings;
  return [...importedRatings, ...customerRatings];
}

/** The rating of a family includes the reviews of its `variants`. */
function deriveCommonFields(product, variants = []) {
  const ratings = listRatings(product).concat(...variants.map(listRatings));
  return {
    skuKey: normalizeSku(product.sku),
    barcodeKeys: listBarcodeKeys(product),
    hasVariants: variants.length > 0,
    ratingCount: ratings.length,
    ratingAvg: ratings.length && ratings.reduce((sum, rating) => sum + rating) / ratings.length,
  };
}

/** Joins the labels of the choices of `variant`, in the order of its family's options. */
export function formatVariantLabel(draft, { familySku, choiceIds }) {
  const labels = [];
  for (const { choices } of draft.listOptions(draft.getProduct(familySku)))
    for (const { id, label } of choices) if (choiceIds.includes(id)) labels.push(label);
  return labels.join(', ');
}

function deriveVariantFields(draft, variant, family) {
  return {
    familyId: family.id,
    inheritsPrice: variant.priceExVatPence === undefined,
    variantLabel: formatVariantLabel(draft, variant),
    linkedSkus: [],
    pricePeriods: null,
    priceChangeDates: [],
    overview: null,
    type: family.type,
    brand: family.brand ?? variant.brand ?? null,
    vatRate: family.vatRate,
  };
}

function buildRow({ id, sku, patch, stored }, commonFields, ownFields) {
  const derivedFields = Object.assign(commonFields, ownFields);
  if (!stored) return { isNew: true, fields: patch, derivedFields };
  const changedEntries = Object.entries(derivedFields).filter(
    ([field, value]) => !isDeepStrictEqual(value, stored[field]),
  );
  if (Object.keys(patch).length + changedEntries.length === 0) return undefined;
  return { isNew: false, fields: { id, sku, ...patch }, derivedFields: Object.fromEntries(changedEntries) };
}

/**
 * Returns the `indexInputs` of `products`, which are not variants, and `rows`: `{ isNew, fields, derivedFields }`, the
 * values that change, for each product or variant with any.
 */
export function deriveWrites(draft, products) {
  const [rows, indexInputs] = [[], []];
  for (const product of products) {
    const variants = draft.listVariants(product);
    const commonFields = deriveCommonFields(product, variants);
    const { fields, indexInput } = deriveListedProduct(draft, product, commonFields);
    indexInputs.push(indexInput);
    rows.push(buildRow(product, commonFields, fields));
    for (const variant of variants)
      rows.push(buildRow(variant, deriveCommonFields(variant), deriveVariantFields(draft, variant, product)));
  }
  return { rows: rows.filter(Boolean), indexInputs };
}
