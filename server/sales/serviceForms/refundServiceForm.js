import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { changeRequestStatus, getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { lockOrder } from '../../orders/queries.js';
import { creditOrder } from '../../payments/credits/refundOrder.js';
import { serviceFormType } from './serviceFormType.js';

function describeRefund({ paymentMethod }, amountPence) {
  return PAYMENT_METHODS[paymentMethod].creditAction === 'credit'
    ? `We have credited ${formatPence(amountPence)} against your invoice.`
    : `We are refunding ${formatPence(amountPence)} to the way you paid.`;
}

/** Refunds `amountPence` against the form's order line, and closes the form, which thus refunds only once. */
export function refundServiceForm(context, { id, staffId, idempotencyKey, amountPence }) {
  return createResourceOnce(context.pool, idempotencyKey, async (transaction, refundId) => {
    const form = await getLockedRequest(transaction, serviceFormType, { id, staffId });
    const { kind, number, status, orderId, lineId } = form;
    if (status !== 'accepted') {
      throw new ApiError('invalid_status_change', { currentStatus: status, requestedStatus: 'closed' });
    }
    const note = describeRefund(await lockOrder(transaction, orderId), amountPence);
    await changeRequestStatus(context, transaction, serviceFormType, form, {
      status: 'closed',
      note,
      staffId,
    });
    await creditOrder(context, transaction, {
      id: refundId,
      orderId,
      amountPence,
      lineId,
      reason: `${SERVICE_FORM_KIND_LABELS[kind]} ${number}`,
      staffId,
    });
  });
}
