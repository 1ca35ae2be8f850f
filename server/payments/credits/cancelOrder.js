import { buildRemainderCredit } from '@hobandhatch/domain/orders/creditNotes.js';
import { isAwaitingLeaseDecision } from '@hobandhatch/domain/orders/orderStatus.js';
import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { changeOrderStatus } from '../../orders/changeOrderStatus.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { findActiveAttempt } from '../attempts/queries.js';
import { applyCredit } from './applyCredit.js';

/**
 * Cancels the locked `order`, and credits what is left of its invoice. Returns the result of `applyCredit`.
 * With `isLost` it closes a dispatched order, whose goods do not come back.
 * Call `cancelOrderAttempt` before `transaction` begins, to abandon a payment that waits for the customer.
 */
export async function cancelOrder(context, transaction, order, { reason, staffId, isLost }) {
  if (isAwaitingLeaseDecision(order)) throw new ApiError('lease_undecided');
  if (isAttemptUnresolved(await findActiveAttempt(transaction, order.id))) {
    throw new ApiError('payment_in_progress');
  }
  for (const runStep of context.orderCancellationSteps) {
    await runStep(context, transaction, order, { reason, staffId, isLost });
  }
  const remainder = buildRemainderCredit(await listOrderInvoices(transaction, order.id));
  const credit = await applyCredit(context, transaction, order, { credit: remainder, reason, staffId });
  const change = { status: 'cancelled', note: reason, staffId, isLost, credit };
  await changeOrderStatus(context, transaction, order, change);
  return credit;
}
