import { randomUUID } from 'node:crypto';
import { TEST_ADDRESS } from '../../support/factories.js';
import { buildProviders } from './buildProviders.js';
import { startPaymentMocks } from './startPaymentMocks.js';

/**
 * Returns the mocks of a Jest file, with `payments` and `warnings` of adapters that are new in each test.
 * A test fails if its PayPal traffic breaks the OpenAPI schemas.
 */
export function setUpAdapters() {
  const adapters = {};
  beforeAll(async () => void Object.assign(adapters, await startPaymentMocks()));
  beforeEach(async () => void Object.assign(adapters, await buildProviders(adapters.environment)));
  afterEach(() => {
    for (const mock of [adapters.paypal, adapters.iwocaPay]) {
      mock.clearFaults();
      mock.clearRequests();
    }
    expect(adapters.paypal.takeSchemaViolations()).toEqual([]);
  });
  afterAll(() => adapters.stop());
  return adapters;
}

export function buildPaymentRequest(method, fields) {
  const attemptId = randomUUID();
  return {
    attemptId,
    method,
    orderId: randomUUID(),
    orderNumber: `HH-${attemptId.slice(0, 8)}`,
    amountPence: 129_905,
    currency: 'GBP',
    returnUrl: `https://shop.test/payments/${attemptId}/return`,
    webhookUrl: `https://shop.test/webhooks/${method}`,
    destination: { deliveryAddress: { ...TEST_ADDRESS, line2: null }, depot: null },
    requestedAt: new Date(),
    ...fields,
  };
}

export async function startCardSetup(provider, customerRef) {
  const setupId = randomUUID();
  const returnUrl = `https://shop.test/cards/setup/${setupId}/return`;
  return {
    setupId,
    ...(await provider.createCardSetup({ setupId, submissionNumber: 1, customerRef, returnUrl })),
  };
}
