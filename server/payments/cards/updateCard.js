import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { assertCardChargeable } from './assertCardChargeable.js';
import { lockCard, setCardNickname, setDefaultCard } from './queries.js';

/** Sets the fields of a saved card that are not undefined, and returns the card. */
export function updateCard({ pool, clock }, { userId, cardId, isDefault, nickname }) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    const card = await lockCard(transaction, userId, cardId);
    requireFound(card?.isSaved, { cardId });
    if (isDefault && !card.isDefault) assertCardChargeable(card, clock.now());
    // Choosing the card that is already the default makes that choice explicit.
    if (isDefault || (isDefault === false && card.isDefault)) {
      await setDefaultCard(transaction, userId, isDefault ? cardId : null);
    }
    if (nickname !== undefined) await setCardNickname(transaction, cardId, nickname);
    return lockCard(transaction, userId, cardId);
  });
}
