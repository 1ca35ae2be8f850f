import { ADDRESS_COLUMNS } from '../../accounts/addresses/queries.js';
import { createPricingQuery } from '../../catalogue/products/pricingQueries.js';
import { RELEASED_LEVEL_COLUMNS } from '../../catalogue/stock/lockStock.js';
import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';
import { DEPOT_COLUMNS } from '../../shop/depots/queries.js';

const STOCK_LEVEL_PARAMETERS = { userId: 'uuid', replacesOrderId: 'uuid', isOrderKept: 'boolean' };

/**
 * The stock that there would be without the order `replacesOrderId`, if it belongs to `userId` and awaits payment.
 * With `isOrderKept` it keeps its reservations, so later back-orders, which are served after it, do not count either.
 */
const STOCK_LEVELS_COLUMN = `CASE WHEN request."replacesOrderId" IS NULL THEN '[]' ELSE (
  SELECT coalesce(json_agg(level), '[]') FROM (
    SELECT ${RELEASED_LEVEL_COLUMNS} FROM (
      SELECT product_id, location_id, on_hand_quantity, reserved_quantity, quantity + (
        SELECT coalesce(sum(quantity), 0)::integer FROM stock_reservations
        WHERE request."isOrderKept" AND reserved_quantity > on_hand_quantity AND is_backordered
          AND product_id = own.product_id AND location_id = own.location_id AND sequence_number > own.sequence_number
      ) AS quantity
      FROM stock_reservations AS own JOIN stock_levels USING (product_id, location_id) WHERE order_id = (
        SELECT id FROM orders
        WHERE id = request."replacesOrderId" AND user_id = request."userId" AND ${IS_AWAITING_ONLINE_PAYMENT}
      )
    ) AS reservation
  ) AS level
) END AS "stockLevels"`;

/** Like `getPricingData`, with `stockLevels`, `deliveryAddress` and `depot`. */
export const getBasketData = createPricingQuery(
  { ...STOCK_LEVEL_PARAMETERS, addressId: 'uuid', depotId: 'text' },
  [
    STOCK_LEVELS_COLUMN,
    `(SELECT to_json(address) FROM (
     SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE id = request."addressId" AND user_id = request."userId"
   ) AS address) AS "deliveryAddress"`,
    `(SELECT to_json(depot) FROM (SELECT ${DEPOT_COLUMNS} FROM depots WHERE id = request."depotId") AS depot) AS depot`,
  ],
);

/** Like `getPricingData`, with `stockLevels` and `depotIds`. */
export const getAvailabilityData = createPricingQuery(STOCK_LEVEL_PARAMETERS, [
  STOCK_LEVELS_COLUMN,
  'ARRAY(SELECT id FROM depots ORDER BY name) AS "depotIds"',
]);
