import { isOutsideVatArea } from '@hobandhatch/domain/platform/postcodes.js';
import { canTransitionQuote } from '@hobandhatch/domain/sales/quotes.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { describeStockShortages } from '../../catalogue/stock/errors.js';
import { checkLineStock } from '../../sales/customerRequests/checkLineStock.js';
import { quoteType } from '../../sales/quotes/quoteType.js';
import { Card, DetailList, Notice } from '../components/content.js';
import { CollapsedForm } from '../components/forms.js';
import { LineTable } from '../components/lines.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { NoteField } from '../customerRequests/decisions.js';
import { PricingForm } from './PricingForm.js';

const EXPORT_ADVICE = 'This delivery is a zero-rated export. Keep the evidence of export.';

function RequestCard({ quote: { postcode, expiresAt, order, note } }) {
  const details = {
    'Delivery postcode': postcode,
    'Valid until': expiresAt && formatDate(expiresAt),
    Order: order && html`<a href="/staff/orders/${order.id}">${order.number}</a>`,
  };
  return html`<${Card} title="Request">
    <${DetailList} details=${details} />
    ${note && html`<p class="quoted">${note}</p>`}
    <${Notice}>${isOutsideVatArea(postcode) && EXPORT_ADVICE}<//>
  <//>`;
}

function ShortageNotice({ quote, shortages }) {
  if (shortages.length === 0 || quote.order || quote.status === 'declined') return null;
  return html`<${Notice} tone="warning">
    ${`This cannot be ordered for delivery until the warehouse has the stock: ${describeStockShortages(shortages)}.`}
  <//>`;
}

function PricesCard({ quote, ...formProps }) {
  return html`<${Card} title="Prices">
    ${quote.status !== 'requested' && html`<${LineTable} lines=${quote.lines} totals=${quote.totals} />`}
    ${canTransitionQuote(quote, 'priced') && html`<${PricingForm} quote=${quote} ...${formProps} />`}
  <//>`;
}

function DeclineCard({ quote }) {
  if (!canTransitionQuote(quote, 'declined')) return null;
  return html`<${Card}>
    <${CollapsedForm}
      summary="Can’t supply this?"
      action="/staff/quotes/${quote.id}/decision"
      submitLabel="Decline quote"
      tone="danger"
    >
      <input type="hidden" name="status" value="declined" />
      <${NoteField} label="Reason for the customer" required />
    <//>
  <//>`;
}

export const quotePage = createRequestPage('/quotes/:id', quoteType, async ({ pool, clock }, quote) => {
  const pricingData = await checkLineStock(pool, { lines: quote.lines, now: clock.now() });
  return {
    title: 'Quote',
    content: html`
      <${ShortageNotice} quote=${quote} shortages=${pricingData.shortages} />
      <${RequestCard} quote=${quote} />
      <${PricesCard} quote=${quote} pricingData=${pricingData} now=${clock.now()} />
    `,
    aside: html`<${DeclineCard} quote=${quote} />`,
  };
});
