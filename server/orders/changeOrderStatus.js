import { canTransitionOrder } from '@hobandhatch/domain/orderStatus.js';
import { ApiError } from '../http/errors/ApiError.js';
import { insertStatusEvent } from '../statusEvents/queries.js';
import { releaseStock } from '../stock/queries.js';
import { updateOrderStatus } from './queries.js';

const RESERVATION_ENDING_STATUSES = ['dispatched', 'completed', 'cancelled'];

/** The only way to change an order's status. `order` comes from `lockOrder` in the same `transaction`. */
export async function changeOrderStatus({ clock }, transaction, order, { status, note, staffId }) {
  if (!canTransitionOrder(order, status)) {
    throw new ApiError('invalid_status_change', { currentStatus: order.status, requestedStatus: status });
  }
  await updateOrderStatus(transaction, order.id, status);
  await insertStatusEvent(transaction, {
    resourceId: order.id,
    status,
    note,
    staffId,
    createdAt: clock.now(),
  });
  if (RESERVATION_ENDING_STATUSES.includes(status)) {
    await releaseStock(transaction, { orderId: order.id, hasLeftStock: status !== 'cancelled' });
  }
}
