import { isDeepStrictEqual } from 'node:util';
import { canTrackOrder } from '@hobandhatch/domain/orders/orderStatus.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { updateTracking } from '../amendmentQueries.js';
import { describeTracking } from '../emailParagraphs.js';
import { announceAmendment } from './announceAmendment.js';

/** Sets `tracking`, a `{ carrier, url }`, on the locked `order`. Null removes it. */
export async function changeTracking(context, transaction, order, { tracking, staffId }) {
  if (!canTrackOrder(order)) throw new ApiError('order_not_for_delivery', { status: order.status });
  if (isDeepStrictEqual(tracking, order.tracking)) throw new ApiError('order_unchanged');
  await updateTracking(transaction, order.id, tracking);
  const description =
    describeTracking(tracking) || 'Please ignore the tracking details that we gave you before.';
  await announceAmendment(context, transaction, order, { kind: 'tracking', description, staffId });
}
