import { isCardExpired } from '@hobandhatch/domain/payments/cards.js';
import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { lockCard, setCardNickname, setDefaultCard } from './queries.js';

/** Sets the fields of a saved card that are not undefined, and returns the card. */
export function updateCard({ pool, clock }, { userId, cardId, isDefault, nickname }) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    const card = await lockCard(transaction, userId, cardId);
    requireFound(card?.isSaved, { cardId });
    if (isDefault !== undefined && isDefault !== card.isDefault) {
      if (isDefault && isCardExpired(card, clock.now())) throw new ApiError('card_expired', { cardId });
      await setDefaultCard(transaction, userId, isDefault ? cardId : null);
    }
    if (nickname !== undefined) await setCardNickname(transaction, cardId, nickname);
    return lockCard(transaction, userId, cardId);
  });
}
