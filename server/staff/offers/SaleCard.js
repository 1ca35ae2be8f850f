import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { Card, DetailList, Pill } from '../components/content.js';

const MAX_LISTED_ITEMS = 10;

function summarizeCoverage({ itemCount, saleCount, fullSaleCount }) {
  if (itemCount === 0) {
    return { tone: 'danger', label: 'Nothing to buy', text: 'This offer opens nothing that is still sold.' };
  }
  if (saleCount === 0) {
    const text =
      'Customers will see the regular price. An offer changes no price: set the sale under Products.';
    return { tone: 'warning', label: 'No sale on these dates', text };
  }
  const countText = itemCount > 1 ? `On sale: ${saleCount} of ${itemCount}.` : '';
  if (fullSaleCount === saleCount)
    return { tone: 'success', label: 'On sale to the last day', text: countText };
  const text = `${countText} On some days of this offer, customers will see a regular price.`;
  return { tone: 'warning', label: 'On sale on some days only', text };
}

function describeSale({ priceExVatPence, sale }) {
  return [
    `${formatPence(sale.priceExVatPence)} ex VAT, was ${formatPence(priceExVatPence)}`,
    sale.startsOn && `from ${formatDate(sale.startsOn)}`,
    sale.endsOn && `until ${formatDate(sale.endsOn)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `coverage` comes from `getSaleCoverage`. */
export function SaleCard({ coverage }) {
  const { tone, label, text } = summarizeCoverage(coverage);
  const entries = (coverage.saleItems ?? [])
    .slice(0, MAX_LISTED_ITEMS)
    .map((item) => [item.sku, describeSale(item)]);
  return html`<${Card} title="Sale price">
    <div><${Pill} tone=${tone}>${label}<//></div>
    ${text && html`<p>${text}</p>`}
    ${entries.length > 0 && html`<${DetailList} details=${Object.fromEntries(entries)} />`}
  <//>`;
}
