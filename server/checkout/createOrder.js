import { ApiError } from '../http/errors/ApiError.js';
import { createResourceOnce } from '../idempotency/createResourceOnce.js';
import { findOrder } from '../orders/queries.js';
import { placeOrder } from './placeOrder.js';

/** Places the order for `checkout` once per idempotency key, and returns it in its current state. */
export async function createOrder(context, { user, checkout, idempotencyKey }) {
  const id = await createResourceOnce(context.pool, idempotencyKey, (transaction, orderId) => {
    if (checkout.paymentMethod === 'purchaseOrder' && !user.isPublicSector) {
      throw new ApiError('purchase_order_not_allowed');
    }
    return placeOrder(context, transaction, { orderId, userId: user.id, checkout });
  });
  return findOrder(context.pool, user.id, id);
}
