import { getLineItemId } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { isAwaitingHandover, ORDER_GROUPS } from '@hobandhatch/domain/orders/orderStatus.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';
import { queryRows } from '../../platform/database/query.js';
import { ORDER_LINES_EXPRESSION, serializeLines } from '../lines/queries.js';

const UNSENT_STATUSES = ORDER_GROUPS.open.filter((status) => isAwaitingHandover({ status }));

/** Returns the `products` that the functions of domain/orders/lineGoods.js take for `lines`. */
export async function listLineProducts(database, lines, now) {
  const itemLines = lines.map((line) => ({ productId: getLineItemId(line) }));
  const { products } = await getPricingData(database, { lines: itemLines, now });
  return products;
}

/**
 * Returns `{ id, lines }`, oldest first, for the orders with any of `skus` that has variants or linked products.
 * They have not left, or left after the optional stock movement `lastMovementId`.
 */
export function listAffectedOrders(database, { skus, lastMovementId }) {
  return queryRows(
    database,
    `SELECT id, ${ORDER_LINES_EXPRESSION} AS lines FROM orders
     WHERE id IN (
       SELECT id FROM orders WHERE status = ANY($2)
       UNION ALL SELECT order_id FROM stock_movements WHERE id > $3 AND quantity_delta < 0
     ) AND EXISTS (
       SELECT FROM order_lines
       JOIN products AS item ON item.id = coalesce((details ->> 'variantId')::uuid, product_id)
       JOIN products AS listed ON listed.id = coalesce(item.family_id, item.id)
       WHERE order_id = orders.id AND (listed.has_variants OR listed.linked_skus <> '{}')
         AND listed.sku IN (SELECT unnest($1::text[]))
     ) ORDER BY created_at, number`,
    [skus, UNSENT_STATUSES, lastMovementId],
  );
}

/** Stores the SKU, components and details of `lines`, and raises the order's version. */
export async function updateLineGoods(transaction, orderId, lines) {
  await queryRows(
    transaction,
    `WITH updated AS (UPDATE orders SET version = version + 1 WHERE id = $1)
     UPDATE order_lines SET (sku, components, details) = (line.sku, line.components, line.details)
     FROM jsonb_to_recordset($2) AS line ("lineId" uuid, sku text, components jsonb, details jsonb)
     WHERE order_id = $1 AND id = "lineId"`,
    [orderId, serializeLines(lines)],
  );
}
