import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { html } from 'htm/preact';
import { createDepotColumn } from '../../catalogue/import/spreadsheets/columns/productColumns.js';
import { listUploads } from '../../catalogue/importUploads/queries.js';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { listDepots } from '../../shop/depots/queries.js';
import { Card, Columns, DetailList } from '../components/content.js';
import { Pagination, Table } from '../components/lists.js';
import { ExportCard } from './downloads.js';
import { UploadStatus } from './statuses.js';
import { UploadCard } from './UploadCard.js';

const COLUMNS = [
  {
    heading: 'File',
    renderCell: ({ id, fileName }) => html`<a href="/staff/catalogue/uploads/${id}">${fileName}</a>`,
  },
  { heading: 'Uploaded', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
  { heading: 'Status', renderCell: ({ status }) => html`<${UploadStatus} status=${status} />` },
  {
    heading: 'New',
    isNumeric: true,
    renderCell: ({ newCount }) => newCount !== null && formatCount(newCount),
  },
  {
    heading: 'Changed',
    isNumeric: true,
    renderCell: ({ changedCount }) => changedCount !== null && formatCount(changedCount),
  },
];

function ColumnGuide({ depots }) {
  const details = {
    'New products': 'SKU, Title, Category, Brand, Price ex VAT, Stock, Barcodes',
    Variants: 'Family SKU, Choice: Gas type',
    'Shared extras': 'Option sets, and an Options sheet',
    'Prices only': 'SKU, Price ex VAT',
    'Stock only': 'SKU, Stock',
    'Depot stock':
      depots.length > 0 && depots.map((depot) => html`<div>${createDepotColumn(depot).headings[0]}</div>`),
  };
  return html`<${Card} title="Which columns?">
    <${DetailList} details=${details} />
    <p class="secondary">
      A missing column or an empty cell changes nothing. Write POA for a quote-only price. The template has
      every column and a worked example.
    </p>
    <a class="button tinted" href="/staff/catalogue/template.xlsx">Download the template</a>
  <//>`;
}

export const uploadListPage = {
  method: 'get',
  path: '/catalogue',
  query: pageQuerySchema,
  async handle({ pool }, { query }) {
    const { items, nextCursor } = buildPage(await listUploads(pool, query), query.limit);
    const content = html`<${Columns}
      aside=${html`<${ExportCard} /><${ColumnGuide} depots=${await listDepots(pool)} />`}
    >
      <${UploadCard} title="Import products, prices or stock" />
      <${Card} title="Uploads">
        <${Table}
          label="Uploads"
          columns=${COLUMNS}
          rows=${items}
          emptyText="No files have been uploaded yet."
        />
        <${Pagination} nextCursor=${nextCursor} />
      <//>
    <//>`;
    return { title: 'Catalogue', content };
  },
};
