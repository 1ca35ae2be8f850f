import { listCreditableLines } from '@hobandhatch/domain/invoices.js';
import { addVat, formatPence } from '@hobandhatch/domain/money.js';
import { html } from 'htm/preact';
import { Card, Notice } from '../components/content.js';
import { Form } from '../components/forms.js';
import { PoundsField } from '../customerRequests/PoundsField.js';

/** Offers to refund what was paid for the items of an accepted `form`, within what is left of `invoices`. */
export function RefundCard({ form: { id, line, qty }, order, invoices }) {
  if (order.paymentMethod === 'lease') {
    return html`<${Notice}>This order is leased. Settle any refund with the finance company.<//>`;
  }
  const remainingPence = listCreditableLines(invoices).find(
    ({ lineId }) => lineId === line.lineId,
  )?.remainingPence;
  if (!remainingPence) return html`<${Notice}>There is nothing to refund for this item.<//>`;

  const paidPence = addVat(line.unitExVatPence * qty, line.vatRate);
  const verb = order.paymentMethod === 'purchaseOrder' ? 'Credit' : 'Refund';
  return html`<${Card} title=${verb}>
    <${Form} action="/staff/forms/${id}/refund" submitLabel="${verb} and close">
      <${PoundsField}
        name="amount"
        label="Amount inc VAT (£)"
        pence=${Math.min(paidPence, remainingPence)}
        hint="Charged ${formatPence(paidPence)} for ${qty}. This order line has ${formatPence(remainingPence)} left."
      />
    <//>
  <//>`;
}
