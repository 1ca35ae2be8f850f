import { isDeepStrictEqual } from 'node:util';
import { listSupplies } from '@hobandhatch/domain/catalogue/options/listSupplies.js';
import { calculateSizes } from '@hobandhatch/domain/catalogue/options/sizeRanges.js';
import { memoizeByRules } from '@hobandhatch/domain/catalogue/options/solver/memoizeByRules.js';
import { listPricePeriods } from '@hobandhatch/domain/catalogue/pricePeriods.js';
import { getSupplyTerms } from '@hobandhatch/domain/catalogue/saleState.js';
import { listProductImages } from '../../products/listProductImages.js';
import { listBarcodeKeys, normalizeSku } from '../validation/checkCodes.js';
import { buildSource } from './buildSource.js';

const getSupplies = memoizeByRules(listSupplies);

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

function deriveOverview(product) {
  const { isMadeToOrder, backorderDays } = getSupplyTerms(product);
  const { sizeRanges, smallestSizes } = calculateSizes(product);
  const { gasTypes, electricalSupplies } = getSupplies(product);
  return {
    imageUrl: listProductImages(product)[0] ?? null,
    isDiscontinued: product.isDiscontinued,
    isMadeToOrder,
    backorderDays,
    sizeRanges,
    smallestSizes,
    gasTypes,
    electricalSupplies,
  };
}

/** Only prices differ between the periods, so the first gives the overview. */
function deriveListedFields(source) {
  const periods = listPricePeriods(source);
  return {
    familyId: null,
    inheritsPrice: false,
    variantLabel: null,
    linkedSkus: source.linkedProducts.map(({ sku }) => sku),
    pricePeriods: periods.map(({ startsOn, endsOn, product, ...prices }) => prices),
    priceChangeDates: periods.slice(1).map(({ startsOn }) => startsOn),
    overview: deriveOverview(periods[0].product),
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

function buildWrite(product, ownFields, variants) {
  const { id, sku, patch, stored } = product;
  const derivedFields = Object.assign(deriveCommonFields(product, variants), ownFields);
  if (!stored) return { isNew: true, fields: patch, derivedFields };
  const changedEntries = Object.entries(derivedFields).filter(
    ([field, value]) => !isDeepStrictEqual(value, stored[field]),
  );
  if (Object.keys(patch).length + changedEntries.length === 0) return undefined;
  return { isNew: false, fields: { id, sku, ...patch }, derivedFields: Object.fromEntries(changedEntries) };
}

/** Returns `{ isNew, fields, derivedFields }`, the values that change, for `product` and each of its variants with any. */
export function listProductWrites(draft, product) {
  const variants = draft.listVariants(product);
  return [
    buildWrite(product, deriveListedFields(buildSource(draft, product)), variants),
    ...variants.map((variant) => buildWrite(variant, deriveVariantFields(draft, variant, product))),
  ].filter(Boolean);
}
