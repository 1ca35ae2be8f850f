import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { MAX_ADDRESSES } from '../../../domain/accounts/addresses.js';
import { readSuccessBody } from '../../support/apiClient.js';
import { createCustomer, saveCard, TEST_ADDRESS } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

const KITCHEN = {
  name: 'York café',
  instructions: 'Side gate.\nRing twice.',
  gasType: 'lpg',
  electricalSupply: 'singlePhase',
  doorWidthMm: 762,
};

const listAddresses = async (customer) => (await readSuccessBody(customer.get('/addresses'))).items;

async function createSite() {
  const customer = await createCustomer(shop);
  const card = await saveCard(customer);
  const fields = { ...KITCHEN, cardId: card.id, billingAddressId: customer.address.id };
  const site = await readSuccessBody(customer.post('/addresses', { ...TEST_ADDRESS, ...fields }));
  return {
    customer,
    card,
    fields,
    site,
    putSite: (changes) => customer.put(`/addresses/${site.id}`, { ...TEST_ADDRESS, ...changes }),
    getSite: async () => (await listAddresses(customer)).find(({ id }) => id === site.id),
  };
}

test('a PUT keeps the site fields that it omits, and clears those that are null or empty', async () => {
  const { fields, site, putSite } = await createSite();
  expect(site).toMatchObject(fields);
  await putSite({ line2: 'Unit 4' }).expect(200);
  expect((await putSite({ town: 'York' })).body).toMatchObject({ ...fields, town: 'York', line2: null });

  const { body } = await putSite({ name: ' ', cardId: null, gasType: null });
  expect(body).toMatchObject({ ...fields, name: null, cardId: null, isCardRemoved: false, gasType: null });
});

test("a site names neither another account's card or address, nor a card that is not saved", async () => {
  const [{ customer, putSite }, other] = await Promise.all([createSite(), createSite()]);
  const singleUseCard = await saveCard(customer, { shouldSaveCard: false });
  for (const reference of [
    { cardId: other.card.id },
    { cardId: singleUseCard.id },
    { billingAddressId: other.site.id },
  ]) {
    for (const request of [
      customer.post('/addresses', { ...TEST_ADDRESS, ...reference }),
      putSite(reference),
    ]) {
      expect((await request.expect(404)).body.error.details).toEqual(reference);
    }
  }
});

test('a removed card is reported until the customer chooses again, and a deleted invoice address is cleared', async () => {
  const { customer, card, putSite, getSite } = await createSite();
  await customer.delete(`/cards/${card.id}`).expect(204);
  await customer.delete(`/addresses/${customer.address.id}`).expect(204);
  expect(await getSite()).toMatchObject({ cardId: null, isCardRemoved: true, billingAddressId: null });
  expect((await putSite({ name: 'Renamed' })).body.isCardRemoved).toBe(true);
  expect((await putSite({ cardId: null })).body.isCardRemoved).toBe(false);
});

test('an edit of an outdated version is refused, and a repeated edit is not', async () => {
  const { site, putSite, getSite } = await createSite();
  const edit = { line1: '2 New Street', expectedVersion: site.version };
  await putSite(edit).expect(200);
  await putSite(edit).expect(200);
  const { body } = await putSite({ name: 'Renamed', expectedVersion: site.version }).expect(409);
  expect(body.error.code).toBe('address_changed');
  expect(await getSite()).toMatchObject({ line1: edit.line1, name: KITCHEN.name, version: site.version + 1 });
});

test('a repeated idempotency key adds one address, and the key is optional', async () => {
  const customer = await createCustomer(shop, { address: null });
  const key = randomUUID();
  const [first, retry] = await Promise.all([1, 2].map(() => customer.post('/addresses', TEST_ADDRESS, key)));
  expect(retry.body).toEqual(first.body);
  await supertest(shop.url)
    .post('/addresses')
    .auth(customer.token, { type: 'bearer' })
    .send(TEST_ADDRESS)
    .expect(201);
  expect(await listAddresses(customer)).toHaveLength(2);
});

test('the number of addresses is limited', async () => {
  const customer = await createCustomer(shop);
  await shop.context.pool.query(
    `INSERT INTO addresses (user_id, contact_name, phone, line1, town, postcode, is_default)
     SELECT $1, 'Chef', '0113 496 0999', number || ' Long Road', 'Leeds', 'LS1 4AP', false
     FROM generate_series(2, $2) AS number`,
    [customer.user.id, MAX_ADDRESSES],
  );
  const { body } = await customer.post('/addresses', TEST_ADDRESS).expect(422);
  expect(body.error).toMatchObject({ code: 'too_many_addresses', details: { limit: MAX_ADDRESSES } });
});

test.each([
  { name: 'Leeds\ncafé' },
  { contactName: 'Chef\nPay here' },
  { line1: '1 Test Street\r\nYork' },
  { gasType: 'coal' },
  { electricalSupply: 'twoPhase' },
  { doorWidthMm: 76 },
  { doorWidthMm: 762.5 },
])('%j is refused', async (fields) => {
  const customer = await createCustomer(shop, { address: null });
  const { body } = await customer.post('/addresses', { ...TEST_ADDRESS, ...fields }).expect(400);
  expect(body.error.details.issues.map(({ parameter }) => parameter)).toEqual(Object.keys(fields));
});
