import { findCardByProcessorRef } from '../cards/queries.js';
import { removeCard } from '../cards/removeCard.js';
import { ApiError } from '../http/errors/ApiError.js';
import { idSchema } from '../http/schemas.js';
import { requireProviderResult } from './providerTimeout.js';
import { findAttempt, findAttemptByProviderRef } from './queries.js';
import { insertReview } from './reviews/queries.js';
import { syncAttempt } from './syncAttempt.js';

/** `attemptId` identifies an attempt whose `providerRef` was lost with the provider's response. */
async function findEventAttempt({ pool }, { providerRef, attemptId }) {
  const attempt = await findAttemptByProviderRef(pool, providerRef);
  if (attempt || !idSchema.safeParse(attemptId).success) return attempt;
  const namedAttempt = await findAttempt(pool, attemptId);
  return namedAttempt?.providerRef === null ? { ...namedAttempt, providerRef } : undefined;
}

const EVENT_HANDLERS = {
  // The event only names the payment. Its state is read from the provider, so the order of events is irrelevant.
  async payment(context, event) {
    const attempt = await findEventAttempt(context, event);
    if (!attempt || attempt.status === 'succeeded') return;
    if (!(await syncAttempt(context, attempt))) throw new ApiError('provider_unavailable');
  },

  async reversal(context, event) {
    const attempt = await findEventAttempt(context, event);
    if (!attempt) return;
    await insertReview(context.pool, {
      kind: 'reversal',
      attemptId: attempt.id,
      description: 'The provider has taken this payment back, for example after a chargeback.',
      createdAt: context.clock.now(),
    });
  },

  async cardTokenDeleted(context, { processorRef }) {
    const card = await findCardByProcessorRef(context.pool, processorRef);
    if (card) await removeCard(context, card.userId, card.id);
  },
};

/** Verifies and applies a webhook. It throws when the event could not be applied, so the provider resends it. */
export async function handleWebhook(context, provider, { headers, rawBody }) {
  const event = await requireProviderResult(context, provider.verifyWebhook({ headers, rawBody }));
  if (!event) throw new ApiError('invalid_webhook_signature');
  await EVENT_HANDLERS[event.type]?.(context, event);
}
