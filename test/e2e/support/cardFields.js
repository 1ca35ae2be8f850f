import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer } from '../../support/factories.js';
import { SDK_URL, test as baseTest } from './productionServices.js';

/** `cardSetup` is a started card set-up on the production entry. */
export const test = baseTest.extend({
  // The page logs why the card fields failed to load.
  expectedConsolePattern: /paypal is not defined/,
  async cardSetup({ services }, provide) {
    const customer = await createCustomer(services.shop);
    await provide({
      customer,
      ...(await readSuccessBody(customer.post('/cards/setup', { shouldSaveCard: true }))),
    });
  },
});

export function failNextSdkLoad(page) {
  return page.route(SDK_URL, (route) => route.abort(), { times: 1 });
}
