import { describeUnits } from '@hobandhatch/domain/orders/orderLines.js';
import { SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { requireFound } from '../../platform/http/ApiError.js';
import { getRequest } from '../../sales/customerRequests/requestLifecycle.js';
import { decideServiceForm } from '../../sales/serviceForms/decideServiceForm.js';
import { refundServiceForm } from '../../sales/serviceForms/refundServiceForm.js';
import { restockReturn } from '../../sales/serviceForms/restockReturn.js';
import { serviceFormType } from '../../sales/serviceForms/serviceFormType.js';
import { sendUpload } from '../../sales/uploads/sendUpload.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute } from '../customerRequests/decisions.js';
import { amountSchema } from '../http/schemas.js';
import { REPEATED_FORM_NOTICE } from '../orders/actions/createActionRoute.js';
import { reportCredit } from '../orders/actions/creditActions.js';
import { FORM_DECISIONS, formPage } from './formPage.js';

const photoRoute = {
  method: 'get',
  path: '/forms/:id/photos/:photoId',
  async handle(context, { staff, params, response }) {
    const form = await getRequest(context.pool, serviceFormType, { id: params.id, staffId: staff.id });
    requireFound(form.photoKeys.includes(params.photoId), params);
    await sendUpload(context, response, { userId: form.userId, key: params.photoId });
  },
};

/** `apply(context, input)` resolves to the notice, or to undefined for a repeated form. */
function createFormActionRoute(name, bodySchema, apply) {
  return {
    method: 'post',
    path: `/forms/:id/${name}`,
    page: formPage,
    body: bodySchema,
    requiresIdempotencyKey: true,
    async handle(context, { staff, params: { id }, body, idempotencyKey, expectedVersion }) {
      const notice = await apply(context, {
        ...body,
        id,
        staffId: staff.id,
        idempotencyKey,
        expectedVersion,
      });
      return { redirectTo: `/staff/forms/${id}`, notice: notice ?? REPEATED_FORM_NOTICE };
    },
  };
}

const refundRoute = createFormActionRoute(
  'refund',
  z.object({ amount: amountSchema }),
  async (context, { amount, ...input }) => {
    const result = await refundServiceForm(context, { ...input, amountPence: amount });
    return result && `Form closed. ${reportCredit(result.order, result.credit)}`;
  },
);

const restockSchema = z.object({
  qty: z
    .custom((text) => /^\s*[1-9]\d{0,5}\s*$/.test(text), 'Enter a whole number of units.')
    .transform(Number),
  locationId: z.string(),
  variantId: z.string().optional(),
});

const restockRoute = createFormActionRoute('restock', restockSchema, async (context, input) => {
  const line = await restockReturn(context, input);
  return line && `${describeUnits(line)} put back into stock.`;
});

export const serviceFormSection = createRequestSection({
  label: 'Returns and claims',
  path: '/forms',
  type: serviceFormType,
  waitingStatuses: ['submitted', 'underReview', 'accepted'],
  columns: [
    {
      heading: 'Kind',
      renderCell: ({ kind, reason }) =>
        html`${SERVICE_FORM_KIND_LABELS[kind]}
          <div class="secondary">${reason}</div>`,
    },
    { heading: 'Item', renderCell: ({ line }) => line.title },
  ],
  routes: [
    formPage,
    photoRoute,
    refundRoute,
    restockRoute,
    createDecisionRoute({ page: formPage, statuses: Object.keys(FORM_DECISIONS), decide: decideServiceForm }),
  ],
});
