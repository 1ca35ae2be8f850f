import { getStockDemand } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { isAwaitingHandover, isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { updateLineGoods } from './queries.js';

/** Stores `lines`, from `resolveLineGoods`, on the locked `order`. Returns the transfers for `transferOrderStock`. */
export async function storeOrderGoods(transaction, order, lines) {
  if (order.status === 'cancelled' && !order.isLost) return [];
  await updateLineGoods(transaction, order.id, lines);
  if (isAwaitingLeaseDecision(order)) return [];
  const transfer = {
    orderId: order.id,
    locationId: order.depotId ?? WAREHOUSE_ID,
    hasDeparted: !isAwaitingHandover(order),
    previousQuantities: getStockDemand(listRemainingLines(order.lines)),
    quantities: getStockDemand(listRemainingLines(lines)),
  };
  return [transfer];
}
