import { readSuccessBody } from './apiClient.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  createPaidOrder,
  createProduct,
  RANGE_OPTIONS,
} from './factories.js';

export const LEEDS_COLLECTION = { fulfilment: 'collect', depotId: 'leeds' };
export const PURCHASE_ORDER = { paymentMethod: 'purchaseOrder', poNumber: 'PO-7731' };
export const LPG_WITH_CASTORS = [
  { optionId: 'gas', choiceId: 'lpg' },
  { optionId: 'extras', choiceId: 'castors' },
];

/** Creates a customer and a product, and orders it. The order is paid by card unless `checkout` names a method. */
export async function placeTestOrder(shop, { qty, selections, checkout = {}, ...fields } = {}) {
  const customer = await createCustomer(shop, {
    isPublicSector: Boolean(checkout.poNumber),
    ...fields.customer,
  });
  const product = await createProduct(shop, { depotStock: { leeds: 50 }, ...fields.product });
  const placeOrder = checkout.paymentMethod ? createOrder : createPaidOrder;
  const order = await placeOrder(customer, [buildRequestLine(product, qty, selections)], checkout);
  return {
    customer,
    product,
    order,
    staffPath: `/staff/orders/${order.id}`,
    getOrder: () => readSuccessBody(customer.get(`/orders/${order.id}`)),
    cancelOrder: () => customer.post(`/orders/${order.id}/cancel`),
  };
}

/** Imports a product that has RANGE_OPTIONS again, without its castors. */
export function withdrawCastors(shop, { sku, title, priceExVatPence }) {
  const [gasOption, extrasOption] = RANGE_OPTIONS;
  const options = [gasOption, { ...extrasOption, choices: [{ id: 'plinth', label: 'Plinth' }] }];
  return createProduct(shop, { sku, title, priceExVatPence, options });
}
