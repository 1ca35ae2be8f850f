/** Groups two products of release 1.0.0's database into a family, and uses the records that name them. */
import { readSuccessBody } from '../../../support/apiClient.js';
import { readBasket } from '../../../support/baskets.js';
import { createOrder } from '../../../support/factories.js';
import { GAS_OPTION, importProducts, readStockLevel } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../../support/staffClient.js';
import { records, releaseResponses, startUpgradedShop } from '../../../upgrade/releaseFixture.js';

const shop = setUpShop({}, startUpgradedShop);
const { naturalGasHob, lpgHob, thermocouple } = records.products;
const LPG = [{ optionId: 'gas', choiceId: 'lpg' }];
const FAMILY = {
  sku: 'HB63',
  title: 'Brixel six-burner hob',
  categoryId: 'hobs',
  options: [GAS_OPTION],
  variants: [
    { sku: 'HB6300', choiceIds: ['natural'] },
    { sku: 'HB6301', choiceIds: ['lpg'] },
  ],
};

const readPublic = (path, query) => readSuccessBody(shop.guest.get(path, query));

let family, staff, cafe, hotel, lpgLine;
beforeAll(async () => {
  await importProducts(shop, [{ sku: 'HB6300', warrantyMonths: 24 }, FAMILY]);
  family = await readPublic(`/products/${lpgHob}`);
  lpgLine = {
    productId: family.id,
    variantId: lpgHob,
    selections: LPG,
    sku: 'HB6301',
    unitExVatPence: 152_000,
  };
  staff = await createStaffClient(shop, records.staffLogin);
  ({ cafe, hotel } = shop.customers);
});

test('an old link opens the family with that variant, and with what the products had', () => {
  expect(family).toMatchObject({
    sku: 'HB63',
    matchedSelections: LPG,
    brand: 'Brixel',
    powerType: 'gas',
    description: 'Six open burners on a stainless steel stand.',
    faqItems: [{ question: 'Is a hose included?' }],
    minPriceExVatPence: 140_000,
    variants: [
      { id: naturalGasHob, stock: 27, warrantyMonths: 24, documents: [{ title: 'Hob manual' }] },
      { id: lpgHob, stock: 9 },
    ],
  });
});

test('the family has the reviews of both products', async () => {
  const firstPage = await readPublic(`/products/${lpgHob}/reviews`, { limit: 1 });
  const secondPage = await readPublic(`/products/${family.id}/reviews`, { cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map(({ rating }) => rating).sort()).toEqual([4, 5]);
  expect(family).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
});

test('the family replaces its products in lists, and keeps their spares', async () => {
  const listIds = async (path, query) => (await readPublic(path, query)).items.map(({ id }) => id);
  const hobIds = await listIds('/products', { categoryId: 'hobs' });
  expect(hobIds.filter((id) => [family.id, naturalGasHob, lpgHob].includes(id))).toEqual([family.id]);
  for (const id of [family.id, lpgHob])
    expect(await listIds(`/products/${id}/spares`)).toEqual([thermocouple]);
  expect(await listIds(`/products/${thermocouple}/models`)).toEqual([family.id]);
});

test('an offer, a shared configuration and a wishlist keep their variant', async () => {
  expect(await readPublic('/offers')).toMatchObject(releaseResponses.guest['/offers']);
  expect(await readPublic(`/configurations/${records.shareCodes.lpgHob}`)).toMatchObject({
    productId: family.id,
    selections: LPG,
    totalExVatPence: 152_000,
    problems: [],
  });
  const { items } = await readSuccessBody(cafe.get('/wishlist'));
  expect(items.find(({ line }) => line.sku === 'HB6301')).toMatchObject({ line: lpgLine, problems: [] });
});

test('a basket opens unchanged, and its open order is paid, deducted from it and dispatched', async () => {
  expect((await readBasket(cafe)).lines).toMatchObject([
    { variantId: naturalGasHob, unitExVatPence: 140_000 },
    lpgLine,
  ]);
  const order = releaseResponses.cafe['/orders'].items.find(({ status }) => status === 'pending');
  await cafe.post(`/orders/${order.id}/pay`, { cardId: records.cards.cafe }).expect(200);
  expect((await readBasket(cafe)).lines).toEqual([]);

  const { onHand } = await readStockLevel(shop, 'HB6301');
  await advanceOrder(staff, order, ['dispatched']);
  expect(await readStockLevel(shop, 'HB6301')).toEqual({ onHand: onHand - 1, reserved: 0 });
});

test('an old order is reordered, and an old quote is ordered', async () => {
  const { lines } = await readSuccessBody(cafe.get(`/orders/${records.orders.delivered}`));
  expect((await createOrder(cafe, lines.slice(0, 2))).lines[1]).toMatchObject({ ...lpgLine, qty: 2 });
  const quotedOrder = await createOrder(hotel, undefined, { quoteId: records.quotes.priced });
  expect(quotedOrder.lines[1]).toMatchObject({ variantId: lpgHob, sku: 'HB6301' });
});

test('an old lease request reserves the variant when it is approved', async () => {
  const { reserved } = await readStockLevel(shop, 'HB6300');
  await staff.post(`/staff/leases/${records.leases.submitted}/decision`, { status: 'approved' }).expect(303);
  expect((await readStockLevel(shop, 'HB6300')).reserved).toBe(reserved + 4);
});

test('a product that leaves the family is sold as before', async () => {
  await importProducts(shop, [{ ...FAMILY, variants: FAMILY.variants.slice(0, 1) }]);
  const { stock, ...expectedProduct } = releaseResponses.guest[`/products/${lpgHob}`];
  expect(await readPublic(`/products/${lpgHob}`)).toMatchObject(expectedProduct);
  expect(await readPublic(`/products/${family.id}`)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});
