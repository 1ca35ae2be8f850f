import { preferCurrentVariants } from './options/model/variantMatching.js';

/** Returns how an item is sold: discontinued, quoteOnly, outOfStock, collectionOnly, backorder or available. */
export function getSaleState(item) {
  const { isDiscontinued, priceExVatPence, stock, collectionStock } = item;
  const { isMadeToOrder, backorderDays } = getSupplyTerms(item);
  if (isDiscontinued) return 'discontinued';
  if (priceExVatPence === null) return 'quoteOnly';
  if (isMadeToOrder || stock > 0) return 'available';
  if (backorderDays) return 'backorder';
  return collectionStock > 0 ? 'collectionOnly' : 'outOfStock';
}

/** Returns how `product` is sold without stock. A family has the best terms among its current variants. */
export function getSupplyTerms(product) {
  const variants = preferCurrentVariants(product.variants ?? []);
  const items = variants.length > 0 ? variants : [product];
  const backorderDays = items.flatMap((item) => item.backorderDays ?? product.backorderDays ?? []);
  return {
    isMadeToOrder: items.some((item) => item.isMadeToOrder ?? product.isMadeToOrder),
    backorderDays: backorderDays.length > 0 ? Math.min(...backorderDays) : null,
  };
}
