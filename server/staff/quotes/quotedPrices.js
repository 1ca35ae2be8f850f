import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { calculateDiscountPercent, isUnusualPrice } from '@hobandhatch/domain/sales/quotes.js';
import { html } from 'htm/preact';
import { Card, DetailList, Notice } from '../components/content.js';
import { Form } from '../components/forms.js';
import { LineTable } from '../components/lines.js';
import { computeRequestVersion } from '../customerRequests/decisions.js';
import { listPricingFields } from './pricingFields.js';

function describeDiscount(line) {
  const percent = calculateDiscountPercent(line);
  const listPrice = formatPence(line.listUnitExVatPence);
  if (percent === 0) return `List price ${listPrice}`;
  return `${Math.abs(percent)}% ${percent > 0 ? 'below' : 'above'} the list price of ${listPrice}`;
}

/** The lines and totals of `quote`, each price with its list price. */
export function QuotedLines({ quote: { lines, totals } }) {
  const addFooter = (line) =>
    totals && line.listUnitExVatPence
      ? { ...line, footer: html`<div class="secondary">${describeDiscount(line)}</div>` }
      : line;
  return html`<${LineTable} lines=${lines.map(addFooter)} totals=${totals} />`;
}

export function buildDateDetails({ expiresAt, stockExpectedOn }) {
  return {
    'Valid until': expiresAt && formatDate(expiresAt),
    'Stock expected': stockExpectedOn && formatDate(stockExpectedOn),
  };
}

function renderPriceWarning(line) {
  const text = `Check this price: ${line.title} at ${formatPence(line.unitExVatPence)} is ${describeDiscount(line)}.`;
  return html`<${Notice} tone="warning">${text}<//>`;
}

/** Shows `pricedQuote`, which `pricing` would make, with the form that sends exactly that. */
export function PricingReview({ view: { pricedQuote, pricing } }) {
  return html`<${Card} title="Check before sending">
    ${pricedQuote.lines.filter(isUnusualPrice).map(renderPriceWarning)}
    <${QuotedLines} quote=${pricedQuote} />
    <${DetailList} details=${buildDateDetails(pricedQuote)} />
    ${pricing.note && html`<p class="quoted">${pricing.note}</p>`}
    <${Form}
      action="/staff/quotes/${pricedQuote.id}/price"
      version=${computeRequestVersion(pricedQuote)}
      submitLabel="Send quote for ${formatPence(pricedQuote.totals.total)}"
    >
      ${listPricingFields(pricing).map(([name, value]) => html`<input type="hidden" name=${name} value=${value} />`)}
    <//>
  <//>`;
}
