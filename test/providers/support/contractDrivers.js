/**
 * A driver performs the customer's and the service's part of a payment, so that one suite fits every provider:
 * `{ provider, submitCard, createWalletToken, decidePayment, buildWebhook, listCharges }`, and `mock` for an adapter.
 */
import { buildWebhook } from '../../fakes/webhooks.js';
import { TEST_CARDS } from '../../support/factories.js';
import {
  buildApplePayRequest,
  listOrderCharges,
  submitCardForm,
  submitDecision,
} from '../../support/payments.js';
import { AUTHENTICATION_BY_DECISION } from '../mocks/paypal/responses.js';
import { buildPaymentRequest, startCardSetup } from './setUpAdapters.js';

export function createFakeDriver(shop, method) {
  shop.paymentFake.setWebhooksEnabled(false);
  return {
    method,
    provider: shop.paymentFake.providers[method],
    async submitCard({ actionUrl }, cardNumber, decision) {
      await submitCardForm(actionUrl, { cardNumber });
      await submitDecision(actionUrl, decision);
    },
    createWalletToken: (request, cardNumber) => buildApplePayRequest(cardNumber).token,
    decidePayment: ({ actionUrl }, decision) => submitDecision(actionUrl, decision),
    buildWebhook: ({ providerRef }) => buildWebhook({ type: 'payment', providerRef }),
    listCharges: ({ orderNumber }) => listOrderCharges(shop, { number: orderNumber }),
  };
}

function createPayPalDriver({ paypal, applePay }, method) {
  return {
    mock: paypal,
    submitCard: ({ providerRef }, cardNumber, decision) =>
      paypal.submitCard(providerRef, cardNumber, {
        authentication_result: { three_d_secure: AUTHENTICATION_BY_DECISION[decision].three_d_secure },
      }),
    createWalletToken: (request, cardNumber) => applePay.createToken({ ...request, cardNumber }),
    decidePayment: ({ providerRef }, decision) =>
      paypal.completePayerAction(
        providerRef,
        method === 'card'
          ? { authenticationResult: AUTHENTICATION_BY_DECISION[decision] }
          : { isInstrumentDeclined: decision === 'reject' },
      ),
    buildWebhook: ({ providerRef }) =>
      paypal.buildWebhook('PAYMENT.CAPTURE.COMPLETED', paypal.findOrderCapture(providerRef)),
  };
}

function createIwocaPayDriver({ iwocaPay }) {
  return {
    mock: iwocaPay,
    decidePayment: ({ providerRef }, decision) =>
      iwocaPay.setOrderStatus(providerRef, decision === 'approve' ? 'SUCCESSFUL' : 'UNSUCCESSFUL'),
    buildWebhook: ({ providerRef }) => iwocaPay.buildWebhook(providerRef),
  };
}

export function createAdapterDriver(adapters, method) {
  const driver =
    method === 'payLater' ? createIwocaPayDriver(adapters) : createPayPalDriver(adapters, method);
  const listCharges = async ({ orderNumber }) => driver.mock.listCharges(orderNumber);
  return { ...driver, method, provider: adapters.payments[method], listCharges };
}

async function tokenizeCard(driver, cardNumber) {
  const setup = await startCardSetup(driver.provider);
  await driver.submitCard(setup, cardNumber, 'approve');
  return (await driver.provider.confirmCardSetup(setup)).card.processorRef;
}

/** Returns a request for `createPayment`. `cardNumber` applies to cards and Apple Pay. */
export async function prepareRequest(driver, cardNumber = TEST_CARDS.visa) {
  const request = buildPaymentRequest(driver.method);
  if (driver.method === 'card') request.cardToken = await tokenizeCard(driver, cardNumber);
  if (driver.method === 'applePay') request.applePayToken = driver.createWalletToken(request, cardNumber);
  return request;
}

function buildReference({ attemptId, returnUrl }, { providerRef }) {
  return { attemptId, providerRef, returnUrl };
}

/** Takes `request` to a final state as the server does. `decision` is made if the customer has to act. */
export async function completePayment(driver, request, decision = 'approve') {
  const { provider } = driver;
  const createdPayment = await provider.createPayment(request);
  if (createdPayment.status !== 'requiresAction') return createdPayment;
  await driver.decidePayment(createdPayment, decision);
  const reference = buildReference(request, createdPayment);
  const payment = await provider.getPayment(reference);
  return payment.status === 'approved' ? provider.capturePayment(reference) : payment;
}

/** Returns `{ request, payment, reference }` of a payment that awaits the customer. */
export async function startActionPayment(driver) {
  const request = await prepareRequest(driver, TEST_CARDS.challenge);
  const payment = await driver.provider.createPayment(request);
  return { request, payment, reference: buildReference(request, payment) };
}
