import { createIwocaPayProvider } from './iwocaPay/createIwocaPayProvider.js';
import { createCardProvider } from './paypal/createCardProvider.js';
import { createPayPalClient } from './paypal/createPayPalClient.js';
import { createWalletProvider } from './paypal/createWalletProvider.js';
import { loadProviderConfig } from './providerConfig.js';

async function createPaymentProviders({ paypal, applePay, iwocaPay }, commonOptions) {
  const payments = {};
  const client = paypal && createPayPalClient({ ...paypal, ...commonOptions });
  if (paypal?.methods.includes('card')) payments.card = createCardProvider(client, paypal);
  if (paypal?.methods.includes('paypal')) payments.paypal = createWalletProvider(client);
  if (applePay) {
    const { createApplePayProvider } = await import('./applePay/createApplePayProvider.js');
    payments.applePay = createApplePayProvider(client, { ...applePay, ...commonOptions });
  }
  if (iwocaPay) payments.payLater = createIwocaPayProvider({ ...iwocaPay, ...commonOptions });
  return payments;
}

async function createPushSenders({ apns, fcm }, commonOptions) {
  const pushSenders = {};
  if (apns) {
    const { createApnsSender } = await import('./push/createApnsSender.js');
    pushSenders.ios = createApnsSender({ ...apns, ...commonOptions });
  }
  if (fcm) {
    const { createFcmSender } = await import('./push/createFcmSender.js');
    pushSenders.android = createFcmSender({ ...fcm, ...commonOptions });
  }
  return pushSenders;
}

async function createMailSender({ smtp }, commonOptions) {
  if (!smtp) return undefined;
  const { createSmtpSender } = await import('./mail/createSmtpSender.js');
  return createSmtpSender({ ...smtp, ...commonOptions });
}

/**
 * Builds `context.providers` from `environment`, and contacts no service. An adapter that needs a large library
 * is imported only when it is configured, which saves start-up time and memory.
 */
export async function createProviders(environment, logger) {
  const config = loadProviderConfig(environment);
  const commonOptions = { timeoutMs: config.timeoutMs, logger };
  const [payments, pushSenders, mailSender] = await Promise.all([
    createPaymentProviders(config, commonOptions),
    createPushSenders(config, commonOptions),
    createMailSender(config, commonOptions),
  ]);
  return { payments, pushSenders, mailSender };
}
