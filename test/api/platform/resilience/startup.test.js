import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildDatabaseUrl } from '../../../../dev/server/databases.js';
import { REQUIRED_VARIABLES } from '../../../support/productionServer.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { generateDatabaseUrl } from '../../../support/testDatabases.js';

const EXIT_TIMEOUT_MS = 45_000;

const shop = setUpShop();

/** Resolves to the error of a server that exits. */
function runServer(variables) {
  const env = {
    ...REQUIRED_VARIABLES,
    DATABASE_URL: shop.context.config.databaseUrl,
    PORT: '0',
    ...variables,
  };
  return promisify(execFile)(process.execPath, ['server/index.js'], { env, timeout: EXIT_TIMEOUT_MS }).catch(
    (error) => error,
  );
}

test.each([
  ['no PUBLIC_URL', () => ({ PUBLIC_URL: '' }), /PUBLIC_URL: set it to the origin that customers reach/],
  [
    'a path in PUBLIC_URL',
    () => ({ PUBLIC_URL: 'https://example.test/shop' }),
    /PUBLIC_URL: .*without a path/,
  ],
  [
    'no TRUSTED_PROXY_COUNT',
    () => ({ TRUSTED_PROXY_COUNT: '' }),
    /TRUSTED_PROXY_COUNT: set it to the number/,
  ],
  ['no DATABASE_URL', () => ({ DATABASE_URL: '' }), /^Invalid configuration\. DATABASE_URL: set it to/],
  [
    'a missing database',
    () => ({ DATABASE_URL: generateDatabaseUrl() }),
    /does not exist.*set DATABASE_URL=/,
  ],
  ['an unmigrated database', () => ({ DATABASE_URL: buildDatabaseUrl('postgres') }), /Run "npm run migrate"/],
  ['a busy port', () => ({ PORT: new URL(shop.url).port }), /already in use.*set PORT/],
])(
  'with %s the server exits with one line that says what to do',
  async (description, getEnvironment, expectedMessage) => {
    const failure = await runServer(getEnvironment());
    expect(failure.code).toBe(1);
    expect(failure.stderr.trim().split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
  },
);

test('the server exits when it cannot schedule a job', async () => {
  await shop.context.pool.query(
    `ALTER TABLE pgboss.schedule ADD CONSTRAINT injected_fault CHECK (name <> 'reconcile-payments')`,
  );
  expect(await runServer()).toMatchObject({ code: 1, stderr: expect.stringContaining('injected_fault') });
});
