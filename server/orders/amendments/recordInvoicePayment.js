import { canRecordPayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { formatDate, toUkDate } from '@hobandhatch/domain/platform/ukTime.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { recordAmendment, updatePaidOn } from '../amendmentQueries.js';

/** Marks the locked purchase `order` as paid on the ISO date `paidOn`. Null marks it as unpaid again. */
export async function recordInvoicePayment({ clock }, transaction, order, { paidOn, staffId }) {
  if (!canRecordPayment(order)) throw new ApiError('order_not_on_account', { status: order.status });
  if (paidOn === order.paidOn) throw new ApiError('order_unchanged');
  const createdAt = clock.now();
  const [firstDate, lastDate] = [order.createdAt, createdAt].map((time) => toUkDate(time));
  if (paidOn && (paidOn < firstDate || paidOn > lastDate)) {
    throw new ApiError('payment_date_not_possible', { paidOn, firstDate, lastDate });
  }

  await updatePaidOn(transaction, order.id, paidOn);
  const description = paidOn
    ? `We received your payment on ${formatDate(paidOn)}.`
    : 'The payment was recorded by mistake, and the invoice is still due.';
  await recordAmendment(transaction, order.id, { kind: 'payment', description, staffId, createdAt });
}
