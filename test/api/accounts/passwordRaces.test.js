import { testLogins } from '../../../dev/demo/accounts.js';
import {
  findEnabledStaffAccount,
  insertStaffSession,
  updateStaffLogin,
} from '../../../server/staff/accounts/queries.js';
import { runInOtherTransaction, waitForLockWaiters } from '../../support/databaseLocks.js';
import { createCustomer } from '../../support/factories.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

/** Sends `request` while a new password for `email` is uncommitted, so that the old one still verifies. */
async function sendDuringPasswordChange(request, { table = 'users', email }) {
  let status;
  await runInOtherTransaction(shop, async (transaction) => {
    await transaction.query(`UPDATE ${table} SET password_hash = 'replaced' WHERE email = $1`, [email]);
    status = request.then((response) => response.status);
    await waitForLockWaiters(shop);
  });
  return status;
}

test.each([
  ['sign in', 401, ({ email, password }) => shop.guest.post('/auth/login', { email, password })],
  [
    'set a password',
    403,
    ({ post, password }) =>
      post('/me/password', { currentPassword: password, newPassword: 'a new password' }),
  ],
  ['delete the account', 403, (customer) => customer.delete('/me', { password: customer.password })],
])('a password that is being replaced cannot %s', async (description, expectedStatus, createRequest) => {
  const customer = await createCustomer(shop);
  expect(await sendDuringPasswordChange(createRequest(customer), customer)).toBe(expectedStatus);
});

test('a staff password that is being replaced cannot sign in', async () => {
  const request = shop.guest.post('/staff/sign-in').type('form').send(testLogins.staff);
  expect(await sendDuringPasswordChange(request, { ...testLogins.staff, table: 'staff_accounts' })).toBe(401);
});

test('a staff reset ends a session that is being created', async () => {
  const { pool } = shop.context;
  const { email } = testLogins.staff;
  const { id: staffId, passwordHash } = await findEnabledStaffAccount(pool, email);
  let reset;
  await runInOtherTransaction(shop, async (transaction) => {
    const session = { tokenHash: 'token', staffId, passwordHash, now: new Date(), expiresAt: 'infinity' };
    expect(await insertStaffSession(transaction, session)).toBe(true);
    reset = updateStaffLogin(pool, { email, passwordHash: 'replaced again', isDisabled: false });
    await waitForLockWaiters(shop);
  });
  await reset;
  expect((await pool.query('SELECT FROM staff_sessions')).rowCount).toBe(0);
});
