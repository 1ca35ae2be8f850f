import { calculateLineNet, formatPence } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { DetailList } from './content.js';
import { Table } from './lists.js';

function renderSelection({ optionName, label }) {
  return html`<li>${`${optionName}: `}<strong>${label}</strong></li>`;
}

function renderComponent({ qty, sku, title }) {
  return html`<li>
    <strong>${`${qty} ×`}</strong><span>${title}<code class="secondary">${sku}</code></span>
  </li>`;
}

/** The title, configured SKU, selections and components of an order or quote line, and any `footer` that it has. */
export function LineDescription({ line }) {
  const { selections, components = [] } = line;
  return html`<strong>${line.title}</strong>
    <div class="secondary"><code>${line.sku}</code>${line.isMadeToOrder && ' · Made to order'}</div>
    ${
      selections.length > 0 &&
      html`<ul class="selections">
        ${selections.map(renderSelection)}
      </ul>`
    }
    ${
      components.length > 0 &&
      html`<ul class="components" aria-label="Includes">
        ${components.map(renderComponent)}
      </ul>`
    }
    ${line.footer}`;
}

function formatLineAmount({ unitExVatPence }, qty) {
  return unitExVatPence == null ? 'Not priced' : formatPence(calculateLineNet({ unitExVatPence, qty }));
}

const LINE_COLUMNS = [
  { heading: 'Qty', renderCell: (line) => html`<span class="quantity">${line.qty}</span>` },
  { heading: 'Item', renderCell: (line) => html`<${LineDescription} line=${line} />` },
  { heading: 'Each', isNumeric: true, renderCell: (line) => formatLineAmount(line, 1) },
  { heading: 'Ex VAT', isNumeric: true, renderCell: (line) => formatLineAmount(line, line.qty) },
];

function Totals({ totals }) {
  const details = {
    'Subtotal ex VAT': formatPence(totals.subtotal),
    Delivery: formatPence(totals.delivery),
    VAT: formatPence(totals.vat),
    Total: formatPence(totals.total),
  };
  return html`<div class="totals"><${DetailList} details=${details} /></div>`;
}

export function LineTable({ lines, totals }) {
  return html`<${Table} label="Items" columns=${LINE_COLUMNS} rows=${lines} />
    ${totals && html`<${Totals} totals=${totals} />`}`;
}
