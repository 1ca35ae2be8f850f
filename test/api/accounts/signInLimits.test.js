import supertest from 'supertest';
import { testLogins } from '../../../dev/demo/accounts.js';
import { createCustomer } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1', TRUSTED_PROXY_COUNT: '1' } });

afterEach(() => shop.context.pool.query('DELETE FROM rate_limits'));

function signIn({ email, password }, address = '192.0.2.1') {
  return shop.guest.post('/auth/login', { email, password }).set('X-Forwarded-For', address);
}

/** Sends `requestCount` requests at once, and returns the number of responses with each status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

async function resetPassword(email, newPassword) {
  await shop.guest.post('/auth/password-reset', { email }).expect(204);
  await shop.drainJobs();
  const [resetLink] = shop.outbox.emails.at(-1).text.match(/http\S+/);
  await supertest(resetLink).post('').type('form').send({ newPassword }).expect(200);
}

test('ten failures lock one address out of the account, and not its owner elsewhere', async () => {
  const customer = await createCustomer(shop);
  expect(await countStatuses(120, () => signIn({ ...customer, password: 'wrong' }))).toEqual({
    401: 10,
    429: 110,
  });
  const { body, headers } = await signIn(customer).expect(429);
  expect(body.error).toMatchObject({
    message: expect.stringMatching(/^Too many sign-in attempts/),
    details: { limit: 10 },
  });
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  await signIn(customer, '192.0.2.2').expect(200);
});

test('correct passwords are not counted', async () => {
  const customer = await createCustomer(shop);
  expect(await countStatuses(12, () => signIn(customer))).toEqual({ 200: 12 });
});

test('100 failures from many addresses lock the account, and a reset clears them', async () => {
  const customer = await createCustomer(shop);
  const sendGuess = (index) => signIn({ ...customer, password: 'wrong' }, `192.0.2.${1 + (index % 10)}`);
  expect(await countStatuses(100, sendGuess)).toEqual({ 401: 100 });
  await signIn(customer, '192.0.2.200').expect(429);
  await resetPassword(customer.email, customer.password);
  await signIn(customer, '192.0.2.1').expect(200);
});

test.each([
  ['addresses in one IPv6 /64', (index) => `2001:db8:0:7::${index + 1}`],
  ['an IPv4 address and its IPv6 form', (index) => `${index % 2 ? '::ffff:' : ''}192.0.2.9`],
])('%s share one counter', async (description, getAddress) => {
  const customer = await createCustomer(shop);
  const sendGuess = (index) => signIn({ ...customer, password: 'wrong' }, getAddress(index));
  expect(await countStatuses(11, sendGuess)).toEqual({ 401: 10, 429: 1 });
  await signIn(customer, '2001:db8:0:8::1').expect(200);
});

test.each([
  ['a registered', 'iris@example.test', true],
  ['an unknown', 'idris@example.test', false],
])('every spelling of %s email shares one counter', async (description, email, isRegistered) => {
  if (isRegistered) await createCustomer(shop, { email });
  const getSpelling = (index) => [email, email.toUpperCase(), email.replace('i', 'İ')][index % 3];
  const sendGuess = (index) => signIn({ email: getSpelling(index), password: 'wrong' });
  const requestReset = (index) => shop.guest.post('/auth/password-reset', { email: getSpelling(index) });
  expect(await countStatuses(11, sendGuess)).toEqual({ 401: 10, 429: 1 });
  expect(await countStatuses(6, requestReset)).toEqual({ 204: 5, 429: 1 });
});

test('every route that checks a password shares the counter', async () => {
  const customer = await createCustomer(shop);
  const password = 'wrong';
  const senders = [
    () => shop.guest.post('/auth/login', { email: customer.email, password }),
    () => shop.guest.post('/account-deletion').type('form').send({ email: customer.email, password }),
    () => customer.post('/me/reauthenticate', { password }),
    () => customer.post('/me/password', { currentPassword: password, newPassword: 'a new password' }),
    () => customer.delete('/me', { password }),
  ];
  expect(await countStatuses(10, (index) => senders[index % 5]())).toEqual({ 401: 4, 403: 6 });
  expect(await countStatuses(5, (index) => senders[index]())).toEqual({ 429: 5 });
});

test('failures from one address do not lock staff out elsewhere', async () => {
  const signInStaff = (login, address) =>
    shop.guest.post('/staff/sign-in').type('form').set('X-Forwarded-For', address).send(login);
  const sendGuess = () => signInStaff({ ...testLogins.staff, password: 'wrong' }, '192.0.2.1');
  expect(await countStatuses(11, sendGuess)).toEqual({ 401: 10, 429: 1 });
  await signInStaff(testLogins.staff, '192.0.2.2').expect(303);
});
