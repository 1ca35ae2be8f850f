/** Takes ended sales out of products and lines that were priced on an earlier date. */
import { getUkClock } from '../shop/calendar.js';
import { assembleProduct } from './assembleProduct.js';
import { calculateLowestPrice } from './options/priceRange.js';

function listLinkedProducts({ options = [] }) {
  return options.flatMap(({ choices }) => choices.flatMap((choice) => choice.linkedProduct ?? []));
}

/** Returns the last UK date on which every sale price of `product`, assembled, a summary or a line, holds, or null. */
export function findFirstSaleEnd(product) {
  const items = [product, ...(product.variants ?? []), ...listLinkedProducts(product)];
  return items.flatMap((item) => item.saleEndsOn ?? []).sort()[0] ?? null;
}

export function hasEndedSale(product, now) {
  const endsOn = findFirstSaleEnd(product);
  // The UTC comparison usually decides, which keeps the time zone data out of the app's start.
  return Date.parse(endsOn) < now && endsOn < getUkClock(now).date;
}

/** The inverse of `applySale`. */
function restoreSale({ regularPriceExVatPence, saleEndsOn, ...item }) {
  if (!regularPriceExVatPence) return item;
  const sale = { priceExVatPence: item.priceExVatPence, endsOn: saleEndsOn };
  return { ...item, priceExVatPence: regularPriceExVatPence, sale };
}

/** Returns the assembled `product` with only the sales that still hold on the UK `date`. */
export function expireProductSales(product, date) {
  const source = {
    ...restoreSale(product),
    variants: product.variants.map(restoreSale),
    linkedProducts: listLinkedProducts(product).map(restoreSale),
  };
  const repriced = assembleProduct(source, date);
  const isOnSale = [repriced, ...repriced.variants].some((item) => item.regularPriceExVatPence > 0);
  return { ...repriced, ...calculateLowestPrice(repriced), isOnSale };
}

/** Returns `summary` at its regular prices. */
export function removeSummarySale(summary) {
  return {
    ...summary,
    priceExVatPence: summary.regularPriceExVatPence ?? summary.priceExVatPence,
    minPriceExVatPence: summary.regularMinPriceExVatPence ?? summary.minPriceExVatPence,
    regularPriceExVatPence: null,
    regularMinPriceExVatPence: null,
    saleEndsOn: null,
    isOnSale: false,
  };
}

/** Returns `line` at its regular price if its sale has ended by `now`, and otherwise `line` itself. */
export function expireLineSale(line, now) {
  if (!hasEndedSale(line, now)) return line;
  const { regularUnitExVatPence, saleEndsOn, ...fields } = line;
  return { ...fields, unitExVatPence: regularUnitExVatPence };
}
