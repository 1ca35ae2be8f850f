import { findCardSetup } from '../../../server/payments/cards/setupQueries.js';
import { findActiveAttempt } from '../../../server/payments/attempts/queries.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { buildRequestLine, createCustomer, createOrder, createProduct } from '../../support/factories.js';

/** Creates a pending order in a `shop` that runs on the real adapters, and returns the requests that act on it. */
export async function createAdapterPurchase(shop, { paypal }) {
  const { pool } = shop.context;
  const customer = await createCustomer(shop);
  const order = await createOrder(customer, [buildRequestLine(await createProduct(shop))]);
  const path = `/orders/${order.id}`;
  const sendWebhook = (method, { headers, rawBody }) =>
    shop.guest.post(`/webhooks/${method}`).set(headers).send(rawBody.toString());
  return {
    customer,
    order,
    async saveCard(cardNumber) {
      const { setupId } = await readSuccessBody(customer.post('/cards/setup', { shouldSaveCard: true }));
      paypal.submitCard((await findCardSetup(pool, setupId)).providerRef, cardNumber);
      return readSuccessBody(customer.post(`/cards/setup/${setupId}/confirm`));
    },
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
