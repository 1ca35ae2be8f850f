import { queryRows } from '../database/query.js';

/**
 * Returns what pricing needs of `productIds`, with `stock` available at `locationId`.
 * The reservation of `replacesOrderId` counts as available when that order belongs to `userId`.
 */
export function listPricingProducts(database, { productIds, locationId, replacesOrderId, userId }) {
  return queryRows(
    database,
    `SELECT products.id, sku, title, price_ex_vat_pence AS "priceExVatPence", vat_rate AS "vatRate", images, options,
       weight_kg AS "weightKg", is_discontinued AS "isDiscontinued", is_made_to_order AS "isMadeToOrder",
       lead_time_days AS "leadTimeDays",
       greatest(on_hand_quantity - reserved_quantity + coalesce((
         SELECT quantity FROM stock_reservations JOIN orders ON orders.id = order_id
         WHERE order_id = $3 AND user_id = $4 AND product_id = products.id AND location_id = $2
       ), 0), 0) AS stock
     FROM products LEFT JOIN stock_levels ON product_id = products.id AND location_id = $2
     WHERE products.id = ANY($1)`,
    [productIds, locationId, replacesOrderId, userId],
  );
}
