import { listLineBalances } from '@hobandhatch/domain/orders/creditNotes.js';
import { isFullyCredited } from '@hobandhatch/domain/orders/invoices.js';
import {
  isAwaitingHandover,
  isAwaitingLeaseDecision,
  isAwaitingOnlinePayment,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { calculateUnassignedPence } from '@hobandhatch/domain/orders/unassignedCredit.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { describeStockShortages } from '../../../catalogue/stock/errors.js';
import { Notice } from '../../components/content.js';

/** True when a credit note may be for goods that are still on the picking list. */
function hasUnexplainedCredit({ order, invoices }) {
  const isStillListed = ({ line, qty }) =>
    order.lines.some(({ lineId, remainingQty }) => lineId === line.lineId && remainingQty > qty);
  return calculateUnassignedPence(invoices) > 0 || listLineBalances(invoices).some(isStillListed);
}

function findGoodsWarning({ linesWithoutVariant, shortfalls }) {
  if (linesWithoutVariant.length > 0) return 'Do not pick this order yet. Choose the variant to send first.';
  return (
    shortfalls.length > 0 &&
    `Do not pick this order yet. It goes complete, once its goods are on hand: ${describeStockShortages(shortfalls)}.`
  );
}

function listWarnings(view) {
  const {
    order,
    invoices,
    review,
    state: { reversedPence },
  } = view;
  return [
    isAwaitingLeaseDecision(order) && 'Do not pick this order yet. Decide its lease request first.',
    isAwaitingOnlinePayment(order) && 'Do not pick this order yet. It has not been paid.',
    findGoodsWarning(view),
    isAwaitingHandover(order) &&
      hasUnexplainedCredit(view) &&
      'This order has a credit note. Read it before you pick.',
    isAwaitingHandover(order) &&
      !review &&
      reversedPence > 0 &&
      `The provider has taken back ${formatPence(reversedPence)} of this payment. Check before you pick.`,
    order.status === 'dispatched' &&
      isFullyCredited(invoices) &&
      'This order has been credited in full. Close it as lost, or mark it delivered.',
  ].filter(Boolean);
}

function ReviewNotice({ order, review: { id, kind, dueAt } }) {
  const cause =
    kind === 'dispute'
      ? 'The customer has disputed this payment'
      : 'Money from this payment has gone back to the customer';
  const deadline = dueAt ? ` Respond by ${formatDateTime(dueAt)}.` : '';
  const text = `${cause}${isAwaitingHandover(order) ? ', so hold this order' : ''}.${deadline} `;
  return html`<${Notice} tone="danger">${text}<a href="/staff/payment-reviews/${id}">Open the review</a><//>`;
}

/** The warnings for staff before they act on the order. */
export function OrderNotices({ view }) {
  return [
    view.review && html`<${ReviewNotice} ...${view} />`,
    listWarnings(view).map((text) => html`<${Notice} tone="warning">${text}<//>`),
  ];
}
