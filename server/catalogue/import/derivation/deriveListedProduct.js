import { listBuilds, listPowerTypes } from '@hobandhatch/domain/catalogue/options/listBuilds.js';
import { listSupplies } from '@hobandhatch/domain/catalogue/options/listSupplies.js';
import { calculateSizes } from '@hobandhatch/domain/catalogue/options/sizeRanges.js';
import { listPricePeriods } from '@hobandhatch/domain/catalogue/pricePeriods.js';
import { getSupplyTerms } from '@hobandhatch/domain/catalogue/saleState.js';
import { listProductImages } from '../../products/listProductImages.js';
import { SUMMARY_SPECIFICATION_COUNT } from '../storage/productColumns.js';
import { buildSearchTexts } from './buildSearchTexts.js';
import { buildSource } from './buildSource.js';

/** Returns what a list shows of `product` on any date. `item` is the result of assembling it. */
function buildSummary(product, { item, ratings, sizeRanges }) {
  const { isMadeToOrder, backorderDays } = getSupplyTerms(item);
  const { gasTypes, electricalSupplies } = listSupplies(item);
  const specifications = product.patch.specifications ?? product.summarySpecifications ?? [];
  return {
    id: product.id,
    sku: product.sku,
    title: product.title,
    type: product.type,
    brand: product.brand ?? null,
    categoryId: product.categoryId,
    ratingAvg: ratings.ratingAvg,
    ratingCount: ratings.ratingCount,
    vatRate: product.vatRate,
    configurable: product.configurable,
    powerType: product.powerType ?? null,
    warrantyMonths: product.warrantyMonths ?? null,
    specifications: specifications.slice(0, SUMMARY_SPECIFICATION_COUNT),
    imageUrl: listProductImages(item)[0] ?? null,
    isDiscontinued: item.isDiscontinued,
    isMadeToOrder,
    backorderDays,
    sizeRanges,
    gasTypes,
    electricalSupplies,
  };
}

export function listCategoryIds({ categoryId, additionalCategoryIds }) {
  return [categoryId, ...additionalCategoryIds.filter((id) => id !== categoryId)];
}

function listStockItemIds({ id, variants }) {
  if (variants.length === 0) return [id];
  return variants.filter(({ isDiscontinued }) => !isDiscontinued).map((variant) => variant.id);
}

/** Returns the derived `fields` and the `indexInput` of a product of `draft` that is not a variant. */
export function deriveListedProduct(draft, product, ratings) {
  const source = buildSource(draft, product);
  const periods = listPricePeriods(source);
  // Only prices differ between the periods.
  const item = periods[0].product;
  const { sizeRanges, smallestSizes } = calculateSizes(item);
  const summary = buildSummary(product, { item, ratings, sizeRanges });
  const { imageUrl, isDiscontinued, gasTypes, electricalSupplies } = summary;
  const powerTypes = listPowerTypes(item);
  const pricePeriods = periods.map(({ startsOn, endsOn, product: periodItem, ...prices }) => prices);
  const priceChangeDates = periods.slice(1).map(({ startsOn }) => startsOn);
  return {
    fields: {
      familyId: null,
      inheritsPrice: false,
      variantLabel: null,
      linkedSkus: source.linkedProducts.map(({ sku }) => sku),
      pricePeriods,
      priceChangeDates,
      overview: { imageUrl, isDiscontinued, gasTypes, electricalSupplies },
    },
    indexInput: {
      summary,
      pricePeriods,
      priceChangeDates,
      categoryIds: listCategoryIds(product),
      stockItemIds: listStockItemIds(item),
      smallestSizes,
      powerTypes,
      builds: isDiscontinued ? null : listBuilds(item),
      searchTexts: buildSearchTexts(draft, product, { item, summary, powerTypes }),
      // A stored description is read only if the entry has to be built.
      newDescription: product.patch.description ?? (product.stored ? undefined : ''),
      storedTextHash: product.textHash,
    },
  };
}
