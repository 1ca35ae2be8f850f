import { addDays } from '../shop/calendar.js';
import { assembleProduct } from './assembleProduct.js';
import { findFirstSaleEnd } from './expireSales.js';
import { preferCurrentVariants } from './options/model/variantMatching.js';
import { calculateLowestPrice } from './options/priceRange.js';

// Sorts before every date that a sale can name.
const EARLIEST_DATE = '0000-00-00';
const LATEST_DATE = '9999-12-31';

/** Returns the ascending dates on which a sale of the product, a variant or a linked product starts or is over. */
function listPriceChangeDates(source) {
  const dates = [source, ...(source.variants ?? []), ...(source.linkedProducts ?? [])]
    .filter(({ sale }) => sale)
    .flatMap(({ sale: { startsOn, endsOn } }) => [
      startsOn,
      endsOn && endsOn < LATEST_DATE && addDays(endsOn, 1),
    ]);
  return [...new Set(dates.filter(Boolean))].sort();
}

/**
 * Divides all time into the periods in which no price of `source`, the input of `assembleProduct`, changes.
 * Returns `{ startsOn, endsOn, product }` for each. The dates are inclusive, and null where a period is open.
 */
export function assemblePeriods(source) {
  const changeDates = listPriceChangeDates(source);
  return [null, ...changeDates].map((startsOn, index) => ({
    startsOn,
    endsOn: index < changeDates.length ? addDays(changeDates[index], -1) : null,
    product: assembleProduct(source, startsOn ?? EARLIEST_DATE),
  }));
}

/** Returns what a list shows, sorts and filters by in each period, so that no sale date needs an import. */
export function listPricePeriods(source) {
  return assemblePeriods(source).map(({ product, startsOn, endsOn }) => ({
    startsOn,
    endsOn,
    product,
    priceExVatPence: product.priceExVatPence ?? null,
    regularPriceExVatPence: product.regularPriceExVatPence ?? null,
    saleEndsOn: findFirstSaleEnd(product),
    isOnSale: [product, ...preferCurrentVariants(product.variants)].some(
      (item) => item.regularPriceExVatPence !== undefined,
    ),
    ...calculateLowestPrice(product),
  }));
}
