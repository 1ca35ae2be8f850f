import supertest from 'supertest';
import { removeAllCards } from '../../../server/payments/cards/removeCard.js';
import { runInTransaction } from '../../../server/platform/database/transaction.js';
import { listCustomerTokens } from '../../fakes/queries.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer, TEST_CARDS } from '../../support/factories.js';
import {
  addCard,
  buildApplePayRequest,
  createPurchase,
  submitCardForm,
  submitDecision,
} from '../../support/payments.js';
import {
  expectRefusal,
  expectUnpaid,
  listCards,
  loseProviderResponse,
  setUpPaymentShop,
  spyOnProvider,
} from './support.js';

const WEB_APP_ORIGIN = 'http://localhost:8081';

const shop = setUpPaymentShop({ WEB_APP_ORIGINS: WEB_APP_ORIGIN });

async function startSetup(customer, fields) {
  const setup = await readSuccessBody(customer.post('/cards/setup', { shouldSaveCard: true, ...fields }));
  return {
    ...setup,
    confirmSetup: (client = customer) => client.post(`/cards/setup/${setup.setupId}/confirm`),
  };
}

test('concurrent and repeated confirmations store one card, and do not restore it after removal', async () => {
  const customer = await createCustomer(shop);
  const { actionUrl, confirmSetup } = await startSetup(customer);
  expectRefusal(await confirmSetup(), 409, 'card_setup_incomplete');
  await submitCardForm(actionUrl, { cardNumber: '5555 5555 5555 4444', expiry: '03/39' });
  await confirmSetup(await createCustomer(shop)).expect(404);

  const [card, ...repeats] = await Promise.all(
    Array.from({ length: 5 }, () => readSuccessBody(confirmSetup())),
  );
  expect(card).toEqual({
    id: expect.any(String),
    processorRef: expect.any(String),
    brand: 'mastercard',
    last4: '4444',
    expMonth: 3,
    expYear: 2039,
    nickname: null,
    isDefault: true,
    isExpired: false,
    isUnusable: false,
    isSaved: true,
  });
  expect(repeats).toEqual(Array(4).fill(card));
  expect(await listCards(customer)).toEqual([card]);

  await customer.delete(`/cards/${card.id}`).expect(204);
  await confirmSetup().expect(404);
  expect(await listCards(customer)).toEqual([]);
});

test('a card whose challenge is incomplete or failed is not saved, and the order stays pending', async () => {
  const purchase = await createPurchase(shop, { shouldSaveCard: false });
  const { actionUrl, confirmSetup } = await startSetup(purchase.customer);
  await submitCardForm(actionUrl, { cardNumber: TEST_CARDS.challenge }).expect('Location', actionUrl);
  expectRefusal(await confirmSetup(), 409, 'card_setup_incomplete');
  await submitDecision(actionUrl, 'reject');
  expectRefusal(await confirmSetup(), 402, 'card_setup_declined');
  await submitDecision(actionUrl, 'approve');
  expectRefusal(await confirmSetup(), 402, 'card_setup_declined');
  expect(await listCards(purchase.customer)).toEqual([]);
  await expectUnpaid(purchase);
});

describe('a confirmation whose response was lost', () => {
  let customer, card, confirmSetup;
  beforeEach(async () => {
    customer = await createCustomer(shop);
    card = await addCard(customer);
    const setup = await startSetup(customer);
    confirmSetup = setup.confirmSetup;
    await submitCardForm(setup.actionUrl);
    loseProviderResponse(shop, 'card', 'confirmCardSetup');
    expectRefusal(await confirmSetup(), 503, 'provider_unavailable');
  });

  async function listTokensAfterExpiry() {
    shop.clock.advanceTime({ minutes: 61 });
    await shop.runJob('expire-card-setups');
    await shop.drainJobs();
    return listCustomerTokens(shop.paymentFake.database, card.processorRef);
  }

  test('can be repeated, and the card keeps its token', async () => {
    const { processorRef } = await readSuccessBody(confirmSetup());
    expect(await listTokensAfterExpiry()).toEqual([processorRef]);
  });

  test('does not bring back a card that was removed in the meantime', async () => {
    await customer.delete(`/cards/${card.id}`).expect(204);
    expect(await listTokensAfterExpiry()).toEqual([]);
    expect(await listCards(customer)).toEqual([]);
    await confirmSetup().expect(404);
  });

  test('leaves no token of a deleted account', async () => {
    await runInTransaction(shop.context.pool, (transaction) =>
      removeAllCards(shop.context, transaction, customer.user.id),
    );
    expect(await listTokensAfterExpiry()).toEqual([]);
  });
});

test("later set-ups send the provider's customer reference", async () => {
  const customer = await createCustomer(shop);
  const createCardSetup = spyOnProvider(shop, 'card', 'createCardSetup');
  await startSetup(customer);
  await startSetup(customer);
  const { customerRef } = await createCardSetup.mock.results[0].value;
  expect(createCardSetup.mock.calls.map(([request]) => request.customerRef)).toEqual([
    undefined,
    customerRef,
  ]);
});

test.each(['hobandhatch://payment-return', `${WEB_APP_ORIGIN}/payment-return?step=1`])(
  'the browser returns through the server to %s',
  async (returnUrl) => {
    const { setupId, actionUrl } = await startSetup(await createCustomer(shop), { returnUrl });
    const returnPath = `/cards/setup/${setupId}/return`;
    await submitCardForm(actionUrl).expect('Location', shop.url + returnPath);
    await shop.guest
      .get(returnPath)
      .expect('Location', returnUrl)
      .expect('Cross-Origin-Opener-Policy', 'unsafe-none');
  },
);

test('a returnUrl outside the allow-list is refused', async () => {
  const customer = await createCustomer(shop);
  for (const returnUrl of [
    'https://shop.example/hobandhatch://',
    `${WEB_APP_ORIGIN}@shop.example/`,
    'http://localhost:8082/',
    `blob:${WEB_APP_ORIGIN}/id`,
    'javascript:alert(1)',
    '//shop.example',
  ]) {
    expectRefusal(
      await customer.post('/cards/setup', { shouldSaveCard: true, returnUrl }),
      400,
      'invalid_input',
    );
  }
});

test("the fake's card page names each invalid field, keeps what was typed, and accepts a correction", async () => {
  const { actionUrl, confirmSetup } = await startSetup(await createCustomer(shop));
  const { text } = await submitCardForm(actionUrl, {
    cardNumber: '"<b>',
    expiry: '13/39',
    securityCode: '1',
  }).expect(400);
  for (const expectedText of ['test cards listed', 'like 12/39', '3 or 4 digits', 'value="&quot;&lt;b>"']) {
    expect(text).toContain(expectedText);
  }
  await submitCardForm(actionUrl, { expiry: '01/20' }).expect(400, /This date has passed/);
  await supertest(actionUrl).post('').expect(400);
  await submitCardForm(actionUrl).expect(303);
  await confirmSetup().expect(200);
});

describe('a card that is used without saving', () => {
  const listTokens = (card) => listCustomerTokens(shop.paymentFake.database, card.processorRef);

  test('is never listed, and loses its token after the payment', async () => {
    const { customer, card, payOrder } = await createPurchase(shop, { shouldSaveCard: false });
    expect(card).toMatchObject({ isSaved: false, isDefault: false });
    expect(await listCards(customer)).toEqual([]);
    await customer.patch(`/cards/${card.id}`, { isDefault: true }).expect(404);
    const savedCard = await addCard(customer);

    await payOrder().expect(200);
    await shop.drainJobs();
    expect(await listTokens(card)).toEqual([savedCard.processorRef]);
  });

  test('loses its token after an hour without a payment', async () => {
    const { card } = await createPurchase(shop, { shouldSaveCard: false });
    for (const expectedTokens of [[card.processorRef], []]) {
      shop.clock.advanceTime({ minutes: 31 });
      await shop.runJob('expire-single-use-cards');
      await shop.drainJobs();
      expect(await listTokens(card)).toEqual(expectedTokens);
    }
  });
});

test('no table of the shop or the fake holds a card number', async () => {
  await (await createPurchase(shop)).payOrder().expect(200);
  await (await createPurchase(shop)).payOrder(buildApplePayRequest()).expect(200);
  const { rows } = await shop.context.pool.query(
    `SELECT query_to_xml(format('SELECT t::text FROM %I.%I t', schemaname, tablename), true, true, '') AS content
     FROM pg_tables WHERE schemaname IN ('public', 'pgboss', 'payment_fake')`,
  );
  const content = rows.map((row) => row.content).join();
  expect(content).toContain('visa,4242');
  expect(Object.values(TEST_CARDS).filter((cardNumber) => content.includes(cardNumber))).toEqual([]);
});
