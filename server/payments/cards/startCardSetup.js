import { randomUUID } from 'node:crypto';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { getPaymentProvider } from '../gateway/paymentProvider.js';
import { requireProviderResult } from '../gateway/providerTimeout.js';
import { checkReturnUrl } from '../gateway/returnUrl.js';
import { lockCard } from './queries.js';
import { findCustomerRef, insertCardSetup } from './setupQueries.js';

const SETUP_LIFETIME = { hours: 1 };

/** Returns `{ setupId, actionUrl }`. The customer enters the card in the provider's fields at `actionUrl`. */
export async function startCardSetup(context, userId, { shouldSaveCard, replacesCardId, returnUrl }) {
  const { pool, config, clock } = context;
  const provider = getPaymentProvider(context, 'card');
  checkReturnUrl(config, returnUrl);
  if (replacesCardId)
    requireFound((await lockCard(pool, userId, replacesCardId))?.isSaved, { replacesCardId });

  const setupId = randomUUID();
  const { providerRef, customerRef, actionUrl } = await requireProviderResult(
    context,
    provider.createCardSetup({
      setupId,
      customerRef: await findCustomerRef(pool, userId),
      returnUrl: `${config.publicUrl}/cards/setup/${setupId}/return`,
    }),
  );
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
