import supertest from 'supertest';
import { findTablesContaining } from '../../support/databaseScan.js';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();

test('deletion ends sessions at once, and erasure waits for the open order and keeps only the invoice', async () => {
  const marker = 'Erasable';
  const customer = await createCustomer(shop, {
    name: marker,
    company: marker,
    email: `${marker}@example.test`,
    address: { contactName: marker, line1: marker },
  });
  await customer.post('/public-sector-requests', { organisationName: marker, reference: marker }).expect(201);
  const order = await createPaidOrder(customer, [buildRequestLine(await createProduct(shop))]);
  await shop.guest.post('/auth/password-reset', { email: customer.email }).expect(204);
  await shop.drainJobs();

  await customer.delete('/me', { password: 'wrong' }).expect(403);
  await customer.delete('/me', { password: customer.password }).expect(204);
  await customer.get('/me').expect(401);
  await shop.guest.post('/auth/login', { email: customer.email, password: customer.password }).expect(401);
  expect(await findTablesContaining(shop, customer.user.id)).not.toContain('cards');

  await shop.runJob('erase-deleted-accounts');
  expect(await findTablesContaining(shop, marker)).toContain('orders');
  await advanceOrder(await createStaffClient(shop), order, ['dispatched', 'completed']);
  await shop.runJob('erase-deleted-accounts');
  expect(await findTablesContaining(shop, marker)).toEqual(['invoices']);
});

test('the web page deletes an account, whose email can then register again', async () => {
  const customer = await createCustomer(shop);
  const submitForm = (password) =>
    supertest(shop.url).post('/account-deletion').type('form').send({ email: customer.email, password });
  await submitForm('wrong').expect(401, new RegExp(`value="${customer.email}"`));
  await submitForm(customer.password).expect(200, /Account deleted/);
  await customer.get('/me').expect(401);

  const newCustomer = await createCustomer(shop, { email: customer.email });
  expect(newCustomer.user.id).not.toBe(customer.user.id);
});

test('erasure keeps the unsent emails of a new account with the same address', async () => {
  const { email, password, ...customer } = await createCustomer(shop);
  await customer.delete('/me', { password }).expect(204);
  await createCustomer(shop, { email });
  await shop.guest.post('/auth/password-reset', { email }).expect(204);
  await shop.runJob('erase-deleted-accounts');
  await shop.drainJobs();
  expect(shop.outbox.emails.filter(({ to }) => to === email)).toMatchObject([
    { subject: expect.stringMatching(/^Reset/) },
  ]);
});
