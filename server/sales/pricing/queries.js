import { createPricingQuery } from '../../catalogue/products/pricingQueries.js';
import { RELEASED_LEVEL_COLUMNS } from '../../catalogue/stock/lockStock.js';
import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';
import { DEPOT_COLUMNS } from '../../shop/depots/queries.js';

/** The stock that there would be without the order $3, if it belongs to the user $2 and awaits payment. */
const STOCK_LEVELS_COLUMN = `CASE WHEN (SELECT $3::uuid) IS NULL THEN '[]' ELSE (
  SELECT coalesce(json_agg(level), '[]') FROM (
    SELECT ${RELEASED_LEVEL_COLUMNS} FROM stock_reservations JOIN stock_levels USING (product_id, location_id)
    WHERE order_id = (
      SELECT id FROM orders WHERE id = (SELECT $3) AND user_id = (SELECT $2::uuid) AND ${IS_AWAITING_ONLINE_PAYMENT}
    )
  ) AS level
) END AS "stockLevels"`;

const queryBasketData = createPricingQuery(
  STOCK_LEVELS_COLUMN,
  `(SELECT to_json(depot) FROM (SELECT ${DEPOT_COLUMNS} FROM depots WHERE id = (SELECT $4::text)) AS depot) AS depot`,
);

const queryAvailabilityData = createPricingQuery(
  STOCK_LEVELS_COLUMN,
  'ARRAY(SELECT id FROM depots ORDER BY name) AS "depotIds"',
);

/** Returns the result of `getPricingData` with `stockLevels`, `deliveryAddress` and `depot`. */
export function getBasketData(database, { userId, replacesOrderId, depotId, ...request }) {
  return queryBasketData(database, request, [userId, replacesOrderId, depotId]);
}

/** Returns the result of `getPricingData` with `stockLevels` and `depotIds`. */
export function getAvailabilityData(database, { userId, replacesOrderId, ...request }) {
  return queryAvailabilityData(database, request, [userId, replacesOrderId]);
}
