import { findOrder } from '../../orders/queries.js';
import { findCheckoutOrderIds } from './queries.js';

/**
 * Returns what checkout reads before it offers Pay: the user's `unpaidOrders`, and as `order` the one that
 * `idempotencyKey` created, else the one with `orderId`, else null.
 */
export async function readCheckoutOrders({ pool }, user, { orderId, idempotencyKey }) {
  const { createdOrderId, unpaidOrderIds } = await findCheckoutOrderIds(pool, user.id, idempotencyKey);
  const currentOrderId = createdOrderId ?? orderId;
  const orderIds = [...new Set([...unpaidOrderIds, currentOrderId])].filter(Boolean);
  const orders = await Promise.all(orderIds.map((id) => findOrder(pool, user.id, id)));
  return {
    order: orders[orderIds.indexOf(currentOrderId)] ?? null,
    unpaidOrders: orders.slice(0, unpaidOrderIds.length),
  };
}
