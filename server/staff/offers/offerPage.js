import { isOfferLive } from '@hobandhatch/domain/catalogue/offers.js';
import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';
import { countOptedInDevices } from '../../catalogue/offers/deviceQueries.js';
import { getSaleCoverage } from '../../catalogue/offers/getSaleCoverage.js';
import { getOfferState } from '../../catalogue/offers/offerActions.js';
import { getPushProgress } from '../../catalogue/offers/pushQueries.js';
import { findOffer } from '../../catalogue/offers/queries.js';
import { listCategories } from '../../catalogue/products/queries.js';
import { computeVersion } from '../../platform/http/versions.js';
import { listStaffEvents } from '../../platform/statusEvents/queries.js';
import { Card, Columns, History } from '../components/content.js';
import { CollapsedForm } from '../components/forms.js';
import { OfferForm } from './OfferForm.js';
import { OfferStatePill } from './OfferTable.js';
import { PushCard } from './PushCard.js';
import { SaleCard } from './SaleCard.js';

const DEFAULT_DURATION = { weeks: 2 };
const EVENT_LABELS = { saved: 'Saved', pushRequested: 'Push started', ended: 'Ended' };

function EndCard({ offer, version }) {
  return html`<${Card}>
    <${CollapsedForm}
      summary="End this offer"
      action="/staff/offers/${offer.id}/end"
      version=${version}
      submitLabel="End it now"
      tone="danger"
    >
      <p>
        It leaves the app, and pushes that are still waiting are not sent. Sale prices keep their own dates.
      </p>
    <//>
  <//>`;
}

async function renderAside({ pool, providers }, { offer, version, now }) {
  const isEnded = offer.endsAt < now;
  const [events, coverage, progress, deviceCount] = await Promise.all([
    listStaffEvents(pool, offer.id),
    !isEnded && getSaleCoverage(pool, offer, now),
    offer.isPushRequested && getPushProgress(pool, offer.id),
    !offer.isPushRequested && countOptedInDevices(pool, now),
  ]);
  const pushProps = {
    progress,
    deviceCount,
    isLive: isOfferLive(offer, now),
    platforms: Object.keys(providers.pushSenders),
  };
  const history = html`<${History} events=${events} getLabel=${(status) => EVENT_LABELS[status]} />`;
  return [
    coverage && html`<${SaleCard} coverage=${coverage} />`,
    html`<${PushCard} offer=${offer} version=${version} ...${pushProps} />`,
    !isEnded && html`<${EndCard} offer=${offer} version=${version} />`,
    events.length > 0 && html`<${Card} title="History">${history}<//>`,
  ];
}

export const offerPage = {
  method: 'get',
  path: '/offers/:id',
  async handle(context, { params }) {
    const now = context.clock.now();
    const offer = await findOffer(context.pool, params.id);
    const version = computeVersion(getOfferState(offer));
    const [categories, aside] = await Promise.all([
      listCategories(context.pool),
      offer && renderAside(context, { offer, version, now }),
    ]);
    const formOffer = offer ?? { id: params.id, startsAt: now, endsAt: addDuration(now, DEFAULT_DURATION) };
    return {
      title: offer?.title ?? 'New offer',
      badge: offer && html`<${OfferStatePill} offer=${offer} now=${now} />`,
      subtitle: offer?.endsAt < now && 'To run it again, choose a later last day.',
      content: html`<${Columns} aside=${aside}>
        <${OfferForm} offer=${formOffer} version=${version} categories=${categories} />
      <//>`,
    };
  },
};
