import { isCardExpired } from '@hobandhatch/domain/payments/cards.js';
import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { deleteAccountCards, deleteCard, listSavedCards, setDefaultCard } from './queries.js';
import { cancelAccountSetups } from './setupQueries.js';
import { enqueueTokenDeletions } from './deleteTokens.js';

/** Deletes the card and its token, and promotes no other card. Returns the card, or undefined when it is absent. */
export async function discardCard(context, transaction, userId, cardId) {
  const card = await deleteCard(transaction, userId, cardId);
  if (card) await enqueueTokenDeletions(context, transaction, [card]);
  return card;
}

/** Like `discardCard`, but the newest valid card succeeds a removed default. */
export function removeCard(context, userId, cardId) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    const removedCard = await discardCard(context, transaction, userId, cardId);
    if (removedCard?.isDefault) {
      const cards = await listSavedCards(transaction, userId);
      const newestValidCard = cards.find((card) => !isCardExpired(card, context.clock.now()));
      if (newestValidCard) await setDefaultCard(transaction, userId, newestValidCard.id);
    }
    return removedCard;
  });
}

/** Removes every card of an account that is being deleted. */
export async function removeAllCards(context, transaction, userId) {
  await lockUser(transaction, userId);
  await cancelAccountSetups(transaction, userId);
  await enqueueTokenDeletions(context, transaction, await deleteAccountCards(transaction, userId));
}
