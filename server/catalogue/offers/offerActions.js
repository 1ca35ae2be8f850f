import { isDeepStrictEqual } from 'node:util';
import { isOfferLive } from '@hobandhatch/domain/catalogue/offers.js';
import { addDuration, toUkDate, toUkTime } from '@hobandhatch/domain/platform/ukTime.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { assertVersion } from '../../platform/http/versions.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { sendOfferPushJob } from './jobs.js';
import { insertPendingPushes } from './pushQueries.js';
import { findOfferTarget, lockOffer, upsertOffer } from './queries.js';

/** Returns what staff can edit, for a form's version. `offer` is undefined until it is first saved. */
export function getOfferState(offer) {
  const { title, body, ownImageUrl, startsAt, endsAt, productId, categoryId } = offer ?? {};
  return { title, body, ownImageUrl, startsAt, endsAt, productId, categoryId };
}

async function resolveTarget(database, { productSku, categoryId }) {
  const target = await findOfferTarget(database, { sku: productSku, categoryId });
  if (target.productId || target.categoryId) return target;
  const issue = productSku
    ? { parameter: 'productSku', message: `No product has the SKU "${productSku}".` }
    : { parameter: 'categoryId', message: 'Choose a category from the list.' };
  throw new ApiError('invalid_input', { issues: [issue] });
}

/** An unchanged date keeps its stored time, so that editing an offer that was ended today does not restart it. */
function resolvePeriod({ startDate, endDate }, storedOffer) {
  const matchDate = (time, date) => (time && toUkDate(time) === date ? time : undefined);
  return {
    startsAt: matchDate(storedOffer?.startsAt, startDate) ?? toUkTime(startDate).toJSDate(),
    endsAt: matchDate(storedOffer?.endsAt, endDate) ?? toUkTime(endDate).endOf('day').toJSDate(),
  };
}

/**
 * Creates or updates an offer from `fields`, which has exactly one of `productSku` and `categoryId`. An undefined
 * `ownImageUrl` keeps the stored image. Returns whether anything changed.
 */
export function saveOffer({ pool, clock }, { offerId, fields, staffId, expectedVersion }) {
  return runInTransaction(pool, async (transaction) => {
    const storedOffer = await lockOffer(transaction, offerId);
    const { ownImageUrl = storedOffer?.ownImageUrl ?? null } = fields;
    const target = await resolveTarget(transaction, fields);
    const state = getOfferState({ ...fields, ...target, ...resolvePeriod(fields, storedOffer), ownImageUrl });
    // This precedes the version check, so that a form submitted twice is not reported as stale.
    if (isDeepStrictEqual(state, getOfferState(storedOffer))) return false;

    assertVersion(expectedVersion, getOfferState(storedOffer));
    await upsertOffer(transaction, { id: offerId, ...state });
    await insertStatusEvent(transaction, {
      resourceId: offerId,
      status: 'saved',
      staffId,
      createdAt: clock.now(),
    });
    return true;
  });
}

/** Runs `action(transaction, offer, now)` on the version of the offer that staff saw, and records it as `status`. */
function runOfferAction({ pool, clock }, { offerId, staffId, expectedVersion }, status, action) {
  return runInTransaction(pool, async (transaction) => {
    const offer = requireFound(await lockOffer(transaction, offerId), { offerId });
    assertVersion(expectedVersion, getOfferState(offer));
    const now = clock.now();
    await insertStatusEvent(transaction, { resourceId: offerId, status, staffId, createdAt: now });
    return action(transaction, offer, now);
  });
}

export function endOffer(context, input) {
  return runOfferAction(context, input, 'ended', async (transaction, offer, now) => {
    if (offer.endsAt < now) throw new ApiError('offer_already_ended', { offerId: offer.id });
    // An offer is live at `endsAt` itself.
    const endsAt = addDuration(now, { milliseconds: -1 });
    const startsAt = offer.startsAt < endsAt ? offer.startsAt : endsAt;
    await upsertOffer(transaction, { ...offer, startsAt, endsAt });
  });
}

/** Queues one push of the offer for every opted-in device, and returns their count. */
export function requestOfferPush(context, input) {
  const { offerId } = input;
  return runOfferAction(context, input, 'pushRequested', async (transaction, offer, now) => {
    if (offer.isPushRequested) throw new ApiError('offer_push_already_requested', { offerId });
    if (!isOfferLive(offer, now)) throw new ApiError('offer_not_live', { offerId });
    await context.jobQueue.enqueueJob(transaction, sendOfferPushJob.name, { offerId });
    return insertPendingPushes(transaction, offerId, now);
  });
}
