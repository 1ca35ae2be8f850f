import { isOfferLive } from '@hobandhatch/domain/catalogue/offers.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import pMap from 'p-map';
import { getBackoffDelay } from '../../platform/jobs/getBackoffDelay.js';
import { deletePushDevice } from './deviceQueries.js';
import { claimDuePushes, completePush, expirePendingPushes, recordPushFailure } from './pushQueries.js';
import { findOffer } from './queries.js';

const SEND_CONCURRENCY = 8;
// A batch must finish within its lease even if every request times out.
const BATCH_SIZE = 32;
const LEASE_DURATION = { minutes: 15 };

/**
 * A PushSender's `sendPush({ token, title, body, data, expiresAt })` resolves to `{ status }`: sent, unregistered
 * (the token is dead) or rejected (a retry would not help). It throws when a later retry may succeed.
 * Returns whether the push has left the queue.
 */
async function sendClaimedPush(
  { pool, clock, logger },
  { offer, sender },
  { token, isOptedIn, failureCount },
) {
  const { id: offerId, title, body, endsAt: expiresAt } = offer;
  let status = 'optedOut';
  try {
    if (isOptedIn) ({ status } = await sender.sendPush({ token, title, body, data: { offerId }, expiresAt }));
  } catch (error) {
    logger.warn({ err: error, offerId }, 'push not sent');
    const nextAttemptAt = addDuration(clock.now(), getBackoffDelay(failureCount));
    await recordPushFailure(pool, { offerId, token, message: error.message, nextAttemptAt });
    return false;
  }
  await completePush(pool, { offerId, token, status });
  if (status === 'unregistered') await deletePushDevice(pool, token);
  return true;
}

/** Stops after a batch in which every send failed, so that an outage or a bad credential costs one batch per run. */
async function sendPlatformPushes(context, { offerId, platform, sender }) {
  let results;
  do {
    const now = context.clock.now();
    const offer = await findOffer(context.pool, offerId);
    if (!isOfferLive(offer, now)) return;
    const leaseEnd = addDuration(now, LEASE_DURATION);
    const pushes = await claimDuePushes(context.pool, {
      offerId,
      platform,
      now,
      leaseEnd,
      limit: BATCH_SIZE,
    });
    results = await pMap(pushes, (push) => sendClaimedPush(context, { offer, sender }, push), {
      concurrency: SEND_CONCURRENCY,
    });
  } while (results.includes(true));
}

/** Runs may overlap. The pushes of a platform without a sender wait until it has one, or the offer ends. */
export async function sendDuePushes(context, offerId) {
  await pMap(Object.entries(context.providers.pushSenders), ([platform, sender]) =>
    sendPlatformPushes(context, { offerId, platform, sender }),
  );
  await expirePendingPushes(context.pool, offerId, context.clock.now());
}
