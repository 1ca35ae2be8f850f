import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { queryRow } from '../../platform/database/query.js';

/**
 * Returns `{ products, deliverySettings }` for `lines` in one round trip.
 * A product's `stock` is what is available at `depotId`, or at the warehouse without one.
 * The reservation of `replacesOrderId` counts as available when that order belongs to `userId` and awaits payment.
 */
export function getPricingData(database, { lines, depotId, replacesOrderId, userId }) {
  // Subqueries hide the values from the planner. It would otherwise plan every call, which costs more than running it.
  return queryRow(
    database,
    `SELECT
       (SELECT value FROM shop_settings WHERE section = 'delivery') AS "deliverySettings",
       (SELECT coalesce(json_agg(product), '[]') FROM (
         SELECT products.id, sku, title, price_ex_vat_pence AS "priceExVatPence", vat_rate AS "vatRate", images,
           options, weight_kg AS "weightKg", is_discontinued AS "isDiscontinued",
           is_made_to_order AS "isMadeToOrder", lead_time_days AS "leadTimeDays",
           greatest(on_hand_quantity - reserved_quantity + coalesce((
             SELECT quantity FROM stock_reservations JOIN orders ON orders.id = order_id
             WHERE (SELECT $3::uuid IS NOT NULL) AND order_id = (SELECT $3) AND user_id = (SELECT $4::uuid)
               AND status = 'pending' AND payment_deadline IS NOT NULL
               AND product_id = products.id AND location_id = $2
           ), 0), 0) AS stock
         FROM products LEFT JOIN stock_levels ON product_id = products.id AND location_id = $2
         WHERE products.id = ANY((SELECT $1::uuid[])::uuid[])
       ) AS product) AS products`,
    [lines.map((line) => line.productId), depotId ?? WAREHOUSE_ID, replacesOrderId, userId],
  );
}
