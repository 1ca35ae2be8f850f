import {
  listAppErrors,
  MAX_STORED_APP_ERRORS,
  upsertAppError,
} from '../../../server/platform/appErrors/queries.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const REPORT = {
  platform: 'ios',
  version: '2.0.0',
  buildNumber: '2000000',
  screen: 'Checkout',
  message: "TypeError: Cannot read property 'title' of null",
  stack: 'at LineItem (main.jsbundle:1:2345)',
  isFatal: true,
};

const shop = setUpShop({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
const sendReport = (fields) => shop.guest.post('/app-errors', { ...REPORT, ...fields });
const listStoredErrors = () => listAppErrors(shop.context.pool);

afterEach(() => shop.context.pool.query('DELETE FROM app_errors; DELETE FROM rate_limits'));

test('equal reports are counted in one row, which staff read as text', async () => {
  await sendReport().expect(204);
  await sendReport().expect(204);
  expect(await listStoredErrors()).toMatchObject([{ report: REPORT, occurrenceCount: 2 }]);

  await sendReport({ message: 'Error: <marquee>' }).expect(204);
  const { text } = await (await createStaffClient(shop)).get('/staff/app-errors').expect(200);
  expect(text).toContain(REPORT.stack);
  expect(text).toContain('Error: &lt;marquee>');
});

test.each([
  ['Error: no account for chef@example.test', 'Error: no account for …'],
  ['Error: name must be one line, received Ada Lovelace', 'Error: name must be one line, …'],
  ['SyntaxError: Unexpected end of {"name":"Ada', 'SyntaxError: Unexpected end of {…'],
  ["Error: unknown site 'Ada and Sons'", 'Error: unknown site …'],
  ["TypeError: 'line1' of 'site' is null", "TypeError: 'line1' of 'site' is null"],
  ['Error: LS1 4AP, 07700 900123 at https://shop.example/c/abc', 'Error: … … … … at …'],
  ['Error: bad \u0000 \ud800 text\nAda Lovelace', 'Error: bad … … text'],
])('the message %j is stored as %j', async (message, expectedMessage) => {
  await sendReport({ message }).expect(204);
  expect(await listStoredErrors()).toMatchObject([{ report: { message: expectedMessage } }]);
});

test('a stack keeps only its frames, without their directories, and unknown fields are dropped', async () => {
  const stack =
    'Error: Ada Lovelace\n    at LineItem (address at /var/containers/0B1C-77/Hob.app/main.jsbundle:1:2345)';
  await sendReport({ stack, email: 'chef@example.test' }).expect(204);
  expect((await listStoredErrors())[0].report).toEqual(REPORT);
});

test.each([
  { message: 'x'.repeat(301) },
  { stack: 'x'.repeat(4001) },
  { platform: 'web' },
  { screen: 'a@b' },
])('an invalid report is refused (%#)', async (fields) => {
  const { body } = await sendReport(fields).expect(400);
  expect(body.error.message).toContain(Object.keys(fields)[0]);
});

test('one address may send 30 reports an hour', async () => {
  for (let count = 0; count < 30; count += 1) await sendReport().expect(204);
  await sendReport().expect(429);
});

test('a new error displaces the oldest from a full table', async () => {
  for (let index = 0; index < MAX_STORED_APP_ERRORS; index += 1) {
    await upsertAppError(shop.context.pool, { index }, shop.clock.now());
    shop.clock.advanceTime({ seconds: 1 });
  }
  await sendReport().expect(204);
  const reports = (await listStoredErrors()).map(({ report }) => report);
  expect(reports).toHaveLength(MAX_STORED_APP_ERRORS);
  expect([reports[0], reports.at(-1)]).toEqual([REPORT, { index: 1 }]);
});

test.each([
  [29, 1],
  [31, 0],
])('%i days after its last report, %i rows of an error remain', async (days, expectedRowCount) => {
  await sendReport().expect(204);
  shop.clock.advanceTime({ days });
  await shop.runJob('delete-old-app-errors');
  expect(await listStoredErrors()).toHaveLength(expectedRowCount);
});
