import {
  canTransitionServiceForm,
  getFormStatus,
  SERVICE_FORM_KIND_LABELS,
  SERVICE_FORM_STATUSES,
} from '@hobandhatch/domain/sales/serviceForms.js';
import { serviceFormQueries } from './queries.js';

const OUTCOMES = {
  underReview: 'is being reviewed',
  accepted: 'has been accepted',
  rejected: 'has not been accepted',
  closed: 'is now closed',
};

function describeDecision({ status, kind, number, line, orderNumber }) {
  const subject = `Your ${SERVICE_FORM_KIND_LABELS[kind].toLowerCase()} ${number} ${OUTCOMES[status]}`;
  return { subject, text: `${subject}. It is about ${line.title}, from order ${orderNumber}.` };
}

export const serviceFormType = {
  queries: serviceFormQueries,
  pluralName: 'returns and claims',
  statuses: SERVICE_FORM_STATUSES,
  getStatusStyle: getFormStatus,
  initialStatus: 'submitted',
  canTransition: canTransitionServiceForm,
  describeDecision,
};
