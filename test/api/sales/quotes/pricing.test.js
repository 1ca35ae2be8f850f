import { toUkTime } from '../../../../domain/platform/ukTime.js';
import { readSuccessBody } from '../../../support/apiClient.js';
import { listEmailsAbout, postQuotePrices, requestQuote } from '../../../support/customerRequests.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../../support/factories.js';
import {
  buildGoodsLine,
  createHob,
  createHose,
  GAS_OPTION,
  generateSku,
  readStockLevel,
} from '../../../support/goods.js';
import { readPdfText } from '../../../support/pdf.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient, readHiddenFields } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff, customer;

beforeAll(async () => {
  [staff, customer] = await Promise.all([createStaffClient(shop), createCustomer(shop)]);
});

const getQuote = ({ id }) => readSuccessBody(customer.get(`/quotes/${id}`));
const readStaffPage = async ({ id }) => (await staff.get(`/staff/quotes/${id}`).expect(200)).text;
const getDateAfter = (days) => toUkTime(shop.clock.now()).plus({ days }).toISODate();

test('the review shows the total and a large discount, stores nothing, and sends what it showed', async () => {
  const quote = await requestQuote(customer, [
    buildRequestLine(await createProduct(shop, { priceExVatPence: 227_500 })),
  ]);
  const path = `/staff/quotes/${quote.id}`;
  const form = await staff.openForm(path, `${path}/price?step=review`);
  const fields = {
    unitPrice0: '19.00',
    qty0: '2',
    delivery: '0',
    expiresAt: getDateAfter(7),
    stockExpectedOn: '',
    note: 'Fitted',
  };
  const { text } = await form.submit(fields).expect(200);
  expect(text).toMatch(/Check this price: .* at £19\.00 is 99% below the list price of £2,275\.00/);
  expect(text).toContain('Send quote for £45.60');
  expect((await getQuote(quote)).status).toBe('requested');
  expect(await listEmailsAbout(shop, customer, quote.number)).toEqual([]);

  await staff.post(`${path}/price`, readHiddenFields(text, `${path}/price`)).expect(303);
  expect(await getQuote(quote)).toMatchObject({ totalPence: 4560, events: [{}, { note: 'Fitted' }] });
});

test('a variant’s components follow its quantity, and its PDF has them and the list price', async () => {
  const hose = await createHose(shop, { stock: 0 });
  const hob = await createHob(shop, { hose });
  const quote = await requestQuote(customer, [buildGoodsLine(hob, 3, 'lpg', 'hose')]);
  await postQuotePrices(staff, quote, {
    qty0: '2',
    unitPrice0: '2700',
    stockExpectedOn: getDateAfter(7),
  }).expect(303);
  const text = await readPdfText(customer.get(`/quotes/${quote.id}/pdf`));
  for (const expectedText of [
    `${hob.sku}-P`,
    '2 × Gas hose',
    'List price £2,839.98 each',
    'You save £279.96',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(await readStaffPage(quote)).toContain('4% below the list price of £2,839.98');
  await createOrder(customer, undefined, { quoteId: quote.id });
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 0, reserved: 2 });
});

test('the list price is the one that holds on the day of pricing', async () => {
  const product = await createProduct(shop, { sale: { priceExVatPence: 95_000, endsOn: getDateAfter(1) } });
  const quote = await requestQuote(customer, [buildRequestLine(product)]);
  expect(quote.lines[0].listUnitExVatPence).toBe(95_000);
  shop.clock.advanceTime({ days: 3 });
  await postQuotePrices(staff, quote).expect(303);
  expect((await getQuote(quote)).lines).toMatchObject([
    { unitExVatPence: 90_000, listUnitExVatPence: 100_000 },
  ]);
});

test('a discontinued item cannot be priced, and a quantity of 0 removes it', async () => {
  const products = [await createProduct(shop), await createProduct(shop)];
  const quote = await requestQuote(
    customer,
    products.map((product) => buildRequestLine(product)),
  );
  await createProduct(shop, { sku: products[0].sku, isDiscontinued: true });
  expect(await readStaffPage(quote)).toContain('Line 1 cannot be sold');
  await postQuotePrices(staff, quote).expect(422);
  await postQuotePrices(staff, quote, { qty0: '0', qty1: '0' }).expect(422);
  await postQuotePrices(staff, quote, { qty0: '0', qty1: '100' }).expect(400);
  await postQuotePrices(staff, quote, { qty0: '0', unitPrice0: '' }).expect(303);
  expect((await getQuote(quote)).lines).toMatchObject([{ sku: products[1].sku }]);
});

test.each([
  ['joins a family', async (sku) => buildRequestLine(await createProduct(shop, { sku: `${sku}-P` }), 2)],
  [
    'gains variants',
    async (sku) => buildGoodsLine(await createProduct(shop, { sku, options: [GAS_OPTION] }), 2, 'lpg'),
  ],
])('a quote whose product %s is priced as the variant', async (name, createLine) => {
  const sku = generateSku('HOB');
  const quote = await requestQuote(customer, [await createLine(sku)]);
  const family = await createHob(shop, { sku, lpg: { stock: 1 } });
  expect(await readStaffPage(quote)).toContain(`${sku}-P needs 2 and has 1`);
  await postQuotePrices(staff, quote).expect(303);
  expect((await getQuote(quote)).lines).toMatchObject([
    { productId: family.id, sku: `${sku}-P`, listUnitExVatPence: 278_499 },
  ]);
});
