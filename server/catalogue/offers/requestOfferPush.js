import { isOfferLive } from '@hobandhatch/domain/catalogue/offers.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { insertStatusEvent } from '../../platform/statusEvents/queries.js';
import { sendOfferPushJob } from './jobs.js';
import { insertPendingPushes } from './pushQueries.js';
import { findOffer } from './queries.js';

/** Queues one push of the offer for every opted-in device. A repeat does nothing. */
export function requestOfferPush({ pool, clock, jobQueue }, { offerId, staffId }) {
  return runInTransaction(pool, async (transaction) => {
    const offer = requireFound(await findOffer(transaction, offerId), { offerId });
    if (!isOfferLive(offer, clock.now())) throw new ApiError('offer_not_live', { offerId });
    if (!(await insertPendingPushes(transaction, offerId, clock.now()))) return;
    await insertStatusEvent(transaction, {
      resourceId: offerId,
      status: 'pushRequested',
      staffId,
      createdAt: clock.now(),
    });
    await jobQueue.enqueueJob(transaction, sendOfferPushJob.name, { offerId });
  });
}
