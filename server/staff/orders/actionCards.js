import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import {
  calculateUncreditedBreakdown,
  listCreditableLines,
  sumGrossPence,
} from '@hobandhatch/domain/orders/invoices.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import {
  canTransitionOrder,
  FULFILMENT_STATUSES,
  isAwaitingLeaseDecision,
  isInvoicingTransition,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { html } from 'htm/preact';
import { Card } from '../components/content.js';
import { CollapsedForm, Field, Form } from '../components/forms.js';

const REASON_FIELD = html`<${Field}
  name="reason"
  type="textarea"
  label="Reason"
  hint="The customer sees this."
  required
/>`;

function getActionLabel(order, status) {
  return {
    processing: isInvoicingTransition(order, status) ? 'Issue invoice' : 'Start preparing',
    dispatched: 'Mark dispatched',
    readyToCollect: 'Mark ready to collect',
    completed: order.fulfilment === 'collect' ? 'Mark collected' : 'Mark delivered',
  }[status];
}

export function NextStepCard({ order }) {
  const statuses = FULFILMENT_STATUSES.filter((status) => canTransitionOrder(order, status));
  if (statuses.length === 0 || isAwaitingLeaseDecision(order)) return null;
  const renderButton = (status, index) =>
    html`<button name="status" value=${status} class=${index > 0 ? 'tinted' : undefined}>
      ${getActionLabel(order, status)}
    </button>`;
  const hint = statuses.includes('dispatched') ? 'For example, the carrier and tracking number.' : undefined;
  return html`<${Card} title="Next step">
    <${Form} action="/staff/orders/${order.id}/status">
      <${Field} name="note" type="textarea" rows="2" label="Note to the customer (optional)" hint=${hint} />
      <div class="row">${statuses.map(renderButton)}</div>
    <//>
  <//>`;
}

function buildLineOption({ lineId, qty, title, sku, remainingPence }) {
  const name = sku ? `${qty} × ${sku} ${title}` : title;
  return { value: lineId, label: `${name}: up to ${formatPence(remainingPence)}` };
}

function RefundForm({ order, invoices, remainingPence }) {
  const isCreditOnly = PAYMENT_METHODS[order.paymentMethod].creditAction === 'credit';
  const options = [
    { value: '', label: 'The whole order' },
    ...listCreditableLines(invoices).map(buildLineOption),
  ];
  return html`<${CollapsedForm}
    summary=${isCreditOnly ? 'Credit an amount' : 'Refund an amount'}
    action="/staff/orders/${order.id}/refunds"
    submitLabel=${isCreditOnly ? 'Issue credit note' : 'Send refund'}
    tone="danger"
  >
    <${Field} name="lineId" label="For" hint="Sets the credit note’s item and VAT rate." options=${options} />
    <${Field}
      name="amount"
      label="Amount inc VAT (£)"
      inputmode="decimal"
      autocomplete="off"
      hint="${formatPence(remainingPence)} of the order is left."
      required
    />
    ${REASON_FIELD}
  <//>`;
}

function CancellationForm({ order, remainingPence }) {
  const verb = PAYMENT_METHODS[order.paymentMethod].creditAction;
  return html`<${CollapsedForm}
    summary="Cancel this order"
    action="/staff/orders/${order.id}/cancel"
    submitLabel=${remainingPence > 0 ? `Cancel and ${verb} ${formatPence(remainingPence)}` : 'Cancel order'}
    tone="danger"
  >
    ${REASON_FIELD}
  <//>`;
}

export function CorrectionCard({ order, invoices }) {
  const remainingPence = sumGrossPence(calculateUncreditedBreakdown(invoices));
  const canRefund = remainingPence > 0;
  const canCancel = canTransitionOrder(order, 'cancelled') && !isAwaitingLeaseDecision(order);
  if (!canRefund && !canCancel) return null;
  return html`<${Card} title="Corrections">
    ${canRefund && html`<${RefundForm} order=${order} invoices=${invoices} remainingPence=${remainingPence} />`}
    ${canCancel && html`<${CancellationForm} order=${order} remainingPence=${remainingPence} />`}
  <//>`;
}
