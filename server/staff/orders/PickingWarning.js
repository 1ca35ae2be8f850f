import {
  isAwaitingHandover,
  isAwaitingLeaseDecision,
  isAwaitingOnlinePayment,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { html } from 'htm/preact';
import { Notice } from '../components/content.js';

function describeWarning(order, invoices) {
  if (isAwaitingLeaseDecision(order)) return 'Do not pick this order yet. Decide its lease request first.';
  if (isAwaitingOnlinePayment(order)) return 'Do not pick this order yet. It has not been paid.';
  const hasCreditNote = invoices.some(({ kind }) => kind === 'creditNote');
  if (hasCreditNote && isAwaitingHandover(order)) {
    return 'This order has a credit note. Read it before you pick.';
  }
}

/** Renders the reason that blocks picking the order. `review` comes from `findHoldingReview`. */
export function PickingWarning({ order, invoices, review }) {
  if (!review) return html`<${Notice} tone="warning">${describeWarning(order, invoices)}<//>`;
  const link = html`<a href="/staff/payment-reviews/${review.id}">Open the review</a>`;
  return html`<${Notice} tone="danger">
    Money from this payment has gone back to the customer, so hold this order. ${link}
  <//>`;
}
