import { CURRENCY, formatDecimalPounds } from '@hobandhatch/domain/platform/money.js';
import {
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments';
import { Platform } from 'react-native';

// The native module rejects with this code only when the customer closes the sheet.
const SHEET_CLOSED_CODE = 'payment_error';

function createPaymentRequest({ merchantIdentifier, amountPence, orderId }) {
  const data = {
    merchantIdentifier,
    countryCode: 'GB',
    currencyCode: CURRENCY,
    supportedNetworks: [
      SupportedNetworkEnum.Visa,
      SupportedNetworkEnum.Mastercard,
      SupportedNetworkEnum.Amex,
    ],
    // Apple signs a hash of this into the token, which binds the token to one order.
    applicationData: orderId,
  };
  const total = {
    label: 'Hob & Hatch',
    amount: { currency: CURRENCY, value: formatDecimalPounds(amountPence) },
  };
  return new PaymentRequest([{ supportedMethods: PaymentMethodNameEnum.ApplePay, data }], { total });
}

export const applePay = {
  async checkAvailability({ merchantIdentifier }) {
    // The library refuses a request whose total is zero.
    return (
      Platform.OS === 'ios' && createPaymentRequest({ merchantIdentifier, amountPence: 1 }).canMakePayment()
    );
  },

  /** Shows the sheet. Resolves to null when it is closed, else to `{ token, completePayment(isSuccessful) }`. */
  async requestPayment(payment) {
    try {
      const response = await createPaymentRequest(payment).show();
      return {
        token: response.details.applePayToken,
        completePayment: (isSuccessful) =>
          response.complete(isSuccessful ? PaymentComplete.SUCCESS : PaymentComplete.FAIL),
      };
    } catch (error) {
      if (error.code === SHEET_CLOSED_CODE) return null;
      throw new Error("Apple Pay couldn't start. Choose another way to pay.", { cause: error });
    }
  },
};
