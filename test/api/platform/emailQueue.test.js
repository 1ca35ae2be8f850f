import { isPoolBusy } from '../../../server/platform/database/pool.js';
import { enqueueEmail } from '../../../server/platform/mail/jobs.js';
import { sendDueEmails } from '../../../server/platform/mail/sendDueEmails.js';
import { setUpShop } from '../../support/setUpShop.js';

const shop = setUpShop();

async function sendEmails(recipients) {
  const { context, outbox } = shop;
  for (const to of recipients) await enqueueEmail(context, context.pool, { to, subject: 'Hello', text: '' });
  await sendDueEmails(context);
  return outbox.emails.map(({ to }) => to).filter((to) => recipients.includes(to));
}

test('emails are still sent while requests keep the pool busy', async () => {
  const { pool } = shop.context;
  const recipients = ['first@example.test', 'second@example.test'];
  expect(isPoolBusy(pool)).toBe(false);
  const clients = await Promise.all(Array.from({ length: pool.options.max - 1 }, () => pool.connect()));
  try {
    expect(isPoolBusy(pool)).toBe(true);
    expect(await sendEmails(recipients)).toEqual(recipients);
  } finally {
    for (const client of clients) client.release();
  }
});

test('no email is queued for the address of an erased account', async () => {
  expect(await sendEmails(['erased@deleted.invalid', 'chef@example.test'])).toEqual(['chef@example.test']);
});
