import { INVOICE_KIND_LABELS } from '@hobandhatch/domain/orders/invoices.js';
import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatPence, formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { Pill } from '../../components/content.js';
import { TableCard } from '../../components/lists.js';

const REFUND_STATUS_CELLS = {
  processing: html`<${Pill} tone="info">Sending<//>`,
  underReview: html`<a href="/staff/payment-reviews">Needs review</a>`,
  succeeded: html`<${Pill} tone="success">Refunded<//>`,
};

function renderAuthorship(time, staffName) {
  return html`<div class="no-wrap">${formatDateTime(time)}</div>
    <div class="secondary">${staffName ?? 'Automatic'}</div>`;
}

function renderCreditDetails({ lines, reason }) {
  const items = lines.filter(({ lineId, unitExVatPence }) => lineId && unitExVatPence > 0);
  const [firstItem] = items;
  const summary =
    items.length === 1 && firstItem.qty === 1 ? firstItem.title : firstItem && summarizeLines(items);
  return html`<div>${summary ?? 'The whole order'}</div>
    <div class="secondary">${reason}</div>`;
}

const INVOICE_COLUMNS = [
  {
    heading: 'Document',
    renderCell: (invoice) =>
      html`<a href="/staff/invoices/${invoice.id}/pdf"
          >${`${INVOICE_KIND_LABELS[invoice.kind]} ${invoice.number}`}</a
        >
        ${invoice.kind === 'creditNote' && renderCreditDetails(invoice)}`,
  },
  { heading: 'Issued', renderCell: ({ issuedAt, staffName }) => renderAuthorship(issuedAt, staffName) },
  {
    heading: 'Inc VAT',
    isNumeric: true,
    renderCell: ({ kind, totalPence }) =>
      kind === 'invoice' ? formatPence(totalPence) : formatPenceDelta(-totalPence),
  },
];

const REFUND_COLUMNS = [
  { heading: 'Status', renderCell: ({ status }) => REFUND_STATUS_CELLS[status] },
  { heading: 'Requested', renderCell: ({ createdAt, staffName }) => renderAuthorship(createdAt, staffName) },
  { heading: 'Amount', isNumeric: true, renderCell: ({ amountPence }) => formatPence(amountPence) },
];

function renderScreenOnlyTable(title, columns, rows) {
  return (
    rows.length > 0 &&
    html`<div class="screen-only">
      <${TableCard} title=${title} columns=${columns} rows=${rows} />
    </div>`
  );
}

export function InvoiceCard({ invoices }) {
  return renderScreenOnlyTable('Invoice and credit notes', INVOICE_COLUMNS, invoices);
}

export function RefundCard({ refunds }) {
  return renderScreenOnlyTable('Refunds', REFUND_COLUMNS, refunds);
}
