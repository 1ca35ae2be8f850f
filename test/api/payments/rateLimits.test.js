import { createCustomer, TEST_CARDS } from '../../support/factories.js';
import { createPurchase } from '../../support/payments.js';
import { setUpPaymentShop } from './support.js';

const shop = setUpPaymentShop({ RATE_LIMIT_MULTIPLIER: '1' });

const startSetup = (client) => client.post('/cards/setup', { shouldSaveCard: true });

test("an account's 11th card set-up is refused, and other accounts are not affected", async () => {
  const customer = await createCustomer(shop);
  await Promise.all(Array.from({ length: 10 }, () => startSetup(customer).expect(200)));
  await startSetup(customer).expect(429, /Too many card set-up attempts/);
  await startSetup(await createCustomer(shop)).expect(200);
});

test("an account's 101st card set-up in a day is refused", async () => {
  const customer = await createCustomer(shop);
  const resetShortWindows = () =>
    shop.context.pool.query(`DELETE FROM rate_limits WHERE key NOT LIKE '%:day:%'`);
  for (let windowCount = 0; windowCount < 10; windowCount += 1) {
    await Promise.all(Array.from({ length: 10 }, () => startSetup(customer).expect(200)));
    await resetShortWindows();
  }
  await startSetup(customer).expect(429, /"limit":100/);
});

test("an account's 21st payment attempt is refused, and its last result can still be read", async () => {
  const purchase = await createPurchase(shop, { cardNumber: TEST_CARDS.declined });
  for (let attemptCount = 0; attemptCount < 20; attemptCount += 1) await purchase.payOrder().expect(402);
  await purchase.payOrder().expect(429, /Too many payment attempts/);
  await purchase.confirmPayment().expect(402);
});
