import { jest } from '@jest/globals';
import { TEST_CARDS } from '../support/factories.js';
import { listSchemaViolations } from './mocks/paypal/openApi.js';
import { buildErrorResponse } from './mocks/paypal/responses.js';
import { inspectRejection } from './support/buildProviders.js';
import { completePayment, createAdapterDriver } from './support/contractDrivers.js';
import { buildPaymentRequest, setUpAdapters } from './support/setUpAdapters.js';

const TOKEN_PATTERN = /oauth2/;

const adapters = setUpAdapters();
const createPayment = () => adapters.payments.paypal.createPayment(buildPaymentRequest('paypal'));
const countTokenRequests = () => adapters.paypal.listRequests(TOKEN_PATTERN).length;
const verifyEvent = (eventType, resource) =>
  adapters.payments.paypal.verifyWebhook(adapters.paypal.buildWebhook(eventType, resource));

afterEach(() => jest.restoreAllMocks());

describe('the access token', () => {
  test('is shared by concurrent and later requests until it expires', async () => {
    await Promise.all([createPayment(), createPayment(), createPayment()]);
    await createPayment();
    expect(countTokenRequests()).toBe(1);

    const expiryTimeMs = Date.now() + 9 * 3_600_000;
    jest.spyOn(Date, 'now').mockReturnValue(expiryTimeMs);
    await createPayment();
    expect(countTokenRequests()).toBe(2);
  });

  test('is refreshed once after a 401', async () => {
    await createPayment();
    adapters.paypal.revokeAccessTokens();
    const payments = await Promise.all([createPayment(), createPayment()]);
    expect(payments.map(({ status }) => status)).toEqual(['requiresAction', 'requiresAction']);
    expect(countTokenRequests()).toBe(2);
  });

  test('is refreshed once after a 403 NOT_AUTHORIZED', async () => {
    await createPayment();
    adapters.paypal.addFault({
      pathPattern: /orders$/,
      response: buildErrorResponse(403, 'PERMISSION_DENIED'),
      count: 1,
    });
    expect((await createPayment()).status).toBe('requiresAction');
    expect(countTokenRequests()).toBe(2);
  });

  test('is requested again after a failure, which is not a decline', async () => {
    adapters.paypal.addFault({
      pathPattern: TOKEN_PATTERN,
      response: buildErrorResponse(400, 'INVALID'),
      count: 1,
    });
    await expect(createPayment()).rejects.toThrow('PAYPAL_CLIENT_SECRET');
    expect((await createPayment()).status).toBe('requiresAction');
  });
});

test('an error holds neither the values that PayPal repeats nor a card token', async () => {
  const details = [
    { issue: 'INVALID_PARAMETER_VALUE', value: TEST_CARDS.visa, description: TEST_CARDS.visa },
  ];
  adapters.paypal.addFault({
    pathPattern: /vault/,
    response: buildErrorResponse(400, undefined, { details }),
  });
  const errorText = await inspectRejection(
    adapters.payments.card.deleteCardToken({ processorRef: 'secret-token' }),
  );
  expect(errorText).toContain('INVALID_PARAMETER_VALUE');
  expect(errorText + adapters.warnings).not.toMatch(new RegExp(`secret-|${TEST_CARDS.visa}`));
});

describe('webhooks', () => {
  test('an approval, a capture and a reversal name the order and the attempt', async () => {
    const request = buildPaymentRequest('paypal');
    const { providerRef } = await completePayment(createAdapterDriver(adapters, 'paypal'), request);
    const capture = adapters.paypal.findOrderCapture(providerRef);
    const expectedEvent = { type: 'payment', providerRef, attemptId: request.attemptId };
    expect(await verifyEvent('CHECKOUT.ORDER.APPROVED', adapters.paypal.getOrder(providerRef))).toEqual(
      expectedEvent,
    );
    expect(await verifyEvent('PAYMENT.CAPTURE.DENIED', capture)).toEqual(expectedEvent);

    const reversal = adapters.paypal.reverseCapture(providerRef, '299.05');
    expect(await verifyEvent('PAYMENT.CAPTURE.REVERSED', reversal)).toEqual({
      ...expectedEvent,
      type: 'reversal',
      reversalRef: reversal.id,
      amountPence: 29_905,
      reportedAt: reversal.create_time,
    });
  });

  test.each([
    ['RESOLVED_BUYER_FAVOUR', { status: 'lost', amountPence: 20_000 }],
    ['RESOLVED_SELLER_FAVOUR', { status: 'won' }],
    ['RESOLVED_WITH_PAYOUT', { status: 'won' }],
    ['CANCELED_BY_BUYER', { status: 'won' }],
    ['NONE', { status: 'open', amountPence: 129_905 }],
  ])('a dispute that ends as %s gives %j', async (outcomeCode, expectedFields) => {
    const { providerRef } = await completePayment(
      createAdapterDriver(adapters, 'paypal'),
      buildPaymentRequest('paypal'),
    );
    adapters.paypal.openDispute(providerRef);
    const dispute = adapters.paypal.resolveDispute(providerRef, outcomeCode, '200.00');
    expect(await verifyEvent('CUSTOMER.DISPUTE.RESOLVED', dispute)).toMatchObject({
      type: 'dispute',
      providerRef,
      dueAt: undefined,
      ...expectedFields,
    });
  });

  test("a dispute about another integration's payment is ignored", async () => {
    const dispute = { disputed_transactions: [{ seller_transaction_id: 'UNKNOWN' }] };
    expect(await verifyEvent('CUSTOMER.DISPUTE.CREATED', dispute)).toEqual({ type: 'ignored' });
  });

  test.each([
    ['VAULT.PAYMENT-TOKEN.DELETED', { type: 'cardTokenDeleted', processorRef: 'RESOURCE' }],
    ['PAYMENT.CAPTURE.COMPLETED', { type: 'ignored' }],
    ['CATALOG.PRODUCT.CREATED', { type: 'ignored' }],
  ])('%s without an order gives %j', async (eventType, expectedEvent) => {
    expect(await verifyEvent(eventType, { id: 'RESOURCE' })).toEqual(expectedEvent);
  });

  test('a body that would add a field to the verification request is refused without a call', async () => {
    const { headers, rawBody } = adapters.paypal.buildWebhook('CHECKOUT.ORDER.APPROVED', { id: 'ORDER' });
    const webhook = { headers, rawBody: Buffer.from(`${rawBody},"webhook_id":"ANOTHER"`) };
    expect(await adapters.payments.paypal.verifyWebhook(webhook)).toBeNull();
    expect(adapters.paypal.listRequests(/verify/)).toEqual([]);
  });

  test('an outage of the verification call is an error, not an invalid signature', async () => {
    adapters.paypal.addFault({ pathPattern: /verify/, response: [503] });
    await expect(verifyEvent('CHECKOUT.ORDER.APPROVED', { id: 'ORDER' })).rejects.toThrow('HTTP 503');
  });
});

const testWithSchemas = process.env.PAYPAL_OPENAPI_DIRECTORY ? test : test.skip;

testWithSchemas('the OpenAPI check detects a wrong value, a misspelt field and a wrong response', () => {
  const purchaseUnit = { amount: { currency_code: 'GBP', value: 12 }, invoiceId: 'HH-1' };
  const body = { intent: 'CAPTURE', purchase_units: [purchaseUnit] };
  const request = { method: 'POST', routePath: '/v2/checkout/orders', params: {}, headers: {}, body };
  expect(listSchemaViolations(request, [201, { status: 'PAID' }])).toEqual([
    expect.stringContaining('amount/value must be string'),
    expect.stringContaining('invoiceId is not a known field'),
    expect.stringContaining('response 201/status must be equal to one of the allowed values'),
  ]);
});
