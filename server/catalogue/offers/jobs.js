import { listPendingOfferIds } from './pushQueries.js';
import { sendDuePushes } from './sendDuePushes.js';

export const sendOfferPushJob = {
  name: 'send-offer-push',
  run: (context, { offerId }) => sendDuePushes(context, offerId),
};

const retryOfferPushesJob = {
  name: 'retry-offer-pushes',
  cron: '* * * * *',
  async run(context) {
    for (const offerId of await listPendingOfferIds(context.pool)) await sendDuePushes(context, offerId);
  },
};

export const offerJobs = [sendOfferPushJob, retryOfferPushesJob];
