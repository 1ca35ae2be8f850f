import { randomUUID } from 'node:crypto';
import { createProduct } from '../../../support/factories.js';
import { createStaffClient } from '../../../support/staffClient.js';

/** Starts each test on 10 June 2027 without offers. `fields` are those of an offer that runs through June. */
export function setUpOffers(shop) {
  const offers = {
    async createOffer(fields) {
      const offerId = randomUUID();
      const path = `/staff/offers/${offerId}`;
      await offers.staff.postMultipart(path, { ...offers.fields, ...fields }).expect(303);
      return { offerId, path };
    },
    readPage: async (path) => (await offers.staff.get(path).expect(200)).text,
    listLiveOffers: async () => (await shop.guest.get('/offers')).body.items,
  };
  beforeAll(async () => {
    offers.staff = await createStaffClient(shop);
    offers.fields = {
      title: 'Fryer week',
      body: 'New fryers are in.',
      startDate: '2027-06-01',
      endDate: '2027-06-30',
      productSku: (await createProduct(shop)).sku,
    };
  });
  beforeEach(async () => {
    shop.clock.setTime('2027-06-10T12:00:00Z');
    await shop.context.pool.query('TRUNCATE offers, push_devices CASCADE');
  });
  return offers;
}
