import { isOutsideVatArea } from '@hobandhatch/domain/platform/postcodes.js';
import {
  canTransitionQuote,
  isAwaitingRevision,
  isValidStockDate,
} from '@hobandhatch/domain/sales/quotes.js';
import { html } from 'htm/preact';
import { describeStockShortages } from '../../catalogue/stock/errors.js';
import { assertVersion } from '../../platform/http/versions.js';
import { checkLineStock } from '../../sales/customerRequests/checkLineStock.js';
import { rebuildLines } from '../../sales/customerRequests/rebuildLines.js';
import { getRequestState } from '../../sales/customerRequests/requestLifecycle.js';
import { buildPricedQuote } from '../../sales/quotes/priceQuote.js';
import { quoteType } from '../../sales/quotes/quoteType.js';
import { Card, DetailList, Notice } from '../components/content.js';
import { CollapsedForm } from '../components/forms.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { computeRequestVersion, NoteField } from '../customerRequests/decisions.js';
import { PricingForm } from './PricingForm.js';
import { buildDateDetails, PricingReview, QuotedLines } from './quotedPrices.js';

const EXPORT_ADVICE = 'This delivery is a zero-rated export. Keep the evidence of export.';
const REVISION_ADVICE = 'The customer could not order this quote, and has asked for a date or a revised one.';

function RequestCard({ quote }) {
  const { postcode, order, note } = quote;
  const details = {
    'Delivery postcode': postcode,
    ...buildDateDetails(quote),
    Order: order && html`<a href="/staff/orders/${order.id}">${order.number}</a>`,
  };
  return html`<${Card} title="Request">
    <${DetailList} details=${details} />
    ${note && html`<p class="quoted">${note}</p>`}
    <${Notice}>${isOutsideVatArea(postcode) && EXPORT_ADVICE}<//>
  <//>`;
}

function describeShortages({ quote, pricedQuote = quote, shortages, now }) {
  const { stockExpectedOn } = pricedQuote;
  const shortageText = describeStockShortages(shortages);
  return stockExpectedOn && isValidStockDate(stockExpectedOn, now)
    ? `This is sold as a back-order: ${shortageText}.`
    : `This cannot be ordered for delivery: ${shortageText}. Lower the quantity, or give the date when you expect the stock.`;
}

function GoodsNotices({ view }) {
  return html`<${Notice}>${isAwaitingRevision(view.quote) && REVISION_ADVICE}<//>
    ${view.changes.map(
      ({ lineIndex, message }) =>
        html`<${Notice} tone="warning"
          >${`Line ${lineIndex + 1} cannot be sold. ${message} Set its quantity to 0, or decline the quote.`}<//
        >`,
    )}
    <${Notice} tone="warning">${view.shortages.length > 0 && describeShortages(view)}<//>`;
}

function PricesCard({ view, canPrice }) {
  const { quote, pricing } = view;
  return html`<${Card} title=${pricing ? 'Change it' : 'Prices'}>
    ${!pricing && quote.status !== 'requested' && html`<${QuotedLines} quote=${quote} />`}
    ${canPrice && html`<${PricingForm} view=${view} />`}
  <//>`;
}

function DeclineCard({ quote }) {
  if (!canTransitionQuote(quote, 'declined')) return null;
  return html`<${Card}>
    <${CollapsedForm}
      summary="Can’t supply this?"
      action="/staff/quotes/${quote.id}/decision"
      version=${computeRequestVersion(quote)}
      submitLabel="Decline quote"
      tone="danger"
    >
      <input type="hidden" name="status" value="declined" />
      <${NoteField} label="Reason for the customer" required />
    <//>
  <//>`;
}

/** With a `pricing` to review, the view has its `pricedQuote`, and the shortages are those of its quantities. */
async function readQuoteView(context, quote, { pricing, expectedVersion }) {
  const { pool, clock } = context;
  const now = clock.now();
  if (pricing) assertVersion(expectedVersion, getRequestState(quote));
  const pricedQuote = pricing && (await buildPricedQuote(context, pool, quote, pricing));
  const goods = await rebuildLines(pool, quote.lines, now);
  const stock = await checkLineStock(pool, { lines: (pricedQuote ?? goods).lines, now });
  return { ...stock, ...goods, quote, pricing, pricedQuote, now };
}

export const quotePage = createRequestPage('/quotes/:id', quoteType, async (context, quote, input) => {
  const view = await readQuoteView(context, quote, input);
  const canPrice = canTransitionQuote(quote, 'priced');
  return {
    title: 'Quote',
    content: html`
      ${canPrice && html`<${GoodsNotices} view=${view} />`}
      ${view.pricing && html`<${PricingReview} view=${view} />`}
      <${RequestCard} quote=${quote} />
      <${PricesCard} view=${view} canPrice=${canPrice} />
    `,
    aside: html`<${DeclineCard} quote=${quote} />`,
  };
});
