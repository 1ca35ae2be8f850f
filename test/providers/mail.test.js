import { startSmtpMock } from './mocks/startSmtpMock.js';
import { buildProviders, inspectRejection } from './support/buildProviders.js';

const MESSAGE = { to: 'chef@example.test', subject: 'Your order', text: 'Total: £12.00' };

let smtp;

beforeEach(async () => void (smtp = await startSmtpMock()));
afterEach(() => smtp.stop());

async function sendMail(message, environment) {
  const { mailSender } = await buildProviders({ ...smtp.environment, ...environment });
  return mailSender.sendMail(message);
}

test('sends UTF-8 text from MAIL_FROM', async () => {
  await sendMail(MESSAGE);
  expect(smtp.commands).toEqual(
    expect.arrayContaining(['MAIL FROM:<orders@example.test>', 'RCPT TO:<chef@example.test>']),
  );
  expect(smtp.messages[0].split('\n')).toEqual(
    expect.arrayContaining([
      'From: "Hob & Hatch" <orders@example.test>',
      'Subject: Your order',
      'Content-Type: text/plain; charset=utf-8',
      'Total: =C2=A312.00',
    ]),
  );
});

test("a customer's text adds no header or recipient", async () => {
  await expect(sendMail({ ...MESSAGE, to: 'a@example.test,b@example.test' })).rejects.toThrow('EENVELOPE');
  await sendMail({ ...MESSAGE, subject: 'Café\r\nBcc: c@example.test' });
  expect(smtp.commands.filter((command) => command.startsWith('RCPT'))).toHaveLength(1);
  expect(smtp.messages[0]).not.toMatch(/^Bcc:/m);
});

test('the password is not sent to a server without TLS', async () => {
  const url = smtp.environment.SMTP_URL.replace('//', '//shop:secret-password@');
  const errorText = await inspectRejection(sendMail(MESSAGE, { SMTP_URL: url }));
  expect(errorText).toContain('STARTTLS');
  expect(errorText).not.toContain('secret-');
  expect(smtp.commands.filter((command) => command.startsWith('AUTH'))).toEqual([]);
});

test('a refusal throws its reply code without the recipient', async () => {
  smtp.replies.RCPT = `450 Mailbox ${MESSAGE.to} is busy`;
  const errorText = await inspectRejection(sendMail(MESSAGE));
  expect(errorText).toContain('reply code 450');
  expect(errorText).not.toContain(MESSAGE.to);
});

test.each([
  ['450 Mailbox is busy', false],
  ['550 No such user', true],
])('the reply "%s" has isRecipientRejected %s', async (reply, isRecipientRejected) => {
  smtp.replies.RCPT = reply;
  await expect(sendMail(MESSAGE)).rejects.toMatchObject({ isRecipientRejected });
});

test('sends an attachment with the type of its file name', async () => {
  const content = Buffer.from('%PDF-1.4');
  await sendMail({ ...MESSAGE, attachments: [{ filename: 'INV-1.pdf', content }] });
  expect(smtp.messages[0]).toContain('Content-Type: application/pdf; name=INV-1.pdf');
  expect(smtp.messages[0]).toContain(content.toString('base64'));
});

test('a server that does not respond times out', async () => {
  smtp.greeting = undefined;
  await expect(sendMail(MESSAGE, { PROVIDER_REQUEST_TIMEOUT_MS: '100' })).rejects.toThrow('ETIMEDOUT');
});
