import { createTextRule } from '../platform/fieldRules.js';
import { toUkTime } from '../platform/ukTime.js';

const BRAND_LABELS = {
  visa: 'Visa',
  mastercard: 'Mastercard',
  amex: 'American Express',
  maestro: 'Maestro',
  discover: 'Discover',
  diners: 'Diners Club',
  jcb: 'JCB',
};

export const MAX_SAVED_CARD_COUNT = 50;

export const cardRules = { nickname: createTextRule({ maxLength: 40 }) };

/** A card is valid through its expiry month, UK time, and is `expiring` in that month and the one before. */
export function getCardExpiryState({ expMonth, expYear }, now) {
  const { month, year } = toUkTime(now);
  const remainingMonthCount = (expYear - year) * 12 + expMonth - month;
  if (remainingMonthCount < 0) return 'expired';
  return remainingMonthCount <= 1 ? 'expiring' : 'valid';
}

export function isCardExpired(card, now) {
  return getCardExpiryState(card, now) === 'expired';
}

export function canChargeCard(card, now) {
  return !card.isUnusable && !isCardExpired(card, now);
}

export function getCardBrandLabel(brand) {
  return BRAND_LABELS[brand] ?? 'Card';
}

export function formatCardName({ brand, last4 }) {
  return `${getCardBrandLabel(brand)} ending ${last4}`;
}

/** Adds the nickname, if there is one: "Company card (Visa ending 4242)". */
export function formatCardLabel(card) {
  return card.nickname ? `${card.nickname} (${formatCardName(card)})` : formatCardName(card);
}

/** Formats the expiry as it is printed on a card: "03/29". */
export function formatCardExpiry({ expMonth, expYear }) {
  return `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
}
