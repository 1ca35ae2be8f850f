import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { findRequest, insertRequest, listUserRequests } from './queries.js';

/** Returns the account's open request when it has one, so that a retry creates no second. */
export function submitRequest({ pool, clock }, user, details) {
  if (user.isPublicSector) throw new ApiError('already_public_sector');
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, user.id);
    const [latestRequest] = await listUserRequests(transaction, user.id);
    if (latestRequest?.status === 'submitted') return latestRequest;

    const createdAt = clock.now();
    const { id } = await insertRequest(transaction, { ...details, userId: user.id, createdAt });
    await insertStatusEvent(transaction, { resourceId: id, status: 'submitted', createdAt });
    return findRequest(transaction, id);
  });
}
