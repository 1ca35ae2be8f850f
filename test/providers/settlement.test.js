/** The server's settlement and jobs on the real adapters, in process so that a test controls the clock. */
import { listReviews, setUpPaymentShop } from '../api/payments/support.js';
import { TEST_CARDS } from '../support/factories.js';
import { runPaymentJobsAfter } from '../support/payments.js';
import { buildErrorResponse } from './mocks/paypal/responses.js';
import { buildProviders } from './support/buildProviders.js';
import { createAdapterPurchase } from './support/createAdapterPurchase.js';
import { setUpAdapters } from './support/setUpAdapters.js';

const CREATE_PATTERN = /^POST .*orders?\/?$/;

const shop = setUpPaymentShop({ PUBLIC_URL: 'https://shop.test' });
const mocks = setUpAdapters();
let purchase, cardRequest;

async function configureProviders(environment) {
  const { payments } = await buildProviders({ ...mocks.environment, ...environment });
  shop.context.providers.payments = payments;
}

function expectUnavailable({ status, body }) {
  expect({ status, ...body.error }).toMatchObject({
    status: 402,
    details: { reason: 'provider_unavailable' },
    message: expect.stringContaining("haven't been charged"),
  });
}

beforeEach(async () => {
  await configureProviders();
  purchase = await createAdapterPurchase(shop, mocks);
  cardRequest = { cardId: (await purchase.saveCard(TEST_CARDS.visa)).id };
});

describe('a request that the provider has certainly not charged', () => {
  test('because of a wrong secret frees the order, and is not sent once the secret is corrected', async () => {
    await configureProviders({ PAYPAL_CLIENT_SECRET: 'wrong' });
    expectUnavailable(await purchase.payOrder(cardRequest));

    await configureProviders();
    await runPaymentJobsAfter(shop, { minutes: 1 });
    expect(purchase.listCharges()).toEqual([]);
    await purchase.payOrder(cardRequest).expect(200);
  });

  test("because of the retailer's account does not blame the customer's card", async () => {
    const response = buildErrorResponse(422, 'NOT_ENABLED_FOR_CARD_PROCESSING');
    mocks.paypal.addFault({ pathPattern: CREATE_PATTERN, response });
    expectUnavailable(await purchase.payOrder(cardRequest));
  });

  test.each([
    ['paypal', 'paypal'],
    ['payLater', 'iwocaPay'],
  ])('because the %s page never reached the customer lets a card pay', async (method, mockName) => {
    mocks[mockName].addFault({ pathPattern: CREATE_PATTERN, response: [504], isProcessed: true, count: 1 });
    expectUnavailable(await purchase.payOrder({ method }));
    await purchase.payOrder(cardRequest).expect(200);
    expect(purchase.listCharges()).toHaveLength(1);
  });
});

test.each([
  ['401', [401, { error: 'invalid_token' }]],
  ['403', buildErrorResponse(403, 'PERMISSION_DENIED')],
])('a %s to the replay of a lost charge does not free the order', async (description, response) => {
  mocks.paypal.addFault({ pathPattern: CREATE_PATTERN, response: [504], isProcessed: true, count: 1 });
  mocks.paypal.addFault({ pathPattern: CREATE_PATTERN, response });
  await purchase.payOrder(cardRequest).expect(202);
  await purchase.confirmPayment().expect(202);
  await purchase.confirmPayment().expect(202);

  mocks.paypal.clearFaults();
  await purchase.payOrder(cardRequest).expect(409);
  await purchase.confirmPayment().expect(200);
  expect(purchase.listCharges()).toHaveLength(1);
});

test('a PayPal page that is approved after it was abandoned is never captured', async () => {
  await purchase.payOrder({ method: 'paypal' }).expect(202);
  const providerRef = await purchase.getProviderRef();
  await purchase.cancelPayment().expect(200, { status: 'cancelled' });
  await purchase.payOrder(cardRequest).expect(200);

  mocks.paypal.completePayerAction(providerRef);
  await purchase.sendPayPalEvent('CHECKOUT.ORDER.APPROVED', mocks.paypal.getOrder(providerRef)).expect(200);
  await runPaymentJobsAfter(shop, { minutes: 1 });
  expect(purchase.listCharges()).toHaveLength(1);
});

test('a capture that is denied after it paid the order reaches the review queue', async () => {
  await purchase.payOrder(cardRequest).expect(200);
  const providerRef = await purchase.getProviderRef();
  const capture = mocks.paypal.findOrderCapture(providerRef);
  await purchase.sendPayPalEvent('PAYMENT.CAPTURE.COMPLETED', capture).expect(200);
  expect(await listReviews(shop, purchase.order)).toEqual([]);

  mocks.paypal.updateCapture(providerRef, { status: 'DECLINED' });
  await purchase.sendPayPalEvent('PAYMENT.CAPTURE.DENIED', capture).expect(200);
  expect(await listReviews(shop, purchase.order)).toMatchObject([{ kind: 'reversal', status: 'open' }]);
});

test("a refund from PayPal's dashboard is told from the shop's own, whose response was lost", async () => {
  await purchase.payOrder(cardRequest).expect(200);
  const dashboardRefund = mocks.paypal.refundInDashboard(await purchase.getProviderRef(), '200.00');
  await purchase.sendPayPalEvent('PAYMENT.CAPTURE.REFUNDED', dashboardRefund).expect(200);

  mocks.paypal.addFault({ pathPattern: /refund$/, response: [504], isProcessed: true });
  await purchase.cancelOrder().expect(200);
  await shop.drainJobs();
  await purchase.sendPayPalEvent('PAYMENT.CAPTURE.REFUNDED', mocks.paypal.getLatestRefund()).expect(200);

  expect((await purchase.getOrder()).refunds).toMatchObject([
    { amountPence: 20_000, status: 'succeeded' },
    { amountPence: 100_000, status: 'succeeded' },
  ]);
  expect(purchase.listCharges()).toEqual([{ amountPence: 120_000, refundedPence: 120_000 }]);
  expect(await listReviews(shop, purchase.order)).toMatchObject([{ kind: 'externalRefund' }]);
});
