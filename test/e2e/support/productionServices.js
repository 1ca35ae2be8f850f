import { fileURLToPath } from 'node:url';
import PostalMime from 'postal-mime';
import { startSmtpMock } from '../../providers/mocks/startSmtpMock.js';
import { startPaymentMocks } from '../../providers/support/startPaymentMocks.js';
import { startProductionShop } from '../../providers/support/startProductionShop.js';
import { TEST_CARDS } from '../../support/factories.js';
import { connectToShop, expect, test as baseTest } from './fixtures.js';

export const SDK_URL = 'https://www.paypal.com/web-sdk/v6/core';

const STAND_IN_PATH = fileURLToPath(new URL('paypalSdkStandIn.js', import.meta.url));
const FAILURE_STATE_BY_CARD = { [TEST_CARDS.declined]: 'failed', [TEST_CARDS.timeout]: 'canceled' };

/** Serves the stand-in in place of PayPal's script, so that no request leaves the machine. */
async function serveSdkStandIn(browserContext, { paypal, submittedSetupTokens }) {
  await browserContext.route(SDK_URL, (route) => route.fulfill({ path: STAND_IN_PATH }));
  await browserContext.exposeFunction('submitHostedCard', (setupToken, cardNumber) => {
    submittedSetupTokens.push(setupToken);
    if (cardNumber in FAILURE_STATE_BY_CARD) return FAILURE_STATE_BY_CARD[cardNumber];
    paypal.submitCard(setupToken, cardNumber);
    return 'succeeded';
  });
}

/**
 * Points the app at `services.shop`: the production entry, on the mocks `services.paypal`, `iwocaPay` and `smtp`.
 * A test fails if its PayPal traffic breaks the OpenAPI schemas.
 */
export const test = baseTest.extend({
  services: [
    async ({}, provide) => {
      const [mocks, smtp] = await Promise.all([startPaymentMocks(), startSmtpMock()]);
      const shop = await startProductionShop({
        ...mocks.environment,
        ...smtp.environment,
        WEB_APP_ORIGINS: process.env.WEB_APP_URL,
      });
      await provide({ shop, paypal: mocks.paypal, iwocaPay: mocks.iwocaPay, smtp, submittedSetupTokens: [] });
      await shop.stop();
      await Promise.all([mocks.stop(), smtp.stop()]);
    },
    { scope: 'worker' },
  ],
  async context({ context, shop, services }, provide) {
    services.submittedSetupTokens.length = 0;
    services.paypal.clearRequests();
    await connectToShop(context, { ...shop, url: services.shop.url });
    await serveSdkStandIn(context, services);
    await provide(context);
    expect(services.paypal.takeSchemaViolations()).toEqual([]);
  },
});

/** Waits until the SMTP server has received an email for `customer` that matches, and returns it parsed. */
export async function waitForEmail({ smtp }, customer, subjectPattern) {
  async function findEmail() {
    const emails = await Promise.all(smtp.messages.map((message) => PostalMime.parse(message)));
    return emails.find(({ to, subject }) => to[0].address === customer.email && subjectPattern.test(subject));
  }
  await expect.poll(findEmail).toBeDefined();
  return findEmail();
}
