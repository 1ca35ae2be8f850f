import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { generateToken, hashPassword, hashToken } from '../users/credentials.js';
import { lockPasswordResetUser, updatePasswordHash, upsertPasswordReset } from './queries.js';
import { findUserWithPasswordHash } from '../users/queries.js';
import { deleteUserSessions } from '../sessions/queries.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';

const RESET_LINK_MINUTES = 60;

async function replacePassword(context, transaction, { user, newPassword, keptTokenHash }) {
  await updatePasswordHash(transaction, user.id, await hashPassword(newPassword));
  await deleteUserSessions(transaction, user.id, keptTokenHash);
  await enqueueEmail(
    context,
    transaction,
    buildEmail(user, 'Your Hob & Hatch password was changed', [
      "Your password has just been changed. If that wasn't you, reset it from the app's sign-in screen and contact us.",
    ]),
  );
}

/** Sets `change.newPassword`, and ends every session of `change.user` except `change.keptTokenHash`. */
export function changePassword(context, change) {
  return runInTransaction(context.pool, (transaction) => replacePassword(context, transaction, change));
}

/** The job looks the account up and creates the token, so the response reveals neither and no job row holds it. */
export const sendPasswordResetJob = {
  name: 'send-password-reset',
  async run({ pool, clock, config, providers }, { email }) {
    const user = await findUserWithPasswordHash(pool, email);
    if (!user) return;
    const token = generateToken();
    const expiresAt = addDuration(clock.now(), { minutes: RESET_LINK_MINUTES });
    await upsertPasswordReset(pool, { userId: user.id, tokenHash: hashToken(token), expiresAt });
    await providers.mailSender.sendMail(
      buildEmail(user, 'Reset your Hob & Hatch password', [
        `Open this link within ${RESET_LINK_MINUTES} minutes to choose a new password:`,
        `${config.publicUrl}/password-reset/${token}`,
        "If you didn't ask for this, ignore this email. Your password stays as it is.",
      ]),
    );
  },
};

export async function requestPasswordReset({ pool, providers, jobQueue }, email) {
  if (!providers.mailSender) throw new ApiError('password_reset_unavailable');
  await jobQueue.enqueueJob(pool, sendPasswordResetJob.name, { email });
}

export async function getPasswordResetUser({ clock }, database, token) {
  const user = await lockPasswordResetUser(database, hashToken(token), clock.now());
  if (!user) throw new ApiError('reset_link_expired');
  return user;
}

export function resetPassword(context, { token, newPassword }) {
  return runInTransaction(context.pool, async (transaction) => {
    const user = await getPasswordResetUser(context, transaction, token);
    await replacePassword(context, transaction, { user, newPassword });
  });
}
