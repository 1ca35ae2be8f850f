import {
  PUBLIC_SECTOR_STATUS_LABELS,
  PUBLIC_SECTOR_TRANSITIONS,
} from '@hobandhatch/domain/sales/publicSector.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { requireFound } from '../../platform/http/ApiError.js';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import { decideRequest } from '../../sales/publicSector/decideRequest.js';
import {
  countSubmittedRequests,
  findRequest,
  listRequestsByStatus,
} from '../../sales/publicSector/queries.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Card, Columns, DetailList, History, Pill } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { Pagination, StatusFilter, Table } from '../components/lists.js';
import { noteSchema } from '../http/schemas.js';

const DECISION_LABELS = { approved: 'Approve', declined: 'Decline', revoked: 'End public sector status' };
const statusSchema = z.enum(Object.keys(PUBLIC_SECTOR_STATUS_LABELS));

const COLUMNS = [
  {
    heading: 'Organisation',
    renderCell: ({ id, organisationName }) =>
      html`<a href="/staff/public-sector/${id}">${organisationName}</a>`,
  },
  { heading: 'Account', renderCell: ({ email }) => email },
  {
    heading: 'Requested',
    renderCell: ({ createdAt }) => html`<span class="no-wrap">${formatDate(createdAt)}</span>`,
  },
];

const listPage = {
  method: 'get',
  path: '/public-sector',
  query: pageQuerySchema.extend({ status: statusSchema.default('submitted') }),
  async handle({ pool }, { query }) {
    const { items, nextCursor } = buildPage(await listRequestsByStatus(pool, query), query.limit);
    return {
      title: 'Public sector requests',
      content: html`<${StatusFilter} labels=${PUBLIC_SECTOR_STATUS_LABELS} selectedValue=${query.status} />
        <${Table} label="Requests" columns=${COLUMNS} rows=${items} emptyText="No requests here." />
        <${Pagination} nextCursor=${nextCursor} />`,
    };
  },
};

function DecisionForm({ request }) {
  const nextStatuses = PUBLIC_SECTOR_TRANSITIONS[request.status];
  if (nextStatuses.length === 0) return null;
  const renderButton = (status) =>
    html`<button name="status" value=${status} class=${status === 'approved' ? undefined : 'danger'}>
      ${DECISION_LABELS[status]}
    </button>`;
  return html`<${Card} title="Decision">
    <${Form} action="/staff/public-sector/${request.id}/status">
      <${Field}
        name="note"
        type="textarea"
        label="Message to the customer (optional)"
        hint="An approved account can order without paying first."
      />
      <div class="row">${nextStatuses.map(renderButton)}</div>
    <//>
  <//>`;
}

const requestPage = {
  method: 'get',
  path: '/public-sector/:id',
  async handle({ pool }, { params }) {
    const request = requireFound(await findRequest(pool, params.id), params);
    const events = await listStaffEvents(pool, request.id);
    const aside = html`<${DecisionForm} request=${request} />
      <${Card} title="History">
        <${History} events=${events} getLabel=${(status) => PUBLIC_SECTOR_STATUS_LABELS[status]} />
      <//>`;
    const details = {
      Reference: request.reference,
      Contact: request.name,
      'Email (not verified)': request.email,
    };
    return {
      title: request.organisationName,
      badge: html`<${Pill}>${PUBLIC_SECTOR_STATUS_LABELS[request.status]}<//>`,
      content: html`<${Columns} aside=${aside}>
        <${Card} title="Request"><${DetailList} details=${details} /><//>
      <//>`,
    };
  },
};

const decisionRoute = {
  method: 'post',
  path: '/public-sector/:id/status',
  page: requestPage,
  body: z.object({ status: statusSchema, note: noteSchema }),
  async handle(context, { staff, params, body }) {
    await decideRequest(context, params.id, { ...body, staffId: staff.id });
    return { redirectTo: `/staff/public-sector/${params.id}`, notice: 'Decision saved.' };
  },
};

export const publicSectorSection = {
  label: 'Public sector',
  path: listPage.path,
  routes: [listPage, requestPage, decisionRoute],
  countWaitingItems: ({ pool }) => countSubmittedRequests(pool),
};
