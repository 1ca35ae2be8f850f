import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { createCustomer, createProduct } from '../../../support/factories.js';
import { buildGoodsLine, createHob, createHose } from '../../../support/goods.js';
import { LEEDS_COLLECTION } from '../../../support/orders.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();

const postBasket = (lines, fields) => shop.guest.post('/basket/price', { lines, ...fields });

async function readDeliveryClass(line) {
  const { delivery } = await readSuccessBody(postBasket([line]));
  if (delivery.chargePence === null) return 'quote';
  return delivery.isPallet ? 'pallet' : 'parcel';
}

test('a product has its own class, else that of its nearest category with one', async () => {
  const importCategories = (...categories) => importCatalogue(shop.context, { categories });
  const child = { id: 'cold-rooms', name: 'Cold rooms', parentId: 'cooling' };
  await importCategories({ id: 'cooling', name: 'Cooling', deliveryClass: 'pallet' }, child);
  const line = buildGoodsLine(await createProduct(shop, { categoryId: child.id }), 1);
  const parcelLine = buildGoodsLine(
    await createProduct(shop, { categoryId: child.id, deliveryClass: 'parcel' }),
    1,
  );
  expect([await readDeliveryClass(line), await readDeliveryClass(parcelLine)]).toEqual(['pallet', 'parcel']);

  await importCategories({ ...child, deliveryClass: 'quote' });
  expect(await readDeliveryClass(line)).toBe('quote');
});

test.each([
  ['pallet', { weightKg: null }, {}],
  ['pallet', { lpg: { weightKg: 31 } }, {}],
  ['pallet', { weightKg: 25 }, { weightKg: 10 }],
  ['parcel', { deliveryClass: 'parcel', weightKg: 35 }, {}],
  ['pallet', { deliveryClass: 'parcel' }, { weightKg: 40 }],
  ['pallet', { weightKg: 35 }, { deliveryClass: 'parcel' }],
  ['pallet', {}, { weightKg: null, priceExVatPence: 50_000 }],
  ['quote', {}, { deliveryClass: 'quote' }],
])('delivers by %s a hob with %j and a component with %j', async (expectedClass, hobFields, hoseFields) => {
  const hob = await createHob(shop, { hose: await createHose(shop, hoseFields), ...hobFields });
  expect(await readDeliveryClass(buildGoodsLine(hob, 1, 'lpg', 'hose'))).toBe(expectedClass);
});

describe('requestedDeliveryDate', () => {
  let lines;
  beforeAll(async () => void (lines = [buildGoodsLine(await createProduct(shop), 1)]));
  beforeEach(() => shop.clock.setTime('2027-02-04T09:00Z'));

  test.each(['2027-02-05', '2027-04-06'])('may be %s', async (requestedDeliveryDate) => {
    expect(await readSuccessBody(postBasket(lines, { requestedDeliveryDate }))).toMatchObject({
      requestedDeliveryDate,
      delivery: { earliestArrivalDate: '2027-02-05', estimatedArrivalDate: requestedDeliveryDate },
    });
  });

  test.each(['2027-02-04', '2027-02-06', '2027-03-26', '2027-04-07'])(
    'may not be %s',
    async (requestedDeliveryDate) => {
      expect(await readRefusal(postBasket(lines, { requestedDeliveryDate }))).toMatchObject({
        status: 422,
        code: 'delivery_date_unavailable',
        details: { earliestArrivalDate: '2027-02-05' },
      });
    },
  );

  test('does not apply to collection', async () => {
    const basket = await readSuccessBody(
      postBasket(lines, { ...LEEDS_COLLECTION, requestedDeliveryDate: '2027-02-06' }),
    );
    expect(basket.requestedDeliveryDate).toBeNull();
  });
});

test('a mismatch with the site is a warning and not a change', async () => {
  const customer = await createCustomer(shop, { address: { gasType: 'natural' } });
  const hob = await createHob(shop);
  const lines = ['natural', 'lpg'].map((choiceId) => buildGoodsLine(hob, 1, choiceId));
  expect(
    await readSuccessBody(customer.post('/basket/price', { lines, addressId: customer.address.id })),
  ).toMatchObject({
    changes: [],
    siteWarnings: [{ lineIndex: 1, kind: 'gasType' }],
  });
});
