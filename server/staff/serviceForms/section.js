import { SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { getRequest } from '../../sales/customerRequests/requestLifecycle.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { decideServiceForm } from '../../sales/serviceForms/decideServiceForm.js';
import { refundServiceForm } from '../../sales/serviceForms/refundServiceForm.js';
import { serviceFormType } from '../../sales/serviceForms/serviceFormType.js';
import { sendUpload } from '../../sales/uploads/sendUpload.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute } from '../customerRequests/decisions.js';
import { amountSchema } from '../http/schemas.js';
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

const refundRoute = {
  method: 'post',
  path: '/forms/:id/refund',
  page: formPage,
  body: z.object({ amount: amountSchema }),
  requiresIdempotencyKey: true,
  async handle(context, { staff, params: { id }, body, idempotencyKey }) {
    await refundServiceForm(context, { id, staffId: staff.id, idempotencyKey, amountPence: body.amount });
    return { redirectTo: `/staff/forms/${id}`, notice: 'Credit note issued and form closed.' };
  },
};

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
    createDecisionRoute({ page: formPage, statuses: Object.keys(FORM_DECISIONS), decide: decideServiceForm }),
  ],
});
