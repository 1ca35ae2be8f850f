import supertest from 'supertest';
import { buildRequestLine, createCustomer, createPaidOrder, createProduct } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';
import { advanceOrder, createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();

/** Returns the names of the tables in which any row contains `text`. */
async function findTablesContaining(text) {
  const { pool } = shop.context;
  const { rows } = await pool.query(`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`);
  const tableNames = [];
  for (const { name } of rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${name} AS item WHERE item::text ILIKE $1`, [
      `%${text}%`,
    ]);
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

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

  await customer.delete('/me', { password: 'wrong' }).expect(403);
  await customer.delete('/me', { password: customer.password }).expect(204);
  await customer.get('/me').expect(401);
  await shop.guest.post('/auth/login', { email: customer.email, password: customer.password }).expect(401);
  expect(await findTablesContaining(customer.user.id)).not.toContain('cards');

  await shop.runJob('erase-deleted-accounts');
  expect(await findTablesContaining(marker)).toContain('orders');
  await advanceOrder(await createStaffClient(shop), order, ['dispatched', 'completed']);
  await shop.runJob('erase-deleted-accounts');
  expect(await findTablesContaining(marker)).toEqual(['invoices']);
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
