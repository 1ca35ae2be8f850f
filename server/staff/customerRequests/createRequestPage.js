import { html } from 'htm/preact';
import { findUser } from '../../accounts/users/queries.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { isAccountDeleted } from '../../sales/customerRequests/queries.js';
import { getRequest } from '../../sales/customerRequests/requestLifecycle.js';
import { Card, Columns, DetailList, EmailLink, History, Pill } from '../components/content.js';

export function renderStatusPill(type, request) {
  const { label, tone } = type.getStatusStyle?.(request) ?? type.statuses[request.status];
  return html`<${Pill} tone=${tone}>${label}<//>`;
}

function CustomerCard({ customer: { name, company, email, isPublicSector }, isDeleted }) {
  const details = {
    Name: name,
    Company: company,
    Email: html`<${EmailLink} email=${email} />`,
    Account: isDeleted ? 'Deleted by the customer' : isPublicSector && 'Public sector',
  };
  return html`<${Card} title="Customer"><${DetailList} details=${details} /><//>`;
}

/**
 * Builds the page of one request of `type`, with its customer and history.
 * `renderRequest(context, request, input)` gets the route's `input`, and resolves to `{ title, content, aside? }`.
 */
export function createRequestPage(path, type, renderRequest) {
  return {
    method: 'get',
    path,
    async handle(context, input) {
      const { staff, params } = input;
      const request = await getRequest(context.pool, type, { id: params.id, staffId: staff.id });
      const [{ title, content, aside }, customer, isDeleted, events] = await Promise.all([
        renderRequest(context, request, input),
        findUser(context.pool, request.userId),
        isAccountDeleted(context.pool, request.userId),
        listStaffEvents(context.pool, request.id),
      ]);
      const sideColumn = html`
        ${aside}
        <${CustomerCard} customer=${customer} isDeleted=${isDeleted} />
        <${Card} title="History">
          <${History} events=${events} getLabel=${(status) => type.statuses[status].label} />
        <//>
      `;
      return {
        title: `${title} ${request.number}`,
        badge: renderStatusPill(type, request),
        content: html`<${Columns} aside=${sideColumn}>${content}<//>`,
      };
    },
  };
}
