import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { calculateDelivery, estimateArrivalDate } from '@hobandhatch/domain/shop/delivery.js';
import { lockStock } from '../../catalogue/stock/lockStock.js';
import { updateDelivery } from '../../orders/amendmentQueries.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { replaceOrderLines } from '../../orders/lines/queries.js';
import { lockOrder } from '../../orders/queries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { reserveOrderStock } from '../checkout/placeOrder.js';
import { checkLineStock } from '../customerRequests/checkLineStock.js';
import { quoteQueries } from '../quotes/queries.js';

/** Runs `checkLineStock` for a lease order, with the stock date of its quote. */
export async function checkLeaseStock(database, { lines, depotId, quoteId }, now) {
  const quote = quoteId && (await quoteQueries.findRequest(database, quoteId));
  return checkLineStock(database, { lines, depotId, stockExpectedOn: quote?.stockExpectedOn, now });
}

/** Reserves the stock of a lease order, stores today's back-orders on its lines and estimates its arrival. */
async function allocateOrder({ clock }, transaction, order) {
  const { deliveryAddress } = order;
  const now = clock.now();
  await lockStock(transaction, { productIds: [...getStockDemand(order.lines).keys()] });
  const { lines, shortages, deliverySettings } = await checkLeaseStock(transaction, order, now);
  if (shortages.length > 0) throw new ApiError('lease_stock_unavailable', { shortages });
  await reserveOrderStock(transaction, order);
  await replaceOrderLines(transaction, order.id, lines);

  if (!deliveryAddress) return;
  const { transitDays } = calculateDelivery(deliverySettings, lines, deliveryAddress.postcode);
  const earliestDate = estimateArrivalDate(deliverySettings, { lines, transitDays, now });
  // The requested day may have passed while the request waited.
  const requestedDeliveryDate =
    order.requestedDeliveryDate >= earliestDate ? order.requestedDeliveryDate : null;
  const estimatedArrivalDate = requestedDeliveryDate ?? earliestDate;
  await updateDelivery(transaction, { ...order, requestedDeliveryDate, estimatedArrivalDate });
}

/** Starts the order of an approved `lease`, and cancels that of a declined or withdrawn one. */
export async function applyLeaseStatus(context, transaction, lease, { status, staffId }) {
  const order = await lockOrder(transaction, lease.orderId);
  if (status === 'approved') await allocateOrder(context, transaction, order);
  await changeOrderStatus(context, transaction, order, {
    status: status === 'approved' ? 'processing' : 'cancelled',
    note: `Lease request ${lease.number} was ${status}.`,
    staffId,
  });
}
