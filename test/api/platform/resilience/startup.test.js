import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildDatabaseUrl } from '../../../../dev/server/databases.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { generateDatabaseUrl } from '../../../support/testDatabases.js';

const shop = setUpShop();

test.each([
  ['no DATABASE_URL', () => ({}), /^Invalid configuration\. DATABASE_URL: set it to/],
  [
    'a missing database',
    () => ({ DATABASE_URL: generateDatabaseUrl() }),
    /does not exist.*set DATABASE_URL=/,
  ],
  ['an unmigrated database', () => ({ DATABASE_URL: buildDatabaseUrl('postgres') }), /Run "npm run migrate"/],
  [
    'a busy port',
    () => ({ DATABASE_URL: shop.context.config.databaseUrl, PORT: new URL(shop.url).port }),
    /already in use.*set PORT/,
  ],
])(
  'with %s the server exits with one line that says what to do',
  async (description, getEnvironment, expectedMessage) => {
    const failure = await promisify(execFile)(process.execPath, ['server/index.js'], {
      env: getEnvironment(),
    }).catch((error) => error);
    expect(failure.code).toBe(1);
    expect(failure.stderr.trim().split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
  },
);
