import { findUser } from '../accounts/queries.js';
import { ApiError, requireFound } from '../http/errors/ApiError.js';
import { createResourceOnce } from '../idempotency/createResourceOnce.js';
import { issueCreditNote } from '../invoices/issueCreditNote.js';
import { enqueueEmail } from '../mail/jobs.js';
import { createRefund } from '../refunds/createRefund.js';
import { buildCreditEmail } from './emails.js';
import { lockOrder } from './queries.js';

/**
 * Issues a credit note for `credit`, a `{ amountPence, vatRate?, reason, staffId }`, and refunds that amount.
 * A purchase order is paid outside the shop, so it gets the credit note alone.
 */
export function refundOrder(context, { orderId, idempotencyKey, ...credit }) {
  return createResourceOnce(context.pool, idempotencyKey, async (transaction, id) => {
    const order = requireFound(await lockOrder(transaction, orderId), { orderId });
    await issueCreditNote(context, transaction, { order, ...credit });
    if (order.paymentMethod === 'purchaseOrder') {
      const customer = await findUser(transaction, order.userId);
      await enqueueEmail(context, transaction, buildCreditEmail(order, customer, credit));
    } else if (!(await createRefund(context, transaction, { id, order, ...credit }))) {
      throw new ApiError('credit_exceeds_invoice', { amountPence: credit.amountPence, remainingPence: 0 });
    }
  });
}
