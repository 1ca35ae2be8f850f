import { canTransitionOrder, isAwaitingHandover, isInvoicingTransition } from '@hobandhatch/domain/orders/orderStatus.js';
import { ApiError } from '../platform/http/ApiError.js';
import { issueInvoice } from './invoices/issueInvoice.js';
import { enqueueEmail } from '../platform/mail/jobs.js';
import { assertGoodsOnHand, deductStock, releaseStock } from '../catalogue/stock/reservations.js';
import { buildStatusEmail } from './emails.js';
import { recordOrderStatus } from './queries.js';

/** What each status does to the reserved stock of an order that has not left. */
const STOCK_OPERATIONS = {
  readyToCollect: (transaction, { orderId }) => assertGoodsOnHand(transaction, orderId),
  dispatched: deductStock,
  completed: deductStock,
  cancelled: releaseStock,
};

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
  if (isAwaitingHandover(order)) {
    await STOCK_OPERATIONS[status]?.(transaction, { orderId: order.id, now: context.clock.now() });
  }
  if (isInvoicingTransition(order, status))
    await issueInvoice(context, transaction, { order, customer, staffId });
  const email = buildStatusEmail({ ...order, estimatedArrivalDate }, customer, change);
  if (email) await enqueueEmail(context, transaction, email);
}
