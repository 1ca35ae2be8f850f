import { readSuccessBody } from '../../../support/apiClient.js';
import { buildServiceForm, createCompletedOrder, requestLease } from '../../../support/customerRequests.js';
import { createCustomer, createProduct } from '../../../support/factories.js';
import { buildGoodsLine, createHob, createHose, GAS_OPTION, readStockLevel } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createStaffClient } from '../../../support/staffClient.js';

const SALE = { priceExVatPence: 200_000 };

const shop = setUpShop();
let staff, customer;

beforeAll(async () => {
  [staff, customer] = await Promise.all([createStaffClient(shop), createCustomer(shop)]);
});

const approveLease = ({ id }) => staff.post(`/staff/leases/${id}/decision`, { status: 'approved' });

test('a lease keeps the sale price at which it was requested, and reserves its variant and component', async () => {
  const hose = await createHose(shop);
  const hob = await createHob(shop, { hose, lpg: { sale: SALE } });
  const lease = await requestLease(customer, [buildGoodsLine(hob, 2, 'lpg', 'hose')]);
  await createHob(shop, { sku: hob.sku, hose, lpg: { sale: null } });
  await approveLease(lease).expect(303);
  expect((await readSuccessBody(customer.get(`/lease-requests/${lease.id}`))).lines).toMatchObject([
    { unitExVatPence: 205_499 },
  ]);
  for (const sku of [`${hob.sku}-P`, hose.sku]) expect((await readStockLevel(shop, sku)).reserved).toBe(2);
});

test('a lease whose product has gained variants needs and reserves the chosen variant', async () => {
  const product = await createProduct(shop, { options: [GAS_OPTION] });
  const { sku } = product;
  const lease = await requestLease(customer, [buildGoodsLine(product, 2, 'lpg')]);
  await createHob(shop, { sku, lpg: { stock: 1 } });
  await approveLease(lease).expect(409, new RegExp(`${sku}-P needs 2 and has 1`));
  await createHob(shop, { sku, lpg: { stock: 2 } });
  await approveLease(lease).expect(303);
  expect((await readStockLevel(shop, `${sku}-P`)).reserved).toBe(2);
  expect(await readSuccessBody(customer.get(`/lease-requests/${lease.id}`))).toMatchObject({
    totalPence: lease.totalPence,
    lines: [{ sku: `${sku}-P`, unitExVatPence: 100_000 }],
  });
});

test('a return offers the sale price that was paid, and restocks its variant and component', async () => {
  const hose = await createHose(shop, { stock: 5 });
  const hob = await createHob(shop, { hose, lpg: { sale: SALE } });
  const order = await createCompletedOrder({ shop, staff, customer }, [
    buildGoodsLine(hob, 2, 'lpg', 'hose'),
  ]);
  const form = await readSuccessBody(
    customer.post('/forms', buildServiceForm(order, { kind: 'return', qty: 1 })),
  );
  const path = `/staff/forms/${form.id}`;
  await staff.post(`${path}/decision`, { status: 'accepted' }).expect(303);
  expect((await staff.get(path)).text).toContain('value="2465.99"');
  await staff.post(`${path}/restock`, { qty: '1', locationId: 'warehouse' }).expect(303);
  expect((await readStockLevel(shop, `${hob.sku}-P`)).onHand).toBe(2);
  expect((await readStockLevel(shop, hose.sku)).onHand).toBe(4);
});
