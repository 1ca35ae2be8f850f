import { applySale } from '@hobandhatch/domain/catalogue/assembleProduct.js';
import { toUkDate } from '@hobandhatch/domain/platform/ukTime.js';
import { countCategorySales, listOfferedItems } from './saleQueries.js';

const isOnSale = (item, date) => 'regularPriceExVatPence' in applySale(item, date);

/**
 * Compares the remaining days of an offer that has not ended with the sales of its goods. Of its `itemCount` items,
 * `saleCount` are on sale on any of those days, and `fullSaleCount` on all. A product's offer lists the `saleItems`.
 */
export async function getSaleCoverage(database, { productId, categoryId, startsAt, endsAt }, now) {
  const firstDate = toUkDate(startsAt > now ? startsAt : now);
  const lastDate = toUkDate(endsAt);
  if (categoryId) return countCategorySales(database, categoryId, { firstDate, lastDate });

  const items = await listOfferedItems(database, productId);
  const saleItems = items.filter((item) => {
    const date = item.sale?.startsOn > firstDate ? item.sale.startsOn : firstDate;
    return date <= lastDate && isOnSale(item, date);
  });
  return {
    itemCount: items.length,
    saleCount: saleItems.length,
    fullSaleCount: saleItems.filter((item) => isOnSale(item, firstDate) && isOnSale(item, lastDate)).length,
    saleItems,
  };
}
