import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MAX_IMAGE_BYTES } from '@hobandhatch/domain/platform/limits.js';
import { isOfferLive } from '@hobandhatch/domain/catalogue/offers.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { listCategories } from '../../catalogue/products/queries.js';
import { createUploadParser } from '../../platform/http/createUploadParser.js';
import { countOptedInDevices } from '../../catalogue/offers/pushQueries.js';
import { findOffer, listRecentOffers } from '../../catalogue/offers/queries.js';
import { requestOfferPush } from '../../catalogue/offers/requestOfferPush.js';
import { saveOffer } from '../../catalogue/offers/saveOffer.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Card, Columns, History } from '../components/content.js';
import { offerSchema } from './offerSchema.js';
import { OfferForm, OfferStatePill, OfferTable, PushCard } from './views.js';

const DEFAULT_DURATION = { weeks: 2 };
const EVENT_LABELS = { saved: 'Saved', pushRequested: 'Push sent' };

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

async function renderOfferAside({ pool, clock, providers }, offer) {
  const events = await listStaffEvents(pool, offer.id);
  return html`<${PushCard}
      offer=${offer}
      isLive=${isOfferLive(offer, clock.now())}
      isPushRequested=${events.some(({ status }) => status === 'pushRequested')}
      isPushConfigured=${Object.values(providers.pushSenders).some(Boolean)}
      deviceCount=${await countOptedInDevices(pool, clock.now())}
    />
    ${events.length > 0 && html`<${Card} title="History"> <${History} events=${events} getLabel=${(status) => EVENT_LABELS[status]} /> <//>`}`;
}

const offerPage = {
  method: 'get',
  path: '/offers/:id',
  async handle(context, { params }) {
    const now = context.clock.now();
    const savedOffer = await findOffer(context.pool, params.id);
    const offer = savedOffer ?? { id: params.id, startsAt: now, endsAt: addDuration(now, DEFAULT_DURATION) };
    return {
      title: offer.title ?? 'New offer',
      badge: savedOffer && html`<${OfferStatePill} offer=${offer} now=${now} />`,
      content: html`<${Columns} aside=${savedOffer && (await renderOfferAside(context, offer))}>
        <${OfferForm} offer=${offer} categories=${await listCategories(context.pool)} />
      <//>`,
    };
  },
};

const saveRoute = {
  method: 'post',
  path: '/offers/:id',
  page: offerPage,
  bodyParser: createUploadParser({ limitBytes: MAX_IMAGE_BYTES }),
  body: offerSchema,
  async handle(context, { staff, params, body, request }) {
    await saveOffer(context, {
      offer: { ...body, id: params.id },
      imageBytes: request.file && (await readFile(request.file.path)),
      staffId: staff.id,
    });
    return { redirectTo: `/staff/offers/${params.id}`, notice: 'Offer saved.' };
  },
};

const pushRoute = {
  method: 'post',
  path: '/offers/:id/push',
  page: offerPage,
  async handle(context, { staff, params }) {
    await requestOfferPush(context, { offerId: params.id, staffId: staff.id });
    return { redirectTo: `/staff/offers/${params.id}`, notice: 'The push is on its way.' };
  },
};

export const offerSection = {
  label: 'Offers',
  path: listPage.path,
  routes: [listPage, offerPage, saveRoute, pushRoute],
};
