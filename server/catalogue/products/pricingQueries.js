import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { createBatchedQuery } from '../../platform/database/createBatchedQuery.js';
import { assembleRow, buildProductColumns } from './productRows.js';

const SELECT_PRICING_DATA = `SELECT
  (SELECT value FROM shop_settings WHERE section = 'delivery') AS "deliverySettings",
  (SELECT coalesce(json_agg(product), '[]') FROM (
    SELECT ${buildProductColumns()} FROM products WHERE id = ANY(ARRAY(
      SELECT coalesce(family_id, id) FROM products WHERE id = ANY(request."productIds")
    ))
  ) AS product) AS products`;

/**
 * Returns a function like `getPricingData` whose one statement also selects `extraColumns`. Its third argument has
 * their parameters, which `typesByName` declares as for `createBatchedQuery`.
 */
export function createPricingQuery(typesByName = {}, extraColumns = []) {
  const readRow = createBatchedQuery(
    { productIds: 'uuid[]', ...typesByName },
    [SELECT_PRICING_DATA, ...extraColumns].join(', '),
  );
  return async (database, { lines, now }, parameters) => {
    const data = await readRow(database, { productIds: lines.map((line) => line.productId), ...parameters });
    const today = getUkClock(now).date;
    return Object.assign(data, { products: data.products.map((row) => assembleRow(row, today)) });
  };
}

/**
 * `getPricingData(database, { lines, now })` returns `{ products, deliverySettings }` in one round trip.
 * The products are assembled, and a line that names a variant gives its family.
 */
export const getPricingData = createPricingQuery();
