import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardLabel } from '@hobandhatch/domain/payments/cards.js';
import { getAttemptCard } from '@hobandhatch/domain/payments/orderPayment.js';
import { listReviewOutcomes } from '@hobandhatch/domain/payments/reviews.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate, formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { getReviewState } from '../../payments/settlement/resolveReview.js';
import { computeVersion } from '../../platform/http/versions.js';
import { Card, Columns, DetailList, History, Notice, Pill } from '../components/content.js';
import { CollapsedForm, Field, Form, PLACEHOLDER_OPTION } from '../components/forms.js';
import { Pagination, StatusFilter, Table } from '../components/lists.js';

export const STATUS_LABELS = { open: 'Open', resolved: 'Resolved' };

export const OUTCOME_LABELS = {
  paid: 'Paid in full',
  notPaid: 'Not paid',
  refunded: 'Refund sent',
  withdrawn: 'Not sent: already taken back',
  acknowledged: 'Dealt with',
  returned: 'Money returned to us',
  won: 'Won',
  lost: 'Lost',
};

const KINDS = {
  unknownOutcome: {
    label: 'Unconfirmed payment',
    instruction:
      'Find it in the provider’s dashboard. “Paid in full” confirms the order, and “Not paid” lets it expire and frees its stock.',
  },
  amountMismatch: {
    label: 'Wrong amount',
    instruction:
      'In the provider’s dashboard, settle the difference or refund the whole payment. Then record it here.',
  },
  manualRefund: {
    label: 'Manual refund',
    instruction:
      'Check with the provider that the money has not already gone back, by refund or chargeback, and send it. Recording it here emails the customer.',
  },
  externalRefund: {
    label: 'Outside refund',
    instruction:
      'Check in the provider’s dashboard that it was meant, and cancel the order if the goods should not go out. Do not refund this amount again.',
  },
  reversal: {
    label: 'Reversed payment',
    instruction:
      'This amount is not refunded again unless you record its return. An order that has not left is on hold until you resolve this: cancel it first if the goods should not go out.',
  },
  dispute: {
    label: 'Dispute',
    instruction:
      'Answer it in the provider’s dashboard, and its decision appears here. An order that has not left is on hold until it is won or you resolve this: cancel it first if the goods should not go out.',
  },
};

const getReviewPath = (review) => `/staff/payment-reviews/${review.id}`;
const renderOrderLink = ({ orderId, orderNumber }) =>
  html`<a class="no-wrap" href="/staff/orders/${orderId}">${orderNumber}</a>`;

const isResponseDue = ({ status, dueAt }) => status === 'open' && Boolean(dueAt);

function renderStatus(review) {
  const { status, outcome, dueAt } = review;
  if (isResponseDue(review)) return html`<${Pill} tone="danger">Answer by ${formatDate(dueAt)}<//>`;
  return html`<${Pill} tone=${status === 'open' ? 'warning' : 'secondary'}>
    ${OUTCOME_LABELS[outcome] ?? STATUS_LABELS[status]}
  <//>`;
}

const COLUMNS = [
  {
    heading: 'Case',
    renderCell: (review) => html`<a href=${getReviewPath(review)}>${KINDS[review.kind].label}</a>`,
  },
  { heading: 'Order', renderCell: (review) => html`<span class="no-wrap">${review.orderNumber}</span>` },
  { heading: 'Method', renderCell: (review) => PAYMENT_METHODS[review.method].label },
  { heading: 'Raised', renderCell: (review) => formatDateTime(review.createdAt) },
  { heading: 'Status', renderCell: renderStatus },
  { heading: 'Amount', isNumeric: true, renderCell: (review) => formatPence(review.amountPence) },
];

export function renderReviewList({ items, nextCursor }, status) {
  const emptyText =
    status === 'open' ? 'No payment or refund needs attention.' : 'Nothing has been resolved yet.';
  return {
    title: 'Payment reviews',
    subtitle: 'Payments and refunds that could not be settled automatically.',
    content: html`
      <${StatusFilter} labels=${STATUS_LABELS} selectedValue=${status} />
      <${Table} label="Payment reviews" columns=${COLUMNS} rows=${items} emptyText=${emptyText} />
      <${Pagination} nextCursor=${nextCursor} />
    `,
  };
}

function renderResolutionForm(review) {
  const options = listReviewOutcomes(review).map((value) => ({ value, label: OUTCOME_LABELS[value] }));
  if (options.length === 0) return null;
  if (options.length > 1) options.unshift(PLACEHOLDER_OPTION);
  const form = {
    action: `${getReviewPath(review)}/resolve`,
    version: computeVersion(getReviewState(review)),
  };
  const fields = html`<${Field} name="outcome" label="Outcome" options=${options} required />
    <${Field}
      name="note"
      label="Note"
      type="textarea"
      hint="For staff only. Include the provider’s reference."
      required
    />`;
  if (review.status !== 'open') {
    return html`<${Card}>
      <${CollapsedForm} ...${form} summary="The money has come back" submitLabel="Record">${fields}<//>
    <//>`;
  }
  return html`<${Card} title="Resolve">
    <p>${KINDS[review.kind].instruction}</p>
    <${Form} ...${form} submitLabel="Resolve">${fields}<//>
  <//>`;
}

function renderHistory({ outcome, note, staffName, createdAt, resolvedAt }) {
  const events = [
    { status: 'raised', createdAt },
    { status: outcome, note: note ?? 'The provider confirmed the result.', staffName, createdAt: resolvedAt },
  ];
  return html`<${Card} title="History">
    <${History} events=${events} getLabel=${(status) => OUTCOME_LABELS[status] ?? 'Raised'} />
  <//>`;
}

function describeUrgentState(review, { pendingReason, reversedPence }) {
  if (review.status !== 'open') return null;
  if (isResponseDue(review)) return `Answer by ${formatDateTime(review.dueAt)}, or the dispute is lost.`;
  if (review.disputeStatus === 'lost')
    return `Lost: ${formatPence(review.amountPence)} has gone back to the customer.`;
  if (review.kind === 'manualRefund' && reversedPence > 0) {
    return `The provider has already taken back ${formatPence(reversedPence)} of this payment. Choose “Not sent”, and only what is still owed will be refunded.`;
  }
  return review.kind === 'unknownOutcome' && pendingReason;
}

export function renderReview(review, attempt) {
  const renderReference = (reference) => reference && html`<code>${reference}</code>`;
  const { reversedPence } = attempt;
  const card = getAttemptCard(attempt);
  const details = {
    Order: renderOrderLink(review),
    Customer: review.customerName,
    Email: review.customerEmail,
    Amount: html`<strong>${formatPence(review.amountPence)}</strong>`,
    'Taken back in all': reversedPence > 0 && formatPence(reversedPence),
    'Refund reason': review.refundReason,
    Method: PAYMENT_METHODS[attempt.method].label,
    Card: card && formatCardLabel(card),
    'Payment started': formatDateTime(attempt.createdAt),
    'Case reference': renderReference(review.providerRef),
    'Transaction ID': renderReference(attempt.captureRef),
    'Provider’s reference': renderReference(attempt.providerRef),
    'Our reference': renderReference(attempt.id),
  };
  const aside = [review.status !== 'open' && renderHistory(review), renderResolutionForm(review)];
  return {
    title: KINDS[review.kind].label,
    badge: renderStatus(review),
    subtitle: review.description,
    content: html`<${Columns} aside=${aside}>
      <${Notice} tone="warning">${describeUrgentState(review, attempt)}<//>
      <${Card} title="Details"><${DetailList} details=${details} /><//>
    <//>`,
  };
}
