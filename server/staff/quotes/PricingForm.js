import { getLineItemId } from '@hobandhatch/domain/catalogue/stockAllocation.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { toUkDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { findPricingEvent, hasExpiryPassed } from '@hobandhatch/domain/sales/quotes.js';
import { calculateDelivery } from '@hobandhatch/domain/shop/delivery.js';
import { html } from 'htm/preact';
import { useContext } from 'preact/hooks';
import { CollapsedForm, Field, Form, PoundsField, RequestContext } from '../components/forms.js';
import { LineDescription } from '../components/lines.js';
import { Table } from '../components/lists.js';
import { computeRequestVersion, NoteField } from '../customerRequests/decisions.js';

const DEFAULT_VALIDITY_DAYS = 30;

function calculateTariffPence({ quote, lines, deliverySettings }) {
  const listLines = lines.map((line) => ({ ...line, unitExVatPence: line.listUnitExVatPence ?? 0 }));
  return calculateDelivery(deliverySettings, listLines, quote.postcode).chargePence;
}

/** Returns the quote's own pricing, or else one from the catalogue and the delivery tariff. */
function buildInitialPricing({ quote, lines, now }, tariffPence) {
  const dropPastDate = (date) => (date && !hasExpiryPassed(date, now) ? date : undefined);
  return {
    lines: lines.map(({ qty, listUnitExVatPence }, index) => ({
      qty,
      unitExVatPence: quote.lines[index].unitExVatPence ?? listUnitExVatPence,
    })),
    deliveryPence: quote.totals?.delivery ?? tariffPence,
    expiresAt:
      dropPastDate(quote.expiresAt) ?? toUkTime(now).plus({ days: DEFAULT_VALIDITY_DAYS }).toISODate(),
    stockExpectedOn: dropPastDate(quote.stockExpectedOn),
    note: findPricingEvent(quote)?.note,
  };
}

function buildColumns(stockItemsById, linePrices) {
  const getStock = (line) => stockItemsById.get(getLineItemId(line))?.stock;
  return [
    {
      heading: 'Qty',
      renderCell: (line, index) =>
        html`<${Field}
          name="qty${index}"
          label="Quantity of line ${index + 1}"
          value=${linePrices[index].qty ?? line.qty}
          inputmode="numeric"
          size="2"
          required
          isLabelHidden
        />`,
    },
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
          pence=${linePrices[index].unitExVatPence ?? null}
          size="9"
          required=${false}
          isLabelHidden
        />`,
    },
  ];
}

function DateFields({ view: { shortages, now }, pricing: { expiresAt, stockExpectedOn } }) {
  const today = toUkDate(now);
  const postedDate = useContext(RequestContext).refusedForm?.values.stockExpectedOn;
  const stockDateField = html`<${Field}
    name="stockExpectedOn"
    type="date"
    label="Missing stock expected on (optional)"
    hint="Until this date, the customer can order it for delivery as a back-order."
    value=${stockExpectedOn}
    min=${today}
  />`;
  return html`${(shortages.length > 0 || stockExpectedOn || postedDate) && stockDateField}
    <${Field} name="expiresAt" type="date" label="Valid until" value=${expiresAt} min=${today} required />`;
}

/** Leads to the review of a pricing. It holds `view.pricing` while that is under review. */
export function PricingForm({ view }) {
  const { quote, lines, stockItemsById } = view;
  const path = `/staff/quotes/${quote.id}/price`;
  const isOpen = useContext(RequestContext).path === path || quote.status === 'requested';
  const tariffPence = calculateTariffPence(view);
  const pricing = view.pricing ?? buildInitialPricing(view, tariffPence);
  const deliveryHint =
    tariffPence === null
      ? `There is no tariff for ${quote.postcode}.`
      : `The tariff for ${quote.postcode} is ${formatPence(tariffPence)}.`;
  const formProps = {
    action: `${path}?step=review`,
    version: computeRequestVersion(quote),
    submitLabel: 'Review quote',
    tone: view.pricing && 'tinted',
  };
  const fields = html`
    <div class="stack">
      <${Table} label="Prices" columns=${buildColumns(stockItemsById, pricing.lines)} rows=${lines} />
      ${lines.length > 1 && html`<p class="secondary">A quantity of 0 takes an item off the quote.</p>`}
      <${PoundsField}
        name="delivery"
        label="Delivery ex VAT (£)"
        pence=${pricing.deliveryPence}
        hint=${deliveryHint}
      />
    </div>
    <${DateFields} view=${view} pricing=${pricing} />
    <${NoteField} value=${pricing.note} hint="Optional. Shown in the email, the app and the PDF." />
  `;
  return isOpen
    ? html`<${Form} ...${formProps}>${fields}<//>`
    : html`<${CollapsedForm} summary="Change prices, quantities or dates" ...${formProps}>${fields}<//>`;
}
