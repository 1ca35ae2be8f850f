import { findActiveAttempt } from '../../../server/payments/attempts/queries.js';
import { findCardSetup } from '../../../server/payments/cards/setupQueries.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../support/factories.js';
import { postWebhook } from './postWebhook.js';

export async function saveAdapterCard({ shop, paypal }, customer, cardNumber) {
  const { setupId } = await readSuccessBody(customer.post('/cards/setup', { shouldSaveCard: true }));
  paypal.submitCard((await findCardSetup(shop.context.pool, setupId)).providerRef, cardNumber);
  return readSuccessBody(customer.post(`/cards/setup/${setupId}/confirm`));
}

/** Creates a pending order in a `shop` that runs on the real adapters, and returns the requests that act on it. */
export async function createAdapterPurchase(shop, { paypal }, checkoutFields) {
  const { pool } = shop.context;
  const customer = await createCustomer(shop);
  const product = await createProduct(
    shop,
    checkoutFields?.depotId && { depotStock: { [checkoutFields.depotId]: 1 } },
  );
  const order = await createOrder(customer, [buildRequestLine(product)], checkoutFields);
  const path = `/orders/${order.id}`;
  const sendWebhook = (method, webhook) => postWebhook(shop, method, webhook);
  return {
    customer,
    order,
    saveCard: (cardNumber) => saveAdapterCard({ shop, paypal }, customer, cardNumber),
    getOrder: () => readSuccessBody(customer.get(path)),
    getProviderRef: async () => (await findActiveAttempt(pool, order.id)).providerRef,
    payOrder: (body) => customer.post(`${path}/pay`, body),
    confirmPayment: () => customer.post(`${path}/pay/confirm`),
    cancelPayment: () => customer.post(`${path}/pay/cancel`),
    cancelOrder: () => customer.post(`${path}/cancel`),
    listCharges: () => paypal.listCharges(order.number),
    sendWebhook,
    sendPayPalEvent: (eventType, resource) => sendWebhook('paypal', paypal.buildWebhook(eventType, resource)),
  };
}
