import { html } from 'htm/preact';
import { findUser } from '../../accounts/users/queries.js';
import { getRequest } from '../../sales/customerRequests/requestLifecycle.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Card, Columns, DetailList, History, Pill } from '../components/content.js';

export function renderStatusPill(type, status) {
  const { label, tone } = type.statuses[status];
  return html`<${Pill} tone=${tone}>${label}<//>`;
}

function CustomerCard({ customer: { name, company, email, isPublicSector } }) {
  const details = {
    Name: name,
    Company: company,
    Email: html`<a href="mailto:${encodeURIComponent(email)}">${email}</a>`,
    Account: isPublicSector && 'Public sector',
  };
  return html`<${Card} title="Customer"><${DetailList} details=${details} /><//>`;
}

/**
 * Builds the page of one request of `type`, with its customer and history.
 * `renderRequest(context, request)` resolves to `{ title, content, aside? }`.
 */
export function createRequestPage(path, type, renderRequest) {
  return {
    method: 'get',
    path,
    async handle(context, { staff, params }) {
      const request = await getRequest(context.pool, type, { id: params.id, staffId: staff.id });
      const [{ title, content, aside }, customer, events] = await Promise.all([
        renderRequest(context, request),
        findUser(context.pool, request.userId),
        listStaffEvents(context.pool, request.id),
      ]);
      const sideColumn = html`
        ${aside}
        <${CustomerCard} customer=${customer} />
        <${Card} title="History">
          <${History} events=${events} getLabel=${(status) => type.statuses[status].label} />
        <//>
      `;
      return {
        title: `${title} ${request.number}`,
        badge: renderStatusPill(type, request.status),
        content: html`<${Columns} aside=${sideColumn}>${content}<//>`,
      };
    },
  };
}
