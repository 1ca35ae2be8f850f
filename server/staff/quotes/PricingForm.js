import { calculateDelivery } from '@hobandhatch/domain/shop/delivery.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { findPricingEvent } from '@hobandhatch/domain/sales/quotes.js';
import { toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { CollapsedForm, Field, Form } from '../components/forms.js';
import { LineDescription } from '../components/lines.js';
import { Table } from '../components/lists.js';
import { NoteField } from '../customerRequests/decisions.js';
import { PoundsField } from '../customerRequests/PoundsField.js';

const DEFAULT_VALIDITY_DAYS = 30;

function buildColumns(stockItemsById) {
  const getStock = ({ productId, variantId }) => stockItemsById.get(variantId ?? productId).stock;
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

function DeliveryField({ quote: { lines, postcode, totals }, deliverySettings }) {
  const listLines = lines.map((line) => ({ ...line, unitExVatPence: line.listUnitExVatPence ?? 0 }));
  const { chargePence } = calculateDelivery(deliverySettings, listLines, postcode);
  const hint =
    chargePence === null
      ? `There is no tariff for ${postcode}.`
      : `The tariff for ${postcode} is ${formatPence(chargePence)}.`;
  return html`<${PoundsField}
    name="delivery"
    label="Delivery ex VAT (£)"
    pence=${totals?.delivery ?? chargePence}
    hint=${hint}
  />`;
}

function ExpiryField({ quote, now }) {
  const today = toUkTime(now);
  const defaultExpiry = today.plus({ days: DEFAULT_VALIDITY_DAYS }).toISODate();
  return html`<${Field}
    name="expiresAt"
    type="date"
    label="Valid until"
    value=${quote.status === 'priced' ? quote.expiresAt : defaultExpiry}
    min=${today.toISODate()}
    required
  />`;
}

/** Starts from the quote's prices, or else from the catalogue and the delivery tariff in `pricingData`. */
export function PricingForm({ quote, pricingData: { stockItemsById, deliverySettings }, now }) {
  const formProps = { action: `/staff/quotes/${quote.id}/price`, submitLabel: 'Send quote' };
  const fields = html`
    <div class="stack">
      <${Table} label="Prices" columns=${buildColumns(stockItemsById)} rows=${quote.lines} />
      <${DeliveryField} quote=${quote} deliverySettings=${deliverySettings} />
    </div>
    <${ExpiryField} quote=${quote} now=${now} />
    <${NoteField}
      value=${findPricingEvent(quote)?.note}
      hint="Optional. Shown in the email, the app and the PDF."
    />
  `;
  return quote.totals
    ? html`<${CollapsedForm} summary="Change prices or expiry" ...${formProps}>${fields}<//>`
    : html`<${Form} ...${formProps}>${fields}<//>`;
}
