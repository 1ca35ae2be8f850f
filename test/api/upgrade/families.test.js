import { importCatalogue } from '../../../server/catalogue/import/importCatalogue.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { readBasket } from '../../support/baskets.js';
import { createOrder } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { records, releaseResponses, startUpgradedShop } from '../../upgrade/releaseFixture.js';

const FAMILY = {
  sku: 'HB6',
  title: 'Brixel six-burner hob',
  categoryId: 'hobs',
  options: [
    {
      id: 'gas',
      name: 'Gas type',
      kind: 'select',
      choices: [
        { id: 'natural', label: 'Natural gas', gasType: 'natural' },
        { id: 'lpg', label: 'LPG', gasType: 'lpg' },
      ],
    },
  ],
  variants: [
    { sku: 'HB6300', choiceIds: ['natural'] },
    { sku: 'HB6301', choiceIds: ['lpg'] },
  ],
};
const NATURAL_GAS_LINE = { sku: 'HB6300', unitExVatPence: 140_000, selections: [{ choiceId: 'natural' }] };
const LPG_LINE = { sku: 'HB6301', unitExVatPence: 152_000, selections: [{ choiceId: 'lpg' }] };

const shop = setUpShop({}, startUpgradedShop);
let cafe, family;
beforeAll(async () => {
  await importCatalogue(shop.context, { products: [FAMILY] });
  ({ cafe } = shop.customers);
  [family] = await listItems('/products', { categoryId: 'hobs' });
});

const listItems = async (path, query) => (await readSuccessBody(cafe.get(path, query))).items;
const payOrder = ({ id }) => readSuccessBody(cafe.post(`/orders/${id}/pay`, { cardId: records.cards.cafe }));

test('two products of release 1.0.0 become one card, with their reviews, spares and barcodes', async () => {
  expect(await listItems('/products', { categoryId: 'hobs' })).toMatchObject([
    { sku: 'HB6', minPriceExVatPence: 140_000 },
  ]);
  expect((await listItems(`/products/${family.id}/reviews`)).map(({ rating }) => rating).sort()).toEqual([
    4, 5,
  ]);
  expect(await listItems(`/products/${family.id}/spares`)).toMatchObject([{ sku: 'TC600' }]);
  expect(await listItems('/products', { barcode: '5012345678900' })).toMatchObject([
    { id: family.id, matchedSelections: NATURAL_GAS_LINE.selections },
  ]);
});

test('their basket lines, wishlist items and shared link keep their gas type and price', async () => {
  const { lines } = await readBasket(cafe);
  expect(await readSuccessBody(cafe.post('/basket/price', { lines }))).toMatchObject({
    lines: [NATURAL_GAS_LINE, LPG_LINE],
    changes: [],
  });
  expect((await listItems('/wishlist')).slice(1)).toMatchObject([
    { line: LPG_LINE, problems: [] },
    { line: NATURAL_GAS_LINE, problems: [] },
  ]);
  expect(await readSuccessBody(shop.guest.get(`/configurations/${records.shareCodes.lpgHob}`))).toMatchObject(
    {
      productId: family.id,
      selections: LPG_LINE.selections,
      totalExVatPence: 152_000,
    },
  );
});

test('a pending order is paid and a past one reordered, from the stock of each variant', async () => {
  const [pendingOrder] = releaseResponses.cafe['/orders'].items;
  expect(await payOrder(pendingOrder)).toMatchObject({ status: 'succeeded' });
  const { lines } = releaseResponses.cafe[`/orders/${records.orders.delivered}`];
  const { order } = await payOrder(await createOrder(cafe, lines.slice(0, 2)));
  expect(order.lines).toMatchObject([NATURAL_GAS_LINE, LPG_LINE]);

  const getReleaseStock = (name) => releaseResponses.guest[`/products/${records.products[name]}`].stock;
  expect((await readSuccessBody(shop.guest.get(`/products/${family.id}`))).variants).toMatchObject([
    { id: records.products.naturalGasHob, stock: getReleaseStock('naturalGasHob') - 1 },
    { id: records.products.lpgHob, stock: getReleaseStock('lpgHob') - 2 },
  ]);
});

test('a quote for one of them is ordered at its quoted price', async () => {
  const { lines } = await createOrder(shop.customers.hotel, undefined, { quoteId: records.quotes.priced });
  expect(lines[1]).toMatchObject({ sku: 'HB6301', unitExVatPence: 145_000 });
});
