import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { calculateUncreditedBreakdown } from '@hobandhatch/domain/orders/invoices.js';
import { isAwaitingHandover } from '@hobandhatch/domain/orders/orderStatus.js';
import { findUser } from '../../accounts/users/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { issueCreditNote } from '../../orders/invoices/issueCreditNote.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { createRefund } from '../refunds/createRefund.js';
import { buildCreditEmail } from '../../orders/emails.js';
import { lockOrder } from '../../orders/queries.js';

/** An order that was credited in full before it left would keep its stock and still be picked. */
async function assertNoCancellationIsDue(transaction, order) {
  if (!isAwaitingHandover(order)) return;
  if (calculateUncreditedBreakdown(await listOrderInvoices(transaction, order.id)).length === 0) {
    throw new ApiError('full_credit_needs_cancellation', { status: order.status });
  }
}

/**
 * Issues a credit note for `credit`, a `{ amountPence, lineId?, reason, staffId }`, and refunds that amount under
 * the optional refund `id`. A purchase order is paid outside the shop, so it gets the credit note alone.
 */
export async function creditOrder(context, transaction, { id, orderId, ...credit }) {
  const order = requireFound(await lockOrder(transaction, orderId), { orderId });
  await issueCreditNote(context, transaction, { order, ...credit });
  await assertNoCancellationIsDue(transaction, order);
  if (PAYMENT_METHODS[order.paymentMethod].creditAction === 'credit') {
    const customer = await findUser(transaction, order.userId);
    await enqueueEmail(context, transaction, buildCreditEmail(order, customer, credit));
  } else if (!(await createRefund(context, transaction, { id, order, ...credit }))) {
    throw new ApiError('credit_exceeds_invoice', { amountPence: credit.amountPence, remainingPence: 0 });
  }
}

/** Runs `creditOrder` once per `idempotencyKey`. */
export function refundOrder(context, { idempotencyKey, ...credit }) {
  return createResourceOnce(context.pool, idempotencyKey, (transaction, id) =>
    creditOrder(context, transaction, { id, ...credit }),
  );
}
