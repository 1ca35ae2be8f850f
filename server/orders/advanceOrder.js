import { isAwaitingHandover, isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { ApiError } from '../platform/http/ApiError.js';
import { updateTracking } from './amendmentQueries.js';
import { changeOrderStatus } from './changeOrderStatus.js';
import { findHoldingReview } from './queries.js';

/** Moves the locked `order` to one of FULFILMENT_STATUSES for staff. A dispatch may bring its `tracking`. */
export async function advanceOrder(context, transaction, order, { tracking, ...change }) {
  // Approving the lease request is what reserves the stock.
  if (isAwaitingLeaseDecision(order)) throw new ApiError('lease_undecided');
  if (isAwaitingHandover(order) && (await findHoldingReview(transaction, order.id))) {
    throw new ApiError('order_on_hold');
  }
  if (tracking) await updateTracking(transaction, order.id, tracking);
  await changeOrderStatus(context, transaction, { ...order, tracking: tracking ?? order.tracking }, change);
}
