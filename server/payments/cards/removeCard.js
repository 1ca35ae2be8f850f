import { canChargeCard } from '@hobandhatch/domain/payments/cards.js';
import { replaceAddressCard } from '../../accounts/addresses/queries.js';
import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { enqueueTokenDeletions } from './deleteTokens.js';
import {
  deleteAccountCards,
  deleteCard,
  listSavedCards,
  lockCard,
  setCardNickname,
  setDefaultCard,
} from './queries.js';
import { cancelAccountSetups } from './setupQueries.js';

/** Deletes the card and its token, and promotes no other card. Returns the card, or undefined when it is absent. */
export async function discardCard(context, transaction, userId, cardId) {
  const card = await deleteCard(transaction, userId, cardId);
  if (card) await enqueueTokenDeletions(context, transaction, [card]);
  return card;
}

/**
 * Removes the card `previousCardId`. The card `cardId` inherits its sites and default status, and its nickname if
 * it has none. The caller holds the account's lock.
 */
export async function replaceCard(context, transaction, { userId, previousCardId, cardId }) {
  await replaceAddressCard(transaction, { userId, previousCardId, cardId });
  const previousCard = await discardCard(context, transaction, userId, previousCardId);
  if (!previousCard) return;
  if (previousCard.isDefault) await setDefaultCard(transaction, userId, cardId);
  const { nickname } = await lockCard(transaction, userId, cardId);
  await setCardNickname(transaction, cardId, nickname ?? previousCard.nickname);
}

/** Like `discardCard`, but the newest valid card succeeds a removed default. */
export function removeCard(context, userId, cardId) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    const removedCard = await discardCard(context, transaction, userId, cardId);
    if (removedCard?.isDefault) {
      const cards = await listSavedCards(transaction, userId);
      const newestValidCard = cards.find((card) => canChargeCard(card, context.clock.now()));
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
