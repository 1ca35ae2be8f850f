import supertest from 'supertest';
import { testLogins } from '../../../dev/demo/accounts.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

afterEach(() => shop.context.pool.query('DELETE FROM rate_limits'));

function postSignIn(login, query = {}) {
  return supertest(shop.url).post('/staff/sign-in').query(query).type('form').send(login);
}

function getOrderList(signInResponse) {
  return supertest(shop.url).get('/staff/orders').set('Cookie', signInResponse.headers['set-cookie']);
}

test('sign-in sets an HttpOnly cookie whose token is stored only as a hash', async () => {
  const response = await postSignIn({ ...testLogins.staff, email: testLogins.staff.email.toUpperCase() });
  const [, token] = /^staff_session=([\w-]+); Path=\/staff; HttpOnly; SameSite=Lax$/.exec(
    response.headers['set-cookie'][0],
  );
  const { rows } = await shop.context.pool.query('SELECT token_hash FROM staff_sessions');
  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain(token);
  await getOrderList(response).expect(200).expect('Cache-Control', 'no-store');
});

test.each([
  ['a wrong password', { ...testLogins.staff, password: 'incorrect-password' }],
  ["a customer's login", testLogins.customer],
])('%s is refused, and the form keeps the email address but not the password', async (description, login) => {
  const response = await postSignIn(login).expect(401);
  expect(response.headers['set-cookie']).toBeUndefined();
  expect(response.text).toContain(`value="${login.email}"`);
  expect(response.text).not.toContain(login.password);
});

test('the eleventh sign-in attempt for one address is refused, even with the right password', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await postSignIn({ ...testLogins.staff, password: 'incorrect-password' }).expect(401);
  }
  await postSignIn(testLogins.staff).expect(429, /Too many staff sign-in attempts/);
});

test.each([
  ['/staff/quotes?status=priced', '/staff/quotes?status=priced'],
  ['//other.example/staff/orders', '/staff/orders'],
  ['https://other.example/', '/staff/orders'],
])('sign-in with next=%s redirects to %s', async (next, expectedLocation) => {
  await postSignIn(testLogins.staff, { next }).expect(303).expect('Location', expectedLocation);
});

test('a session ends after 12 hours', async () => {
  shop.clock.setTime(new Date());
  const response = await postSignIn(testLogins.staff);
  shop.clock.advanceTime({ hours: 12, milliseconds: -1 });
  await getOrderList(response).expect(200);
  shop.clock.advanceTime({ milliseconds: 1 });
  await getOrderList(response).expect(303).expect('Location', '/staff/sign-in?next=%2Fstaff%2Forders');
});

test('sign-out deletes the session, and its notice shows once', async () => {
  await shop.context.pool.query('DELETE FROM staff_sessions');
  const staff = await createStaffClient(shop);
  await staff.post('/staff/sign-out').expect(303);
  expect((await shop.context.pool.query('SELECT FROM staff_sessions')).rowCount).toBe(0);
  expect((await staff.get('/staff/sign-in')).text).toContain('You have signed out.');
  expect((await staff.get('/staff/sign-in')).text).not.toContain('You have signed out.');
});

test('a form posted after the session ended shows what was typed, as text', async () => {
  const staff = await createStaffClient(shop);
  await shop.context.pool.query('DELETE FROM staff_sessions');
  const response = await staff.post(`/staff/orders/${crypto.randomUUID()}/status`, { note: '<b>Pallet 7' });
  expect(response.status).toBe(401);
  expect(response.text).toContain('&lt;b>Pallet 7');
});

test('an unknown back-office path gets an HTML page', async () => {
  await shop.guest
    .get('/staff/unknown')
    .expect(404, /Page not found/)
    .expect('Content-Type', /html/);
});
