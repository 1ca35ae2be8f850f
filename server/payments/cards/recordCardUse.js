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

/** A customer who has already added the renewed card is left with one card, once this one is known to work. */
async function renewCard(context, transaction, { status, card: { id: cardId, userId } }, details) {
  const previousCardId = await findDuplicateCardId(transaction, cardId, details);
  if (previousCardId && status !== 'succeeded') return;
  if (previousCardId) await replaceCard(context, transaction, { userId, previousCardId, cardId });
  await setCardDetails(transaction, cardId, details);
}

/**
 * Updates the saved card of `attempt`, a result of `updateAttempt`. `details` is the processor's
 * `{ last4, expMonth, expYear }`, if it reported them. It locks the account, so hold no order's lock.
 */
export async function recordCardUse(context, attempt, details) {
  const { card } = attempt;
  const mayBecomeDefault = attempt.status === 'succeeded' && card.hasDeclinedDefault;
  if (!mayBecomeDefault && !isRenewal(card, details)) return;
  await runInTransaction(context.pool, async (transaction) => {
    await lockUser(transaction, card.userId);
    if (!(await lockCard(transaction, card.userId, card.id))) return;
    if (isRenewal(card, details)) await renewCard(context, transaction, attempt, details);
    if (mayBecomeDefault && (await hasDeclinedDefault(transaction, card.id))) {
      await setDefaultCard(transaction, card.userId, card.id);
    }
  });
}
