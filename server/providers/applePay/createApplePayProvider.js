import { hash } from 'node:crypto';
import { z } from 'zod';
import { createOrderOperations, createOrderPayment } from '../paypal/orders.js';
import { formatAmount } from '../paypal/resources.js';
import { decryptPaymentData } from './decryptPaymentData.js';
import { InvalidTokenError, parsePaymentData } from './paymentToken.js';
import { verifySignature } from './verifySignature.js';

const NUMERIC_CURRENCY_CODES = { GBP: '826' };

const credentialSchema = z.object({
  applicationPrimaryAccountNumber: z.string(),
  applicationExpirationDate: z.string().regex(/^\d{6}$/),
  currencyCode: z.string(),
  transactionAmount: z.number(),
  deviceManufacturerIdentifier: z.string(),
  paymentDataType: z.literal('3DSecure'),
  paymentData: z.object({ onlinePaymentCryptogram: z.string(), eciIndicator: z.string().optional() }),
});

/** Uses the header's id, because the signature does not cover the token's `transactionIdentifier`. */
function getTokenId(applePayToken) {
  return parsePaymentData(applePayToken)?.header.transactionId.toString('hex');
}

/** Returns the decrypted payment credential. Throws unless Apple issued it for this order and amount. */
async function readCredential(merchant, { applePayToken, orderId, amountPence, currency, requestedAt }) {
  const paymentData = parsePaymentData(applePayToken);
  if (!paymentData) throw new InvalidTokenError('token is not in the EC_v1 format');
  await verifySignature(paymentData, { rootCertificate: merchant.rootCertificate, requestedAt });
  if (!paymentData.header.applicationData.equals(hash('sha256', orderId, 'buffer'))) {
    throw new InvalidTokenError(`applicationData is not the hash of orderId ${orderId}`);
  }
  const credential = credentialSchema.parse(decryptPaymentData(paymentData, merchant));
  if (
    credential.transactionAmount !== amountPence ||
    credential.currencyCode !== NUMERIC_CURRENCY_CODES[currency]
  ) {
    throw new InvalidTokenError(
      `transactionAmount and currencyCode are not ${amountPence} pence in ${currency}`,
    );
  }
  return credential;
}

function buildPaymentSource(request, credential) {
  const { applicationExpirationDate: expiryDate, paymentData } = credential;
  return {
    apple_pay: {
      id: getTokenId(request.applePayToken),
      decrypted_token: {
        transaction_amount: formatAmount(request),
        tokenized_card: {
          number: credential.applicationPrimaryAccountNumber,
          expiry: `20${expiryDate.slice(0, 2)}-${expiryDate.slice(2, 4)}`,
        },
        device_manufacturer_id: credential.deviceManufacturerIdentifier,
        payment_data_type: '3DSECURE',
        payment_data: {
          cryptogram: paymentData.onlinePaymentCryptogram,
          eci_indicator: paymentData.eciIndicator,
        },
      },
    },
  };
}

/** `merchant` is `{ merchantIdentifier, privateKeys, rootCertificate }`. */
export function createApplePayProvider(paypalClient, { logger, ...merchant }) {
  return {
    ...createOrderOperations(paypalClient),
    clientOptions: { merchantIdentifier: merchant.merchantIdentifier },
    getTokenId,
    async createPayment(request) {
      const { attemptId, amountPence, currency } = request;
      const credential = await readCredential(merchant, request).catch((error) => {
        // A parser's message can quote decrypted data.
        const reason = error instanceof InvalidTokenError ? error.message : 'token is malformed';
        logger.warn({ attemptId, reason }, 'Apple Pay token refused');
      });
      if (!credential) return { status: 'declined', declineReason: 'invalid_token', amountPence, currency };
      return createOrderPayment(paypalClient, request, buildPaymentSource(request, credential));
    },
  };
}
