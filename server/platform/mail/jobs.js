import { insertEmail } from './queries.js';
import { sendDueEmails } from './sendDueEmails.js';

export const sendEmailsJob = {
  name: 'send-emails',
  pollIntervalMs: 1000,
  isEnabled: ({ providers }) => Boolean(providers.mailSender),
  run: sendDueEmails,
};

/**
 * Queues `email`, a `{ to, subject, text, deferredContent? }`, which is sent only if `transaction` commits.
 * With `deferredContent`, a `{ kind, id }`, the result of a module's `emailRenderers[kind](context, id)` is merged
 * into the message when it is sent. That result may hold `text`, and `attachments: [{ filename, content }]`.
 */
export async function enqueueEmail({ clock }, transaction, email) {
  // An erased account has an address in this reserved domain, to which every attempt would fail.
  if (email.to.endsWith('.invalid')) return;
  await insertEmail(transaction, email, clock.now());
}
