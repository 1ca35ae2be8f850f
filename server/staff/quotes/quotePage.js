import { isOutsideVatArea } from '@hobandhatch/domain/postcodes.js';
import { canTransitionQuote } from '@hobandhatch/domain/quotes.js';
import { formatDate } from '@hobandhatch/domain/ukTime.js';
import { html } from 'htm/preact';
import { getPricingData } from '../../pricing/queries.js';
import { quoteType } from '../../quotes/quoteType.js';
import { Card, DetailList, Notice } from '../components/content.js';
import { CollapsedForm } from '../components/forms.js';
import { LineTable } from '../components/lines.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { NoteField } from '../customerRequests/decisions.js';
import { PricingForm } from './PricingForm.js';

function RequestCard({ quote: { postcode, expiresAt, order, note } }) {
  const details = {
    'Delivery postcode': postcode,
    Expiry: expiresAt && formatDate(expiresAt),
    Order: order && html`<a href="/staff/orders/${order.id}">${order.number}</a>`,
  };
  return html`<${Card} title="Request">
    <${DetailList} details=${details} />
    ${note && html`<p class="quoted">${note}</p>`}
    <${Notice}
      >${isOutsideVatArea(postcode) && 'This delivery is a zero-rated export. Keep the evidence of export.'}<//
    >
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

export const quotePage = createRequestPage('/quotes/:id', quoteType, async ({ pool, clock }, quote) => ({
  title: 'Quote',
  content: html`
    <${RequestCard} quote=${quote} />
    <${PricesCard}
      quote=${quote}
      pricingData=${await getPricingData(pool, { lines: quote.lines })}
      now=${clock.now()}
    />
  `,
  aside: html`<${DeclineCard} quote=${quote} />`,
}));
