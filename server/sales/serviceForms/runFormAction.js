import { findOrderState, lockOrder } from '../../orders/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { assertVersion } from '../../platform/http/versions.js';
import { claimIdempotencyKey } from '../../platform/idempotency/idempotencyKeys.js';
import { getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { getRestockedQty } from './queries.js';
import { serviceFormType } from './serviceFormType.js';

/** Returns the state on which the staff forms of the service `form` depend. It includes `restockedQty`. */
export async function getFormState(database, { id, status, orderId }) {
  return {
    status,
    restockedQty: await getRestockedQty(database, id),
    ...(await findOrderState(database, orderId)),
  };
}

/** Like `runOrderAction`, for the service form `id`. It calls `operation(transaction, { form, order, state })`. */
export function runFormAction({ pool }, { id, staffId, idempotencyKey, expectedVersion }, operation) {
  return runInTransaction(pool, async (transaction) => {
    const { isRepeat } = await claimIdempotencyKey(transaction, idempotencyKey);
    if (isRepeat) return undefined;
    const form = await getLockedRequest(transaction, serviceFormType, { id, staffId });
    const order = await lockOrder(transaction, form.orderId);
    const state = await getFormState(transaction, form);
    assertVersion(expectedVersion, state);
    return operation(transaction, { form, order, state });
  });
}
