import { ADDRESS_COLUMNS } from '../../accounts/addresses/queries.js';
import { createPricingQuery } from '../../catalogue/products/pricingQueries.js';
import { RELEASED_LEVEL_COLUMNS } from '../../catalogue/stock/lockStock.js';
import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';
import { DEPOT_COLUMNS } from '../../shop/depots/queries.js';

/**
 * The stock that there would be without the order $3, if it belongs to the user $2 and awaits payment.
 * With $4 that order keeps its reservations, so later back-orders, which are served after it, do not count either.
 */
const STOCK_LEVELS_COLUMN = `CASE WHEN (SELECT $3::uuid) IS NULL THEN '[]' ELSE (
  SELECT coalesce(json_agg(level), '[]') FROM (
    SELECT ${RELEASED_LEVEL_COLUMNS} FROM (
      SELECT product_id, location_id, quantity + (
        SELECT coalesce(sum(quantity), 0)::integer FROM stock_reservations
        WHERE (SELECT $4::boolean) AND is_backordered AND product_id = own.product_id
          AND location_id = own.location_id AND sequence_number > own.sequence_number
      ) AS quantity
      FROM stock_reservations AS own WHERE order_id = (
        SELECT id FROM orders WHERE id = (SELECT $3) AND user_id = (SELECT $2::uuid) AND ${IS_AWAITING_ONLINE_PAYMENT}
      )
    ) AS reservation JOIN stock_levels USING (product_id, location_id)
  ) AS level
) END AS "stockLevels"`;

const queryBasketData = createPricingQuery(
  STOCK_LEVELS_COLUMN,
  `(SELECT to_json(address) FROM (
     SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE id = (SELECT $5::uuid) AND user_id = (SELECT $2)
   ) AS address) AS "deliveryAddress"`,
  `(SELECT to_json(depot) FROM (SELECT ${DEPOT_COLUMNS} FROM depots WHERE id = (SELECT $6::text)) AS depot) AS depot`,
);

const queryAvailabilityData = createPricingQuery(
  STOCK_LEVELS_COLUMN,
  'ARRAY(SELECT id FROM depots ORDER BY name) AS "depotIds"',
);

/** Returns the result of `getPricingData` with `stockLevels`, `deliveryAddress` and `depot`. */
export function getBasketData(
  database,
  { userId, replacesOrderId, isOrderKept, addressId, depotId, ...request },
) {
  return queryBasketData(database, request, [userId, replacesOrderId, isOrderKept, addressId, depotId]);
}

/** Returns the result of `getPricingData` with `stockLevels` and `depotIds`. */
export function getAvailabilityData(database, { userId, replacesOrderId, ...request }) {
  return queryAvailabilityData(database, request, [userId, replacesOrderId, false]);
}
