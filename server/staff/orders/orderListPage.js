import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { summariseLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { Pagination, SearchForm, StatusFilter, Table } from '../components/lists.js';
import { OrderStatusPill } from './OrderStatusPill.js';
import { countWorkLists, listOrderSummaries, searchOrderSummaries } from './queries.js';

const LIST_LABELS = {
  toPrepare: 'To prepare',
  toInvoice: 'To invoice',
  processing: 'Being prepared',
  readyToCollect: 'Ready to collect',
  dispatched: 'Dispatched',
  all: 'All',
};

const renderCaption = (text) => text && html`<div class="secondary">${text}</div>`;

const LEADING_COLUMNS = [
  {
    heading: 'Order',
    renderCell: ({ id, number, createdAt }) =>
      html`<a href="/staff/orders/${id}">${number}</a>
        <div class="secondary no-wrap">${formatDateTime(createdAt)}</div>`,
  },
  {
    heading: 'Customer',
    renderCell: ({ customerName, poNumber }) => [customerName, renderCaption(poNumber)],
  },
  {
    heading: 'Fulfilment',
    renderCell: ({ depotName, postcode }) => [
      depotName ? 'Collection' : 'Delivery',
      renderCaption(depotName ?? postcode),
    ],
  },
];
const STATUS_COLUMN = {
  heading: 'Status',
  renderCell: (order) => html`<${OrderStatusPill} order=${order} />`,
};
const ITEMS_COLUMN = { heading: 'Items', renderCell: ({ lines }) => summariseLines(lines) };
const TOTAL_COLUMN = {
  heading: 'Total',
  isNumeric: true,
  renderCell: ({ totalPence }) => formatPence(totalPence),
};

/** Every order in a work list has the same status, so its items show instead. */
function listColumns({ q, list }) {
  return [...LEADING_COLUMNS, q || list === 'all' ? STATUS_COLUMN : ITEMS_COLUMN, TOTAL_COLUMN];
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
      ? `No order matches “${q}”. Try part of the customer's name or email.`
      : 'No orders in this list.';
    return {
      title: 'Orders',
      actions: html`<${SearchForm}
        label="Search orders"
        placeholder="Order, invoice or PO number, or customer"
        value=${q}
      />`,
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
