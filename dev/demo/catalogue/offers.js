import { addDuration, toUkTime } from '../../../domain/platform/ukTime.js';

const OFFER_DURATION_DAYS = 90;

/** An offer with a `discountRate` puts its `saleSkus` on sale while it runs. */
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
    body: 'Two groups, three colours and 300 cups a day. In stock now, with 10% off for its launch.',
    discountRate: 0.1,
    saleSkus: ['TOR-E2'],
  },
  {
    id: '0ffe4000-0000-4000-8000-000000000003',
    categoryId: 'refrigeration',
    title: 'Fridge let you down?',
    body: 'Save 15% on selected undercounter, upright and counter models, for delivery or collection.',
    discountRate: 0.15,
    saleSkus: ['ISB-UR140', 'ISB-R600', 'ISB-F600', 'RIM-C2'],
  },
  {
    id: '0ffe4000-0000-4000-8000-000000000004',
    categoryId: 'combi-ovens',
    title: 'One oven for every job',
    body: 'Roast, steam and bake in a Calvetto Vapora combi, with 8% off the ten-grid models.',
    discountRate: 0.08,
    saleSkus: ['CAL-C101E', 'CAL-C101G'],
  },
];

/** Returns the offers, dated so that all are running at `now`. The first one is the newest. */
export function listOffers(now) {
  return OFFERS.map((offer, index) => {
    const startsAt = addDuration(now, { days: -1 - index * 3 });
    return { ...offer, startsAt, endsAt: addDuration(startsAt, { days: OFFER_DURATION_DAYS }) };
  });
}

/** Returns the `sale` that an offer gives to the product `sku`, or to a variant of it, at `regularPricePence`. */
export function findSale(sku, regularPricePence, now) {
  const offer = listOffers(now).find(({ saleSkus }) => saleSkus?.includes(sku));
  if (!offer) return undefined;
  return {
    priceExVatPence: Math.floor((regularPricePence * (1 - offer.discountRate)) / 100) * 100,
    startsOn: toUkTime(offer.startsAt).toISODate(),
    endsOn: toUkTime(offer.endsAt).toISODate(),
  };
}
