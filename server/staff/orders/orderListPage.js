import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { isAwaitingHandover } from '@hobandhatch/domain/orders/orderStatus.js';
import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate, formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { Pill, renderCaption } from '../components/content.js';
import { Pagination, SearchForm, StatusFilter, Table } from '../components/lists.js';
import { OrderStatusPill } from './OrderStatusPill.js';
import { countWorkLists, listOrderSummaries, searchOrderSummaries } from './queries.js';

const LIST_LABELS = {
  toPrepare: 'To prepare',
  toInvoice: 'To invoice',
  processing: 'Being prepared',
  readyToCollect: 'Ready to collect',
  dispatched: 'Dispatched',
  unpaid: 'Unpaid',
  all: 'All',
};

function renderHoldPill(order) {
  if (order.hasHoldingReview) {
    return html`<${Pill} tone="danger">${isAwaitingHandover(order) ? 'On hold' : 'Payment review'}<//>`;
  }
  return order.isAwaitingStock && html`<${Pill} tone="warning">Awaiting stock<//>`;
}

const COLUMNS = {
  order: {
    heading: 'Order',
    renderCell: (order) =>
      html`<a href="/staff/orders/${order.id}">${order.number}</a>
        <div class="secondary no-wrap">${formatDateTime(order.createdAt)}</div>
        ${renderHoldPill(order)}`,
  },
  customer: {
    heading: 'Customer',
    renderCell: ({ customerName, poNumber }) => [customerName, renderCaption(poNumber)],
  },
  fulfilment: {
    heading: 'Fulfilment',
    renderCell: ({ depotName, postcode, requestedDeliveryDate }) => [
      depotName ? 'Collection' : 'Delivery',
      renderCaption(depotName ?? postcode),
      requestedDeliveryDate && html`<strong class="no-wrap">${formatDate(requestedDeliveryDate)}</strong>`,
    ],
  },
  status: { heading: 'Status', renderCell: (order) => html`<${OrderStatusPill} order=${order} />` },
  items: { heading: 'Items', renderCell: ({ lines }) => summarizeLines(lines) },
  invoice: {
    heading: 'Invoice',
    renderCell: ({ invoice }) => [invoice.number, renderCaption(formatDate(invoice.issuedAt))],
  },
  orderedTotal: {
    heading: 'Total',
    isNumeric: true,
    renderCell: ({ totalPence }) => formatPence(totalPence),
  },
  currentTotal: {
    heading: 'Total',
    isNumeric: true,
    renderCell: ({ uncreditedPence, totalPence }) => formatPence(uncreditedPence ?? totalPence),
  },
};

function listColumns({ q, list }) {
  const { order, customer, fulfilment, status, items, invoice, orderedTotal, currentTotal } = COLUMNS;
  if (q || list === 'all') return [order, customer, fulfilment, status, orderedTotal];
  if (list === 'unpaid') return [order, customer, invoice, status, { ...currentTotal, heading: 'Due' }];
  return [order, customer, fulfilment, items, currentTotal];
}

export const orderListPage = {
  method: 'get',
  path: '/orders',
  query: pageQuerySchema.extend({
    list: z.enum(Object.keys(LIST_LABELS)).default('toPrepare'),
    q: z.string().trim().max(MAX_SEARCH_LENGTH).default(''),
  }),
  async handle({ pool }, { query }) {
    const { q, list, limit } = query;
    const [rows, counts] = await Promise.all([
      (q ? searchOrderSummaries : listOrderSummaries)(pool, query),
      countWorkLists(pool),
    ]);
    const { items, nextCursor } = buildPage(rows, limit);
    const emptyText = q
      ? `No order matches “${q}”. Try a whole postcode or phone number, the start of a SKU, or part of a name.`
      : 'No orders in this list.';
    return {
      title: 'Orders',
      actions: html`
        <${SearchForm} label="Search orders" placeholder="Number, name, postcode, phone or SKU" value=${q} />
        <a class="button tinted" href="/staff/orders/invoices">Download invoices</a>
      `,
      content: html`
        <${StatusFilter}
          name="list"
          labels=${LIST_LABELS}
          counts=${counts}
          selectedValue=${q ? null : list}
        />
        <${Table} label="Orders" columns=${listColumns(query)} rows=${items} emptyText=${emptyText} />
        <${Pagination} nextCursor=${nextCursor} />
      `,
    };
  },
};
