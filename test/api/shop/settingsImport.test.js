import { seedSettings } from '../../../dev/demo/seedSettings.js';
import { importSettings } from '../../../server/staff/settings/importSettings.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
afterEach(() => seedSettings(shop.context));

const DEPOT = {
  id: 'york',
  name: 'York',
  line1: '1 Test Way',
  town: 'York',
  postcode: 'yo17hh',
  lat: 53.96,
  lng: -1.08,
  openingHours: ['Weekdays'],
};
const tariff = { chargePence: 1234, transitDays: 2 };
const buildZone = (name, postcodes) => ({ name, postcodes, parcel: tariff, pallet: null });
const listDepots = async () => (await shop.guest.get('/depots')).body.items;

test('replaces the sections that the file has, and keeps the others', async () => {
  const { body: before } = await shop.guest.get('/shop');
  await importSettings(shop.context, { policies: [{ title: 'Delivery', body: 'Kerbside.' }] });
  expect((await shop.guest.get('/shop')).body).toEqual({
    ...before,
    policies: [{ id: 'policy-1', title: 'Delivery', body: 'Kerbside.' }],
  });
  expect(await listDepots()).toHaveLength(4);
});

test('new zones price the next basket, and new synonyms apply to existing products', async () => {
  const product = await createProduct(shop, { title: 'Salamander' });
  const customer = await createCustomer(shop);
  await importSettings(shop.context, {
    delivery: { zones: [buildZone('Leeds', ['ls 1–9'])] },
    searchSynonyms: [['salamander', 'cheesemelter']],
  });
  const basket = await customer.post('/basket/price', {
    lines: [buildRequestLine(product)],
    addressId: customer.address.id,
  });
  expect(basket.body.totals.delivery).toBe(1234);
  expect((await shop.guest.get('/products', { q: 'cheesemelter' })).body.items).toMatchObject([
    { id: product.id },
  ]);
});

test('a delivery section without maxParcelOrderWeightKg takes the default, and lease rates are public', async () => {
  const leaseRates = [{ termMonths: 36, monthlyPencePerThousand: 3350 }];
  await importSettings(shop.context, { delivery: { zones: [] }, leaseRates });
  expect((await shop.guest.get('/shop')).body).toMatchObject({
    delivery: { maxParcelOrderWeightKg: 90 },
    leaseRates,
  });
});

test('removes a depot only when it has no stock and no open orders', async () => {
  const product = await createProduct(shop, { depotStock: { leeds: 1 } });
  const customer = await createCustomer(shop);
  const order = await createOrder(customer, [buildRequestLine(product)], {
    fulfilment: 'collect',
    depotId: 'leeds',
  });
  const replaceDepots = () => importSettings(shop.context, { depots: [DEPOT] });

  await expect(replaceDepots()).rejects.toThrow(
    `depot "leeds" cannot be left out: it has stock of ${product.sku}`,
  );
  await createProduct(shop, { sku: product.sku, depotStock: { leeds: 0 } });
  await expect(replaceDepots()).rejects.toThrow(`open orders (${order.number})`);
  expect(await listDepots()).toHaveLength(4);

  await customer.post(`/orders/${order.id}/cancel`).expect(200);
  expect((await replaceDepots()).removedDepotIds).toContain('leeds');
  expect(await listDepots()).toEqual([{ ...DEPOT, postcode: 'YO1 7HH' }]);
});

test.each([
  [{ faqs: [] }, 'unknown field "faqs"'],
  [{ leaseRates: [{ termMonths: 30, monthlyPencePerThousand: 4000 }] }, 'must be one of 24, 36, 48, 60'],
  [{ leaseRates: [{ termMonths: 36, monthlyPencePerThousand: 34 }] }, 'must repay at least £1,000'],
  [{ leaseRates: Array(2).fill({ termMonths: 36, monthlyPencePerThousand: 3400 }) }, 'one rate per term'],
  [{ appVersions: { ios: { minimumVersion: '2', storeUrl: 'https://example.test' } } }, 'must be a version'],
  [{ contact: { phone: '12' } }, 'contact.phone: must be a phone number'],
  [{ seller: { vatNumber: 'GB12' } }, 'seller.vatNumber: must be a UK VAT number'],
  [{ depots: [{ ...DEPOT, lat: -1.08, lng: 53.96 }] }, 'depots[0].lat: must be at least 49, received -1.08'],
  [{ depots: [{ ...DEPOT, postcode: 'YO1' }] }, 'must be a full UK postcode'],
  [{ depots: [{ ...DEPOT, id: 'warehouse' }] }, 'is reserved'],
  [{ depots: [DEPOT, DEPOT] }, 'duplicate depot id "york"'],
  [{ delivery: { zones: [buildZone('Islands', ['PA80-20'])] } }, 'postcodes[0]: must be a postcode area'],
  [
    { delivery: { zones: [buildZone('Islands', ['PA20-80']), buildZone('Paisley', ['PA'])] } },
    'PA overlaps PA20-80 of zone "Islands"',
  ],
  [
    { delivery: { zones: [buildZone('North', []), buildZone('South', [])] } },
    'duplicate default zone "South"',
  ],
  [
    { delivery: { zones: [{ ...buildZone('UK', []), parcel: { ...tariff, chargePence: 7.5 } }] } },
    'must be a whole number',
  ],
])('refuses %j and changes nothing', async (settings, expectedMessage) => {
  const { body: before } = await shop.guest.get('/shop');
  await expect(importSettings(shop.context, { policies: [], ...settings })).rejects.toThrow(expectedMessage);
  expect((await shop.guest.get('/shop')).body).toEqual(before);
});
