import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { queryRow } from '../../platform/database/query.js';
import { assembleRow, buildProductColumns } from './productRows.js';

// The subquery hides the ids from the planner. It would otherwise plan every call, which costs more than running it.
const SELECT_PRICING_DATA = `SELECT
  (SELECT value FROM shop_settings WHERE section = 'delivery') AS "deliverySettings",
  (SELECT coalesce(json_agg(product), '[]') FROM (
    SELECT ${buildProductColumns()} FROM products WHERE id = ANY(ARRAY(
      SELECT coalesce(family_id, id) FROM products WHERE id = ANY((SELECT $1::uuid[])::uuid[])
    ))
  ) AS product) AS products`;

/**
 * Returns a function like `getPricingData` whose one statement also selects `extraColumns`.
 * Its third argument lists their parameters, which start at $2.
 */
export function createPricingQuery(...extraColumns) {
  const text = [SELECT_PRICING_DATA, ...extraColumns].join(', ');
  return async (database, { lines, now }, extraValues = []) => {
    const data = await queryRow(database, text, [lines.map((line) => line.productId), ...extraValues]);
    const today = getUkClock(now).date;
    return Object.assign(data, { products: data.products.map((row) => assembleRow(row, today)) });
  };
}

/**
 * `getPricingData(database, { lines, now })` returns `{ products, deliverySettings }` in one round trip.
 * The products are assembled, and a line that names a variant gives its family.
 */
export const getPricingData = createPricingQuery();
