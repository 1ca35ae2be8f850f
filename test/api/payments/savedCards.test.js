import { removeAllCards } from '../../../server/payments/cards/removeCard.js';
import { runInTransaction } from '../../../server/platform/database/transaction.js';
import { listCustomerTokens } from '../../fakes/queries.js';
import { sendWebhook } from '../../fakes/webhooks.js';
import { buildRequestLine, createCustomer, createOrder, TEST_CARDS } from '../../support/factories.js';
import { addCard, createPurchase, runPaymentJobsAfter } from '../../support/payments.js';
import {
  expectPaidOnce,
  expectRefunded,
  expectRefusal,
  listCards,
  setUpPaymentShop,
  spyOnProvider,
} from './support.js';

const shop = setUpPaymentShop();

const listTokens = (card) => listCustomerTokens(shop.paymentFake.database, card.processorRef);

async function listDefaultCardIds(customer) {
  return (await listCards(customer)).filter((card) => card.isDefault).map((card) => card.id);
}

test('the same card saved twice leaves one row and one token, and none after removal', async () => {
  const { customer, card, payOrder } = await createPurchase(shop);
  await customer.patch(`/cards/${card.id}`, { nickname: 'Kitchen' });
  await Promise.all([addCard(customer), addCard(customer)]);
  await shop.drainJobs();
  const cards = await listCards(customer);
  expect(cards).toMatchObject([{ id: card.id, nickname: 'Kitchen', isDefault: true }]);
  expect(await listTokens(card)).toEqual([cards[0].processorRef]);

  await customer.delete(`/cards/${card.id}`).expect(204);
  await payOrder().expect(404);
  await shop.drainJobs();
  expect(await listCards(customer)).toEqual([]);
  expect(await listTokens(card)).toEqual([]);

  for (const expiry of ['11/39', '12/39']) await addCard(customer, { expiry });
  expect(await listCards(customer)).toHaveLength(2);
});

test('the first card is the default until the customer changes it', async () => {
  const { customer, card, payOrder } = await createPurchase(shop);
  const secondCard = await addCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await payOrder({ cardId: secondCard.id }).expect(200);
  await customer.patch(`/cards/${secondCard.id}`, { isDefault: false }).expect(200);
  expect(await listDefaultCardIds(customer)).toEqual([card.id]);

  await customer.patch(`/cards/${secondCard.id}`, { isDefault: true }).expect(200);
  expect(await listDefaultCardIds(customer)).toEqual([secondCard.id]);
  await Promise.all(
    [card, secondCard, card].map(({ id }) => customer.patch(`/cards/${id}`, { isDefault: true }).expect(200)),
  );
  expect(await listDefaultCardIds(customer)).toHaveLength(1);
});

test('removing the default promotes the newest valid card', async () => {
  shop.clock.setTime('2027-01-15T12:00:00Z');
  const customer = await createCustomer(shop);
  const cards = [];
  for (const expiry of ['10/39', '11/39', '12/39', '01/27']) cards.push(await addCard(customer, { expiry }));
  shop.clock.advanceTime({ days: 31 });

  await customer.delete(`/cards/${cards[0].id}`).expect(204);
  await shop.drainJobs();
  expect(await listDefaultCardIds(customer)).toEqual([cards[2].id]);
  expectRefusal(await customer.patch(`/cards/${cards[3].id}`, { isDefault: true }), 422, 'card_expired');
});

test('a nickname is trimmed, limited, kept by other changes, and cleared by empty text', async () => {
  const customer = await createCustomer(shop);
  const path = `/cards/${(await addCard(customer)).id}`;
  expect((await customer.patch(path, { nickname: ' Café ' })).body.nickname).toBe('Café');
  expectRefusal(await customer.patch(path, { nickname: 'x'.repeat(41) }), 400, 'invalid_input');
  expect((await customer.patch(path, { isDefault: true })).body.nickname).toBe('Café');
  expect((await customer.patch(path, { nickname: '' })).body.nickname).toBeNull();
});

test('a replacement takes over the default and the nickname only once it has been added', async () => {
  const customer = await createCustomer(shop);
  const oldCard = await addCard(customer);
  const otherCard = await addCard(customer, { cardNumber: TEST_CARDS.mastercard });
  await customer.patch(`/cards/${oldCard.id}`, { nickname: 'Kitchen' });
  await customer.post('/cards/setup', { shouldSaveCard: true, replacesCardId: oldCard.id }).expect(200);
  await customer.post('/cards/setup', { shouldSaveCard: false, replacesCardId: oldCard.id }).expect(400);
  expect((await addCard(customer, { replacesCardId: oldCard.id })).id).toBe(oldCard.id);
  expect(await listDefaultCardIds(customer)).toEqual([oldCard.id]);

  const newCard = await addCard(customer, { expiry: '12/40', replacesCardId: oldCard.id });
  expect(newCard).toMatchObject({ isDefault: true, nickname: 'Kitchen' });
  expect(await listCards(customer)).toEqual([newCard, otherCard]);
  await shop.drainJobs();
  expect((await listTokens(oldCard)).sort()).toEqual([newCard.processorRef, otherCard.processorRef].sort());
});

test('a card expiring 01/27 pays at 23:59 on 31 January; at 00:00 it is refused, listed, removable and refundable', async () => {
  shop.clock.setTime('2027-01-31T23:59:00Z');
  const purchase = await createPurchase(shop, { expiry: '01/27' });
  const { customer, card, product, order } = purchase;
  await purchase.payOrder().expect(200);

  shop.clock.advanceTime({ minutes: 1 });
  const secondOrder = await createOrder(customer, [buildRequestLine(product)]);
  expectRefusal(
    await customer.post(`/orders/${secondOrder.id}/pay`, { cardId: card.id }),
    422,
    'card_expired',
  );
  expect(await listCards(customer)).toEqual([{ ...card, isExpired: true }]);

  await customer.delete(`/cards/${card.id}`).expect(204);
  await shop.drainJobs();
  expect((await purchase.getOrder()).latestPaymentAttempt).toMatchObject({
    cardBrand: 'visa',
    cardLast4: '4242',
  });
  await customer.post(`/orders/${order.id}/cancel`).expect(200);
  await shop.drainJobs();
  await expectRefunded(purchase);
});

test("a removed card's token outlives its unresolved attempt, and a failed deletion is retried", async () => {
  const purchase = await createPurchase(shop);
  const { customer, card } = purchase;
  const createPayment = spyOnProvider(shop, 'card', 'createPayment').mockRejectedValue(new Error('HTTP 503'));
  await purchase.payOrder().expect(202);
  await customer.delete(`/cards/${card.id}`).expect(204);
  await runPaymentJobsAfter(shop, { minutes: 1 });
  expect(await listTokens(card)).toHaveLength(1);

  createPayment.mockRestore();
  spyOnProvider(shop, 'card', 'deleteCardToken').mockRejectedValueOnce(new Error('HTTP 503'));
  await runPaymentJobsAfter(shop, { minutes: 1 });
  await expectPaidOnce(purchase);
  expect(await listTokens(card)).toHaveLength(1);
  await runPaymentJobsAfter(shop, { minutes: 1 });
  expect(await listTokens(card)).toEqual([]);
});

test('a token that the provider has deleted removes every card that holds it', async () => {
  const customer = await createCustomer(shop);
  const card = await addCard(customer, { shouldSaveCard: false });
  spyOnProvider(shop, 'card', 'confirmCardSetup').mockResolvedValueOnce({ status: 'succeeded', card });
  const { processorRef } = await addCard(customer);
  expect(await sendWebhook(`${shop.url}/webhooks/card`, { type: 'cardTokenDeleted', processorRef })).toBe(
    200,
  );
  expect(await listCards(customer)).toEqual([]);
});

test('removeAllCards deletes saved and single-use tokens', async () => {
  const customer = await createCustomer(shop);
  const card = await addCard(customer);
  await addCard(customer, { shouldSaveCard: false });
  expect(await listTokens(card)).toHaveLength(2);
  await runInTransaction(shop.context.pool, (transaction) =>
    removeAllCards(shop.context, transaction, customer.user.id),
  );
  await shop.drainJobs();
  expect(await listTokens(card)).toEqual([]);
});

test("no account can list, use, change, replace or remove another's card", async () => {
  const owner = await createCustomer(shop);
  const card = await addCard(owner);
  const { customer, payOrder } = await createPurchase(shop, { shouldSaveCard: false });

  expect(await listCards(customer)).toEqual([]);
  await payOrder({ cardId: card.id }).expect(404);
  await customer.patch(`/cards/${card.id}`, { nickname: 'Mine', isDefault: true }).expect(404);
  await customer.post('/cards/setup', { shouldSaveCard: true, replacesCardId: card.id }).expect(404);
  await customer.delete(`/cards/${card.id}`).expect(404);
  await shop.guest.get('/cards').expect(401);
  expect(await listCards(owner)).toEqual([card]);
});
