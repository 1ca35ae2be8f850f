import { readRefusal, readSuccessBody } from '../../../support/apiClient.js';
import { buildCheckout, createCustomer, createPaidOrder, createProduct } from '../../../support/factories.js';
import {
  buildGoodsLine,
  buildHoseOption,
  createHob,
  createHose,
  generateSku,
  importProducts,
} from '../../../support/goods.js';
import { listOrderCharges } from '../../../support/payments.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();

const readProduct = ({ id }) => readSuccessBody(shop.guest.get(`/products/${id}`));
const priceBasket = (lines) => readSuccessBody(shop.guest.post('/basket/price', { lines }));

describe.each([
  ['GMT', { startsOn: '2027-02-01', endsOn: '2027-02-07' }, '2027-02-01T00:00Z', '2027-02-08T00:00Z'],
  ['BST', { startsOn: '2027-07-01', endsOn: '2027-07-07' }, '2027-06-30T23:00Z', '2027-07-07T23:00Z'],
])('a sale in %s', (zoneName, dates, startTime, endTime) => {
  const [startMs, endMs] = [Date.parse(startTime), Date.parse(endTime)];
  const brand = generateSku('Brand');
  let hob;
  beforeAll(async () => {
    const lpg = { priceExVatPence: 200_000, stock: 10, sale: { priceExVatPence: 150_000, ...dates } };
    hob = await createHob(shop, { brand, lpg });
  });

  test.each([
    ['before its first moment', startMs - 1, 200_000, undefined],
    ['at its first moment', startMs, 150_000, 200_000],
    ['at its last moment', endMs - 1, 150_000, 200_000],
    ['after its last moment', endMs, 200_000, undefined],
  ])(
    'has one price in the list, page, basket and charge %s',
    async (name, time, expectedPence, regularPence) => {
      shop.clock.setTime(time);
      const { items } = await readSuccessBody(shop.guest.get('/products', { brand }));
      for (const product of [items[0], await readProduct(hob)]) {
        expect(product).toMatchObject({ priceExVatPence: expectedPence, minPriceExVatPence: expectedPence });
        expect(product.regularPriceExVatPence ?? undefined).toBe(regularPence);
      }
      const { lines } = await priceBasket([buildGoodsLine(hob, 1, 'lpg')]);
      const order = await createPaidOrder(await createCustomer(shop), lines);
      for (const line of [...lines, ...order.lines]) {
        expect([line.unitExVatPence, line.regularUnitExVatPence]).toEqual([expectedPence, regularPence]);
      }
      expect(await listOrderCharges(shop, order)).toMatchObject([{ amountPence: expectedPence * 1.2 }]);
    },
  );

  test('shows the change to a basket that was priced before its end', async () => {
    shop.clock.setTime(endMs - 1);
    const customer = await createCustomer(shop);
    const checkout = await buildCheckout(
      customer,
      (await priceBasket([buildGoodsLine(hob, 1, 'lpg')])).lines,
    );
    shop.clock.setTime(endMs);
    expect(await readRefusal(customer.post('/orders', checkout))).toMatchObject({
      code: 'basket_changed',
      details: { changes: [{ kind: 'price', previousUnitExVatPence: 150_000 }] },
    });
  });
});

test('the sale of a linked product lowers its choice and the lowest price, with no import', async () => {
  const hose = await createHose(shop, { sale: { priceExVatPence: 4000, startsOn: '2027-03-01' } });
  const grill = await createProduct(shop, { options: [{ ...buildHoseOption(hose.sku), isRequired: true }] });
  shop.clock.setTime('2027-02-28T23:59:59Z');
  expect((await readProduct(grill)).minPriceExVatPence).toBe(105_499);
  shop.clock.setTime('2027-03-01T00:00:00Z');
  expect((await readProduct(grill)).minPriceExVatPence).toBe(104_000);
  expect((await priceBasket([buildGoodsLine(grill, 1, 'hose')])).lines).toMatchObject([
    { unitExVatPence: 104_000, regularUnitExVatPence: 105_499 },
  ]);
});

test('a price cannot fall to that of its sale until the sale has ended', async () => {
  const { sku } = await createProduct(shop, { sale: { priceExVatPence: 90_000, endsOn: '2027-03-01' } });
  const lowerPrice = () => importProducts(shop, [{ sku, priceExVatPence: 90_000 }]);
  shop.clock.setTime('2027-03-01T12:00Z');
  await expect(lowerPrice()).rejects.toThrow(
    'the sale price £900.00 must be below the regular price (£900.00)',
  );
  shop.clock.setTime('2027-03-02T12:00Z');
  expect(await lowerPrice()).toMatchObject({ changedCount: 1 });
});

test.each([
  [
    { sale: { priceExVatPence: 100, startsOn: '2027-03-02', endsOn: '2027-03-01' } },
    'must not be before startsOn',
  ],
  [{ sale: { priceExVatPence: 100, endsOn: '2027-02-30' } }, 'must be a date'],
  [{ sale: { priceExVatPence: 100 }, priceExVatPence: null }, 'below the regular price (POA)'],
])('refuses %j', async (fields, expectedMessage) => {
  await expect(createProduct(shop, fields)).rejects.toThrow(expectedMessage);
});
