import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatCardLabel } from '@hobandhatch/domain/payments/cards.js';

/** `role` names the intended card, and `card` is what is known about it. */
function preselectCard(option, role, card = option?.card) {
  if (option && !option.isDisabled) return { option };
  const subject = card ? `${role}, ${formatCardLabel(card)},` : role;
  if (!option) return { problem: `${subject} isn't among your saved cards.` };
  return { problem: `${subject} ${card.isUnusable ? 'can no longer be used' : 'has expired'}.` };
}

/** Payments from before cards were recorded by id have only a brand and four digits. */
function isSameCard(savedCard, { id, brand, last4 }) {
  return id ? savedCard.id === id : savedCard.brand === brand && savedCard.last4 === last4;
}

/**
 * Returns the `option` that a checkout starts with: that of the order it repeats, else the card of its `site`, else
 * the first. Where the intended card cannot pay, there is no option, and `problem` gives the reason.
 */
export function preselectPayment(options, { site, previousPayment }) {
  const findCardOption = (card) => options.find((option) => option.card && isSameCard(option.card, card));
  const enabledOptions = options.filter(({ isDisabled }) => !isDisabled);
  const { method, card } = previousPayment ?? {};
  if (method === 'card' && card)
    return preselectCard(findCardOption(card), 'The card that you used before', card);

  const isRepeatable = method && method !== 'card' && !PAYMENT_METHODS[method].isFinanced;
  const previousOption = isRepeatable && enabledOptions.find(({ id }) => id === method);
  if (previousOption) return { option: previousOption };
  if (site?.cardId || site?.isCardRemoved) {
    return preselectCard(
      site.cardId && findCardOption({ id: site.cardId }),
      `The card for ${getSiteName(site)}`,
    );
  }
  return { option: enabledOptions[0] };
}
