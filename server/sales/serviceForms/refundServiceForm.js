import { describeCredit } from '@hobandhatch/domain/orders/creditWording.js';
import { formatFormTitle } from '@hobandhatch/domain/sales/serviceForms.js';
import { creditOrder } from '../../payments/credits/creditOrder.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { changeRequestStatus } from '../customerRequests/requestLifecycle.js';
import { runFormAction } from './runFormAction.js';
import { serviceFormType } from './serviceFormType.js';

/**
 * Credits `amountPence` against the form's order line, and closes the form, which thus credits only once.
 * Returns `{ order, credit }`, or undefined for a repeat.
 */
export function refundServiceForm(context, { amountPence, ...action }) {
  const { staffId } = action;
  return runFormAction(context, action, async (transaction, { form, order }) => {
    const { status, lineId } = form;
    if (status !== 'accepted') {
      throw new ApiError('invalid_status_change', { currentStatus: status, requestedStatus: 'closed' });
    }
    const reason = formatFormTitle(form);
    const { credit } = await creditOrder(context, transaction, order, {
      lineId,
      amountPence,
      reason,
      staffId,
    });
    const note = describeCredit(order, credit);
    await changeRequestStatus(context, transaction, serviceFormType, form, {
      status: 'closed',
      note,
      staffId,
    });
    return { order, credit };
  });
}
