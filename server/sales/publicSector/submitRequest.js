import { randomUUID } from 'node:crypto';
import { findUser, lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { addRequest } from '../customerRequests/requestLifecycle.js';
import { publicSectorType } from './publicSectorType.js';
import { insertPublicSectorRequest, publicSectorQueries } from './queries.js';

/** Returns the account's open request when it has one, so that a retry creates no second. */
export function submitRequest(context, userId, details) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    const { isPublicSector } = await findUser(transaction, userId);
    if (isPublicSector) throw new ApiError('already_public_sector');
    const [openRequest] = await publicSectorQueries.listUserRequestIds(transaction, userId, ['submitted']);
    const id = openRequest?.id ?? randomUUID();
    if (!openRequest) {
      await addRequest(context, transaction, publicSectorType, { id, userId }, (database, request) =>
        insertPublicSectorRequest(database, { ...details, ...request }),
      );
    }
    return publicSectorQueries.findRequest(transaction, id);
  });
}
