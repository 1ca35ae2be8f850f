import { formatCount, formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { html } from 'htm/preact';
import { formatUndoneEdit } from '../../catalogue/import/reports.js';
import { SUMMARY_PAGE_SIZE } from '../../catalogue/importUploads/summaryPages.js';
import { Card, Pill, renderCaption } from '../components/content.js';
import { Table } from '../components/lists.js';

const renderSku = ({ sku }) => html`<span class="no-wrap">${sku}</span>`;

function renderNewValue({ after, isRemoval, productCount, undoneEditAt }) {
  return html`${isRemoval ? html`<${Pill} tone="danger">Removed<//>` : html`<strong>${after}</strong>`}
  ${productCount !== undefined && renderCaption(formatProductCount(productCount))}
  ${undoneEditAt && html`<div><${Pill} tone="warning">${formatUndoneEdit(undoneEditAt)}<//></div>`}`;
}

const LISTS = {
  changes: {
    title: 'Changes',
    // A summary that release 1.0.0 stored has one change for each changed field, and no `changeCount`.
    countItems: ({ changeCount, fieldCounts }) =>
      changeCount ?? fieldCounts.reduce((sum, { count }) => sum + count, 0),
    columns: [
      { heading: 'Item', renderCell: (change) => [renderSku(change), renderCaption(change.title)] },
      { heading: 'Change', renderCell: ({ label, isRemoval }) => (isRemoval ? `${label} removed` : label) },
      { heading: 'From', renderCell: ({ before }) => html`<span class="secondary">${before}</span>` },
      { heading: 'To', renderCell: renderNewValue },
    ],
  },
  newCategories: {
    title: 'New categories',
    countItems: ({ newCategoryCount }) => newCategoryCount,
    columns: [{ heading: 'Category', renderCell: (path) => path }],
  },
  newProducts: {
    title: 'New products',
    countItems: ({ newCount }) => newCount,
    columns: [
      { heading: 'SKU', renderCell: renderSku },
      {
        heading: 'Product',
        renderCell: ({ title, category, details = [] }) => [title, [category, ...details].map(renderCaption)],
      },
      { heading: 'Price ex VAT', isNumeric: true, renderCell: ({ price }) => price },
      { heading: 'VAT', isNumeric: true, renderCell: ({ vatRate }) => vatRate },
      { heading: 'Total stock', isNumeric: true, renderCell: ({ stock }) => formatCount(stock) },
    ],
  },
};

function PageLinks({ id, listName, title, pageNumber, totalCount }) {
  const renderLink = (label, page) =>
    html`<a
      class="button tinted"
      href="/staff/catalogue/uploads/${id}?${new URLSearchParams({ list: listName, page })}#${listName}"
      >${label}</a
    >`;
  return html`<nav class="row" aria-label="Pages of ${title}">
    ${pageNumber > 1 && renderLink('Previous page', pageNumber - 1)}
    ${pageNumber * SUMMARY_PAGE_SIZE < totalCount && renderLink('Next page', pageNumber + 1)}
  </nav>`;
}

function ListCard({ upload: { id, summary }, listName, pageNumber = 1, items = summary[listName] }) {
  if (items.length === 0) return null;
  const { title, columns, countItems } = LISTS[listName];
  const totalCount = countItems(summary);
  const startIndex = (pageNumber - 1) * SUMMARY_PAGE_SIZE;
  const range = `${formatCount(startIndex + 1)} to ${formatCount(startIndex + items.length)} of ${formatCount(totalCount)}`;
  const isPartial = totalCount > items.length;
  return html`<div id=${listName}>
    <${Card} title=${title}>
      ${isPartial && html`<p class="secondary">${range}</p>`}
      <${Table} label=${title} columns=${columns} rows=${items} />
      ${isPartial && summary.hasPages && html`<${PageLinks} ...${{ id, listName, title, pageNumber, totalCount }} />`}
    <//>
  </div>`;
}

/** Shows the first page of each list, apart from the one of `selectedPage`: `{ listName, pageNumber, items }`. */
export function ImportSummary({ upload, selectedPage }) {
  return Object.keys(LISTS).map((listName) => {
    const page = selectedPage?.listName === listName ? selectedPage : { listName };
    return html`<${ListCard} upload=${upload} ...${page} />`;
  });
}
