import { MAX_SAVED_CARD_COUNT } from '../../../domain/payments/cards.js';
import { findLatestAttempt } from '../../../server/payments/attempts/queries.js';
import { upsertCard } from '../../../server/payments/cards/queries.js';
import { paymentErasure } from '../../../server/payments/erasure.js';
import { listCustomerTokens } from '../../fakes/queries.js';
import {
  buildRequestLine,
  createCustomer,
  createOrder,
  TEST_ADDRESS,
  TEST_CARDS,
} from '../../support/factories.js';
import {
  addCard,
  createPurchase,
  LIFECYCLE_CARDS,
  submitCardForm,
  submitDecision,
} from '../../support/payments.js';
import { expectPaidOnce, expectRefusal, listCards, setUpPaymentShop, spyOnProvider } from './support.js';

const shop = setUpPaymentShop();

async function expectDecline(request, reason) {
  expect((await request.expect(402)).body.error.details.reason).toBe(reason);
}

async function getDefaultCardId(customer) {
  return (await listCards(customer)).find((card) => card.isDefault)?.id;
}

async function payAnotherOrder({ customer, product }, card) {
  const order = await createOrder(customer, [buildRequestLine(product)]);
  return customer.post(`/orders/${order.id}/pay`, { cardId: card.id });
}

function declineNextCharge(declineReason) {
  spyOnProvider(shop, 'card', 'createPayment').mockResolvedValueOnce({ status: 'declined', declineReason });
}

describe('a card that its issuer reports as stolen', () => {
  let purchase;
  beforeEach(async () => {
    purchase = await createPurchase(shop, { cardNumber: LIFECYCLE_CARDS.stolen });
    await expectDecline(purchase.payOrder(), 'card_unusable');
  });

  test('is listed, is never charged again, and can be replaced at its sites', async () => {
    const { customer, card } = purchase;
    expect(await listCards(customer)).toEqual([{ ...card, isUnusable: true }]);
    const createPayment = spyOnProvider(shop, 'card', 'createPayment');
    expectRefusal(await purchase.payOrder(), 422, 'card_unusable');
    expect(createPayment).not.toHaveBeenCalled();

    await customer.put(`/addresses/${customer.address.id}`, { ...TEST_ADDRESS, cardId: card.id }).expect(200);
    const newCard = await addCard(customer, { replacesCardId: card.id });
    expect((await customer.get('/addresses')).body.items).toMatchObject([{ cardId: newCard.id }]);
    await purchase.payOrder({ cardId: newCard.id }).expect(200);
    expect(await listCards(customer)).toMatchObject([{ id: newCard.id, isDefault: true, isUnusable: false }]);
  });

  test('can neither be chosen as the default nor succeed one', async () => {
    const { customer, card } = purchase;
    const otherCard = await addCard(customer);
    await customer.patch(`/cards/${otherCard.id}`, { isDefault: true }).expect(200);
    expectRefusal(await customer.patch(`/cards/${card.id}`, { isDefault: true }), 422, 'card_unusable');
    await customer.delete(`/cards/${otherCard.id}`).expect(204);
    expect(await getDefaultCardId(customer)).toBeUndefined();
  });
});

describe("the processor's new expiry and digits", () => {
  const RENEWED_DETAILS = { last4: '8210', expMonth: 6, expYear: 2043 };

  test('are stored on the card, and the payment names the card as it was charged', async () => {
    const { customer, card, order, payOrder } = await createPurchase(shop, {
      cardNumber: LIFECYCLE_CARDS.renewed,
    });
    await customer.patch(`/cards/${card.id}`, { nickname: 'Leeds' });
    await payOrder().expect(200);
    expect(await listCards(customer)).toEqual([{ ...card, ...RENEWED_DETAILS, nickname: 'Leeds' }]);

    await customer.delete(`/cards/${card.id}`).expect(204);
    expect(await findLatestAttempt(shop.context.pool, order.id)).toMatchObject({
      cardId: card.id,
      cardNickname: 'Leeds',
      cardLast4: '8210',
    });
  });

  test('leave one card when the customer has already added the renewed one', async () => {
    const { customer, card, payOrder } = await createPurchase(shop, { cardNumber: LIFECYCLE_CARDS.renewed });
    const result = {
      status: 'succeeded',
      card: { ...RENEWED_DETAILS, brand: 'visa', processorRef: 'renewed' },
    };
    spyOnProvider(shop, 'card', 'confirmCardSetup').mockResolvedValueOnce(result);
    const duplicateCard = await addCard(customer);
    await customer.patch(`/cards/${duplicateCard.id}`, { nickname: 'New card', isDefault: true });
    await payOrder().expect(200);
    expect(await listCards(customer)).toEqual([{ ...card, ...RENEWED_DETAILS, nickname: 'New card' }]);
  });
});

describe('when another card pays, the first card', () => {
  async function payWithSecondCard({ customer, payOrder }, cardFields) {
    const secondCard = await addCard(customer, { cardNumber: TEST_CARDS.mastercard, ...cardFields });
    await payOrder({ cardId: secondCard.id }).expect(200);
    return secondCard;
  }

  async function declineFirstCard(purchase, reason = 'declined') {
    declineNextCharge(reason);
    await expectDecline(purchase.payOrder(), reason);
  }

  test('stops being the default if it has only ever been declined', async () => {
    const purchase = await createPurchase(shop);
    await declineFirstCard(purchase);
    const secondCard = await payWithSecondCard(purchase);
    expect(await getDefaultCardId(purchase.customer)).toBe(secondCard.id);
  });

  test.each([
    ['it has paid before', { prepare: (purchase) => payAnotherOrder(purchase, purchase.card) }],
    [
      'it was chosen',
      { prepare: ({ customer, card }) => customer.patch(`/cards/${card.id}`, { isDefault: true }) },
    ],
    ['only the provider has failed', { reason: 'provider_unavailable' }],
    ['the other card is not saved', { cardFields: { shouldSaveCard: false } }],
  ])('stays the default if %s', async (description, { prepare, reason, cardFields }) => {
    const purchase = await createPurchase(shop);
    await prepare?.(purchase);
    await declineFirstCard(purchase, reason);
    await payWithSecondCard(purchase, cardFields);
    expect(await getDefaultCardId(purchase.customer)).toBe(purchase.card.id);
  });
});

test('after a soft decline, each attempt with the card asks for 3-D Secure until it pays', async () => {
  const purchase = await createPurchase(shop, { cardNumber: LIFECYCLE_CARDS.softDecline });
  const createPayment = spyOnProvider(shop, 'card', 'createPayment');
  await expectDecline(purchase.payOrder(), 'authentication_required');
  await purchase.payOrder().expect(202);
  await purchase.cancelPayment().expect(200);
  await submitDecision((await purchase.payOrder().expect(202)).body.actionUrl, 'approve');
  await purchase.confirmPayment().expect(200);
  await expectPaidOnce(purchase);

  await payAnotherOrder(purchase, purchase.card);
  expect(createPayment.mock.calls.flat()).toMatchObject([
    { requiresAuthentication: false, isFirstCardUse: true },
    { requiresAuthentication: true, isFirstCardUse: true },
    { requiresAuthentication: true, isFirstCardUse: true },
    { requiresAuthentication: false, isFirstCardUse: false },
  ]);
});

test('at the limit of saved cards, a card can be replaced or used once, but not added', async () => {
  const customer = await createCustomer(shop);
  const savedCard = await addCard(customer);
  const { body: earlySetup } = await customer.post('/cards/setup', { shouldSaveCard: true });
  for (let index = 1; index < MAX_SAVED_CARD_COUNT; index += 1) {
    const card = { ...savedCard, processorRef: `token_${index}`, expYear: 2040 + index };
    await upsertCard(shop.context.pool, customer.user.id, {
      card,
      isSaved: true,
      createdAt: shop.clock.now(),
    });
  }

  const refusal = await customer.post('/cards/setup', { shouldSaveCard: true });
  expectRefusal(refusal, 409, 'too_many_cards');
  expect(refusal.body.error.message).toContain(`${MAX_SAVED_CARD_COUNT} cards`);
  await submitCardForm(earlySetup.actionUrl, { cardNumber: TEST_CARDS.mastercard });
  expectRefusal(await customer.post(`/cards/setup/${earlySetup.setupId}/confirm`), 409, 'too_many_cards');
  await shop.drainJobs();
  const { processorRef } = savedCard;
  expect(await listCustomerTokens(shop.paymentFake.database, processorRef)).toEqual([processorRef]);

  await addCard(customer, { shouldSaveCard: false });
  await addCard(customer, { cardNumber: TEST_CARDS.mastercard, replacesCardId: savedCard.id });
  expect(await listCards(customer)).toHaveLength(MAX_SAVED_CARD_COUNT);
});

test("erasing an account removes the card's nickname from its payments", async () => {
  const { customer, card, payOrder, getOrder } = await createPurchase(shop);
  await customer.patch(`/cards/${card.id}`, { nickname: "Priya's card" });
  await payOrder().expect(200);
  await paymentErasure.eraseAccount(shop.context, shop.context.pool, customer.user.id);
  expect((await getOrder()).latestPaymentAttempt).toMatchObject({ cardLast4: '4242', cardNickname: null });
});
