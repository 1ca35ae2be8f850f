import { setTimeout as sleep } from 'node:timers/promises';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { isPoolBusy } from '../database/pool.js';
import { getBackoffDelay } from '../jobs/getBackoffDelay.js';
import { claimDueEmail, deleteEmail, recordEmailFailure } from './queries.js';

// Requests come first: while they keep the pool busy, a process sends up to 10 emails a second.
const BUSY_DELAY_MS = 100;
const LEASE_DURATION = { minutes: 10 };
// Frequent attempts at an address that does not exist would harm the sender's reputation.
const REJECTED_RECIPIENT_RETRY_DELAY = { days: 1 };

function getRetryDelay({ failureCount }, error) {
  return error.isRecipientRejected ? REJECTED_RECIPIENT_RETRY_DELAY : getBackoffDelay(failureCount);
}

async function renderMessage(context, { to, subject, text, deferredContent }) {
  const renderedParts =
    deferredContent && (await context.emailRenderers[deferredContent.kind](context, deferredContent.id));
  return { to, subject, text, ...renderedParts };
}

async function sendEmail(context, email) {
  const { pool, clock, logger, providers } = context;
  try {
    await providers.mailSender.sendMail(await renderMessage(context, email));
  } catch (error) {
    logger.warn({ err: error, id: email.id }, 'email not sent');
    const nextAttemptAt = addDuration(clock.now(), getRetryDelay(email, error));
    return recordEmailFailure(pool, email.id, { message: error.message, nextAttemptAt });
  }
  await deleteEmail(pool, email.id);
}

/** Sends emails until none is due or `signal` aborts. One that fails is retried without limit. */
export async function sendDueEmails(context, { signal } = {}) {
  while (!signal?.aborted) {
    const now = context.clock.now();
    const email = await claimDueEmail(context.pool, { now, leaseEnd: addDuration(now, LEASE_DURATION) });
    if (!email) return;
    await sendEmail(context, email);
    if (isPoolBusy(context.pool)) await sleep(BUSY_DELAY_MS);
  }
}
