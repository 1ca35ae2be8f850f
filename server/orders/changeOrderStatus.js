import { canTransitionOrder, isInvoicingTransition } from '@hobandhatch/domain/orders/orderStatus.js';
import { ApiError } from '../platform/http/ApiError.js';
import { issueInvoice } from './invoices/issueInvoice.js';
import { enqueueEmail } from '../platform/mail/jobs.js';
import { releaseStock } from '../catalogue/stock/queries.js';
import { buildStatusEmail } from './emails.js';
import { recordOrderStatus } from './queries.js';

const RESERVATION_ENDING_STATUSES = ['dispatched', 'completed', 'cancelled'];

/**
 * The only way to change an order's status. `order` comes from `lockOrder` in the same `transaction`.
 * `change` is `{ status, note?, staffId? }`; the customer sees the note.
 */
export async function changeOrderStatus(context, transaction, order, change) {
  const { status, staffId } = change;
  if (!canTransitionOrder(order, status)) {
    throw new ApiError('invalid_status_change', { currentStatus: order.status, requestedStatus: status });
  }
  const { estimatedArrivalDate, ...customer } = await recordOrderStatus(transaction, order.id, {
    ...change,
    createdAt: context.clock.now(),
  });
  if (RESERVATION_ENDING_STATUSES.includes(status)) {
    await releaseStock(transaction, { orderId: order.id, shouldDeductOnHand: status !== 'cancelled' });
  }
  if (isInvoicingTransition(order, status))
    await issueInvoice(context, transaction, { order, customer, staffId });
  const email = buildStatusEmail({ ...order, estimatedArrivalDate }, customer, change);
  if (email) await enqueueEmail(context, transaction, email);
}
