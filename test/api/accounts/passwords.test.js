import supertest from 'supertest';
import { createApiClient } from '../../support/apiClient.js';
import { createCustomer } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();
const newPassword = 'a new password';

async function requestResetLink(email) {
  await shop.guest.post('/auth/password-reset', { email }).expect(204);
  await shop.drainJobs();
  return shop.outbox.emails.findLast((message) => message.to === email)?.text.match(/http\S+/)[0];
}

function submitNewPassword(resetLink, password) {
  return supertest(resetLink).post('').type('form').send({ newPassword: password });
}

test('a password change needs the current password and ends the other sessions', async () => {
  const customer = await createCustomer(shop);
  const { email, password } = customer;
  const otherDevice = createApiClient(
    shop.url,
    (await shop.guest.post('/auth/login', { email, password })).body.token,
  );
  await customer.post('/me/password', { currentPassword: 'wrong', newPassword }).expect(403);
  await customer.post('/me/password', { currentPassword: password, newPassword }).expect(204);

  await customer.get('/me').expect(200);
  await otherDevice.get('/me').expect(401);
  await shop.guest.post('/auth/login', { email, password }).expect(401);
  await shop.guest.post('/auth/login', { email, password: newPassword }).expect(200);
});

test('a reset link survives a refused password, works once and ends every session', async () => {
  const customer = await createCustomer(shop);
  const resetLink = await requestResetLink(customer.email);
  await submitNewPassword(resetLink, 'short').expect(400, /Choose a password of 8/);
  await submitNewPassword(resetLink, newPassword).expect(200, /Password changed/);
  await submitNewPassword(resetLink, 'another password').expect(404, /expired or has been used/);

  await customer.get('/me').expect(401);
  await shop.guest.post('/auth/login', { email: customer.email, password: newPassword }).expect(200);
  await shop.drainJobs();
  expect(shop.outbox.emails.at(-1).text).toMatch(/^Hello Test Chef,\s+Your password has just been changed/);
});

test('a reset link expires after an hour', async () => {
  const resetLink = await requestResetLink((await createCustomer(shop)).email);
  await supertest(resetLink).get('').expect(200);
  shop.clock.advanceTime({ minutes: 60 });
  await supertest(resetLink).get('').expect(404).expect('Content-Type', /html/);
});

test('an unknown email gets the same response and no message', async () => {
  expect(await requestResetLink('nobody@example.test')).toBeUndefined();
});
