import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { Pagination, SearchForm, StatusFilter, Table } from '../components/lists.js';
import { renderStatusPill } from './createRequestPage.js';

function buildColumns({ path, type, columns }, { isSearch }) {
  const statusColumn = { heading: 'Status', renderCell: (request) => renderStatusPill(type, request) };
  return [
    {
      heading: 'Reference',
      renderCell: ({ id, number, createdAt }) =>
        html`<a class="no-wrap" href="/staff${path}/${id}">${number}</a>
          <div class="secondary no-wrap">${formatDateTime(createdAt)}</div>`,
    },
    {
      heading: 'Customer',
      renderCell: ({ customerName, businessName, company }) =>
        html`${customerName}
          <div class="secondary">${businessName ?? company}</div>`,
    },
    ...(isSearch || type.getStatusStyle ? [statusColumn] : []),
    ...columns,
  ];
}

function createListPage(section) {
  const { label, path, type, waitingStatuses } = section;
  const statusLabels = Object.fromEntries(
    Object.entries(type.statuses).map(([status, style]) => [status, style.label]),
  );
  return {
    method: 'get',
    path,
    query: pageQuerySchema.extend({
      status: z.enum(Object.keys(statusLabels)).default(type.initialStatus),
      q: z.string().trim().max(MAX_SEARCH_LENGTH).optional(),
    }),
    async handle({ pool }, { query }) {
      const { q, status, limit } = query;
      const isOldestFirst = !q && waitingStatuses.includes(status);
      const [rows, counts] = await Promise.all([
        type.queries.listStaffRequests(pool, { ...query, isOldestFirst }),
        type.queries.countRequestsByStatus(pool, waitingStatuses),
      ]);
      const { items, nextCursor } = buildPage(rows, limit);
      const columns = buildColumns(section, { isSearch: Boolean(q) });
      const emptyText = q ? 'Nothing has that reference or email address.' : 'Nothing has this status.';
      return {
        title: label,
        actions: html`<${SearchForm} label="Search" placeholder="Reference or customer email" value=${q} />`,
        content: html`
          <${StatusFilter} labels=${statusLabels} counts=${counts} selectedValue=${!q && status} />
          <${Table} label=${label} columns=${columns} rows=${items} emptyText=${emptyText} />
          <${Pagination} nextCursor=${nextCursor} />
        `,
      };
    },
  };
}

/**
 * Builds the section for a request `type`: its work list, with the extra `columns`, and its own `routes`.
 * Requests in `waitingStatuses` need staff action, so they are counted and listed oldest first.
 */
export function createRequestSection(section) {
  const { label, path, type, waitingStatuses, routes } = section;
  return {
    label,
    path,
    routes: [createListPage(section), ...routes],
    async countWaitingItems({ pool }) {
      const counts = await type.queries.countRequestsByStatus(pool, waitingStatuses);
      return Object.values(counts).reduce((sum, count) => sum + count);
    },
  };
}
