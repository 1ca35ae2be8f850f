import { createOrderOperations, createOrderPayment } from './orders.js';
import { buildReturnUrls } from './resources.js';

function buildPaymentSource({ returnUrl }) {
  return {
    paypal: {
      experience_context: {
        ...buildReturnUrls(returnUrl),
        locale: 'en-GB',
        user_action: 'PAY_NOW',
        // The delivery charge depends on the address, so the payer must not change it at PayPal.
        shipping_preference: 'NO_SHIPPING',
        // An eCheque would stay pending for days while the order holds its stock.
        payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
      },
    },
  };
}

export function createWalletProvider(client) {
  return {
    ...createOrderOperations(client),
    createPayment: (request) => createOrderPayment(client, request, buildPaymentSource(request)),
  };
}
