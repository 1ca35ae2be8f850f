import { html } from 'htm/preact';
import { publicSectorType } from '../../sales/publicSector/publicSectorType.js';
import { Card, DetailList } from '../components/content.js';
import { createRequestPage } from '../customerRequests/createRequestPage.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute, DecisionCard } from '../customerRequests/decisions.js';

const DECISIONS = {
  approved: { label: 'Approve' },
  declined: { label: 'Decline', tone: 'danger' },
  revoked: { label: 'End public sector status', tone: 'danger' },
};

const requestPage = createRequestPage('/public-sector/:id', publicSectorType, (context, request) => {
  const details = {
    Organisation: request.organisationName,
    'Their reference': request.reference,
    'Email (not verified)': request.email,
  };
  return {
    title: 'Public sector request',
    content: html`<${Card} title="Request"><${DetailList} details=${details} /><//>`,
    aside: html`<${DecisionCard}
      action="/staff/public-sector/${request.id}/status"
      type=${publicSectorType}
      request=${request}
      decisions=${DECISIONS}
    >
      <p class="secondary">An approved account can order without paying first.</p>
    <//>`,
  };
});

export const publicSectorSection = createRequestSection({
  label: 'Public sector',
  path: '/public-sector',
  type: publicSectorType,
  waitingStatuses: ['submitted'],
  columns: [
    { heading: 'Organisation', renderCell: ({ organisationName }) => organisationName },
    { heading: 'Account', renderCell: ({ email }) => email },
  ],
  routes: [
    requestPage,
    {
      ...createDecisionRoute({
        page: requestPage,
        type: publicSectorType,
        statuses: Object.keys(DECISIONS),
        noteStatuses: [],
      }),
      path: '/public-sector/:id/status',
    },
  ],
});
