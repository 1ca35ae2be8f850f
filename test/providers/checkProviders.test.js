import { runScript } from '../support/commands.js';
import { startSmtpMock } from './mocks/startSmtpMock.js';
import { buildProviders } from './support/buildProviders.js';
import { setUpAdapters } from './support/setUpAdapters.js';

const adapters = setUpAdapters();

const runCheck = (environment) =>
  runScript('providers:check', [], { ...adapters.environment, ...environment });

test('the command accepts correct settings, and sends no email', async () => {
  const smtp = await startSmtpMock();
  const result = await runCheck(smtp.environment).finally(smtp.stop);
  expect(result).toEqual({ exitCode: 0, stdout: 'PayPal: OK\niwocaPay: OK\nSMTP: OK\n', stderr: '' });
  expect(smtp.messages).toEqual([]);
});

test('the command names each provider that refuses its secret, without printing the secret', async () => {
  const { exitCode, stdout, stderr } = await runCheck({
    PAYPAL_CLIENT_SECRET: 'secret-wrong',
    IWOCAPAY_ACCESS_TOKEN: 'secret-wrong',
  });
  expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: 'SMTP: not configured\n' });
  expect(stderr).toMatch(/^PayPal: .*PAYPAL_CLIENT_SECRET\niwocaPay: .*HTTP 401/);
  expect(stderr).not.toContain('secret-');
});

test('an unknown PAYPAL_WEBHOOK_ID is reported', async () => {
  const { payments } = await buildProviders({ ...adapters.environment, PAYPAL_WEBHOOK_ID: 'UNKNOWN' });
  await expect(payments.paypal.checkConfiguration()).rejects.toThrow('PAYPAL_WEBHOOK_ID returned HTTP 404');
});

test.each([
  ['https://staging.shop.test/webhooks/paypal', /must be https:\/\/shop.test\/webhooks\/card or/],
  ['https://shop.test/webhooks/card', /not subscribed to PAYMENT.CAPTURE.COMPLETED, /],
])('a webhook at %s with one event type is reported', async (url, expectedError) => {
  const webhook = { url, event_types: [{ name: 'CHECKOUT.ORDER.APPROVED' }] };
  adapters.paypal.addFault({ pathPattern: /webhooks/, response: [200, webhook] });
  await expect(adapters.payments.paypal.checkConfiguration()).rejects.toThrow(expectedError);
});
