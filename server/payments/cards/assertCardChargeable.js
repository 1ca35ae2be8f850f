import { isCardExpired } from '@hobandhatch/domain/payments/cards.js';
import { ApiError } from '../../platform/http/ApiError.js';

export function assertCardChargeable(card, now) {
  if (card.isUnusable) throw new ApiError('card_unusable', { cardId: card.id });
  if (isCardExpired(card, now)) throw new ApiError('card_expired', { cardId: card.id });
}
