import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import {
  findDuplicateCardId,
  hasDeclinedDefault,
  lockCard,
  setCardDetails,
  setDefaultCard,
} from './queries.js';
import { replaceCard } from './removeCard.js';

function isRenewal(card, details) {
  return Boolean(details) && Object.entries(details).some(([name, value]) => card[name] !== value);
}

/** A customer who has already added the renewed card is left with one card. */
async function renewCard(context, transaction, { id: cardId, userId }, details) {
  const previousCardId = await findDuplicateCardId(transaction, cardId, details);
  if (previousCardId) await replaceCard(context, transaction, { userId, previousCardId, cardId });
  await setCardDetails(transaction, cardId, details);
}

/**
 * Updates a saved card that has just paid. `card` is that of `updateAttempt`, and `details` is the processor's
 * `{ last4, expMonth, expYear }`, if it reported them.
 */
export async function recordCardUse(context, card, details) {
  if (!card.hasDeclinedDefault && !isRenewal(card, details)) return;
  const { id: cardId, userId } = card;
  await runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, userId);
    if (!(await lockCard(transaction, userId, cardId))) return;
    if (isRenewal(card, details)) await renewCard(context, transaction, card, details);
    if (await hasDeclinedDefault(transaction, cardId)) await setDefaultCard(transaction, userId, cardId);
  });
}
