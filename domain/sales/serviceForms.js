import { getStockDemand } from '../catalogue/basketPricing.js';
import { createTextRule } from '../platform/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '../platform/limits.js';

export const MAX_FORM_PHOTOS = 5;
/** Photos are scaled down to this long edge, at which a rating plate is still legible. */
export const PHOTO_LONG_EDGE_PIXELS = 2400;

const SERVICE_FORM_TRANSITIONS = {
  submitted: ['underReview', 'accepted', 'rejected'],
  underReview: ['accepted', 'rejected'],
  accepted: ['closed'],
  rejected: ['closed'],
  closed: [],
};

export const SERVICE_FORM_STATUSES = {
  submitted: { label: 'Submitted', tone: 'info' },
  underReview: { label: 'Under review', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  closed: { label: 'Closed', tone: 'secondary' },
};

export const SERVICE_FORM_KIND_LABELS = {
  return: 'Return',
  damage: 'Damage report',
  warranty: 'Warranty claim',
};

export const SERVICE_FORM_KINDS = Object.keys(SERVICE_FORM_KIND_LABELS);

export const serviceFormRules = {
  reason: createTextRule({ requiredMessage: 'Choose a reason.', maxLength: 200 }),
  description: createTextRule({
    requiredMessage: 'Tell us what happened.',
    maxLength: MAX_FREE_TEXT_LENGTH,
    isMultiline: true,
  }),
};

/** Returns the kind and number of a form, as its title. */
export function formatFormTitle({ kind, number }) {
  return `${SERVICE_FORM_KIND_LABELS[kind]} ${number}`;
}

export function canTransitionServiceForm(form, nextStatus) {
  return SERVICE_FORM_TRANSITIONS[form.status].includes(nextStatus);
}

/** Stays true after the form is closed. */
export function wasFormRejected({ events }) {
  return events.some(({ status }) => status === 'rejected');
}

/** Returns the `{ label, tone }` of the status of `form`. A closed form keeps its outcome. */
export function getFormStatus(form) {
  if (form.status !== 'closed') return SERVICE_FORM_STATUSES[form.status];
  const { label, tone } = SERVICE_FORM_STATUSES[wasFormRejected(form) ? 'rejected' : 'accepted'];
  return { label: `${label} and closed`, tone };
}

/** Returns how many of an order's `line` are in none of the returns among `forms`. A rejected return holds none. */
export function calculateReturnableQty(line, forms) {
  return forms
    .filter((form) => form.kind === 'return' && form.lineId === line.lineId && !wasFormRejected(form))
    .reduce((returnableQty, form) => returnableQty - form.qty, line.remainingQty);
}

/** Returns how many more units of `form` staff may put back into stock. Only an accepted return has any. */
export function calculateRestockableQty(form, restockedQty) {
  const isAcceptedReturn = form.kind === 'return' && form.events.some(({ status }) => status === 'accepted');
  return isAcceptedReturn && getStockDemand([form.line]).size > 0 ? form.qty - restockedQty : 0;
}
