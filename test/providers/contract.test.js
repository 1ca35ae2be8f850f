import { randomUUID } from 'node:crypto';
import { ONLINE_PAYMENT_METHODS } from '../../domain/orders/paymentMethods.js';
import { TEST_CARDS } from '../support/factories.js';
import { setUpShop } from '../support/setUpShop.js';
import { buildProviders, inspectRejection } from './support/buildProviders.js';
import {
  completePayment,
  createAdapterDriver,
  createFakeDriver,
  prepareRequest,
  startActionPayment,
} from './support/contractDrivers.js';
import { setUpAdapters, startCardSetup } from './support/setUpAdapters.js';

const AMOUNT = { amountPence: 129_905, currency: 'GBP' };
const SINGLE_CHARGE = [{ amountPence: AMOUNT.amountPence, refundedPence: 0 }];
const ORDER_PATH_PATTERN = /order/;

const shop = setUpShop();
const adapters = setUpAdapters();
let driver;
let provider;

function definePaymentTests() {
  test('charges the exact amount once', async () => {
    const request = await prepareRequest(driver);
    const payment = await completePayment(driver, request);
    expect(payment).toMatchObject({ status: 'succeeded', providerRef: expect.any(String), ...AMOUNT });
    expect(await provider.getPayment(payment)).toEqual(payment);
    expect(await provider.capturePayment({ ...request, ...payment })).toEqual(payment);
    expect(await driver.listCharges(request)).toEqual(SINGLE_CHARGE);
  });

  test('charges once when the request is replayed', async () => {
    const request = await prepareRequest(driver);
    await provider.createPayment(request);
    expect(await completePayment(driver, request)).toMatchObject({ status: 'succeeded' });
    expect(await driver.listCharges(request)).toEqual(SINGLE_CHARGE);
  });

  test('returns a decline as a value', async () => {
    const request = await prepareRequest(driver, TEST_CARDS.declined);
    const declineReason = driver.method === 'payLater' ? 'application_declined' : 'declined';
    expect(await completePayment(driver, request, 'reject')).toMatchObject({
      status: 'declined',
      declineReason,
    });
    expect(await driver.listCharges(request)).toEqual([]);
  });

  test('reports the payment when it is too late to cancel', async () => {
    const request = await prepareRequest(driver);
    const payment = await completePayment(driver, request);
    expect(await provider.cancelPayment({ ...request, ...payment })).toEqual(payment);
  });

  test('accepts a signed webhook, and no altered, unsigned or empty one', async () => {
    const { providerRef } = await completePayment(driver, await prepareRequest(driver));
    const { headers, rawBody } = driver.buildWebhook({ providerRef });
    const alteredBody = Buffer.from(rawBody.toString().replace(providerRef, 'ANOTHER'));
    expect(await provider.verifyWebhook({ headers, rawBody })).toMatchObject({
      type: 'payment',
      providerRef,
    });
    expect(await provider.verifyWebhook({ headers, rawBody: alteredBody })).toBeNull();
    expect(await provider.verifyWebhook({ headers: {}, rawBody })).toBeNull();
    expect(await provider.verifyWebhook({ headers, rawBody: Buffer.alloc(0) })).toBeNull();
  });
}

function defineActionTests() {
  test('charges nothing while the customer has not acted, and can then be cancelled', async () => {
    const { request, payment, reference } = await startActionPayment(driver);
    expect(payment).toMatchObject({
      status: 'requiresAction',
      actionUrl: expect.stringMatching(/^http/),
      ...AMOUNT,
    });
    expect(await provider.getPayment(reference)).toMatchObject({ status: 'requiresAction' });
    expect(await provider.capturePayment(reference)).toMatchObject({ status: 'requiresAction' });
    expect(await provider.cancelPayment(reference)).toMatchObject({ status: 'cancelled' });
    expect(await driver.listCharges(request)).toEqual([]);
  });
}

function defineRefundTests() {
  test('refunds once per refundId, and never more than the charge', async () => {
    const request = await prepareRequest(driver);
    const { providerRef } = await completePayment(driver, request);
    const refundRequest = { refundId: randomUUID(), providerRef, amountPence: 100_001, currency: 'GBP' };
    const refund = await provider.refundPayment(refundRequest);
    expect(refund).toEqual({ status: 'succeeded', providerRefundRef: expect.any(String) });
    expect(await provider.refundPayment(refundRequest)).toEqual(refund);
    expect(await provider.refundPayment({ ...refundRequest, ...refund })).toEqual(refund);
    expect((await provider.refundPayment({ ...refundRequest, refundId: randomUUID() })).status).toBe(
      'failed',
    );
    expect(await driver.listCharges(request)).toEqual([{ amountPence: 129_905, refundedPence: 100_001 }]);
  });
}

function defineCardTests() {
  test('tokenises a card once it has been entered, and keeps the customer reference', async () => {
    const setup = await startCardSetup(provider);
    expect(await provider.confirmCardSetup(setup)).toEqual({ status: 'requiresAction' });
    await driver.submitCard(setup, TEST_CARDS.visa, 'approve');
    const result = await provider.confirmCardSetup(setup);
    const card = {
      processorRef: expect.any(String),
      brand: 'visa',
      last4: '4242',
      expMonth: 12,
      expYear: 2039,
    };
    expect(result).toEqual({ status: 'succeeded', card });
    expect(await provider.confirmCardSetup(setup)).toEqual(result);
    expect((await startCardSetup(provider, setup.customerRef)).customerRef).toBe(setup.customerRef);
  });

  test('neither saves nor charges a card after a failed challenge', async () => {
    const expectedDecline = { status: 'declined', declineReason: 'authentication_failed' };
    const setup = await startCardSetup(provider);
    await driver.submitCard(setup, TEST_CARDS.challenge, 'reject');
    expect(await provider.confirmCardSetup(setup)).toEqual(expectedDecline);

    const request = await prepareRequest(driver, TEST_CARDS.challenge);
    expect(await completePayment(driver, request, 'reject')).toMatchObject(expectedDecline);
    expect(await driver.listCharges(request)).toEqual([]);
  });

  test.each([
    ['challenge', { status: 'succeeded' }],
    ['insufficientFunds', { status: 'declined', declineReason: 'insufficient_funds' }],
  ])('the %s card gives %j', async (cardName, expectedPayment) => {
    const request = await prepareRequest(driver, TEST_CARDS[cardName]);
    expect(await completePayment(driver, request)).toMatchObject(expectedPayment);
  });

  test('declines a deleted token, and can delete it again', async () => {
    const request = await prepareRequest(driver);
    await provider.deleteCardToken({ processorRef: request.cardToken });
    await provider.deleteCardToken({ processorRef: request.cardToken });
    expect(await provider.createPayment(request)).toMatchObject({
      status: 'declined',
      declineReason: 'card_unusable',
    });
  });
}

function defineTransportTests() {
  test.each([
    ['401', { response: [401, { error: 'invalid_token' }] }, /HTTP 401/],
    ['429', { response: [429, { name: 'RATE_LIMIT_REACHED' }] }, /HTTP 429/],
    ['500', { response: [500, { name: 'INTERNAL_SERVER_ERROR' }], isProcessed: true }, /HTTP 500/],
    ["a gateway's 503 page", { response: [503, '<h1>Unavailable</h1>'] }, /HTTP 503/],
    ['a timeout', { isStalled: true, isProcessed: true }, /TimeoutError/],
  ])('%s is an unknown outcome, and a replay charges once', async (description, fault, expectedError) => {
    const request = await prepareRequest(driver);
    const otherRequest = await prepareRequest(driver);
    const reference = { ...otherRequest, ...(await provider.createPayment(otherRequest)) };
    const { payments } = await buildProviders({
      ...adapters.environment,
      ...(fault.isStalled && { PROVIDER_REQUEST_TIMEOUT_MS: '300' }),
    });
    const { createPayment, getPayment, capturePayment, cancelPayment } = payments[driver.method];

    driver.mock.addFault({ pathPattern: ORDER_PATH_PATTERN, ...fault });
    const calls = [
      createPayment(request),
      getPayment(reference),
      capturePayment(reference),
      cancelPayment(reference),
    ];
    for (const errorText of await Promise.all(calls.map(inspectRejection))) {
      expect(errorText).toMatch(expectedError);
      expect(errorText).not.toMatch(new RegExp(`secret-|${TEST_CARDS.visa}`));
    }

    driver.mock.clearFaults();
    expect(await completePayment(driver, request)).toMatchObject({ status: 'succeeded' });
    expect(await driver.listCharges(request)).toEqual(SINGLE_CHARGE);
  });
}

describe.each(['fake', 'adapter'])('the %s', (implementation) => {
  describe.each(ONLINE_PAYMENT_METHODS)('for %s', (method) => {
    beforeEach(() => {
      driver =
        implementation === 'fake' ? createFakeDriver(shop, method) : createAdapterDriver(adapters, method);
      provider = driver.provider;
    });
    definePaymentTests();
    if (method !== 'applePay') defineActionTests();
    if (method !== 'payLater') defineRefundTests();
    if (method === 'card') defineCardTests();
    // The fake is called in process, so it has no transport that could fail.
    if (implementation === 'adapter') defineTransportTests();
  });
});
