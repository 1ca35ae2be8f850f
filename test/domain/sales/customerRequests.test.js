import { canTransitionLease, LEASE_STATUSES } from '../../../domain/sales/leases.js';
import { canTransitionQuote, hasExpiryPassed, QUOTE_STATUSES } from '../../../domain/sales/quotes.js';
import {
  canTransitionServiceForm,
  getFormStatus,
  SERVICE_FORM_KINDS,
} from '../../../domain/sales/serviceForms.js';
import { getFormWindow } from '../../../domain/sales/serviceFormWindows.js';

const addMillisecond = (time) => new Date(new Date(time).getTime() + 1);

describe('deadlines', () => {
  test.each([
    ['2027-01-31', '2027-01-31T23:59:59.999Z'],
    ['2027-03-28', '2027-03-28T22:59:59.999Z'],
    ['2027-10-30', '2027-10-30T22:59:59.999Z'],
    ['2027-10-31', '2027-10-31T23:59:59.999Z'],
  ])('a quote that expires on %s holds until %s', (expiresAt, lastInstant) => {
    expect(hasExpiryPassed(expiresAt, new Date(lastInstant))).toBe(false);
    expect(hasExpiryPassed(expiresAt, addMillisecond(lastInstant))).toBe(true);
  });

  // The UK clocks change on 28 March and 31 October 2027.
  test.each([
    ['return', '2027-01-05T10:00:00Z', '2027-02-04T23:59:59.999Z'],
    ['return', '2027-03-10T23:30:00Z', '2027-04-09T22:59:59.999Z'],
    ['return', '2027-10-09T23:30:00Z', '2027-11-09T23:59:59.999Z'],
    ['damage', '2027-01-05T10:00:00Z', '2027-01-07T10:00:00.000Z'],
    ['damage', '2027-03-27T10:00:00Z', '2027-03-29T10:00:00.000Z'],
    ['damage', '2027-10-30T10:00:00Z', '2027-11-01T10:00:00.000Z'],
  ])('a %s form for a completion at %s is open until %s', (kind, createdAt, lastInstant) => {
    const order = { status: 'completed', events: [{ status: 'completed', createdAt }] };
    const closesAt = new Date(lastInstant);
    expect(getFormWindow(kind, order, closesAt)).toMatchObject({ isOpen: true, closesAt });
    expect(getFormWindow(kind, order, addMillisecond(closesAt)).isOpen).toBe(false);
  });
});

test.each([
  ['pending', []],
  ['cancelled', []],
  ['paid', ['warranty']],
  ['readyToCollect', ['warranty']],
  ['dispatched', ['damage', 'warranty']],
])('a %s order allows the forms %j', (status, expectedKinds) => {
  const isOpen = (kind) => getFormWindow(kind, { status, events: [] }, new Date()).isOpen;
  expect(SERVICE_FORM_KINDS.filter(isOpen)).toEqual(expectedKinds);
});

describe('transitions', () => {
  test('only a priced quote can be accepted, and one with an order cannot change', () => {
    const statuses = Object.keys(QUOTE_STATUSES);
    expect(statuses.filter((status) => canTransitionQuote({ status }, 'accepted'))).toEqual(['priced']);
    expect(
      statuses.filter((status) => canTransitionQuote({ status: 'accepted', order: {} }, status)),
    ).toEqual([]);
  });

  test('only a submitted lease request can be withdrawn', () => {
    const statuses = Object.keys(LEASE_STATUSES);
    expect(statuses.filter((status) => canTransitionLease({ status }, 'withdrawn'))).toEqual(['submitted']);
  });

  test('a form is decided before it is closed, and the decision is final', () => {
    expect(canTransitionServiceForm({ status: 'underReview' }, 'closed')).toBe(false);
    expect(canTransitionServiceForm({ status: 'rejected' }, 'accepted')).toBe(false);
    expect(canTransitionServiceForm({ status: 'rejected' }, 'closed')).toBe(true);
  });
});

test.each([
  ['accepted', 'Accepted and closed'],
  ['rejected', 'Rejected and closed'],
])('a form that was %s keeps that outcome when closed', (status, label) => {
  expect(getFormStatus({ status: 'closed', events: [{ status }, { status: 'closed' }] }).label).toBe(label);
});
