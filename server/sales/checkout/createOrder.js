import { ApiError } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { buildPurchaseOrderEmail } from '../../orders/emails.js';
import { findOrder } from '../../orders/queries.js';
import { placeOrder } from './placeOrder.js';

/** Places the order for `checkout` once per idempotency key, and returns it in its current state. */
export async function createOrder(context, { user, checkout, idempotencyKey }) {
  const isPurchaseOrder = checkout.paymentMethod === 'purchaseOrder';
  const id = await createResourceOnce(context.pool, idempotencyKey, async (transaction, orderId) => {
    if (isPurchaseOrder && !user.isPublicSector) throw new ApiError('purchase_order_not_allowed');
    const order = await placeOrder(context, transaction, { orderId, userId: user.id, checkout });
    if (isPurchaseOrder) await enqueueEmail(context, transaction, buildPurchaseOrderEmail(order, user));
  });
  return findOrder(context.pool, user.id, id);
}
