import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { hasCommonProduct } from '@hobandhatch/domain/sales/basketEdits.js';
import { listUndeductedOrders } from '../../orders/basketDeductionQueries.js';
import { ApiError } from '../../platform/http/ApiError.js';

/**
 * Prevents two devices from each buying their copy of the account's basket. The caller has locked the account.
 * A device has seen the purchases deducted by its `basketVersion`, and the unpaid orders in `knownOrderIds`.
 */
export async function assertBasketNotOrdered(
  transaction,
  userId,
  { lines, isBuyNow, basketVersion, knownOrderIds, replacesOrderId },
) {
  if (!lines || isBuyNow || !basketVersion) return;
  const isKnownUnpaidOrder = (order) =>
    isAwaitingOnlinePayment(order) && [...knownOrderIds, replacesOrderId].includes(order.id);
  const orders = await listUndeductedOrders(transaction, userId, basketVersion);
  const duplicate = orders.find(
    (order) => !isKnownUnpaidOrder(order) && hasCommonProduct(order.lines, lines),
  );
  if (duplicate) {
    throw new ApiError('basket_already_ordered', { orderId: duplicate.id, orderNumber: duplicate.number });
  }
}
