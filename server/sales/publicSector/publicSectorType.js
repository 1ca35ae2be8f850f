import {
  canTransitionPublicSectorRequest,
  PUBLIC_SECTOR_STATUSES,
} from '@hobandhatch/domain/sales/publicSector.js';
import { updatePublicSectorStatus } from '../../accounts/users/queries.js';
import { publicSectorQueries } from './queries.js';

const DECISION_MESSAGES = {
  approved: 'Your account is now a public sector account. Choose Purchase order at checkout.',
  declined: "We couldn't approve your request for a public sector account.",
  revoked: 'Your account can no longer order by purchase order.',
};

export const publicSectorType = {
  queries: publicSectorQueries,
  pluralName: 'public sector requests',
  statuses: PUBLIC_SECTOR_STATUSES,
  initialStatus: 'submitted',
  withdrawnStatus: 'withdrawn',
  canTransition: canTransitionPublicSectorRequest,
  describeDecision: ({ status }) => ({
    subject: 'Your public sector account',
    text: DECISION_MESSAGES[status],
  }),
  applyStatus: (context, transaction, { userId, organisationName }, { status }) =>
    updatePublicSectorStatus(transaction, userId, status === 'approved' ? organisationName : null),
};
