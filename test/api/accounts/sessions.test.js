import { authenticateRequest } from '../../../server/accounts/sessions/sessions.js';
import { createApiClient } from '../../support/apiClient.js';
import { createCustomer } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

test('email comparison ignores case and surrounding spaces', async () => {
  const { password, user } = await createCustomer(shop, { email: 'Chef@Example.test' });
  const signIn = await shop.guest.post('/auth/login', { email: ' chef@example.TEST ', password }).expect(200);
  expect(signIn.body.user).toEqual(user);
  await shop.guest
    .post('/auth/register', { email: 'CHEF@example.test', password, name: 'Other' })
    .expect(409);
});

test('a wrong password and an unknown email get the same refusal', async () => {
  const { email } = await createCustomer(shop);
  const wrongPassword = await shop.guest.post('/auth/login', { email, password: 'wrong' }).expect(401);
  const unknownEmail = await shop.guest.post('/auth/login', { email: 'no@example.test', password: 'wrong' });
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test('sign-up names each invalid field', async () => {
  const { body } = await shop.guest
    .post('/auth/register', { email: 'chef', password: 'short', name: ' ' })
    .expect(400);
  expect(body.error.details.issues.map((issue) => issue.parameter)).toEqual(['email', 'password', 'name']);
});

test('a session is stored hashed and ends at sign-out', async () => {
  const customer = await createCustomer(shop);
  const { rows } = await shop.context.pool.query('SELECT token_hash FROM sessions WHERE user_id = $1', [
    customer.user.id,
  ]);
  expect(rows).toEqual([{ token_hash: expect.not.stringContaining(customer.token) }]);
  await customer.post('/auth/logout').expect(204);
  await createApiClient(shop.url, customer.token).get('/me').expect(401);
});

test('a session slides for 90 days from its last use', async () => {
  const customer = await createCustomer(shop);
  for (const [days, expectedStatus] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    shop.clock.advanceTime({ days });
    await customer.get('/me').expect(expectedStatus);
  }
});

test('a session records when its own password was last given', async () => {
  shop.clock.setTime('2030-01-07T09:00:00Z');
  const customer = await createCustomer(shop);
  const { email, password } = customer;
  const { body: otherDevice } = await shop.guest.post('/auth/login', { email, password });
  async function getAuthenticationTime({ token }) {
    const request = { headers: { authorization: `Bearer ${token}` } };
    return (await authenticateRequest(shop.context, request)).session.authenticatedAt.toISOString();
  }

  shop.clock.advanceTime({ days: 1 });
  await customer.post('/me/reauthenticate', { password: 'wrong' }).expect(403, /incorrect_password/);
  expect(await getAuthenticationTime(customer)).toBe('2030-01-07T09:00:00.000Z');
  await customer.post('/me/reauthenticate', { password }).expect(204);
  expect(await getAuthenticationTime(customer)).toBe('2030-01-08T09:00:00.000Z');
  expect(await getAuthenticationTime(otherDevice)).toBe('2030-01-07T09:00:00.000Z');
});
