import { readFileSync } from 'node:fs';
import { insertAddress } from '../../server/accounts/addresses/queries.js';
import { hashPassword } from '../../server/accounts/users/credentials.js';
import { insertUser } from '../../server/accounts/users/queries.js';

export const testLogins = JSON.parse(readFileSync(new URL('../accounts.json', import.meta.url), 'utf8'));

const DEMO_CUSTOMERS = [
  {
    ...testLogins.customer,
    name: 'Demo Chef',
    company: 'The Example Café',
    isPublicSector: false,
    address: { phone: '0113 496 0123', line1: '12 Example Street', town: 'Leeds', postcode: 'LS1 4AP' },
  },
  {
    ...testLogins.publicSector,
    name: 'Demo Bursar',
    company: 'Example Primary School',
    isPublicSector: true,
    address: { phone: '0117 496 0456', line1: '1 Example Lane', town: 'Bristol', postcode: 'BS1 5TR' },
  },
];

/** Creates the test logins that do not exist yet. */
export async function seedAccounts({ pool, clock }) {
  for (const { password, address, isPublicSector, ...profile } of DEMO_CUSTOMERS) {
    const user = await insertUser(pool, {
      ...profile,
      passwordHash: await hashPassword(password),
      createdAt: clock.now(),
    });
    if (!user) continue;
    await pool.query('UPDATE users SET is_public_sector = $2 WHERE id = $1', [user.id, isPublicSector]);
    await insertAddress(pool, user.id, { ...address, contactName: profile.name });
  }
  await pool.query(
    `INSERT INTO staff_accounts (email, password_hash, name) VALUES ($1, $2, 'Demo Staff') ON CONFLICT DO NOTHING`,
    [testLogins.staff.email, await hashPassword(testLogins.staff.password)],
  );
}
