import { findCompletionTime } from '../orders/orderLines.js';
import { addDuration, formatDate, formatDateTime, toUkTime } from '../platform/ukTime.js';

const RETURN_WINDOW_DAYS = 30;
const DAMAGE_WINDOW_HOURS = 48;

function getReturnWindow({ completedAt, now }) {
  if (!completedAt) {
    return { isOpen: false, message: 'Returns open once your order has been delivered or collected.' };
  }
  const closesAt = toUkTime(completedAt).plus({ days: RETURN_WINDOW_DAYS }).endOf('day').toJSDate();
  const isOpen = now <= closesAt;
  const message = isOpen
    ? `Open until the end of ${formatDate(closesAt)}.`
    : `The ${RETURN_WINDOW_DAYS}-day return period ended on ${formatDate(closesAt)}.`;
  return { isOpen, closesAt, message };
}

function getDamageWindow({ status, completedAt, now }) {
  if (status === 'dispatched') {
    return { isOpen: true, message: `Open until ${DAMAGE_WINDOW_HOURS} hours after delivery.` };
  }
  if (!completedAt) {
    return {
      isOpen: false,
      message: 'Damage reports open once your order has been dispatched or collected.',
    };
  }
  const closesAt = addDuration(completedAt, { hours: DAMAGE_WINDOW_HOURS });
  const isOpen = now <= closesAt;
  const message = isOpen
    ? `Open until ${formatDateTime(closesAt)}.`
    : `The ${DAMAGE_WINDOW_HOURS} hours for reporting damage ended on ${formatDateTime(closesAt)}.`;
  return { isOpen, closesAt, message };
}

function getWarrantyWindow() {
  return { isOpen: true, message: 'You can claim at any time.' };
}

const WINDOW_RULES = { return: getReturnWindow, damage: getDamageWindow, warranty: getWarrantyWindow };

/** Nothing has been bought in a pending or cancelled order. */
export function isOrderEligibleForForms(order) {
  return !['pending', 'cancelled'].includes(order.status);
}

/**
 * Returns `{ kind, isOpen, closesAt, message }` for a form of `kind` on `order`, which has its `events`.
 * `closesAt` is the last instant at which the form is accepted, or null while there is no deadline.
 */
export function getFormWindow(kind, order, now) {
  const completionTime = findCompletionTime(order);
  const completedAt = completionTime && new Date(completionTime);
  const formWindow = isOrderEligibleForForms(order)
    ? WINDOW_RULES[kind]({ status: order.status, completedAt, now })
    : { isOpen: false, message: 'Returns and claims are for confirmed orders.' };
  return { kind, closesAt: null, ...formWindow };
}
