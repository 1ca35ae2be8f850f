import { isOfferLive } from '@hobandhatch/domain/catalogue/offers.js';
import pMap from 'p-map';
import { deletePendingPushes, deletePushDevice, listPendingDevices } from './pushQueries.js';
import { findOffer } from './queries.js';

const SEND_CONCURRENCY = 8;

/**
 * A PushSender's `sendPush({ token, title, body, data })` resolves to `{ status }`: sent, unregistered (the token
 * is dead) or rejected (a retry would not help). It throws when a later retry may succeed.
 */
async function sendToDevice({ pool, providers }, offer, { token, platform }) {
  const push = { token, title: offer.title, body: offer.body, data: { offerId: offer.id } };
  const result = await providers.pushSenders[platform]?.sendPush(push);
  if (result?.status === 'unregistered') await deletePushDevice(pool, token);
  await deletePendingPushes(pool, offer.id, token);
}

export const sendOfferPushJob = {
  name: 'send-offer-push',
  async run(context, { offerId }) {
    const { pool, clock } = context;
    const offer = await findOffer(pool, offerId);
    const devices = isOfferLive(offer, clock.now())
      ? await listPendingDevices(pool, offerId, clock.now())
      : [];
    await pMap(devices, (device) => sendToDevice(context, offer, device), {
      concurrency: SEND_CONCURRENCY,
      stopOnError: false,
    });
    await deletePendingPushes(pool, offerId);
  },
};

export const offerJobs = [sendOfferPushJob];
