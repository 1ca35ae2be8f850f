import { changeRequestStatus, getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { serviceFormType } from './serviceFormType.js';

/** Records a staff decision and emails it to the customer. A repeat changes nothing. */
export function decideServiceForm(context, { id, staffId, status, note }) {
  return runInTransaction(context.pool, async (transaction) => {
    const form = await getLockedRequest(transaction, serviceFormType, { id, staffId });
    if (form.status === status) return;
    await changeRequestStatus(context, transaction, serviceFormType, form, { status, note, staffId });
  });
}
