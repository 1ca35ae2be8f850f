import { jest } from '@jest/globals';
import { createCustomer } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { setUpOffers } from './setUpOffers.js';

const CREDENTIAL_ERROR = new Error('status 403, reason InvalidProviderToken');

const shop = setUpShop();
const offers = setUpOffers(shop);
let sendPush;
beforeEach(() => void (sendPush = jest.spyOn(shop.outbox.pushSender, 'sendPush')));
afterEach(() => jest.restoreAllMocks());

async function registerDevice(token, { pushOptIn = true, platform = 'android' } = {}) {
  const customer = await createCustomer(shop);
  await customer.patch('/me', { pushOptIn }).expect(200);
  await customer.put('/push-device', { token, platform }).expect(204);
  return customer;
}

async function registerDevices(deviceCount) {
  await registerDevice('device-1');
  await shop.context.pool.query(
    `INSERT INTO push_devices SELECT 'device-' || number, platform, session_token_hash
     FROM push_devices, generate_series(2, $1) AS number WHERE token = 'device-1'`,
    [deviceCount],
  );
}

async function requestPush() {
  const offer = await offers.createOffer();
  await offers.staff.submitForm(await offers.readPage(offer.path), `${offer.path}/push`).expect(303);
  return offer;
}

async function readCounts({ path }) {
  const matches = (await offers.readPage(path)).matchAll(/<dt>([^<]+)<\/dt><dd>(\d+)<\/dd>/g);
  return Object.fromEntries([...matches].map(([, label, count]) => [label, Number(count)]));
}

function retryAfter(duration) {
  shop.clock.advanceTime(duration);
  return shop.runJob('retry-offer-pushes');
}

const listSentTokens = () => sendPush.mock.calls.map(([push]) => push.token).sort();

test('a push goes once to each signed-in, opted-in device, and expires with the offer', async () => {
  await registerDevice('opted-in');
  await registerDevice('never-opted-in', { pushOptIn: false });
  await (await registerDevice('signed-out')).post('/auth/logout').expect(204);
  const lateOptOut = await registerDevice('opted-out-later');

  const { offerId, path } = await requestPush();
  await lateOptOut.patch('/me', { pushOptIn: false });
  await shop.drainJobs();
  await offers.staff.post(`${path}/push`).expect(409, /not sent again/);
  await shop.drainJobs();
  const { title, body } = offers.fields;
  const expiresAt = new Date('2027-06-30T22:59:59.999Z');
  expect(sendPush.mock.calls).toEqual([[{ token: 'opted-in', title, body, data: { offerId }, expiresAt }]]);
  expect(await readCounts({ path })).toEqual({ Sent: 1, Failed: 0, Waiting: 0 });
});

test('a dead token is deleted, and a retry sends only what is waiting', async () => {
  const statuses = { live: 'sent', dead: 'unregistered', malformed: 'rejected' };
  sendPush.mockImplementation(async ({ token }) => {
    if (!statuses[token]) throw new Error('transport returned 503');
    return { status: statuses[token] };
  });
  for (const token of ['live', 'dead', 'malformed', 'failing']) await registerDevice(token);
  const offer = await requestPush();
  await shop.drainJobs();
  expect(await readCounts(offer)).toEqual({ Sent: 1, Failed: 2, Waiting: 1 });

  statuses.failing = 'sent';
  await retryAfter({ minutes: 1 });
  expect(listSentTokens()).toEqual(['dead', 'failing', 'failing', 'live', 'malformed']);
  const { rows } = await shop.context.pool.query('SELECT token FROM push_devices ORDER BY token');
  expect(rows.map(({ token }) => token)).toEqual(['failing', 'live', 'malformed']);
});

test('a credential error keeps every push for days, and staff see its cause', async () => {
  sendPush.mockRejectedValue(CREDENTIAL_ERROR);
  await registerDevices(40);
  const offer = await requestPush();
  await shop.drainJobs();
  expect(sendPush.mock.calls.length).toBeLessThan(40);
  await retryAfter({ days: 5 });
  expect(await readCounts(offer)).toEqual({ Sent: 0, Failed: 0, Waiting: 40 });
  expect(await offers.readPage(offer.path)).toContain('InvalidProviderToken');

  sendPush.mockResolvedValue({ status: 'sent' });
  await retryAfter({ minutes: 15 });
  expect(await readCounts(offer)).toEqual({ Sent: 40, Failed: 0, Waiting: 0 });
});

test('the pushes of a platform without a sender wait for one, and delay no others', async () => {
  const senders = jest.replaceProperty(shop.context.providers, 'pushSenders', {
    android: shop.outbox.pushSender,
  });
  await registerDevice('iphone', { platform: 'ios' });
  await registerDevice('pixel');
  const offer = await requestPush();
  await shop.drainJobs();
  expect(await readCounts(offer)).toEqual({ Sent: 1, Failed: 0, Waiting: 1 });

  senders.restore();
  await retryAfter({ minutes: 1 });
  expect(listSentTokens()).toEqual(['iphone', 'pixel']);
});

test('ending an offer stops its push after the current batch', async () => {
  await registerDevices(40);
  const offer = await requestPush();
  sendPush.mockImplementationOnce(async () => {
    await offers.staff.post(`${offer.path}/end`).expect(303);
    return { status: 'sent' };
  });
  await shop.drainJobs();
  expect(await readCounts(offer)).toEqual({ Sent: 32, Failed: 0, Waiting: 0, 'Not sent before the end': 8 });
});

test('a run that overlaps a slow one sends no duplicate', async () => {
  await registerDevices(100);
  const offer = await requestPush();
  sendPush.mockImplementationOnce(async () => {
    await shop.runJob('send-offer-push', offer);
    return { status: 'sent' };
  });
  await shop.drainJobs();
  expect(sendPush).toHaveBeenCalledTimes(100);
  expect(await readCounts(offer)).toEqual({ Sent: 100, Failed: 0, Waiting: 0 });
});
