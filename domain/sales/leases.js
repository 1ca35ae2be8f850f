import { createTextRule } from '../platform/fieldRules.js';
import { formatPence } from '../platform/money.js';

/** Applies to `totals.total`, which includes delivery and VAT. */
export const MIN_LEASE_TOTAL_PENCE = 100_000;
export const MIN_LEASE_TOTAL_MESSAGE = `Leasing is for orders of ${formatPence(MIN_LEASE_TOTAL_PENCE)} or more, including VAT.`;
export const LEASE_TERMS_MONTHS = [24, 36, 48, 60];

// Only the cancellation of its order ends an approved request. It is then `withdrawn`, with `isCancelled`.
const LEASE_TRANSITIONS = {
  submitted: ['approved', 'declined', 'withdrawn'],
  approved: [],
  declined: [],
  withdrawn: [],
};

export const LEASE_STATUSES = {
  submitted: { label: 'Submitted', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'secondary' },
};

/** Returns LEASE_STATUSES as they are worded for `lease`. */
export function getLeaseStatuses({ isCancelled }) {
  if (!isCancelled) return LEASE_STATUSES;
  return { ...LEASE_STATUSES, withdrawn: { ...LEASE_STATUSES.withdrawn, label: 'Cancelled' } };
}

export const leaseRules = {
  businessName: createTextRule({ requiredMessage: 'Enter the name of your business.', maxLength: 120 }),
  companyNumber: createTextRule({ maxLength: 20 }),
  yearsTrading: (text) => {
    if (!/^\d{1,3}$/.test(text.trim())) return 'Enter a whole number of years, or 0 for a new business.';
  },
};

export function canTransitionLease(lease, nextStatus) {
  return LEASE_TRANSITIONS[lease.status].includes(nextStatus);
}
