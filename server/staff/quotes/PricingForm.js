import { calculateDelivery } from '@hobandhatch/domain/delivery.js';
import { formatDecimalPounds, formatPence } from '@hobandhatch/domain/money.js';
import { toUkTime } from '@hobandhatch/domain/ukTime.js';
import { html } from 'htm/preact';
import { CollapsedForm, Field, Form } from '../components/forms.js';
import { LineDescription } from '../components/lines.js';
import { Table } from '../components/lists.js';
import { NoteField } from '../customerRequests/decisions.js';

const DEFAULT_VALIDITY_DAYS = 30;

function PoundsField({ pence, ...props }) {
  const value = pence === null ? '' : formatDecimalPounds(pence);
  return html`<${Field} value=${value} inputmode="decimal" autocomplete="off" required ...${props} />`;
}

function buildColumns(products) {
  const getStock = ({ productId }) => products.find(({ id }) => id === productId).stock;
  return [
    { heading: 'Qty', renderCell: (line) => html`<span class="quantity">${line.qty}</span>` },
    { heading: 'Item', renderCell: (line) => html`<${LineDescription} line=${line} />` },
    {
      heading: 'Stock',
      isNumeric: true,
      renderCell: (line) => (line.isMadeToOrder ? 'To order' : getStock(line)),
    },
    {
      heading: 'List price',
      isNumeric: true,
      renderCell: ({ listUnitExVatPence }) =>
        listUnitExVatPence === null ? 'None' : formatPence(listUnitExVatPence),
    },
    {
      heading: 'Each ex VAT (£)',
      renderCell: (line, index) =>
        html`<${PoundsField}
          name="unitPrice${index}"
          label="Unit price of line ${index + 1}"
          pence=${line.unitExVatPence ?? line.listUnitExVatPence}
          size="9"
          isLabelHidden
        />`,
    },
  ];
}

/** Starts from the quote's prices, or else from the catalogue and the delivery tariff in `pricingData`. */
export function PricingForm({ quote, pricingData: { products, deliverySettings }, now }) {
  const { id, status, lines, postcode, totals } = quote;
  const listLines = lines.map((line) => ({ ...line, unitExVatPence: line.listUnitExVatPence ?? 0 }));
  const { chargePence } = calculateDelivery(deliverySettings, listLines, postcode);
  const today = toUkTime(now);
  const expiresAt =
    status === 'priced' ? quote.expiresAt : today.plus({ days: DEFAULT_VALIDITY_DAYS }).toISODate();
  const note = quote.events.findLast((event) => event.status === 'priced')?.note;
  const summary = totals && 'Change prices or expiry';
  return html`<${summary ? CollapsedForm : Form}
    summary=${summary}
    action="/staff/quotes/${id}/price"
    submitLabel="Send quote"
  >
    <div class="stack">
      <${Table} label="Prices" columns=${buildColumns(products)} rows=${lines} />
      <${PoundsField}
        name="delivery"
        label="Delivery ex VAT (£)"
        pence=${totals?.delivery ?? chargePence}
        hint=${chargePence === null ? `There is no tariff for ${postcode}.` : `The tariff for ${postcode} is ${formatPence(chargePence)}.`}
      />
    </div>
    <${Field}
      name="expiresAt"
      type="date"
      label="Valid until"
      value=${expiresAt}
      min=${today.toISODate()}
      required
    />
    <${NoteField} value=${note} hint="Optional. Shown in the email, the app and the PDF." />
  <//>`;
}
