import { randomUUID } from 'node:crypto';
import { TEST_CARDS } from '../support/factories.js';
import { buildAuthenticationResult, buildErrorResponse } from './mocks/paypal/responses.js';
import { createAdapterDriver, prepareRequest, startActionPayment } from './support/contractDrivers.js';
import { setUpAdapters, startCardSetup } from './support/setUpAdapters.js';

const CREATE_PATTERN = /^POST .*orders$/;
const CAPTURE_PATTERN = /capture$/;

const adapters = setUpAdapters();
let driver, provider, paypal;

beforeEach(() => {
  driver = createAdapterDriver(adapters, 'card');
  ({ provider, mock: paypal } = driver);
});

test('a saved card is charged as a customer-initiated payment that names its attempt', async () => {
  const request = await prepareRequest(driver);
  await provider.createPayment(request);
  const [{ headers, body }] = paypal.listRequests(CREATE_PATTERN);
  expect(headers['paypal-request-id']).toBe(`${request.attemptId}-create`);
  expect(body).toMatchObject({
    intent: 'CAPTURE',
    purchase_units: [{ amount: { currency_code: 'GBP', value: '1299.05' }, custom_id: request.attemptId }],
    payment_source: {
      card: {
        vault_id: request.cardToken,
        stored_credential: { payment_initiator: 'CUSTOMER', payment_type: 'ONE_TIME' },
        experience_context: { return_url: request.returnUrl, cancel_url: request.returnUrl },
      },
    },
  });
});

describe.each(['CREATED', 'APPROVED'])('3-D Secure on an order with the status %s', (orderStatus) => {
  test.each([
    ['POSSIBLE', 'Y', 'Y', 'approved'],
    ['POSSIBLE', 'Y', 'A', 'approved'],
    ['NO', 'N', undefined, 'approved'],
    ['NO', 'U', undefined, 'approved'],
    ['NO', 'B', undefined, 'approved'],
    ['NO', 'Y', 'N', 'declined'],
    ['NO', 'N', 'R', 'declined'],
    ['NO', 'Y', 'U', 'declined'],
    ['NO', 'Y', undefined, 'declined'],
    ['UNKNOWN', 'U', undefined, 'declined'],
  ])(
    'liability %s, enrolment %s, authentication %s is %s',
    async (liability, enrollment, authentication, expectedStatus) => {
      const { reference } = await startActionPayment(driver);
      const authenticationResult = buildAuthenticationResult(liability, enrollment, authentication);
      paypal.completePayerAction(reference.providerRef, { authenticationResult });
      paypal.getOrder(reference.providerRef).status = orderStatus;
      expect((await provider.getPayment(reference)).status).toBe(expectedStatus);
    },
  );
});

test.each(['CREATED', 'PAYER_ACTION_REQUIRED'])(
  'an open challenge on a %s order is not a decline',
  async (status) => {
    const { payment, reference } = await startActionPayment(driver);
    const card = { authentication_result: buildAuthenticationResult('UNKNOWN', 'Y', 'C') };
    Object.assign(paypal.getOrder(reference.providerRef), { status, payment_source: { card } });
    expect(await provider.getPayment(reference)).toEqual(payment);
  },
);

test.each([
  ['DECLINED', '5400', { status: 'declined', declineReason: 'expired_card' }],
  ['DECLINED', '00N7', { status: 'declined', declineReason: 'incorrect_security_code' }],
  ['DECLINED', '5650', { status: 'declined', declineReason: 'authentication_required' }],
  ...['5140', '5180', '9500', '9520'].map((code) => ['DECLINED', code, { declineReason: 'card_unusable' }]),
  ['FAILED', undefined, { status: 'declined', declineReason: 'declined' }],
  ['PENDING', '0000', { status: 'processing' }],
  ['REFUNDED', '0000', { status: 'succeeded' }],
])(
  'a completed order whose capture is %s with code %s gives %j',
  async (status, responseCode, expectedPayment) => {
    const payment = await provider.createPayment(await prepareRequest(driver));
    const [capture] = paypal.getOrder(payment.providerRef).purchase_units[0].payments.captures;
    Object.assign(capture, { status, processor_response: { response_code: responseCode } });
    expect(await provider.getPayment(payment)).toMatchObject(expectedPayment);
  },
);

test('the reported amount is the captured one, not the requested one', async () => {
  const payment = await provider.createPayment(await prepareRequest(driver));
  const [capture] = paypal.getOrder(payment.providerRef).purchase_units[0].payments.captures;
  capture.amount = { currency_code: 'EUR', value: '19.9' };
  expect(await provider.getPayment(payment)).toMatchObject({ amountPence: 1990, currency: 'EUR' });
});

test.each([
  [422, 'NOT_ENABLED_FOR_CARD_PROCESSING'],
  [422, 'PAYEE_ACCOUNT_RESTRICTED'],
  [422, 'TRANSACTION_RECEIVING_LIMIT_EXCEEDED'],
  [422, 'DECIMAL_PRECISION'],
  [400, 'INVALID_PARAMETER_VALUE'],
  [403, 'PERMISSION_DENIED'],
])("%i %s is a fault of the retailer's account or request, not of the card", async (status, issue) => {
  const { request, payment, reference } = await startActionPayment(driver);
  driver.decidePayment(payment, 'approve');
  paypal.addFault({ pathPattern: /^POST .*orders/, response: buildErrorResponse(status, issue) });
  await expect(provider.createPayment(request)).rejects.toMatchObject({ isUnprocessed: true, issue });
  expect((await provider.capturePayment(reference)).declineReason).toBe('provider_unavailable');
});

test.each([
  [422, 'CARD_EXPIRED', 'expired_card'],
  [422, 'TRANSACTION_REFUSED', 'declined'],
  [422, 'PAYEE_BLOCKED_TRANSACTION', 'declined'],
  [422, 'TOKEN_EXPIRED', 'card_unusable'],
  [422, 'CARD_CLOSED', 'card_unusable'],
])('%i %s is a decline, and is logged', async (status, issue, declineReason) => {
  paypal.addFault({ pathPattern: CREATE_PATTERN, response: buildErrorResponse(status, issue) });
  const payment = await provider.createPayment(await prepareRequest(driver));
  expect(payment).toMatchObject({ status: 'declined', declineReason });
  expect(adapters.warnings).toEqual([expect.stringContaining(issue)]);
});

test.each([
  ['DUPLICATE_INVOICE_ID', buildErrorResponse(422, 'DUPLICATE_INVOICE_ID')],
  ['a capture that the order does not show yet', buildErrorResponse(422, 'ORDER_ALREADY_CAPTURED')],
  ['409', buildErrorResponse(409, 'PREVIOUS_REQUEST_IN_PROGRESS')],
  ['202', [202, { id: 'ACCEPTED' }]],
  ["a proxy's 403 page", [403, '<h1>Forbidden</h1>']],
])('%s is an unknown outcome, not a decline', async (description, response) => {
  const { request, payment, reference } = await startActionPayment(driver);
  driver.decidePayment(payment, 'approve');
  paypal.addFault({ pathPattern: /^POST .*orders/, response });
  await expect(provider.createPayment(request)).rejects.toThrow(`HTTP ${response[0]}`);
  await expect(provider.capturePayment(reference)).rejects.toThrow(`HTTP ${response[0]}`);
});

test('a capture that asks for a challenge returns its link', async () => {
  const { payment, reference } = await startActionPayment(driver);
  driver.decidePayment(payment, 'approve');
  const links = [{ rel: 'payer-action', href: 'https://paypal.test/challenge' }];
  const response = buildErrorResponse(422, 'PAYER_ACTION_REQUIRED', { links });
  paypal.addFault({ pathPattern: CAPTURE_PATTERN, response });
  expect(await provider.capturePayment(reference)).toMatchObject({
    status: 'requiresAction',
    actionUrl: `${links[0].href}?redirect_uri=${encodeURIComponent(reference.returnUrl)}`,
  });
});

test.each([
  ['PENDING', 'processing'],
  ['FAILED', 'failed'],
  ['CANCELLED', 'failed'],
])('a %s refund is %s', async (status, expectedStatus) => {
  const payment = await provider.createPayment(await prepareRequest(driver));
  paypal.addFault({ pathPattern: /refund$/, response: [201, { id: 'REFUND', status }] });
  const refund = await provider.refundPayment({ ...payment, refundId: randomUUID() });
  expect(refund).toEqual({ status: expectedStatus, providerRefundRef: 'REFUND' });
});

test('a refund whose response is lost is sent once', async () => {
  const request = await prepareRequest(driver);
  const refundRequest = {
    ...(await provider.createPayment(request)),
    refundId: randomUUID(),
    amountPence: 500,
  };
  paypal.addFault({ pathPattern: /refund$/, response: [504], isProcessed: true, count: 1 });
  await expect(provider.refundPayment(refundRequest)).rejects.toThrow('HTTP 504');
  expect((await provider.refundPayment(refundRequest)).status).toBe('succeeded');
  expect(await driver.listCharges(request)).toMatchObject([{ refundedPence: 500 }]);
});

test.each([
  [{ authentication_result: buildAuthenticationResult(undefined, 'Y', 'U') }, 'authentication_failed'],
  [
    { verification_status: 'FAILED', verification: { processor_response: { cvv_code: 'N' } } },
    'incorrect_security_code',
  ],
])('a card with %j is not tokenised', async (cardFields, declineReason) => {
  const setup = await startCardSetup(provider);
  paypal.submitCard(setup.providerRef, TEST_CARDS.visa, cardFields);
  expect(await provider.confirmCardSetup(setup)).toEqual({ status: 'declined', declineReason });
  expect(paypal.listRequests(/payment-tokens/)).toEqual([]);
});
