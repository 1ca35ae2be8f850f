import { html } from 'htm/preact';
import { countFieldChanges, formatCount } from '../../catalogue/import/reports.js';
import { Card } from '../components/content.js';
import { Table } from '../components/lists.js';

const SKU_COLUMN = { heading: 'SKU', renderCell: ({ sku }) => html`<span class="no-wrap">${sku}</span>` };
const CHANGE_COLUMNS = [
  SKU_COLUMN,
  { heading: 'Field', renderCell: ({ label }) => label },
  { heading: 'From', renderCell: ({ before }) => html`<span class="secondary">${before}</span>` },
  { heading: 'To', renderCell: ({ after }) => html`<strong>${after}</strong>` },
];
const PRODUCT_COLUMNS = [
  SKU_COLUMN,
  {
    heading: 'Product',
    renderCell: ({ title, category }) =>
      html`${title}
        <div class="secondary">${category}</div>`,
  },
  { heading: 'Price ex VAT', isNumeric: true, renderCell: ({ price }) => price },
  { heading: 'Total stock', isNumeric: true, renderCell: ({ stock }) => formatCount(stock) },
];
const CATEGORY_COLUMNS = [{ heading: 'Category', renderCell: (path) => path }];

function ListCard({ title, columns, rows, totalCount }) {
  if (rows.length === 0) return null;
  return html`<${Card} title=${title}>
    ${totalCount > rows.length && html`<p class="secondary">The first ${rows.length} of ${formatCount(totalCount)}.</p>`}
    <${Table} label=${title} columns=${columns} rows=${rows} />
  <//>`;
}

export function ImportSummary({ summary }) {
  const { changes, newProducts, newCount, newCategories, newCategoryCount } = summary;
  return html`
    <${ListCard}
      title="New categories"
      columns=${CATEGORY_COLUMNS}
      rows=${newCategories}
      totalCount=${newCategoryCount}
    />
    <${ListCard}
      title="Changes"
      columns=${CHANGE_COLUMNS}
      rows=${changes}
      totalCount=${countFieldChanges(summary)}
    />
    <${ListCard} title="New products" columns=${PRODUCT_COLUMNS} rows=${newProducts} totalCount=${newCount} />
  `;
}
