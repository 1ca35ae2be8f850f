import { CommandError } from '../../server/platform/runtime/runCommand.js';
import { loadProviderConfig } from '../../server/providers/providerConfig.js';
import { buildProviders } from './support/buildProviders.js';
import { setUpAdapters } from './support/setUpAdapters.js';
import { startProductionShop } from './support/startProductionShop.js';

const adapters = setUpAdapters();

test('without provider variables the server starts, offers no payment method and warns about email', async () => {
  const shop = await startProductionShop({});
  try {
    expect((await shop.guest.get('/payment-methods')).body).toEqual({ items: [] });
    expect(shop.logLines).toContainEqual(expect.stringContaining('SMTP_URL is not set'));
  } finally {
    await shop.stop();
  }
});

test('empty variables configure nothing', async () => {
  const { payments, pushSenders, mailSender } = await buildProviders({ PAYPAL_CLIENT_ID: '', SMTP_URL: '' });
  expect({ payments, pushSenders, mailSender }).toEqual({
    payments: {},
    pushSenders: {},
    mailSender: undefined,
  });
});

test.each([
  [{ PAYPAL_CLIENT_SECRET: '' }, 'PAYPAL_CLIENT_SECRET'],
  [{ PAYPAL_CLIENT_SECRET: 'secret-with\nnewline' }, 'PAYPAL_CLIENT_SECRET'],
  [{ PAYPAL_WEBHOOK_ID: '' }, 'PAYPAL_WEBHOOK_ID'],
  [{ PAYPAL_METHODS: 'card,cheque' }, 'PAYPAL_METHODS'],
  [{ PAYPAL_API_URL: 'http://paypal.test' }, 'PAYPAL_API_URL'],
  [{ PAYPAL_API_URL: 'paypal' }, 'PAYPAL_API_URL'],
  [{ PUBLIC_URL: '' }, 'PUBLIC_URL'],
  [{ APPLE_PAY_KEY_FILES: '' }, 'APPLE_PAY_KEY_FILES'],
  [{ APPLE_PAY_KEY_FILES: 'missing.pem' }, 'APPLE_PAY_KEY_FILES'],
  [{ APPLE_PAY_ROOT_CERTIFICATE_FILE: 'package.json' }, 'APPLE_PAY_ROOT_CERTIFICATE_FILE'],
  [{ IWOCAPAY_SELLER_ID: '' }, 'IWOCAPAY_SELLER_ID'],
  [{ IWOCAPAY_MAX_AMOUNT_PENCE: '999' }, 'IWOCAPAY_MAX_AMOUNT_PENCE'],
  [{ SMTP_URL: 'smtps://shop:secret-password@mail.test' }, 'MAIL_FROM'],
  [{ SMTP_URL: 'shop:secret-password@mail.test', MAIL_FROM: 'orders@example.test' }, 'SMTP_URL'],
  [{ APNS_KEY_ID: 'KEY123', APNS_TEAM_ID: 'TEAM123' }, 'APNS_KEY_FILE'],
  [{ FCM_SERVICE_ACCOUNT_FILE: 'package.json' }, 'FCM_SERVICE_ACCOUNT_FILE'],
])('%j is a one-line error that names %s', async (overrides, variableName) => {
  const error = await buildProviders({ ...adapters.environment, ...overrides }).catch((failure) => failure);
  expect(error).toBeInstanceOf(CommandError);
  expect(error.message).toMatch(new RegExp(`^Invalid configuration\\. ${variableName}: [^;\\n]+$`));
  expect(error.message).not.toContain('secret-');
});

test('Apple Pay requires PayPal, and iwocaPay requires PUBLIC_URL', async () => {
  await expect(buildProviders(adapters.applePay.environment)).rejects.toThrow('PAYPAL_CLIENT_ID');
  await expect(buildProviders(adapters.iwocaPay.environment)).rejects.toThrow('PUBLIC_URL');
});

test('PAYPAL_METHODS leaves out cards', async () => {
  const { payments } = await buildProviders({ ...adapters.environment, PAYPAL_METHODS: 'paypal' });
  expect(Object.keys(payments)).toEqual(['paypal', 'applePay', 'payLater']);
});

test.each([
  ['', 'https://www.paypal.com/web-sdk/v6/core'],
  ['https://api-m.sandbox.paypal.com/', 'https://www.sandbox.paypal.com/web-sdk/v6/core'],
])('PAYPAL_API_URL "%s" selects the script %s', (apiUrl, expectedSdkUrl) => {
  const { paypal } = loadProviderConfig({ ...adapters.environment, PAYPAL_API_URL: apiUrl });
  expect(paypal.sdkUrl).toBe(expectedSdkUrl);
});
