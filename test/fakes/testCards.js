import { isCardExpired } from '../../domain/payments/cards.js';

/** `charge` is the payment that a charge of the card creates, unless the request asks for 3-D Secure. */
export const TEST_CARD_DEFINITIONS = [
  { number: '4242424242424242', brand: 'visa', description: 'Succeeds', charge: { status: 'succeeded' } },
  {
    number: '5555555555554444',
    brand: 'mastercard',
    description: 'Succeeds',
    charge: { status: 'succeeded' },
  },
  { number: '378282246310005', brand: 'amex', description: 'Succeeds', charge: { status: 'succeeded' } },
  {
    number: '4000000000000002',
    brand: 'visa',
    description: 'Declined',
    charge: { status: 'declined', declineReason: 'declined' },
  },
  {
    number: '4000000000009995',
    brand: 'visa',
    description: 'Insufficient funds',
    charge: { status: 'declined', declineReason: 'insufficient_funds' },
  },
  {
    number: '4000000000003220',
    brand: 'visa',
    description: '3-D Secure check',
    charge: { status: 'requiresAction' },
  },
  {
    number: '4000000000000119',
    brand: 'visa',
    description: 'Pays, then times out',
    charge: { status: 'succeeded', isResponseLost: true },
  },
  {
    number: '4000000000009979',
    brand: 'visa',
    description: 'Reported stolen',
    charge: { status: 'declined', declineReason: 'card_unusable' },
  },
  {
    number: '4000000000003184',
    brand: 'visa',
    description: 'Soft decline',
    charge: { status: 'declined', declineReason: 'authentication_required' },
  },
  {
    number: '4000000000005126',
    brand: 'visa',
    description: 'Pays, and is renewed',
    charge: { status: 'succeeded', card: { last4: '8210', expMonth: 6, expYear: 2043 } },
  },
];

function findTestCard(cardNumber) {
  return TEST_CARD_DEFINITIONS.find((definition) => definition.number === cardNumber);
}

/** Returns the card form's values for the test card that ends in `last4`, or undefined. */
export function buildTestCardValues(last4) {
  const definition = TEST_CARD_DEFINITIONS.find(({ number }) => number.slice(-4) === last4);
  return definition && { cardNumber: definition.number, expiry: '12/39', securityCode: '123' };
}

function parseExpiry(text) {
  const match = /^(0?[1-9]|1[0-2])\s*\/?\s*(?:20)?(\d\d)$/.exec(text.trim());
  return match && { expMonth: Number(match[1]), expYear: 2000 + Number(match[2]) };
}

/** Returns `{ card }`, which holds no full number, or `{ errors }` with a message for each invalid field. */
export function parseCardForm({ cardNumber, expiry, securityCode }, now) {
  const definition = findTestCard(cardNumber.replace(/[\s-]/g, ''));
  const expiryDate = parseExpiry(expiry);
  const errors = {};
  if (!definition) errors.cardNumber = 'Enter one of the test cards listed below.';
  if (!expiryDate) errors.expiry = 'Enter the month and year, like 12/39.';
  else if (isCardExpired(expiryDate, now)) errors.expiry = 'This date has passed.';
  if (!/^\d{3,4}$/.test(securityCode.trim())) errors.securityCode = 'Enter 3 or 4 digits.';
  if (Object.keys(errors).length > 0) return { errors };

  const { brand, number, charge } = definition;
  return { card: { brand, last4: number.slice(-4), ...expiryDate, charge } };
}
