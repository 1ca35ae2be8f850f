import { readSuccessBody } from './apiClient.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from './factories.js';
import { buildHoseOption, createHob, GAS_OPTION } from './goods.js';

export const LEEDS_COLLECTION = { fulfilment: 'collect', depotId: 'leeds' };
export const PURCHASE_ORDER = { paymentMethod: 'purchaseOrder', poNumber: 'PO-7731' };
export const LPG_WITH_CASTORS = [
  { optionId: 'gas', choiceId: 'lpg' },
  { optionId: 'extras', choiceId: 'castors' },
];

/** Orders `lines` for a new customer. The order is paid by card unless `checkout` names a method. */
async function placeOrder(shop, lines, { checkout = {}, customer: customerFields }) {
  const customer = await createCustomer(shop, {
    isPublicSector: Boolean(checkout.poNumber),
    ...customerFields,
  });
  const order = await (checkout.paymentMethod ? createOrder : createPaidOrder)(customer, lines, checkout);
  return {
    customer,
    order,
    staffPath: `/staff/orders/${order.id}`,
    getOrder: () => readSuccessBody(customer.get(`/orders/${order.id}`)),
    cancelOrder: () => customer.post(`/orders/${order.id}/cancel`),
  };
}

/** Like `placeOrder`, for one line of a new product. */
export async function placeTestOrder(shop, { qty, selections, ...fields } = {}) {
  const product = await createProduct(shop, { depotStock: { leeds: 50 }, ...fields.product });
  return { product, ...(await placeOrder(shop, [buildRequestLine(product, qty, selections)], fields)) };
}

/** Like `createHob`, at £900 for natural gas and £1,000 for LPG. Its choice `hose` adds two of `hose`. */
export function createTwoHoseHob(shop, { hose, stock }) {
  const fitting = buildHoseOption(hose.sku, { label: 'Two hoses, 1 m', productQty: 2 });
  fitting.choices.push({ id: 'test', label: 'Leak test, signed' });
  return createHob(shop, {
    warrantyMonths: 24,
    options: [GAS_OPTION, fitting],
    natural: { priceExVatPence: 90_000, stock },
    lpg: { priceExVatPence: 100_000, stock },
  });
}

/** Like `placeOrder`, for 3 LPG hobs with two £50 hoses each, and a £10 pan. Each item has 10 in stock. */
export async function placeHobOrder(shop, fields = {}) {
  const hose = await createProduct(shop, { title: 'Gas hose', priceExVatPence: 5000, stock: 10 });
  const pan = await createProduct(shop, { title: 'Frying pan', priceExVatPence: 1000, stock: 10 });
  const hob = await createTwoHoseHob(shop, { hose, stock: 10 });
  const selections = [
    { optionId: 'gas', choiceId: 'lpg' },
    { optionId: 'fitting', choiceId: 'hose' },
    { optionId: 'fitting', choiceId: 'test' },
  ];
  const lines = [buildRequestLine(hob, 3, selections), buildRequestLine(pan)];
  return { hob, hose, pan, ...(await placeOrder(shop, lines, fields)) };
}

/** Sends the queued emails, and returns those about `order` whose subject ends with `subjectEnding`. */
export async function listOrderEmails(shop, order, subjectEnding = '') {
  await shop.drainJobs();
  return shop.outbox.emails.filter(
    ({ subject }) => subject.startsWith(`Order ${order.number}`) && subject.endsWith(subjectEnding),
  );
}

/** Imports a product that has RANGE_OPTIONS again, without its castors. */
export function withdrawCastors(shop, { sku, title, priceExVatPence }) {
  const [gasOption, extrasOption] = RANGE_OPTIONS;
  const options = [gasOption, { ...extrasOption, choices: [{ id: 'plinth', label: 'Plinth' }] }];
  return createProduct(shop, { sku, title, priceExVatPence, options });
}
