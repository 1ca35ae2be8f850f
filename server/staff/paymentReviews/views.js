import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { listReviewOutcomes } from '../../payments/settlement/resolveReview.js';
import { Card, Columns, DetailList, History, Pill } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { Pagination, StatusFilter, Table } from '../components/lists.js';

export const STATUS_LABELS = { open: 'Open', resolved: 'Resolved' };

export const OUTCOME_LABELS = {
  paid: 'Paid in full',
  notPaid: 'Not paid',
  refunded: 'Refund sent',
  acknowledged: 'Dealt with',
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
      'Answer the case in the provider’s dashboard. An order that has not left is on hold until you resolve this.',
  },
};

const getReviewPath = (review) => `/staff/payment-reviews/${review.id}`;
const renderOrderLink = ({ orderId, orderNumber }) =>
  html`<a class="no-wrap" href="/staff/orders/${orderId}">${orderNumber}</a>`;

function renderStatus({ status, outcome }) {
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
  if (options.length > 1) options.unshift({ value: '', label: 'Choose…' });
  return html`<${Card} title="Resolve">
    <p>${KINDS[review.kind].instruction}</p>
    <${Form} action="${getReviewPath(review)}/resolve" submitLabel="Resolve">
      <${Field} name="outcome" label="Outcome" options=${options} required />
      <${Field}
        name="note"
        label="Note"
        type="textarea"
        hint="For staff only. Include the provider’s reference."
        required
      />
    <//>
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

export function renderReview(review, attempt) {
  const renderReference = (reference) => reference && html`<code>${reference}</code>`;
  const details = {
    Order: renderOrderLink(review),
    Customer: review.customerName,
    Email: review.customerEmail,
    Amount: html`<strong>${formatPence(review.amountPence)}</strong>`,
    'Refund reason': review.refundReason,
    Method: PAYMENT_METHODS[attempt.method].label,
    Card: attempt.cardLast4 && formatCardName({ brand: attempt.cardBrand, last4: attempt.cardLast4 }),
    'Payment started': formatDateTime(attempt.createdAt),
    'Provider’s reference': renderReference(attempt.providerRef),
    'Our reference': renderReference(attempt.id),
  };
  const aside = review.status === 'open' ? renderResolutionForm(review) : renderHistory(review);
  return {
    title: KINDS[review.kind].label,
    badge: renderStatus(review),
    subtitle: review.description,
    content: html`<${Columns} aside=${aside}>
      <${Card} title="Details"><${DetailList} details=${details} /><//>
    <//>`,
  };
}
