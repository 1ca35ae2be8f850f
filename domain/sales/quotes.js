import { addressRules, createTextRule } from '../platform/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '../platform/limits.js';
import { formatDate, toUkDate, toUkTime } from '../platform/ukTime.js';
import { addWorkingDays } from '../shop/calendar.js';
import { findCutoffDate } from '../shop/delivery.js';

export const MAX_STOCK_WAIT_DAYS = 365;
const UNUSUAL_PRICE_PERCENT = 25;

// Staff may price a quote again until it is ordered, and the customer may send it back to them for that.
const QUOTE_TRANSITIONS = {
  requested: ['priced', 'declined'],
  priced: ['requested', 'priced', 'accepted', 'declined', 'expired'],
  accepted: ['requested', 'priced', 'declined', 'expired'],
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
  return expiresAt < toUkDate(now);
}

/** Returns the event that set the current prices, or undefined for a quote without any. */
export function findPricingEvent({ events }) {
  return events.findLast(({ status }) => status === 'priced');
}

/** Whether the customer is shown the prices of the quote, which may have expired. */
export function hasQuotePrices({ status }) {
  return status !== 'requested' && status !== 'declined';
}

/** Whether the customer has sent a priced quote back to staff. */
export function isAwaitingRevision({ status, totals }) {
  return status === 'requested' && Boolean(totals);
}

/** Returns the whole percent by which a quoted price is below its list price: negative above it, and 0 without one. */
export function calculateDiscountPercent({ unitExVatPence, listUnitExVatPence }) {
  if (!listUnitExVatPence) return 0;
  return Math.trunc((100 * (listUnitExVatPence - unitExVatPence)) / listUnitExVatPence);
}

/** Whether the quoted price of `line` is far enough from its list price to be a typing error. */
export function isUnusualPrice(line) {
  return Math.abs(calculateDiscountPercent(line)) >= UNUSUAL_PRICE_PERCENT;
}

/**
 * Returns the working days, at least 1, that an order placed at `now` waits for a quote's `stockExpectedOn`.
 * Returns undefined when that ISO date is absent or has passed.
 */
export function countBackorderDays(deliverySettings, stockExpectedOn, now) {
  if (!stockExpectedOn || hasExpiryPassed(stockExpectedOn, now)) return undefined;
  let date = findCutoffDate(deliverySettings, now);
  let dayCount = 0;
  do {
    date = addWorkingDays(deliverySettings, date, 1);
    dayCount += 1;
  } while (date < stockExpectedOn);
  return dayCount;
}

export function describeStockDate(stockExpectedOn) {
  return `We expect the rest of the stock on ${formatDate(stockExpectedOn)}. You can order now, and we’ll deliver everything together.`;
}

export function isValidStockDate(stockExpectedOn, now) {
  const lastDate = toUkTime(now).plus({ days: MAX_STOCK_WAIT_DAYS }).toISODate();
  return !hasExpiryPassed(stockExpectedOn, now) && stockExpectedOn <= lastDate;
}
