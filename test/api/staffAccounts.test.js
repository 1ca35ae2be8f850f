import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setUpShop } from '../support/setUpShop.js';
import { createStaffClient } from '../support/staffClient.js';

const COMMAND_PATH = fileURLToPath(new URL('../../server/commands/createStaffAccount.js', import.meta.url));

const shop = setUpShop();

/** Runs staff:create and returns the login that it printed. */
async function runStaffCommand(email, ...options) {
  const env = { DATABASE_URL: shop.context.config.databaseUrl };
  const { stdout } = await promisify(execFile)(process.execPath, [COMMAND_PATH, email, ...options], {
    env: { ...process.env, ...env },
  });
  return { email, password: /shown once\): (\S+)/.exec(stdout)?.[1] };
}

const createLogin = () => runStaffCommand(`${randomUUID()}@example.test`, '--name', 'Test Picker');

test('a new login signs in to the back office and not to the app', async () => {
  const login = await createLogin();
  const staff = await createStaffClient(shop, login);
  await staff.get('/staff/orders').expect(200, /Test Picker/);
  await shop.guest.post('/auth/login', login).expect(401);
  await expect(runStaffCommand(login.email.toUpperCase(), '--name', 'Other')).rejects.toThrow(
    'already has a staff login',
  );
});

test.each(['--reset', '--disable'])(
  '%s ends the sessions and the password, and a later --reset restores access',
  async (option) => {
    const login = await createLogin();
    const staff = await createStaffClient(shop, login);
    await runStaffCommand(login.email, option);
    await staff.get('/staff/orders').expect(303);
    await expect(createStaffClient(shop, login)).rejects.toThrow('401');
    const restoredStaff = await createStaffClient(shop, await runStaffCommand(login.email, '--reset'));
    await restoredStaff.get('/staff/orders').expect(200);
  },
);

test.each([
  [['picker@example.test'], 'Usage:'],
  [['picker', '--name', 'Test Picker'], 'EMAIL must be an email address'],
  [['absent@example.test', '--reset'], 'has no staff login'],
])('the arguments %j are refused', async (commandArguments, expectedMessage) => {
  await expect(runStaffCommand(...commandArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
