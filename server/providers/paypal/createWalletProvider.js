import { createOrderOperations, createOrderPayment } from './orders.js';
import { buildReturnUrls } from './resources.js';

function buildPaymentSource({ returnUrl }) {
  return {
    paypal: {
      experience_context: {
        ...buildReturnUrls(returnUrl),
        locale: 'en-GB',
        user_action: 'PAY_NOW',
        // Seller protection needs the address, and the payer must not change it: it decides the delivery charge.
        shipping_preference: 'SET_PROVIDED_ADDRESS',
        // An eCheque would stay pending for days while the order holds its stock.
        payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
      },
    },
  };
}

function buildShipping({ deliveryAddress, depot }) {
  const { line1, line2, town, postcode } = depot ?? deliveryAddress;
  return {
    type: depot ? 'PICKUP_IN_STORE' : 'SHIPPING',
    // PayPal marks a store's address with the prefix S2S, "ship to store".
    name: { full_name: depot ? `S2S ${depot.name}` : deliveryAddress.contactName },
    address: {
      address_line_1: line1,
      address_line_2: line2 || undefined,
      admin_area_2: town,
      postal_code: postcode,
      country_code: 'GB',
    },
  };
}

export function createWalletProvider(client) {
  return {
    ...createOrderOperations(client),
    createPayment: (request) =>
      createOrderPayment(client, request, buildPaymentSource(request), buildShipping(request.destination)),
  };
}
