import { addressRules, createTextRule } from '../platform/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '../platform/limits.js';
import { toUkTime } from '../platform/ukTime.js';

// Staff may correct the prices until the customer accepts, and may reissue an expired quote.
const QUOTE_TRANSITIONS = {
  requested: ['priced', 'declined'],
  priced: ['priced', 'accepted', 'declined', 'expired'],
  accepted: ['declined', 'expired'],
  declined: [],
  expired: ['priced'],
};

export const QUOTE_STATUSES = {
  requested: { label: 'Requested', tone: 'info' },
  priced: { label: 'Priced', tone: 'primary' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'secondary' },
  expired: { label: 'Expired', tone: 'warning' },
};

/** The statuses in which a quote can be checked out, until it expires. */
export const OPEN_QUOTE_STATUSES = ['priced', 'accepted'];

export const quoteRules = {
  postcode: addressRules.postcode,
  note: createTextRule({ maxLength: MAX_FREE_TEXT_LENGTH, isMultiline: true }),
};

/** A quote stays accepted for as long as it has an `order`, which is one that is not cancelled. */
export function canTransitionQuote(quote, nextStatus) {
  return !quote.order && QUOTE_TRANSITIONS[quote.status].includes(nextStatus);
}

/** `expiresAt` is an ISO date, which holds until its end in UK time. */
export function hasExpiryPassed(expiresAt, now) {
  return expiresAt < toUkTime(now).toISODate();
}

/** Returns the event that set the current prices, or undefined for a quote without any. */
export function findPricingEvent({ events }) {
  return events.findLast(({ status }) => status === 'priced');
}
