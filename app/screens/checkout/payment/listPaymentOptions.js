import { ONLINE_PAYMENT_METHODS, PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { getAmountLimitMessage } from '@hobandhatch/domain/payments/payments.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { needsReplacement } from '../../../api/cards.js';

function getLimitMessage(methodOptions, totalPence) {
  if (!PAYMENT_METHODS[methodOptions.method].isFinanced)
    return getAmountLimitMessage(methodOptions, totalPence);
  if (totalPence < MIN_LEASE_TOTAL_PENCE) {
    return `For orders of ${formatPence(MIN_LEASE_TOTAL_PENCE)} or more`;
  }
}

function buildMethodOption(methodOptions, totalPence) {
  const { method } = methodOptions;
  const limitMessage = totalPence === undefined ? undefined : getLimitMessage(methodOptions, totalPence);
  return {
    ...methodOptions,
    id: method,
    label: method === 'card' ? 'New card' : PAYMENT_METHODS[method].label,
    description: limitMessage ?? PAYMENT_METHODS[method].description,
    isDisabled: Boolean(limitMessage),
  };
}

/** Returns the ways to pay `totalPence`, saved cards first, as `{ id, method, label, isDisabled, card? }`. */
export function listPaymentOptions({ cards, methods, totalPence, hasAccountTerms }) {
  const onlineMethods = ONLINE_PAYMENT_METHODS.flatMap((name) =>
    methods.filter(({ method }) => method === name),
  );
  const allMethods = hasAccountTerms
    ? [{ method: 'purchaseOrder' }, ...onlineMethods, { method: 'lease' }]
    : onlineMethods;
  const usableCards = methods.some(({ method }) => method === 'card') ? cards : [];
  return [
    ...usableCards.map((card) => ({
      id: card.id,
      method: 'card',
      card,
      label: formatCardName(card),
      isDisabled: needsReplacement(card),
    })),
    ...allMethods.map((method) => buildMethodOption(method, totalPence)),
  ];
}
