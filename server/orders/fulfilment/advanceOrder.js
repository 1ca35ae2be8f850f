import { isFullyCredited } from '@hobandhatch/domain/orders/invoices.js';
import { isAwaitingHandover, isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { updateTracking } from '../amendmentQueries.js';
import { changeOrderStatus } from '../changeOrderStatus.js';
import { listLinesWithoutVariant } from '../goods/chooseVariant.js';
import { listOrderInvoices } from '../invoices/queries.js';
import { findHoldingReview } from '../queries.js';

async function assertOrderCanLeave({ clock }, transaction, order) {
  const orderId = order.id;
  const [openChoice] = await listLinesWithoutVariant(transaction, order, clock.now());
  if (openChoice) throw new ApiError('variant_not_chosen', { sku: openChoice.line.sku });
  if (await findHoldingReview(transaction, orderId)) throw new ApiError('order_on_hold');
  // A refund in the provider's dashboard can credit all of an order that has not left.
  if (isFullyCredited(await listOrderInvoices(transaction, orderId)))
    throw new ApiError('order_fully_credited');
}

/** Moves the locked `order` to one of FULFILMENT_STATUSES for staff. A dispatch may bring its `tracking`. */
export async function advanceOrder(context, transaction, order, { tracking, ...change }) {
  // Approving the lease request is what reserves the stock.
  if (isAwaitingLeaseDecision(order)) throw new ApiError('lease_undecided');
  if (isAwaitingHandover(order)) await assertOrderCanLeave(context, transaction, order);
  if (tracking && !order.deliveryAddress)
    throw new ApiError('order_not_for_delivery', { fulfilment: order.fulfilment });
  if (tracking) await updateTracking(transaction, order.id, tracking);
  await changeOrderStatus(context, transaction, { ...order, tracking: tracking ?? order.tracking }, change);
}
