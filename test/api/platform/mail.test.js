import { jest } from '@jest/globals';
import { enqueueEmail } from '../../../server/platform/mail/jobs.js';
import { setUpShop } from '../../support/setUpShop.js';
import { createStaffClient } from '../../support/staffClient.js';

const EMAIL = { to: 'chef@example.test', subject: 'Order <HH-1> is confirmed', text: 'Thank you.' };

const shop = setUpShop();
let staff;
beforeAll(async () => void (staff = await createStaffClient(shop)));
afterEach(() => {
  jest.restoreAllMocks();
  shop.outbox.emails.length = 0;
});

const queueEmail = (fields) => enqueueEmail(shop.context, shop.context.pool, { ...EMAIL, ...fields });
const spyOnSender = () => jest.spyOn(shop.context.providers.mailSender, 'sendMail');
const readStaffPage = async () => (await staff.get('/staff/emails').expect(200)).text;

test('an email outlasts a month of failures, which staff see, and is then sent once', async () => {
  const sendMail = spyOnSender().mockRejectedValue(new Error('SMTP CONN failed'));
  await queueEmail();
  for (let dayIndex = 0; dayIndex < 30; dayIndex += 1) {
    shop.clock.advanceTime({ days: 1 });
    await shop.runJob('send-emails');
  }
  expect(await readStaffPage()).toMatch(
    /Order &lt;HH-1>.*chef@example\.test.*Failed 30 times.*SMTP CONN failed/s,
  );

  sendMail.mockRestore();
  shop.clock.advanceTime({ minutes: 15 });
  await Promise.all([shop.runJob('send-emails'), shop.runJob('send-emails')]);
  expect(shop.outbox.emails).toEqual([EMAIL]);
  expect(await readStaffPage()).toContain('Every email has been sent.');
});

test('without a mail server, emails wait and the back office counts them', async () => {
  const mailSender = jest.replaceProperty(shop.context.providers, 'mailSender', undefined);
  await queueEmail();
  shop.clock.advanceTime({ days: 60 });
  await shop.drainJobs();
  expect(await readStaffPage()).toMatch(/Unsent emails<span class="count">1<.*No mail server is set up/s);

  mailSender.restore();
  await shop.drainJobs();
  expect(shop.outbox.emails).toEqual([EMAIL]);
});

test('a rejected recipient delays no other email, and staff can retry it at once', async () => {
  spyOnSender().mockRejectedValueOnce(
    Object.assign(new Error('reply code 550'), { isRecipientRejected: true }),
  );
  await queueEmail();
  await queueEmail({ to: 'other@example.test' });
  await shop.drainJobs();
  shop.clock.advanceTime({ hours: 1 });
  await shop.drainJobs();
  expect(shop.outbox.emails).toMatchObject([{ to: 'other@example.test' }]);

  await staff.post('/staff/emails/retry').expect(303);
  await shop.drainJobs();
  expect(shop.outbox.emails).toMatchObject([{ to: 'other@example.test' }, EMAIL]);
});

test('staff discard an email, and are told when it has already gone', async () => {
  await queueEmail();
  const [discardPath] = /\/staff\/emails\/[\w-]+\/discard/.exec(await readStaffPage());
  await staff.post(discardPath).expect(303);
  await staff.post(discardPath).expect(409, /already been sent or discarded/);
  await shop.drainJobs();
  expect(shop.outbox.emails).toEqual([]);
});

test('an email that is being sent can be neither discarded nor retried', async () => {
  await queueEmail();
  const [discardPath] = /\/staff\/emails\/[\w-]+\/discard/.exec(await readStaffPage());
  const statuses = [];
  spyOnSender().mockImplementation(async () => {
    for (const path of [discardPath, '/staff/emails/retry']) statuses.push((await staff.post(path)).status);
  });
  await shop.runJob('send-emails');
  expect(statuses).toEqual([409, 409]);
});

test('an attachment is rendered when its email is sent, and a failure to render is retried', async () => {
  const attachments = [{ filename: 'report-7.pdf', content: Buffer.from('%PDF-') }];
  const renderReport = jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue({ attachments });
  jest.replaceProperty(shop.context, 'emailRenderers', { report: renderReport });
  await queueEmail({ deferredContent: { kind: 'report', id: 7 } });
  await shop.drainJobs();
  expect(shop.outbox.emails).toEqual([]);

  shop.clock.advanceTime({ minutes: 1 });
  await shop.drainJobs();
  expect(shop.outbox.emails).toEqual([{ ...EMAIL, attachments }]);
  expect(renderReport.mock.lastCall[1]).toBe(7);
});
