/** What the server sends to PayPal, and shows of its responses. */
import { listCards, listReviews, setUpPaymentShop } from '../api/payments/support.js';
import { createOrder, TEST_CARDS } from '../support/factories.js';
import { LIFECYCLE_CARDS, runPaymentJobsAfter } from '../support/payments.js';
import { createStaffClient } from '../support/staffClient.js';
import { AUTHENTICATION_BY_DECISION, buildErrorResponse } from './mocks/paypal/responses.js';
import { createAdapterPurchase } from './support/createAdapterPurchase.js';
import { setUpAdapters } from './support/setUpAdapters.js';

const shop = setUpPaymentShop();
const mocks = setUpAdapters();

beforeEach(() => void (shop.context.providers.payments = mocks.payments));

const listOrderRequests = () => mocks.paypal.listRequests(/^POST .*orders$/).map(({ body }) => body);

async function createCardPurchase(cardNumber = TEST_CARDS.visa) {
  const purchase = await createAdapterPurchase(shop, mocks);
  return { ...purchase, cardRequest: { cardId: (await purchase.saveCard(cardNumber)).id } };
}

async function readReviewPage({ order }) {
  const [{ id }] = await listReviews(shop, order);
  return (await (await createStaffClient(shop)).get(`/staff/payment-reviews/${id}`)).text;
}

test('the wallet is given the delivery address, or the depot, and cannot change it', async () => {
  const [depot] = (await shop.guest.get('/depots')).body.items;
  for (const checkoutFields of [{}, { fulfilment: 'collect', depotId: depot.id }]) {
    await (
      await createAdapterPurchase(shop, mocks, checkoutFields)
    )
      .payOrder({ method: 'paypal' })
      .expect(202);
  }
  const buildExpectedRequest = (type, name, postcode) => ({
    payment_source: { paypal: { experience_context: { shipping_preference: 'SET_PROVIDED_ADDRESS' } } },
    purchase_units: [{ shipping: { type, name: { full_name: name }, address: { postal_code: postcode } } }],
  });
  expect(listOrderRequests()).toMatchObject([
    buildExpectedRequest('SHIPPING', 'Test Chef', 'LS1 4AP'),
    buildExpectedRequest('PICKUP_IN_STORE', `S2S ${depot.name}`, depot.postcode),
  ]);
});

test("a card's usage is FIRST until it has paid, and a soft decline is followed by SCA_ALWAYS", async () => {
  const { customer, order, cardRequest, ...purchase } = await createCardPurchase(LIFECYCLE_CARDS.softDecline);
  await purchase.payOrder(cardRequest).expect(402);
  const { actionUrl } = (await purchase.payOrder(cardRequest).expect(202)).body;
  expect(new URL(actionUrl).searchParams.get('redirect_uri')).toMatch(
    new RegExp(`^${shop.url}/payments/.*/return$`),
  );
  expect((await purchase.confirmPayment().expect(202)).body.actionUrl).toBe(actionUrl);
  const authenticationResult = AUTHENTICATION_BY_DECISION.approve;
  mocks.paypal.completePayerAction(await purchase.getProviderRef(), { authenticationResult });
  await purchase.confirmPayment().expect(200);

  const nextOrder = await createOrder(customer, [{ productId: order.lines[0].productId, qty: 1 }]);
  await customer.post(`/orders/${nextOrder.id}/pay`, cardRequest);
  const cards = listOrderRequests().map((body) => body.payment_source.card);
  expect(cards.map((card) => [card.stored_credential.usage, card.attributes.verification.method])).toEqual([
    ['FIRST', 'SCA_WHEN_REQUIRED'],
    ['FIRST', 'SCA_ALWAYS'],
    ['SUBSEQUENT', 'SCA_WHEN_REQUIRED'],
  ]);
});

test('a stolen card reaches PayPal once', async () => {
  const { payOrder, cardRequest } = await createCardPurchase(LIFECYCLE_CARDS.stolen);
  await payOrder(cardRequest).expect(402);
  await payOrder(cardRequest).expect(422);
  expect(listOrderRequests()).toHaveLength(1);
});

test("the account updater's digits and expiry are stored", async () => {
  const { customer, payOrder, cardRequest } = await createCardPurchase(LIFECYCLE_CARDS.renewed);
  expect((await payOrder(cardRequest)).body.order.latestPaymentAttempt.cardLast4).toBe('8210');
  expect(await listCards(customer)).toMatchObject([{ last4: '8210', expMonth: 6, expYear: 2043 }]);
});

test.each([
  ['RECEIVING_PREFERENCE_MANDATES_MANUAL_ACTION', 1, 'Accept or deny this payment'],
  ['PENDING_REVIEW', 0, 'PayPal is reviewing'],
])(
  'a capture pending as %s opens %i reviews at once, and its review explains it',
  async (reason, count, text) => {
    const purchase = await createCardPurchase();
    mocks.paypal.addFault({ pathPattern: /orders$/, response: [504], isProcessed: true, count: 1 });
    await purchase.payOrder(purchase.cardRequest).expect(202);
    const providerRef = mocks.paypal.getLatestOrder().id;
    mocks.paypal.updateCapture(providerRef, { status: 'PENDING', status_details: { reason } });
    await purchase.confirmPayment().expect(202);
    expect(await listReviews(shop, purchase.order)).toHaveLength(count);

    await runPaymentJobsAfter(shop, { hours: 3 });
    const page = await readReviewPage(purchase);
    expect(page).toContain(text);
    expect(page).toContain(mocks.paypal.findOrderCapture(providerRef).id);

    mocks.paypal.updateCapture(providerRef, { status: 'COMPLETED' });
    await purchase.confirmPayment().expect(200);
    expect(await listReviews(shop, purchase.order)).toMatchObject([{ outcome: 'paid' }]);
  },
);

test("a refund goes to the stored capture, and its review gives PayPal's reason for refusing it", async () => {
  const purchase = await createCardPurchase();
  await purchase.payOrder(purchase.cardRequest).expect(200);
  const response = buildErrorResponse(422, 'REFUND_FAILED_INSUFFICIENT_FUNDS');
  mocks.paypal.addFault({ pathPattern: /refund$/, response });
  await purchase.cancelOrder().expect(200);
  await shop.drainJobs();
  expect(await readReviewPage(purchase)).toMatch(/balance is too low.*REFUND_FAILED_INSUFFICIENT_FUNDS/);
  expect(mocks.paypal.listRequests(new RegExp(`^GET .*${await purchase.getProviderRef()}`))).toEqual([]);
});
