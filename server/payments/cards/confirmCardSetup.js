import { isAttemptUnresolved } from '@hobandhatch/domain/payments/payments.js';
import { lockUser } from '../../accounts/users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { requireProviderResult } from '../gateway/providerTimeout.js';
import { enqueueTokenDeletions } from './deleteTokens.js';
import { lockCard, upsertCard } from './queries.js';
import { replaceCard } from './removeCard.js';
import { findCardSetup, updateCardSetup } from './setupQueries.js';
import { exceedsCardLimit } from './startCardSetup.js';

async function storeCard(context, transaction, { id: setupId, userId }, card) {
  await lockUser(transaction, userId);
  const setup = await findCardSetup(transaction, setupId);
  if (setup?.status === 'succeeded') return;
  // The set-up has expired or been declined, or the account has been deleted.
  if (!isAttemptUnresolved(setup)) return enqueueTokenDeletions(context, transaction, [card]);
  if (await exceedsCardLimit(transaction, setup)) {
    await updateCardSetup(transaction, setupId, { status: 'declined', declineReason: 'too_many_cards' });
    return enqueueTokenDeletions(context, transaction, [card]);
  }

  const { id: cardId, previousProcessorRef } = await upsertCard(transaction, userId, {
    card,
    isSaved: setup.shouldSaveCard,
    createdAt: context.clock.now(),
  });
  if (previousProcessorRef) {
    await enqueueTokenDeletions(context, transaction, [{ processorRef: previousProcessorRef }]);
  }
  if (setup.replacesCardId && setup.replacesCardId !== cardId) {
    await replaceCard(context, transaction, { userId, previousCardId: setup.replacesCardId, cardId });
  }
  await updateCardSetup(transaction, setupId, { status: 'succeeded', cardId });
}

/** Asks the provider for the result of `setup`, and stores the card if it has passed authentication. */
export async function syncCardSetup(context, setup) {
  const provider = getPaymentProvider(context, 'card');
  await updateCardSetup(context.pool, setup.id, { status: 'processing' });
  const result = await requireProviderResult(
    context,
    provider.confirmCardSetup({ setupId: setup.id, providerRef: setup.providerRef }),
  );
  if (result.status !== 'succeeded') return updateCardSetup(context.pool, setup.id, result);
  await runInTransaction(context.pool, (transaction) => storeCard(context, transaction, setup, result.card));
}

/** Returns the card of a finished set-up. A repeat returns the same card, and never restores a removed one. */
export async function confirmCardSetup(context, userId, setupId) {
  const setup = await findCardSetup(context.pool, setupId);
  requireFound(setup?.userId === userId, { setupId });
  if (isAttemptUnresolved(setup)) await syncCardSetup(context, setup);

  const { status, cardId, declineReason } = requireFound(await findCardSetup(context.pool, setupId), {
    setupId,
  });
  if (declineReason === 'too_many_cards') throw new ApiError('too_many_cards');
  if (status === 'declined') throw new ApiError('card_setup_declined', { reason: declineReason });
  if (status !== 'succeeded') throw new ApiError('card_setup_incomplete');
  return requireFound(await lockCard(context.pool, userId, cardId), { cardId });
}
