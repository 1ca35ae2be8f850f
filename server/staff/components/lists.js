import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { html } from 'htm/preact';
import { useContext } from 'preact/hooks';
import { Card, CountBadge } from './content.js';
import { RequestContext } from './forms.js';

/** A column is `{ heading, renderCell(row, rowIndex), isNumeric? }`. Without rows, `emptyText` shows instead. */
export function Table({ label, columns, rows, emptyText }) {
  if (rows.length === 0) return html`<p class="empty">${emptyText}</p>`;
  const getCellClass = ({ isNumeric }) => (isNumeric ? 'numeric' : undefined);
  const renderRow = (row, rowIndex) =>
    html`<tr>
      ${columns.map((column) => html`<td class=${getCellClass(column)}>${column.renderCell(row, rowIndex)}</td>`)}
    </tr>`;
  return html`<div class="table" tabindex="0">
    <table aria-label=${label}>
      <thead>
        <tr>
          ${columns.map((column) => html`<th scope="col" class=${getCellClass(column)}>${column.heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </div>`;
}

export function TableCard({ title, columns, rows }) {
  return html`<${Card} title=${title}><${Table} label=${title} columns=${columns} rows=${rows} /><//>`;
}

/** Links that set the query parameter `name`. `labels` maps each value to its text, and `counts` to a badge. */
export function StatusFilter({ name = 'status', labels, counts, selectedValue }) {
  return html`<nav class="row" aria-label="Filter">
    ${Object.entries(labels).map(
      ([value, label]) =>
        html`<a
          class="chip"
          href="?${new URLSearchParams({ [name]: value })}"
          aria-current=${value === selectedValue ? 'true' : undefined}
        >
          ${label}<${CountBadge} count=${counts?.[value]} />
        </a>`,
    )}
  </nav>`;
}

/** Reloads the page with the query parameter `q`. */
export function SearchForm({ label, placeholder, value }) {
  return html`<form role="search" class="search">
    <input
      type="search"
      name="q"
      value=${value}
      aria-label=${label}
      placeholder=${placeholder}
      maxlength=${MAX_SEARCH_LENGTH}
    />
    <button class="tinted">Search</button>
  </form>`;
}

/** Links to the first and next pages of a list from `buildPage`, keeping the other query parameters. */
export function Pagination({ nextCursor }) {
  const { cursor, ...filters } = useContext(RequestContext).query;
  if (!cursor && !nextCursor) return null;
  const renderLink = (label, query) =>
    html`<a class="button tinted" href="?${new URLSearchParams(query)}">${label}</a>`;
  return html`<nav class="row" aria-label="Pages">
    ${cursor && renderLink('First page', filters)}
    ${nextCursor && renderLink('Next page', { ...filters, cursor: nextCursor })}
  </nav>`;
}
