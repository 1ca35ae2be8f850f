import { startPayPalMock } from '../mocks/paypal/startPayPalMock.js';
import { startIwocaPayMock } from '../mocks/startIwocaPayMock.js';
import { createKeyStore } from './certificates.js';
import { createApplePayIssuer } from './createApplePayIssuer.js';

/** Returns the mocks, and the `environment` that points all four payment adapters at them. */
export async function startPaymentMocks() {
  const keyStore = createKeyStore();
  const applePay = createApplePayIssuer(keyStore);
  const [paypal, iwocaPay] = await Promise.all([startPayPalMock(), startIwocaPayMock()]);
  return {
    keyStore,
    applePay,
    paypal,
    iwocaPay,
    environment: {
      PUBLIC_URL: 'https://shop.test',
      ...paypal.environment,
      ...applePay.environment,
      ...iwocaPay.environment,
    },
    async stop() {
      await Promise.all([paypal.stop(), iwocaPay.stop()]);
      keyStore.deleteFiles();
    },
  };
}
