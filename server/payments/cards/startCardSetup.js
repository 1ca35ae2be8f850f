import { randomUUID } from 'node:crypto';
import { MAX_SAVED_CARD_COUNT } from '@hobandhatch/domain/payments/cards.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { requireProviderResult } from '../gateway/providerTimeout.js';
import { checkReturnUrl } from '../gateway/returnUrl.js';
import { listSavedCards, lockCard } from './queries.js';
import { addSetupSubmission, findCustomerRef, insertCardSetup, setSetupProviderRef } from './setupQueries.js';

const SETUP_LIFETIME = { hours: 1 };

/** Whether completing a set-up would leave the account with more than MAX_SAVED_CARD_COUNT saved cards. */
export async function exceedsCardLimit(database, { userId, shouldSaveCard, replacesCardId }) {
  if (!shouldSaveCard) return false;
  const cards = await listSavedCards(database, userId);
  return cards.filter((card) => card.id !== replacesCardId).length >= MAX_SAVED_CARD_COUNT;
}

async function createProviderSetup(context, { setupId, userId, submissionNumber }) {
  return requireProviderResult(
    context,
    getPaymentProvider(context, 'card').createCardSetup({
      setupId,
      submissionNumber,
      customerRef: await findCustomerRef(context.pool, userId),
      returnUrl: `${context.config.publicUrl}/cards/setup/${setupId}/return`,
    }),
  );
}

/** Returns `{ setupId, actionUrl }`. The customer enters the card in the provider's fields at `actionUrl`. */
export async function startCardSetup(context, userId, { shouldSaveCard, replacesCardId, returnUrl }) {
  const { pool, config, clock } = context;
  checkReturnUrl(config, returnUrl);
  if (replacesCardId)
    requireFound((await lockCard(pool, userId, replacesCardId))?.isSaved, { replacesCardId });
  if (await exceedsCardLimit(pool, { userId, shouldSaveCard, replacesCardId }))
    throw new ApiError('too_many_cards');

  const setupId = randomUUID();
  const { providerRef, customerRef, actionUrl } = await createProviderSetup(context, {
    setupId,
    userId,
    submissionNumber: 1,
  });
  const createdAt = clock.now();
  await insertCardSetup(pool, {
    id: setupId,
    userId,
    customerRef,
    providerRef,
    shouldSaveCard,
    replacesCardId,
    returnUrl,
    createdAt,
    expiresAt: addDuration(createdAt, SETUP_LIFETIME),
  });
  return { setupId, actionUrl };
}

/**
 * Returns an unused `providerRef` for one submission of the card form. The first takes the one that the set-up
 * started with. Throws a 404 once the set-up is being confirmed or has ended.
 */
export async function startCardSubmission(context, setupId) {
  const { userId, submissionNumber, ...setup } = requireFound(
    await addSetupSubmission(context.pool, setupId),
    { setupId },
  );
  if (submissionNumber === 1) return setup.providerRef;
  const { providerRef } = await createProviderSetup(context, { setupId, userId, submissionNumber });
  requireFound(await setSetupProviderRef(context.pool, setupId, providerRef), { setupId });
  return providerRef;
}
