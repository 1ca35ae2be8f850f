import { randomUUID } from 'node:crypto';
import { runScript } from '../../support/commands.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const shop = setUpShop();

/** Runs staff:create and returns the login that it printed. */
async function runStaffCommand(email, ...options) {
  const environment = { DATABASE_URL: shop.context.config.databaseUrl };
  const { exitCode, stdout, stderr } = await runScript('staff:create', [email, ...options], environment);
  if (exitCode !== 0) throw new Error(stderr);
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
  await expect(runStaffCommand(...commandArguments)).rejects.toThrow(expectedMessage);
});
