import { calculateCreditedPence } from '@hobandhatch/domain/orders/invoices.js';
import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { formatPence, formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { Card, DetailList } from '../../components/content.js';
import { LineTable } from '../../components/lines.js';

function CreditedTotals({ totals, creditedPence }) {
  const details = {
    'Invoiced inc VAT': formatPence(totals.total),
    Credited: formatPenceDelta(-creditedPence),
    Total: formatPence(totals.total - creditedPence),
  };
  return html`<div class="totals"><${DetailList} details=${details} /></div>`;
}

function renderFitterSheetLink(order, lineIndex) {
  const href = `/staff/orders/${order.id}/lines/${lineIndex}/fitter-sheet`;
  return html`<div class="screen-only"><a class="line-link" href=${href}>Fitter’s sheet</a></div>`;
}

/** The picking list: the units that are still on the order. */
export function ItemsCard({ view: { order, invoices } }) {
  const creditedPence = calculateCreditedPence(invoices);
  const lines = order.lines.map((line, index) => ({ ...line, footer: renderFitterSheetLink(order, index) }));
  return html`<${Card} title="Items">
    <${LineTable} lines=${listRemainingLines(lines)} totals=${creditedPence === 0 && order.totals} />
    ${creditedPence > 0 && html`<${CreditedTotals} totals=${order.totals} creditedPence=${creditedPence} />`}
  <//>`;
}
