import { createTransport } from 'nodemailer';

/** The text of a server's reply can repeat the login or the recipient. */
function throwRedactedError(error) {
  const detail = error.response ? `reply code ${error.responseCode}` : error.message;
  throw Object.assign(new Error(`SMTP ${error.command} failed with ${error.code}: ${detail}`), {
    isRecipientRejected: error.command === 'RCPT TO' && error.responseCode >= 500,
  });
}

export function createSmtpSender({ url, from, timeoutMs }) {
  const transport = createTransport({
    url,
    // Without this, a server that offers no STARTTLS would receive the password in plain text.
    requireTLS: Boolean(new URL(url).username),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text, attachments }) {
      // As an object, `to` is one recipient. As a string it would be parsed as a list.
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text, attachments })
        .catch(throwRedactedError);
    },
    checkConfiguration: () => transport.verify().catch(throwRedactedError),
  };
}
