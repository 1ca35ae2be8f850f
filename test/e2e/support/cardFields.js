import { fileURLToPath } from 'node:url';
import { startPayPalMock } from '../../providers/mocks/paypal/startPayPalMock.js';
import { startProductionShop } from '../../providers/support/startProductionShop.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer, TEST_CARDS } from '../../support/factories.js';
import { fillFields, pressButton } from './app.js';
import { test as baseTest } from './fixtures.js';

const SDK_URL = 'https://www.paypal.com/web-sdk/v6/core';
const STAND_IN_PATH = fileURLToPath(new URL('paypalSdkStandIn.js', import.meta.url));
const FAILURE_STATE_BY_CARD = { [TEST_CARDS.declined]: 'failed', [TEST_CARDS.challenge]: 'canceled' };

/** `cardSetup` is a started card set-up on the production entry, whose PayPal is the mock and the stand-in script. */
export const test = baseTest.extend({
  async cardSetup({ page }, provide) {
    const paypal = await startPayPalMock();
    const shop = await startProductionShop(paypal.environment);
    await page.route(SDK_URL, (route) => route.fulfill({ path: STAND_IN_PATH }));
    await page.exposeFunction('submitHostedCard', (setupToken, cardNumber) => {
      if (cardNumber in FAILURE_STATE_BY_CARD) return FAILURE_STATE_BY_CARD[cardNumber];
      paypal.submitCard(setupToken, cardNumber);
      return 'succeeded';
    });
    const customer = await createCustomer(shop);
    await provide({
      customer,
      ...(await readSuccessBody(customer.post('/cards/setup', { shouldSaveCard: true }))),
    });
    await Promise.all([shop.stop(), paypal.stop()]);
  },
});

export function failNextSdkLoad(page) {
  return page.route(SDK_URL, (route) => route.abort(), { times: 1 });
}

export async function submitCardFields(page, cardNumber) {
  await fillFields(page, {
    'Name on card': 'Test Customer',
    'Card number': cardNumber,
    Expiry: '12/39',
    'Security code': '123',
  });
  await pressButton(page, 'Continue');
}
