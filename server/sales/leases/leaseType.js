import { canTransitionLease, getLeaseStatuses, LEASE_STATUSES } from '@hobandhatch/domain/sales/leases.js';
import { applyLeaseStatus } from './applyLeaseStatus.js';
import { leaseQueries } from './queries.js';

function describeDecision({ status, number, businessName, termMonths, orderNumber }) {
  if (status === 'approved') {
    return {
      subject: `Your lease request ${number} is approved`,
      text: `The ${termMonths}-month lease for ${businessName} is approved, and we’re preparing order ${orderNumber}.`,
    };
  }
  return {
    subject: `Your lease request ${number} was declined`,
    text:
      `We’re sorry, we can’t offer this lease to ${businessName}. ` +
      `Order ${orderNumber} is cancelled and you owe nothing. You can still buy the equipment in the app.`,
  };
}

export const leaseType = {
  queries: leaseQueries,
  pluralName: 'lease requests',
  statuses: LEASE_STATUSES,
  getStatusStyle: (lease) => getLeaseStatuses(lease)[lease.status],
  initialStatus: 'submitted',
  withdrawnStatus: 'withdrawn',
  canTransition: canTransitionLease,
  describeDecision,
  applyStatus: applyLeaseStatus,
};
