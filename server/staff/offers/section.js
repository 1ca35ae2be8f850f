import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MAX_IMAGE_BYTES } from '@hobandhatch/domain/platform/limits.js';
import { html } from 'htm/preact';
import { endOffer, requestOfferPush, saveOffer } from '../../catalogue/offers/offerActions.js';
import { listRecentOffers } from '../../catalogue/offers/queries.js';
import { createUploadParser } from '../../platform/http/createUploadParser.js';
import { parseInput } from '../../platform/http/schemas.js';
import { storeImage } from '../../platform/media/storeMedia.js';
import { offerPage } from './offerPage.js';
import { offerSchema } from './offerSchema.js';
import { OfferTable } from './OfferTable.js';

const listPage = {
  method: 'get',
  path: '/offers',
  handle: async ({ pool, clock }) => ({
    title: 'Offers',
    // A new offer gets its id before it is saved, so that saving it twice creates one offer.
    actions: html`<a class="button" href="/staff/offers/${randomUUID()}">New offer</a>`,
    content: html`<${OfferTable} offers=${await listRecentOffers(pool)} now=${clock.now()} />`,
  }),
};

/** `runAction(context, { offerId, staffId, expectedVersion }, request)` resolves to the notice for staff. */
function createActionRoute({ runAction, ...route }) {
  return {
    method: 'post',
    page: offerPage,
    ...route,
    handle: async (context, { staff, params, expectedVersion, request }) => ({
      redirectTo: `/staff/offers/${params.id}`,
      notice: await runAction(context, { offerId: params.id, staffId: staff.id, expectedVersion }, request),
    }),
  };
}

const actions = [
  {
    path: '/offers/:id',
    bodyParser: createUploadParser({ limitBytes: MAX_IMAGE_BYTES }),
    async runAction(context, input, { body, file }) {
      // A page cannot refill a file input. The image is stored before validation, and a refused form holds its URL.
      if (file) {
        body.uploadedImageUrl = await storeImage(context.pool, await readFile(file.path));
        delete body.removeImage;
      }
      const isChanged = await saveOffer(context, { ...input, fields: parseInput(offerSchema, body) });
      return isChanged ? 'Offer saved.' : 'No changes: this is already the saved offer.';
    },
  },
  {
    path: '/offers/:id/push',
    runAction: async (context, input) =>
      `The push has started. Devices: ${await requestOfferPush(context, input)}. Reload this page to follow it.`,
  },
  {
    path: '/offers/:id/end',
    async runAction(context, input) {
      await endOffer(context, input);
      return 'Offer ended.';
    },
  },
];

export const offerSection = {
  label: 'Offers',
  path: listPage.path,
  routes: [listPage, offerPage, ...actions.map(createActionRoute)],
};
