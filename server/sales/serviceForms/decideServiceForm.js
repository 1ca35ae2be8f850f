import { changeRequestStatus } from '../customerRequests/requestLifecycle.js';
import { runFormAction } from './runFormAction.js';
import { serviceFormType } from './serviceFormType.js';

/** Records a staff decision and emails it to the customer. */
export function decideServiceForm(context, { status, note, ...action }) {
  return runFormAction(context, action, (transaction, { form }) =>
    changeRequestStatus(context, transaction, serviceFormType, form, {
      status,
      note,
      staffId: action.staffId,
    }),
  );
}
