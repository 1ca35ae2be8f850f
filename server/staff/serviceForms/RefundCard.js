import { findCreditableLine, listCreditNotesForUnits } from '@hobandhatch/domain/orders/creditNotes.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { addVat, calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { Card, Notice } from '../components/content.js';
import { CollapsedForm, Form, PoundsField } from '../components/forms.js';

/** Returns a sentence for each amount that has gone back and may have been for the form's units. */
function describeEarlierRefunds({ form, order, invoices, reversedPence }) {
  const line = order.lines.find(({ lineId }) => lineId === form.lineId);
  const describeCreditNote = ({ number, lines, totalPence, reason }) =>
    `${formatPence(totalPence)} has already gone back for ${lines[0].lineId ? 'this item' : 'the whole order'} (${number}: ${reason})`;
  return [
    ...listCreditNotesForUnits(invoices, line).map(describeCreditNote),
    ...(reversedPence > 0
      ? [`The provider has taken back ${formatPence(reversedPence)} of the payment.`]
      : []),
  ];
}

/** Offers to refund the items of an accepted form. Their price is filled in unless some of it may have gone back. */
export function RefundCard({ view }) {
  const {
    form: { id, kind, line, qty },
    order,
    invoices,
    version,
  } = view;
  const { creditAction } = PAYMENT_METHODS[order.paymentMethod];
  if (!creditAction) {
    return html`<${Notice}>This order is leased. Settle any refund with the finance company.<//>`;
  }
  const remainingPence = findCreditableLine(invoices, line.lineId)?.remainingPence;
  if (!remainingPence) return html`<${Notice}>There is nothing to refund for this item.<//>`;

  const paidPence = addVat(calculateLineNet({ ...line, qty }), line.vatRate);
  const earlierRefunds = describeEarlierRefunds(view);
  const verb = creditAction === 'credit' ? 'Credit' : 'Refund';
  const formProps = { action: `/staff/forms/${id}/refund`, version, submitLabel: `${verb} and close` };
  const fields = html`
    ${earlierRefunds.map((text) => html`<${Notice} tone="warning">${text}<//>`)}
    <${PoundsField}
      name="amount"
      label="Amount inc VAT (£)"
      pence=${earlierRefunds.length > 0 ? null : Math.min(paidPence, remainingPence)}
      hint="Charged ${formatPence(paidPence)} for ${qty}. This order line has ${formatPence(remainingPence)} left."
    />
  `;
  // Damage and faults usually end in a repair or a replacement, so their refund is behind a disclosure.
  return kind === 'return'
    ? html`<${Card} title=${verb}><${Form} ...${formProps}>${fields}<//><//>`
    : html`<${Card}><${CollapsedForm} summary="${verb} all or part" ...${formProps}>${fields}<//><//>`;
}
