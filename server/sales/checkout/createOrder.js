import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { buildPurchaseOrderEmail } from '../../orders/emails.js';
import { findOrder } from '../../orders/queries.js';
import { getPaymentProvider } from '../../payments/gateway/paymentProvider.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { placeOrder } from './placeOrder.js';

/** Places the order for `checkout` once per idempotency key, and returns it in its current state. */
export async function createOrder(context, { user, session, body: checkout, idempotencyKey }) {
  const { isOnline, isOnAccount } = PAYMENT_METHODS[checkout.paymentMethod];
  const id = await createResourceOnce(context.pool, idempotencyKey, async (transaction, orderId) => {
    if (isOnAccount && !user.isPublicSector) throw new ApiError('purchase_order_not_allowed');
    // Throws for a method without a provider, whose order would only hold stock.
    if (isOnline) getPaymentProvider(context, checkout.paymentMethod);
    const order = await placeOrder(context, transaction, { orderId, user, session, checkout });
    if (isOnAccount) await enqueueEmail(context, transaction, buildPurchaseOrderEmail(order, user));
  });
  return findOrder(context.pool, user.id, id);
}
