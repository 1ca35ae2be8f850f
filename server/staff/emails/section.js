import { addDuration, formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { ApiError } from '../../platform/http/ApiError.js';
import { buildPage, pageQuerySchema } from '../../platform/http/pagination.js';
import {
  countDelayedEmails,
  deleteWaitingEmail,
  listWaitingEmails,
  makeFailedEmailsDue,
} from '../../platform/mail/queries.js';
import { Notice, Pill } from '../components/content.js';
import { CollapsedForm, Form } from '../components/forms.js';
import { Pagination, Table } from '../components/lists.js';

const PATH = '/emails';
const DELAY_MINUTES = 5;

function renderStatus({ failureCount, lastError }) {
  if (failureCount === 0) return html`<${Pill} tone="secondary">Not tried yet<//>`;
  return html`<${Pill} tone="warning"
      >${failureCount === 1 ? 'Failed once' : `Failed ${failureCount} times`}<//
    >
    <div class="secondary">${lastError}</div>`;
}

const COLUMNS = [
  {
    heading: 'Email',
    renderCell: ({ to, subject }) =>
      html`<strong>${subject}</strong>
        <div class="secondary">${to}</div>`,
  },
  {
    heading: 'Waiting since',
    renderCell: ({ createdAt }) => html`<span class="no-wrap">${formatDateTime(createdAt)}</span>`,
  },
  { heading: 'Status', renderCell: renderStatus },
  {
    heading: 'Action',
    renderCell: ({ id }) =>
      html`<${CollapsedForm}
        summary="Discard"
        action="/staff${PATH}/${id}/discard"
        submitLabel="Never send it"
        tone="danger"
      />`,
  },
];

const listPage = {
  method: 'get',
  path: PATH,
  query: pageQuerySchema,
  async handle({ pool, providers }, { query }) {
    const { items, nextCursor } = buildPage(await listWaitingEmails(pool, query), query.limit);
    const canRetry = Boolean(providers.mailSender) && items.some(({ failureCount }) => failureCount > 0);
    return {
      title: 'Unsent emails',
      subtitle: 'The shop keeps trying each one until it is sent or you discard it.',
      actions:
        canRetry && html`<${Form} action="/staff${PATH}/retry" submitLabel="Try again now" tone="tinted" />`,
      content: html`
        <${Notice} tone="warning">
          ${!providers.mailSender && 'No mail server is set up (SMTP_URL), so customers get no emails. They wait here until there is one.'}
        <//>
        <${Table}
          label="Unsent emails"
          columns=${COLUMNS}
          rows=${items}
          emptyText="Every email has been sent."
        />
        <${Pagination} nextCursor=${nextCursor} />
      `,
    };
  },
};

const actionRoutes = [
  {
    path: `${PATH}/retry`,
    async handle({ pool }) {
      if ((await makeFailedEmailsDue(pool)) === 0) throw new ApiError('no_failed_emails');
      return { redirectTo: `/staff${PATH}`, notice: 'Trying again. Reload this page to see what is left.' };
    },
  },
  {
    path: `${PATH}/:id/discard`,
    async handle({ pool, clock }, { params }) {
      if (!(await deleteWaitingEmail(pool, params.id, clock.now()))) throw new ApiError('email_not_waiting');
      return { redirectTo: `/staff${PATH}`, notice: 'Email discarded.' };
    },
  },
];

export const emailSection = {
  label: 'Unsent emails',
  path: PATH,
  routes: [listPage, ...actionRoutes.map((route) => ({ method: 'post', page: listPage, ...route }))],
  countWaitingItems: ({ pool, clock }) =>
    countDelayedEmails(pool, addDuration(clock.now(), { minutes: -DELAY_MINUTES })),
};
