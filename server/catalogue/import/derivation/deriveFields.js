import { isDeepStrictEqual } from 'node:util';
import { listSupplies } from '@hobandhatch/domain/catalogue/options/listSupplies.js';
import { listChoices } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { calculateSizes } from '@hobandhatch/domain/catalogue/options/sizeRanges.js';
import { memoizeByRules } from '@hobandhatch/domain/catalogue/options/solver/memoizeByRules.js';
import { listPricePeriods } from '@hobandhatch/domain/catalogue/pricePeriods.js';
import { getSupplyTerms } from '@hobandhatch/domain/catalogue/saleState.js';
import { listProductImages } from '../../products/listProductImages.js';
import { listBarcodeKeys, normalizeSku } from '../validation/checkCodes.js';

const getSupplies = memoizeByRules(listSupplies);

function listRatings({ patch, reviewRatings = [], customerRatings = [] }) {
  const importedRatings = patch.reviews?.map(({ rating }) => rating) ?? reviewRatings;
  return [...importedRatings, ...customerRatings];
}

/** The rating of a family includes the reviews of its `variants`. */
function deriveCommonFields(product, variants = []) {
  const ratings = [product, ...variants].flatMap(listRatings);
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

/** Only prices differ between `periods`, so the first gives the overview. */
function deriveListedFields(source, periods) {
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

function deriveVariantFields(variant, family, assembledFamily) {
  const ownChoices = listChoices(assembledFamily).filter(({ choice }) =>
    variant.choiceIds.includes(choice.id),
  );
  return {
    familyId: family.id,
    inheritsPrice: variant.priceExVatPence === undefined,
    variantLabel: ownChoices.map(({ choice }) => choice.label).join(', '),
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
  if (!stored) return { isNew: true, row: { fields: patch, derivedFields } };
  const changedEntries = Object.entries(derivedFields).filter(
    ([field, value]) => !isDeepStrictEqual(value, stored[field]),
  );
  if (Object.keys(patch).length + changedEntries.length === 0) return [];
  return {
    isNew: false,
    row: { fields: { id, sku, ...patch }, derivedFields: Object.fromEntries(changedEntries) },
  };
}

/**
 * Returns `{ isNew, row }` for `product` and each of its variants that has to be written. A row has the changed
 * `fields` and the `derivedFields`. `source` is the result of `buildSource`.
 */
export function listProductWrites(draft, product, source) {
  const periods = listPricePeriods(source);
  const variants = draft.listVariants(product);
  return [
    buildWrite(product, deriveListedFields(source, periods), variants),
    ...variants.map((variant) =>
      buildWrite(variant, deriveVariantFields(variant, product, periods[0].product)),
    ),
  ].flat();
}
