import { ApiError } from '../../platform/http/ApiError.js';
import { idSchema } from '../../platform/http/schemas.js';
import { findAttemptByProviderRef, setMissingProviderRef } from '../attempts/queries.js';
import { listCardsWithToken } from '../cards/queries.js';
import { removeCard } from '../cards/removeCard.js';
import { requireProviderResult } from '../gateway/providerTimeout.js';
import { recordProviderRefund } from '../refunds/recordProviderRefund.js';
import { recordDispute, recordReversal, updateReversedAmount } from './reversals.js';
import { refreshAttempt, syncAttempt } from './syncAttempt.js';

/** `attemptId` identifies an attempt whose `providerRef` was lost with the provider's response. */
async function findEventAttempt({ pool }, { providerRef, attemptId }) {
  const attempt = await findAttemptByProviderRef(pool, providerRef);
  if (attempt || !idSchema.safeParse(attemptId).success) return attempt;
  await setMissingProviderRef(pool, attemptId, providerRef);
  return findAttemptByProviderRef(pool, providerRef);
}

/** The event only names the payment. Its state is read from the provider, so the order of events is irrelevant. */
async function handlePaymentEvent(context, event) {
  const attempt = await findEventAttempt(context, event);
  if (attempt && !(await syncAttempt(context, attempt))) throw new ApiError('provider_unavailable');
}

async function handleRefundEvent(context, event) {
  const attempt = await findEventAttempt(context, event);
  if (!attempt) return;
  await recordProviderRefund(context, await refreshAttempt(context, attempt), event);
  // The refund may be how a lost dispute was paid.
  await updateReversedAmount(context, attempt);
}

async function handleReversalEvent(context, event) {
  const attempt = await findEventAttempt(context, event);
  if (attempt) await recordReversal(context, attempt, event);
}

async function handleDisputeEvent(context, event) {
  const attempt = await findEventAttempt(context, event);
  if (attempt) await recordDispute(context, attempt, event);
}

async function handleTokenDeletionEvent(context, { processorRef }) {
  for (const card of await listCardsWithToken(context.pool, processorRef)) {
    await removeCard(context, card.userId, card.id);
  }
}

const EVENT_HANDLERS = {
  payment: handlePaymentEvent,
  refund: handleRefundEvent,
  reversal: handleReversalEvent,
  dispute: handleDisputeEvent,
  cardTokenDeleted: handleTokenDeletionEvent,
};

/** Verifies and applies a webhook. It throws when the event could not be applied, so the provider resends it. */
export async function handleWebhook(context, provider, { headers, rawBody }) {
  const event = await requireProviderResult(context, provider.verifyWebhook({ headers, rawBody }));
  if (!event) throw new ApiError('invalid_webhook_signature');
  await EVENT_HANDLERS[event.type]?.(context, event);
}
