import { getDefaultSelections } from '../../domain/catalogue/options/model/selections.js';
import { requestLease } from '../support/customerRequests.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
  TEST_CARDS,
} from '../support/factories.js';
import { LEEDS_COLLECTION, LPG_WITH_CASTORS, PURCHASE_ORDER, withdrawCastors } from '../support/orders.js';
import { addCard, submitDecision } from '../support/payments.js';
import { advanceOrder, createStaffClient } from '../support/staffClient.js';

const TABLE_SIZE = [
  { optionId: 'width', value: 1500 },
  { optionId: 'depth', value: 600 },
  { optionId: 'height', value: 900 },
];

async function getDemoProduct(shop, sku) {
  const [{ id }] = (await shop.guest.get('/products', { q: sku })).body.items;
  return (await shop.guest.get(`/products/${id}`)).body;
}

/** Copies a demo range, so that one of its choices can be withdrawn without affecting other specs. */
async function createRange(shop) {
  const { title, images, priceExVatPence } = await getDemoProduct(shop, 'ASH-R6G');
  const fields = {
    sku: 'ASH-R6X',
    title,
    priceExVatPence,
    options: RANGE_OPTIONS,
    warrantyMonths: 24,
    electricalSupply: 'singlePhase',
    depotStock: { leeds: 20 },
  };
  const range = await createProduct(shop, fields);
  await shop.context.pool.query('UPDATE products SET images = $2 WHERE id = $1', [
    range.id,
    JSON.stringify(images),
  ]);
  return range;
}

async function placeOrders(shop, customer, range) {
  const rangeLine = buildRequestLine(range, 1, LPG_WITH_CASTORS);
  const basketLine = buildRequestLine(await getDemoProduct(shop, 'KES-SP-FB8'), 2);
  const table = await getDemoProduct(shop, 'STM-MTM');
  const tableLine = buildRequestLine(table, 3, [...getDefaultSelections(table), ...TABLE_SIZE]);
  return {
    completed: await createPaidOrder(customer, [rangeLine, basketLine], {
      customerReference: 'Spring refit',
    }),
    cancelled: await createPaidOrder(customer, [basketLine]),
    lost: await createPaidOrder(customer, [basketLine]),
    lease: { id: (await requestLease(customer, [rangeLine])).orderId },
    application: await createOrder(customer, [rangeLine]),
    declined: await createOrder(customer, [basketLine]),
    dispatched: await createPaidOrder(customer, [rangeLine]),
    'purchase-order': await createOrder(customer, [tableLine], PURCHASE_ORDER),
    paid: await createPaidOrder(customer, [rangeLine, tableLine, basketLine]),
    ready: await createPaidOrder(customer, [basketLine, rangeLine], LEEDS_COLLECTION),
  };
}

async function advanceOrders(shop, customer, orders) {
  const staff = await createStaffClient(shop);
  await advanceOrder(staff, orders.ready, ['readyToCollect']);
  await advanceOrder(staff, orders.completed, ['processing', 'dispatched', 'completed']);
  await staff.post(`/staff/orders/${orders.dispatched.id}/status`, {
    status: 'dispatched',
    carrier: 'Palletline',
    trackingUrl: 'https://tracking.example/consignments/447100923318',
    note: 'One pallet. The driver will ring an hour ahead.',
  });
  await staff.post(`/staff/orders/${orders.completed.id}/refunds`, {
    lineId: orders.completed.lines[0].lineId,
    amount: '60',
    reason: 'Dented side panel',
  });
  await staff.post(`/staff/orders/${orders.paid.id}/removals`, {
    [`qty-${orders.paid.lines[1].lineId}`]: '1',
    reason: 'Only two tables fit',
  });
  await advanceOrder(staff, orders.lost, ['dispatched']);
  await staff.post(`/staff/orders/${orders.lost.id}/loss`, {
    reason: 'The carrier could not trace the parcel.',
  });
  await customer.post(`/orders/${orders.cancelled.id}/cancel`);
  const declinedCard = await addCard(customer, { cardNumber: TEST_CARDS.insufficientFunds });
  await customer.post(`/orders/${orders.declined.id}/pay`, { cardId: declinedCard.id });
  const { body } = await customer.post(`/orders/${orders.application.id}/pay`, { method: 'payLater' });
  await submitDecision(body.actionUrl, 'hold');
}

/** Creates a customer with an order in each state. `orders` maps the name of each state to its order. */
export async function createOrderHistory(shop, email) {
  const customer = await createCustomer(shop, {
    email,
    company: "Łukasz's Café & Grill",
    isPublicSector: true,
    address: { name: 'Leeds café', instructions: 'Use the side door, before 11 am.' },
  });
  const range = await createRange(shop);
  const orders = await placeOrders(shop, customer, range);
  await advanceOrders(shop, customer, orders);
  await withdrawCastors(shop, range);
  return { customer, orders };
}
