import { SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/serviceForms.js';
import { getRequest } from '../../customerRequests/requestLifecycle.js';
import { requireFound } from '../../http/errors/ApiError.js';
import { decideServiceForm } from '../../serviceForms/decideServiceForm.js';
import { serviceFormType } from '../../serviceForms/serviceFormType.js';
import { sendUpload } from '../../uploads/sendUpload.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute } from '../customerRequests/decisions.js';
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

export const serviceFormSection = createRequestSection({
  label: 'Returns and claims',
  path: '/forms',
  type: serviceFormType,
  waitingStatuses: ['submitted', 'underReview'],
  columns: [
    { heading: 'Kind', renderCell: ({ kind }) => SERVICE_FORM_KIND_LABELS[kind] },
    { heading: 'Item', renderCell: ({ line }) => line.title },
    { heading: 'Reason', renderCell: ({ reason }) => reason },
  ],
  routes: [
    formPage,
    photoRoute,
    createDecisionRoute({ page: formPage, statuses: Object.keys(FORM_DECISIONS), decide: decideServiceForm }),
  ],
});
