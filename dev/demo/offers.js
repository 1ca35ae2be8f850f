import { addDuration } from '../../domain/platform/ukTime.js';
import { findOfferTarget, upsertOffer } from '../../server/catalogue/offers/queries.js';

const OFFER_DURATION_DAYS = 90;

const OFFERS = [
  {
    id: '0ffe4000-0000-4000-8000-000000000001',
    sku: 'ASH-S900',
    title: 'Design your own cookline',
    body: 'Build a Series 900 suite module by module, and watch its width, load and price as you go.',
  },
  {
    id: '0ffe4000-0000-4000-8000-000000000002',
    sku: 'TOR-E2',
    title: 'New: Mattina espresso',
    body: 'Two groups, three colours and 300 cups a day. In stock now, with installation if you want it.',
  },
  {
    id: '0ffe4000-0000-4000-8000-000000000003',
    categoryId: 'refrigeration',
    title: 'Fridge let you down?',
    body: 'Undercounter, upright and counter models are in stock for delivery or collection from a depot.',
  },
  {
    id: '0ffe4000-0000-4000-8000-000000000004',
    categoryId: 'combi-ovens',
    title: 'One oven for every job',
    body: 'Roast, steam and bake in a Calvetto Vapora combi, from six trays to twenty.',
  },
];

/** Creates current offers for the demo catalogue, which must be loaded first. The first one is the newest. */
export async function seedOffers({ pool, clock }) {
  for (const [index, { sku, categoryId, ...offer }] of OFFERS.entries()) {
    const startsAt = addDuration(clock.now(), { days: -1 - index * 3 });
    const endsAt = addDuration(startsAt, { days: OFFER_DURATION_DAYS });
    await upsertOffer(pool, {
      ...offer,
      ...(await findOfferTarget(pool, { sku, categoryId })),
      startsAt,
      endsAt,
    });
  }
}
