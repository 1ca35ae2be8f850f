import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import sharp from 'sharp';
import { createCustomer, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();
let staff;
let offerFields;

beforeEach(async () => {
  shop.clock.setTime('2027-06-10T12:00:00Z');
  staff = await createStaffClient(shop);
  const { sku } = await createProduct(shop);
  offerFields = {
    title: 'Fryer week',
    body: 'New fryers are in.',
    startDate: '2027-06-01',
    endDate: '2027-06-30',
    productSku: sku,
  };
  await shop.context.pool.query('TRUNCATE offers, push_devices CASCADE');
});
afterEach(() => jest.restoreAllMocks());

async function createOffer() {
  const offerId = randomUUID();
  await staff.postMultipart(`/staff/offers/${offerId}`, offerFields).expect(303);
  return offerId;
}

async function registerDevice(token, { pushOptIn = true } = {}) {
  const customer = await createCustomer(shop);
  await customer.patch('/me', { pushOptIn }).expect(200);
  await customer.put('/push-device', { token, platform: 'android' }).expect(204);
  return customer;
}

const listSentTokens = (sendPush) => sendPush.mock.calls.map(([push]) => push.token).sort();

test.each([
  ['2027-05-31T22:59:59Z', 0],
  ['2027-05-31T23:00:00Z', 1],
  ['2027-06-30T22:59:59Z', 1],
  ['2027-06-30T23:00:00Z', 0],
])('at %s the inbox lists %i offers, by UK days', async (time, expectedCount) => {
  await createOffer();
  shop.clock.setTime(time);
  expect((await shop.guest.get('/offers')).body.items).toHaveLength(expectedCount);
});

test('an uploaded image is kept through a later edit', async () => {
  const path = `/staff/offers/${randomUUID()}`;
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await staff.postMultipart(path, offerFields).attach('file', image, 'offer.png').expect(303);
  await staff.postMultipart(path, { ...offerFields, title: 'Edited' }).expect(303);
  const { body } = await shop.guest.get('/offers');
  expect(body.items).toMatchObject([{ title: 'Edited', imageUrl: expect.stringMatching(/^\/media\//) }]);
});

test('an unknown SKU is named and the typed text is kept', async () => {
  const { text } = await staff
    .postMultipart(`/staff/offers/${randomUUID()}`, { ...offerFields, productSku: 'NOPE' })
    .expect(400);
  expect(text).toContain('No product has the SKU');
  expect(text).toContain(offerFields.body);
});

test('a push goes once to each signed-in, opted-in device', async () => {
  const sendPush = jest.spyOn(shop.outbox.pushSender, 'sendPush');
  await registerDevice('opted-in');
  await registerDevice('never-opted-in', { pushOptIn: false });
  await (await registerDevice('signed-out')).post('/auth/logout').expect(204);
  const lateOptOut = await registerDevice('opted-out-later');
  const offerId = await createOffer();

  await staff.post(`/staff/offers/${offerId}/push`).expect(303);
  await lateOptOut.patch('/me', { pushOptIn: false });
  await shop.drainJobs();
  await staff.post(`/staff/offers/${offerId}/push`).expect(303);
  await shop.drainJobs();
  expect(sendPush.mock.calls).toEqual([
    [{ token: 'opted-in', title: offerFields.title, body: offerFields.body, data: { offerId } }],
  ]);
});

test('a dead token is deleted, and a retry sends only what failed', async () => {
  const statuses = { live: 'sent', dead: 'unregistered' };
  const sendPush = jest.spyOn(shop.outbox.pushSender, 'sendPush').mockImplementation(async ({ token }) => {
    if (!statuses[token]) throw new Error('transport returned 503');
    return { status: statuses[token] };
  });
  for (const token of ['live', 'dead', 'failing']) await registerDevice(token);
  const offerId = await createOffer();
  await staff.post(`/staff/offers/${offerId}/push`).expect(303);
  await expect(shop.runJob('send-offer-push', { offerId })).rejects.toThrow();

  statuses.failing = 'sent';
  await shop.drainJobs();
  expect(listSentTokens(sendPush)).toEqual(['dead', 'failing', 'failing', 'live']);
  const { rows } = await shop.context.pool.query('SELECT token FROM push_devices ORDER BY token');
  expect(rows).toEqual([{ token: 'failing' }, { token: 'live' }]);
});
