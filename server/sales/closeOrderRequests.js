import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { recordRequestStatus } from './customerRequests/requestLifecycle.js';
import { leaseType } from './leases/leaseType.js';
import { findOrderLease } from './leases/queries.js';
import { quoteType } from './quotes/quoteType.js';

/**
 * Ends the approved lease request and the quote of the locked `order`, which is about to be cancelled. The order's
 * email reports it. The quote stays open after an unpaid checkout, a lost delivery or the customer's own cancellation.
 */
export async function closeOrderRequests(context, transaction, order, { reason, staffId, isLost }) {
  if (PAYMENT_METHODS[order.paymentMethod].isFinanced) {
    const lease = await findOrderLease(transaction, order.id);
    const note = staffId && reason;
    await recordRequestStatus(context, transaction, leaseType, lease, { status: 'withdrawn', note, staffId });
  }
  if (order.quoteId && staffId && !isLost && !isAwaitingOnlinePayment(order)) {
    const note = `We cancelled order ${order.number}, so this quote is closed.`;
    const quote = { id: order.quoteId };
    await recordRequestStatus(context, transaction, quoteType, quote, { status: 'declined', note, staffId });
  }
}
