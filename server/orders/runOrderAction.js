import { runInTransaction } from '../platform/database/transaction.js';
import { requireFound } from '../platform/http/ApiError.js';
import { assertVersion } from '../platform/http/versions.js';
import { claimIdempotencyKey } from '../platform/idempotency/idempotencyKeys.js';
import { findOrderState, lockOrder } from './queries.js';

/**
 * Runs the action of a staff form. Calls `operation(transaction, order)` with the order locked and as that form
 * showed it, and returns its result. For a repeat of `idempotencyKey` it calls nothing, and returns undefined.
 */
export function runOrderAction({ pool }, { orderId, idempotencyKey, expectedVersion }, operation) {
  return runInTransaction(pool, async (transaction) => {
    const { isRepeat } = await claimIdempotencyKey(transaction, idempotencyKey);
    if (isRepeat) return undefined;
    const order = requireFound(await lockOrder(transaction, orderId), { orderId });
    assertVersion(expectedVersion, await findOrderState(transaction, orderId));
    return operation(transaction, order);
  });
}
