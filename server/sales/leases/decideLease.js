import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { calculateDelivery, estimateArrivalDate } from '@hobandhatch/domain/shop/delivery.js';
import { reserveOrderStock } from '../checkout/placeOrder.js';
import { changeRequestStatus, getRequest } from '../customerRequests/requestLifecycle.js';
import { checkLineStock } from '../customerRequests/checkLineStock.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { lockOrder, updateEstimatedArrivalDate } from '../../orders/queries.js';
import { lockStock } from '../../catalogue/stock/lockStock.js';
import { leaseType } from './leaseType.js';

/** Reserves the stock of a lease order and estimates its arrival from today. */
async function allocateOrder({ clock }, transaction, order) {
  const { depotId, deliveryAddress } = order;
  const now = clock.now();
  await lockStock(transaction, { productIds: [...getStockDemand(order.lines).keys()] });
  const { lines, shortages, deliverySettings } = await checkLineStock(transaction, {
    lines: order.lines,
    depotId,
    now,
  });
  if (shortages.length > 0) throw new ApiError('lease_stock_unavailable', { shortages });
  await reserveOrderStock(transaction, order);

  if (!deliveryAddress) return;
  const { transitDays } = calculateDelivery(deliverySettings, lines, deliveryAddress.postcode);
  const arrivalDate = estimateArrivalDate(deliverySettings, { lines, transitDays, now });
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
