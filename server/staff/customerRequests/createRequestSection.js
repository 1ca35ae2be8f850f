import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/limits.js';
import { formatDateTime } from '@hobandhatch/domain/ukTime.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { buildPage, pageQuerySchema } from '../../http/pagination.js';
import { Pagination, SearchForm, StatusFilter, Table } from '../components/lists.js';
import { renderStatusPill } from './createRequestPage.js';

function buildColumns({ path, type, columns }) {
  return [
    {
      heading: 'Reference',
      renderCell: ({ id, number }) => html`<a class="no-wrap" href="/staff${path}/${id}">${number}</a>`,
    },
    { heading: 'Received', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
    {
      heading: 'Customer',
      renderCell: ({ customerName, company }) =>
        html`${customerName}
          <div class="secondary">${company}</div>`,
    },
    { heading: 'Status', renderCell: ({ status }) => renderStatusPill(type, status) },
    ...columns,
  ];
}

function createListPage(section) {
  const { label, path, type, waitingStatuses } = section;
  const statusLabels = Object.fromEntries(
    Object.entries(type.statuses).map(([status, style]) => [status, style.label]),
  );
  const columns = buildColumns(section);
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
      const rows = await type.queries.listStaffRequests(pool, { ...query, isOldestFirst });
      const { items, nextCursor } = buildPage(rows, limit);
      const emptyText = q ? 'Nothing has that reference or email address.' : 'Nothing has this status.';
      return {
        title: label,
        actions: html`<${SearchForm} label="Search" placeholder="Reference or customer email" value=${q} />`,
        content: html`
          <${StatusFilter} labels=${statusLabels} selectedValue=${!q && status} />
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
    countWaitingItems: ({ pool }) => type.queries.countRequests(pool, waitingStatuses),
  };
}
