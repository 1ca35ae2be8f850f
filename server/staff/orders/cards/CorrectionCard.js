import { listCreditableLines } from '@hobandhatch/domain/orders/creditNotes.js';
import { calculateCreditedPence, calculateUncreditedPence } from '@hobandhatch/domain/orders/invoices.js';
import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import {
  canAmendOrder,
  canCloseAsLost,
  isAwaitingHandover,
  isAwaitingLeaseDecision,
} from '@hobandhatch/domain/orders/orderStatus.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { calculateUnassignedPence } from '@hobandhatch/domain/orders/unassignedCredit.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { Card, Notice } from '../../components/content.js';
import { Field, PLACEHOLDER_OPTION, PoundsField } from '../../components/forms.js';
import { QUANTITY_FIELD_PREFIX, WHOLE_ORDER } from '../actions/creditActions.js';
import { OrderForm } from './OrderForm.js';

function CorrectionForm({ children, ...props }) {
  return html`<${OrderForm} tone="danger" ...${props}>
    ${children}
    <${Field} name="reason" type="textarea" label="Reason" hint="The customer sees this." required />
  <//>`;
}

/** Returns what has gone back to the customer beyond the credit notes. It is set against the next credit. */
function calculateOffsetPence({ attempt, refunds, invoices }) {
  if (attempt?.status !== 'succeeded') return 0;
  const returnedPence = refunds
    .filter((refund) => !refund.isLateCapture)
    .reduce((pence, refund) => pence + refund.amountPence, attempt.reversedPence);
  return Math.min(returnedPence - calculateCreditedPence(invoices), calculateUncreditedPence(invoices));
}

/** Returns the text for the button of an action, such as "Cancel", that credits all that is left. */
function getClosingLabel(actionLabel, view) {
  const amountPence = calculateUncreditedPence(view.invoices) - calculateOffsetPence(view);
  const { creditAction } = PAYMENT_METHODS[view.order.paymentMethod];
  return amountPence > 0
    ? `${actionLabel} and ${creditAction} ${formatPence(amountPence)}`
    : `${actionLabel} order`;
}

function RemovalField({ line: { lineId, title, sku, selections, qty } }) {
  return html`<${Field}
    name=${QUANTITY_FIELD_PREFIX + lineId}
    type="number"
    min="0"
    max=${qty}
    placeholder="0"
    label=${title}
    hint=${[`Up to ${qty}`, sku, ...selections.map(({ label }) => label)].join(' · ')}
  />`;
}

/** A credit for the whole order may have been meant for the units that are now removed. */
function EarlierCreditField({ invoices, creditAction }) {
  const unassignedPence = calculateUnassignedPence(invoices);
  if (unassignedPence === 0) return null;
  const options = [
    PLACEHOLDER_OPTION,
    { value: 'yes', label: `Yes: ${creditAction} only any difference` },
    { value: 'no', label: `No: ${creditAction} them as well` },
  ];
  return html`<${Field}
    name="isAlreadyCredited"
    label="Was the earlier ${creditAction} of ${formatPence(unassignedPence)} for these items?"
    options=${options}
    required
  />`;
}

function RemovalForm({ view }) {
  const { order, invoices } = view;
  const lines = listRemainingLines(order.lines);
  if (!canAmendOrder(order) || (lines.length === 1 && lines[0].qty === 1)) return null;
  const { creditAction } = PAYMENT_METHODS[order.paymentMethod];
  const submitLabel = invoices.length > 0 ? `Remove and ${creditAction}` : 'Remove from the order';
  return html`<${CorrectionForm}
    view=${view}
    name="removals"
    summary="Remove items"
    submitLabel=${submitLabel}
  >
    <p class="secondary">Enter how many to take off the order. They go back on sale.</p>
    ${lines.map((line) => html`<${RemovalField} line=${line} />`)}
    <${EarlierCreditField} invoices=${invoices} creditAction=${creditAction} />
  <//>`;
}

function buildLineOption({ lineId, title, sku, remainingPence }) {
  return {
    value: lineId,
    label: `${[sku, title].filter(Boolean).join(' ')}: up to ${formatPence(remainingPence)}`,
  };
}

function RefundForm({ view }) {
  const { order, invoices } = view;
  const isCreditOnly = PAYMENT_METHODS[order.paymentMethod].creditAction === 'credit';
  const options = [
    PLACEHOLDER_OPTION,
    ...listCreditableLines(invoices).map(buildLineOption),
    { value: WHOLE_ORDER, label: 'The whole order, not one item' },
  ];
  const hint = isAwaitingHandover(order)
    ? 'An item’s full amount also takes it off the order.'
    : 'Sets the credit note’s item and VAT rate.';
  return html`<${CorrectionForm}
    view=${view}
    name="refunds"
    summary=${isCreditOnly ? 'Credit an amount' : 'Refund an amount'}
    submitLabel=${isCreditOnly ? 'Issue credit note' : 'Send refund'}
  >
    <${Field} name="lineId" label="For" hint=${hint} options=${options} required />
    <${PoundsField}
      name="amount"
      label="Amount inc VAT (£)"
      pence=${null}
      hint="${formatPence(calculateUncreditedPence(invoices))} of the order is left."
    />
  <//>`;
}

function CancellationForm({ view }) {
  const submitLabel = getClosingLabel('Cancel', view);
  return html`<${CorrectionForm}
    view=${view}
    name="cancel"
    summary="Cancel this order"
    submitLabel=${submitLabel}
  />`;
}

function LossForm({ view }) {
  const submitLabel = getClosingLabel('Close', view);
  return html`<${CorrectionForm}
    view=${view}
    name="loss"
    summary="Close as lost in transit"
    submitLabel=${submitLabel}
  >
    <p class="secondary">The goods do not go back into stock.</p>
  <//>`;
}

export function CorrectionCard({ view }) {
  const { order, invoices } = view;
  const canRefund = calculateUncreditedPence(invoices) > 0;
  const canCancel = isAwaitingHandover(order) && !isAwaitingLeaseDecision(order);
  if (!canRefund && !canCancel && !canCloseAsLost(order)) return null;
  const offsetPence = calculateOffsetPence(view);
  return html`<${Card} title="Corrections">
    <${Notice} tone="warning">
      ${offsetPence > 0 && `The provider has taken back ${formatPence(offsetPence)}, so that much is credited without a refund.`}
    <//>
    <${RemovalForm} view=${view} />
    ${canRefund && html`<${RefundForm} view=${view} />`}
    ${canCancel && html`<${CancellationForm} view=${view} />`}
    ${canCloseAsLost(order) && html`<${LossForm} view=${view} />`}
  <//>`;
}
