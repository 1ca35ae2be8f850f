import { formatCardExpiry, formatCardName, getCardExpiryState } from '../../../domain/payments/cards.js';
import { getAmountLimitMessage, getDeclineMessage } from '../../../domain/payments/payments.js';

test.each([
  [1, '2026-11-30T23:59:59Z', 'valid'],
  [1, '2026-12-01T00:00:00Z', 'expiring'],
  [1, '2027-01-31T23:59:59Z', 'expiring'],
  [1, '2027-02-01T00:00:00Z', 'expired'],
  [6, '2027-06-30T22:59:59Z', 'expiring'],
  [6, '2027-06-30T23:00:00Z', 'expired'],
])('a card that expires in month %i of 2027, UK time, is at %s %s', (expMonth, time, expectedState) => {
  expect(getCardExpiryState({ expMonth, expYear: 2027 }, new Date(time))).toBe(expectedState);
});

test('formats a card, also of an unknown brand', () => {
  expect(formatCardName({ brand: 'amex', last4: '0005' })).toBe('American Express ending 0005');
  expect(formatCardName({ brand: 'unknown', last4: '1234' })).toBe('Card ending 1234');
  expect(formatCardExpiry({ expMonth: 3, expYear: 2029 })).toBe('03/29');
});

test('a decline without a known reason names the method', () => {
  expect(getDeclineMessage('declined', 'card')).toBe(
    'Your card was declined. Try another card or another way to pay.',
  );
  expect(getDeclineMessage(undefined, 'paypal')).toBe(
    'Your PayPal payment was declined. Try another way to pay.',
  );
});

test.each([
  [999, 'iwocaPay is for orders of £10.00 or more.'],
  [1000, undefined],
  [3_000_000, undefined],
  [3_000_001, 'iwocaPay is for orders of up to £30,000.00.'],
])('amount limits are inclusive: %i pence gives %s', (amountPence, expectedMessage) => {
  const limits = { method: 'payLater', minAmountPence: 1000, maxAmountPence: 3_000_000 };
  expect(getAmountLimitMessage(limits, amountPence)).toBe(expectedMessage);
});
