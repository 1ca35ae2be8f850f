import { SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/serviceForms.js';
import { formatDateTime } from '@hobandhatch/domain/ukTime.js';
import { html } from 'htm/preact';
import { findOrder } from '../../orders/queries.js';
import { serviceFormType } from '../../serviceForms/serviceFormType.js';
import { Card } from '../components/content.js';
import { LineTable } from '../components/lines.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { DecisionCard } from '../customerRequests/decisions.js';
import { OrderCard } from '../customerRequests/OrderCard.js';

export const FORM_DECISIONS = {
  underReview: 'Start reviewing',
  accepted: 'Accept',
  rejected: 'Reject',
  closed: 'Close',
};

function Photos({ form: { id, photoKeys } }) {
  if (photoKeys.length === 0) return html`<p class="secondary">No photos were sent.</p>`;
  const urls = photoKeys.map((key) => `/staff/forms/${id}/photos/${key}`);
  return html`<div class="photos">
    ${urls.map((url, index) => html`<a href=${url}><img src=${url} alt="Photo ${index + 1}" /></a>`)}
  </div>`;
}

export const formPage = createRequestPage('/forms/:id', serviceFormType, async ({ pool }, form) => {
  const order = await findOrder(pool, form.userId, form.orderId);
  const completion = order.events.find((event) => event.status === 'completed');
  const orderDetails = {
    Placed: formatDateTime(order.createdAt),
    Completed: completion && formatDateTime(completion.createdAt),
    'Quantity ordered': form.line.qty,
  };
  return {
    title: SERVICE_FORM_KIND_LABELS[form.kind],
    content: html`
      <${Card} title=${form.reason}>
        <p class="quoted">${form.description}</p>
        <${Photos} form=${form} />
      <//>
      <${Card} title="Item"><${LineTable} lines=${[{ ...form.line, qty: form.qty }]} /><//>
      <${OrderCard} order=${order} details=${orderDetails} />
    `,
    aside: html`<${DecisionCard}
      action="/staff/forms/${form.id}/decision"
      type=${serviceFormType}
      request=${form}
      decisions=${FORM_DECISIONS}
    />`,
  };
});
