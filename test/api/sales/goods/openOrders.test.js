/** A product gains variants, or a choice gains a linked product, after it was ordered. */
import { getLastMovementId } from '../../../../server/catalogue/stock/counts.js';
import { readSuccessBody } from '../../../support/apiClient.js';
import { buildServiceForm, createCompletedOrder, requestLease } from '../../../support/customerRequests.js';
import {
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  saveCard,
} from '../../../support/factories.js';
import {
  buildGoodsLine,
  buildHoseOption,
  createHob,
  createHose,
  GAS_OPTION,
  importProducts,
  readStockLevel,
} from '../../../support/goods.js';
import { LEEDS_COLLECTION } from '../../../support/orders.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../../support/staffClient.js';

const shop = setUpShop();
let staff, customer;

beforeEach(async () => {
  staff ??= await createStaffClient(shop);
  customer = await createCustomer(shop);
});

const createPlainHob = (fields) =>
  createProduct(shop, { options: [GAS_OPTION, buildHoseOption()], ...fields });
const getOrder = ({ id }) => readSuccessBody(customer.get(`/orders/${id}`));
const postAction = ({ id }, name, fields) => staff.post(`/staff/orders/${id}/${name}`, fields);
const dispatchOrder = (order) => postAction(order, 'status', { status: 'dispatched' });

async function acceptReturn(order) {
  const form = await readSuccessBody(customer.post('/forms', buildServiceForm(order, { kind: 'return' })));
  const path = `/staff/forms/${form.id}`;
  await staff.post(`${path}/decision`, { status: 'accepted' }).expect(303);
  return {
    path,
    restock: (fields) => staff.post(`${path}/restock`, { qty: '1', locationId: 'warehouse', ...fields }),
  };
}

test('a paid order reserves, removes and sends the variant and linked product that it names, at its old price', async () => {
  const [product, hose] = [await createPlainHob(), await createHose(shop, { stock: 5 })];
  const { sku } = product;
  const order = await createPaidOrder(customer, [
    buildGoodsLine(product, 3, 'lpg', 'hose'),
    buildGoodsLine(hose, 1),
  ]);
  const hob = await createHob(shop, { sku, hose });
  expect(hob.variants).toMatchObject([{ stock: 3 }, { stock: 0 }]);
  expect(await readStockLevel(shop, sku)).toEqual({ onHand: 0, reserved: 0 });
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 5, reserved: 4 });
  expect(await getOrder(order)).toMatchObject({
    totals: order.totals,
    lines: [{ sku: `${sku}-P`, unitExVatPence: 100_000, components: [{ sku: hose.sku, qty: 3 }] }, {}],
  });

  await postAction(order, 'removals', {
    [`qty-${order.lines[0].lineId}`]: '1',
    reason: 'Not needed.',
  }).expect(303);
  await dispatchOrder(order).expect(303);
  expect(await readStockLevel(shop, `${sku}-P`)).toEqual({ onHand: 1, reserved: 0 });
  expect(await readStockLevel(shop, hose.sku)).toEqual({ onHand: 2, reserved: 0 });
});

test('orders wait in turn for a variant that is counted short, and an unpaid one can still be paid', async () => {
  const product = await createPlainHob();
  const lines = [buildGoodsLine(product, 1, 'lpg')];
  const firstOrder = await createOrder(customer, lines);
  const secondOrder = await createPaidOrder(await createCustomer(shop), lines);
  await createHob(shop, { sku: product.sku, lpg: { stock: 1, priceExVatPence: 100_000 } });
  await dispatchOrder(secondOrder).expect(409, /-P needs 1 and has 0/);
  await customer.post(`/orders/${firstOrder.id}/pay`, { cardId: (await saveCard(customer)).id }).expect(200);
  await dispatchOrder(firstOrder).expect(303);
});

test('a collection moves by its wording when the ids change, to a depot that has no count of the variant', async () => {
  const options = [
    { id: 'fuel', name: 'Gas Type', kind: 'select', choices: [{ id: 'propane', label: 'LPG' }] },
  ];
  const product = await createProduct(shop, { options, depotStock: { leeds: 2 } });
  const line = { productId: product.id, qty: 2, selections: [{ optionId: 'fuel', choiceId: 'propane' }] };
  await createPaidOrder(customer, [line], LEEDS_COLLECTION);
  await createHob(shop, { sku: product.sku });
  expect(await readStockLevel(shop, `${product.sku}-P`, 'leeds')).toEqual({ onHand: 0, reserved: 2 });
  expect(await readStockLevel(shop, product.sku, 'leeds')).toEqual({ onHand: 0, reserved: 0 });
});

test('an order keeps its component when the choice links another product', async () => {
  const [hose, newHose] = [await createHose(shop), await createHose(shop)];
  const hob = await createHob(shop, { hose });
  const order = await createPaidOrder(customer, [buildGoodsLine(hob, 1, 'lpg', 'hose')]);
  await createHob(shop, { sku: hob.sku, hose: newHose });
  expect((await getOrder(order)).lines).toEqual(order.lines);
  expect((await readStockLevel(shop, newHose.sku)).reserved).toBe(0);
});

test('the count of a new variant is reduced by the units that left after the upload', async () => {
  const product = await createPlainHob();
  const order = await createPaidOrder(customer, [buildGoodsLine(product, 2, 'lpg')]);
  const lastMovementId = await getLastMovementId(shop.context.pool);
  await advanceOrder(staff, order, ['dispatched']);
  const variants = ['natural', 'lpg'].map((id) => ({
    sku: `${product.sku}-${id}`,
    choiceIds: [id],
    stock: 3,
  }));
  await importProducts(shop, [{ sku: product.sku, variants }], { lastMovementId });
  expect(await readStockLevel(shop, `${product.sku}-lpg`)).toEqual({ onHand: 1, reserved: 0 });
});

test('an order that is placed before the import commits gets the linked product too', async () => {
  const [{ sku, ...product }, hose] = [await createPlainHob(), await createHose(shop)];
  await importProducts(shop, [{ sku, options: [GAS_OPTION, buildHoseOption(hose.sku)] }], {
    onApplied: () => createOrder(customer, [buildGoodsLine(product, 2, 'lpg', 'hose')]),
  });
  expect((await readStockLevel(shop, hose.sku)).reserved).toBe(2);
});

test('an order or lease that names no variant waits until staff choose one', async () => {
  const product = await createProduct(shop);
  const order = await createPaidOrder(customer, [buildGoodsLine(product, 2)]);
  const lease = await requestLease(customer, [buildGoodsLine(product, 1)]);
  const {
    variants: [, lpg],
  } = await createHob(shop, { sku: product.sku });
  const chooseVariant = (id, { lines }, variantId) =>
    postAction({ id }, 'variant', { lineId: lines[0].lineId, variantId });

  await staff
    .get(`/staff/orders/${order.id}`)
    .expect(200, new RegExp(`Choose the variant.*LPG \\(${lpg.sku}\\)`, 's'));
  await dispatchOrder(order).expect(422, /Choose which one it is/);
  await chooseVariant(order.id, order, product.id).expect(422);
  await chooseVariant(order.id, order, lpg.id).expect(303);
  await chooseVariant(order.id, order, lpg.id).expect(409);
  await dispatchOrder(order).expect(303);

  await staff.get(`/staff/leases/${lease.id}`).expect(200, /choose the variant/);
  await chooseVariant(lease.orderId, lease, lpg.id).expect(303);
  await staff.post(`/staff/leases/${lease.id}/decision`, { status: 'approved' }).expect(303);
  expect(await readStockLevel(shop, lpg.sku)).toEqual({ onHand: 1, reserved: 1 });
});

test('a return restocks the variant and linked product that it names', async () => {
  const [product, hose] = [await createPlainHob(), await createHose(shop, { stock: 5 })];
  const order = await createCompletedOrder({ shop, staff, customer }, [
    buildGoodsLine(product, 2, 'lpg', 'hose'),
  ]);
  await createHob(shop, { sku: product.sku, hose });
  await (await acceptReturn(order)).restock().expect(303);
  expect((await readStockLevel(shop, `${product.sku}-P`)).onHand).toBe(4);
  expect((await readStockLevel(shop, hose.sku)).onHand).toBe(6);
});

test('a return that names no variant is restocked as the one that staff choose', async () => {
  const product = await createProduct(shop);
  const order = await createCompletedOrder({ shop, staff, customer }, [buildGoodsLine(product, 1)]);
  const {
    variants: [natural],
  } = await createHob(shop, { sku: product.sku });
  const { path, restock } = await acceptReturn(order);
  await staff.get(path).expect(200, /Which variant they are/);
  await restock().expect(422, /Choose which one it is/);
  await restock({ variantId: natural.id }).expect(303);
  expect((await readStockLevel(shop, natural.sku)).onHand).toBe(4);
});
