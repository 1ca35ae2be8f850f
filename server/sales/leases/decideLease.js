import { calculateDelivery, estimateArrivalDate } from '@hobandhatch/domain/shop/delivery.js';
import { reserveOrderStock } from '../checkout/placeOrder.js';
import { changeRequestStatus, getRequest } from '../customerRequests/requestLifecycle.js';
import { listStockShortages } from '../customerRequests/stockShortages.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder, updateEstimatedArrivalDate } from '../../orders/queries.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';
import { lockStock } from '../../catalogue/stock/queries.js';
import { leaseType } from './leaseType.js';

/** Reserves the stock of a lease order and estimates its arrival from today. */
async function allocateOrder({ clock }, transaction, order) {
  const { lines, depotId, deliveryAddress } = order;
  const productIds = lines.map((line) => line.productId);
  await lockStock(transaction, productIds);
  const { products, deliverySettings } = await getPricingData(transaction, { lines, depotId });
  const shortages = listStockShortages(lines, products);
  if (shortages.length > 0) throw new ApiError('lease_stock_unavailable', { shortages });
  await reserveOrderStock(transaction, order);

  if (!deliveryAddress) return;
  const { transitDays } = calculateDelivery(deliverySettings, lines, deliveryAddress.postcode);
  const arrivalDate = estimateArrivalDate(deliverySettings, { lines, transitDays, now: clock.now() });
  await updateEstimatedArrivalDate(transaction, order.id, arrivalDate);
}

/**
 * Moves a lease request to `status` and its order with it, for its owner (`userId`) or staff (`staffId`).
 * A repeat changes nothing. The order's lock also guards its lease request.
 */
export async function decideLease(context, { status, note, ...reference }) {
  const { staffId } = reference;
  const { orderId } = await getRequest(context.pool, leaseType, reference);
  await runInTransaction(context.pool, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const lease = await getRequest(transaction, leaseType, reference);
    if (lease.status === status) return;
    await changeRequestStatus(context, transaction, leaseType, lease, { status, note, staffId });
    if (status === 'approved') await allocateOrder(context, transaction, order);
    await changeOrderStatus(context, transaction, order, {
      status: status === 'approved' ? 'processing' : 'cancelled',
      note: `Lease request ${lease.number} was ${status}.`,
      staffId,
    });
  });
}
