import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { findCompletionTime } from '@hobandhatch/domain/orders/orderLines.js';
import { formatDate, formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { formatFormTitle, SERVICE_FORM_KIND_LABELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { html } from 'htm/preact';
import { resolveCurrentGoods } from '../../orders/goods/chooseVariant.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { findOrder } from '../../orders/queries.js';
import { computeVersion } from '../../platform/http/versions.js';
import { listOrderForms } from '../../sales/serviceForms/queries.js';
import { getFormState } from '../../sales/serviceForms/runFormAction.js';
import { serviceFormType } from '../../sales/serviceForms/serviceFormType.js';
import { listDepots } from '../../shop/depots/queries.js';
import { Card } from '../components/content.js';
import { LineTable } from '../components/lines.js';
import { TableCard } from '../components/lists.js';
import { createRequestPage, renderStatusPill } from '../customerRequests/createRequestPage.js';
import { DecisionCard } from '../customerRequests/decisions.js';
import { OrderCard } from '../customerRequests/OrderCard.js';
import { InvoiceCard } from '../orders/cards/accountingCards.js';
import { RefundCard } from './RefundCard.js';
import { RestockCard } from './RestockCard.js';

export const FORM_DECISIONS = {
  accepted: { label: 'Accept' },
  rejected: { label: 'Reject', tone: 'danger' },
  underReview: { label: 'Mark under review', tone: 'tinted' },
  closed: { label: 'Close', tone: 'tinted' },
};

const DECISION_TITLES = { accepted: 'Close without a refund', rejected: 'Close' };

function Photos({ form: { id, photoKeys } }) {
  if (photoKeys.length === 0) return html`<p class="secondary">No photos were sent.</p>`;
  const urls = photoKeys.map((key) => `/staff/forms/${id}/photos/${key}`);
  return html`<div class="photos">
    ${urls.map((url, index) => html`<a href=${url}><img src=${url} alt="Photo ${index + 1}" /></a>`)}
  </div>`;
}

const RELATED_FORM_COLUMNS = [
  {
    heading: 'Form',
    renderCell: (form) => html`<a href="/staff/forms/${form.id}">${formatFormTitle(form)}</a>`,
  },
  { heading: 'Reason', renderCell: ({ reason }) => reason },
  { heading: 'Status', renderCell: (form) => renderStatusPill(serviceFormType, form) },
  { heading: 'Qty', isNumeric: true, renderCell: ({ qty }) => qty },
];

function RelatedFormsCard({ form, orderForms }) {
  const relatedForms = orderForms.filter(({ id, lineId }) => lineId === form.lineId && id !== form.id);
  if (relatedForms.length === 0) return null;
  return html`<${TableCard}
    title="Other forms about this item"
    columns=${RELATED_FORM_COLUMNS}
    rows=${relatedForms}
  />`;
}

function buildOrderDetails(order, form) {
  const completedAt = findCompletionTime(order);
  const { remainingQty, warrantyEndsOn } = order.lines.find(({ lineId }) => lineId === form.lineId);
  return {
    Placed: formatDateTime(order.createdAt),
    Completed: completedAt && formatDateTime(completedAt),
    'Quantity supplied': remainingQty,
    'Warranty ends': warrantyEndsOn && formatDate(warrantyEndsOn),
  };
}

async function readFormView({ pool, clock }, form) {
  const state = await getFormState(pool, form);
  const [order, orderForms, invoices, depots, goods] = await Promise.all([
    findOrder(pool, form.userId, form.orderId),
    listOrderForms(pool, form.orderId),
    listOrderInvoices(pool, form.orderId),
    listDepots(pool),
    resolveCurrentGoods(pool, form.line, { now: clock.now() }),
  ]);
  return { ...state, version: computeVersion(state), form, order, orderForms, invoices, depots, goods };
}

export const formPage = createRequestPage('/forms/:id', serviceFormType, async (context, form) => {
  const view = await readFormView(context, form);
  const { order, orderForms, invoices, version } = view;
  return {
    title: SERVICE_FORM_KIND_LABELS[form.kind],
    content: html`
      <${Card} title=${form.reason}>
        <p class="quoted">${form.description}</p>
        <${Photos} form=${form} />
      <//>
      <${Card} title="Item"><${LineTable} lines=${[setLineQuantity(form.line, form.qty)]} /><//>
      <${RelatedFormsCard} form=${form} orderForms=${orderForms} />
      <${OrderCard} order=${order} details=${buildOrderDetails(order, form)} />
      <${InvoiceCard} invoices=${invoices} />
    `,
    aside: html`
      ${form.status === 'accepted' && html`<${RefundCard} view=${view} />`}
      <${RestockCard} view=${view} />
      <${DecisionCard}
        title=${DECISION_TITLES[form.status]}
        action="/staff/forms/${form.id}/decision"
        version=${version}
        type=${serviceFormType}
        request=${form}
        decisions=${FORM_DECISIONS}
      />
    `,
  };
});
