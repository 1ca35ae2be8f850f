import { createTextRule } from './fieldRules.js';

/** Applies to `totals.total`, which includes delivery and VAT. */
export const MIN_LEASE_TOTAL_PENCE = 100_000;
export const LEASE_TERMS_MONTHS = [24, 36, 48, 60];

const LEASE_TRANSITIONS = {
  submitted: ['approved', 'declined', 'withdrawn'],
  approved: [],
  declined: [],
  withdrawn: [],
};

export const LEASE_STATUS_LABELS = {
  submitted: 'Submitted',
  approved: 'Approved',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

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
