import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { listCreditableLines } from '@hobandhatch/domain/orders/invoices.js';
import { addVat, calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { Card, Notice } from '../components/content.js';
import { CollapsedForm, Form } from '../components/forms.js';
import { PoundsField } from '../customerRequests/PoundsField.js';

/** Offers to refund what was paid for the items of an accepted `form`, within what is left of `invoices`. */
export function RefundCard({ form: { id, kind, line, qty }, order, invoices }) {
  const { creditAction } = PAYMENT_METHODS[order.paymentMethod];
  if (!creditAction) {
    return html`<${Notice}>This order is leased. Settle any refund with the finance company.<//>`;
  }
  const remainingPence = listCreditableLines(invoices).find(
    ({ lineId }) => lineId === line.lineId,
  )?.remainingPence;
  if (!remainingPence) return html`<${Notice}>There is nothing to refund for this item.<//>`;

  const paidPence = addVat(calculateLineNet({ ...line, qty }), line.vatRate);
  const verb = creditAction === 'credit' ? 'Credit' : 'Refund';
  const formProps = { action: `/staff/forms/${id}/refund`, submitLabel: `${verb} and close` };
  const amountField = html`<${PoundsField}
    name="amount"
    label="Amount inc VAT (£)"
    pence=${Math.min(paidPence, remainingPence)}
    hint="Charged ${formatPence(paidPence)} for ${qty}. This order line has ${formatPence(remainingPence)} left."
  />`;
  // Damage and faults usually end in a repair or a replacement, so their refund is behind a disclosure.
  return kind === 'return'
    ? html`<${Card} title=${verb}><${Form} ...${formProps}>${amountField}<//><//>`
    : html`<${Card}><${CollapsedForm} summary="${verb} all or part" ...${formProps}>${amountField}<//><//>`;
}
