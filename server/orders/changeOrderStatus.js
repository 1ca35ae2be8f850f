import { randomUUID } from 'node:crypto';
import {
  canCloseAsLost,
  canTransitionOrder,
  isAwaitingHandover,
  isInvoicingTransition,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { assertGoodsOnHand, deductStock, releaseStock } from '../catalogue/stock/reservations.js';
import { awaitPipeline } from '../platform/database/awaitPipeline.js';
import { ApiError } from '../platform/http/ApiError.js';
import { enqueueEmail } from '../platform/mail/jobs.js';
import { buildStatusEmail } from './emails.js';
import { issueInvoice } from './invoices/issueInvoice.js';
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
 * A cancellation may add `isLost`, and the `credit` that it issued.
 */
export async function changeOrderStatus(context, transaction, order, change) {
  const { status, staffId, isLost } = change;
  if (isLost ? !canCloseAsLost(order) : !canTransitionOrder(order, status)) {
    throw new ApiError('invalid_status_change', { currentStatus: order.status, requestedStatus: status });
  }
  const now = context.clock.now();
  const { email, name, ...currentFields } = await recordOrderStatus(transaction, order.id, {
    ...change,
    createdAt: now,
  });
  if (isAwaitingHandover(order)) await STOCK_OPERATIONS[status]?.(transaction, { orderId: order.id, now });

  const currentOrder = { ...order, ...currentFields };
  const isInvoiced = isInvoicingTransition(order, status);
  const invoiceId = isInvoiced ? randomUUID() : change.credit?.id;
  const message = buildStatusEmail(currentOrder, { email, name }, { ...change, invoiceId });
  await awaitPipeline([
    isInvoiced && issueInvoice(transaction, currentOrder, { id: invoiceId, staffId, issuedAt: now }),
    message && enqueueEmail(context, transaction, message),
  ]);
}
