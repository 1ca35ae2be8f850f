import { addDuration } from '@hobandhatch/domain/platform/ukTime.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { deleteUserSessions, updateSessionAuthentication } from '../sessions/queries.js';
import { generateToken, hashPassword, hashToken } from '../users/credentials.js';
import { findUser, findUserWithPasswordHash, lockLogin } from '../users/queries.js';
import { lockPasswordResetUser, updatePasswordHash, upsertPasswordReset } from './queries.js';

const RESET_LINK_MINUTES = 60;
const RESET_SUBJECT = 'Reset your Hob & Hatch password';

async function replacePassword(context, transaction, { user, newPasswordHash, keptTokenHash }) {
  await updatePasswordHash(transaction, user.id, newPasswordHash);
  await deleteUserSessions(transaction, user.id, keptTokenHash);
  await enqueueEmail(
    context,
    transaction,
    buildEmail(user, 'Your Hob & Hatch password was changed', [
      "Your password has just been changed. If that wasn't you, reset it from the app's sign-in screen and contact us.",
    ]),
  );
}

/** Replaces the password of `login`, from `confirmPassword`, and ends every session except `session`. */
export async function changePassword(context, { login, session, newPassword }) {
  const newPasswordHash = await hashPassword(newPassword);
  await runInTransaction(context.pool, async (transaction) => {
    if (!(await lockLogin(transaction, login))) throw new ApiError('incorrect_password');
    await replacePassword(context, transaction, {
      ...login,
      newPasswordHash,
      keptTokenHash: session.tokenHash,
    });
    await updateSessionAuthentication(transaction, session.tokenHash, context.clock.now());
  });
}

export async function requestPasswordReset(context, email) {
  if (!context.providers.mailSender) throw new ApiError('password_reset_unavailable');
  const user = await findUserWithPasswordHash(context.pool, email);
  if (!user) return;
  const deferredContent = { kind: 'passwordReset', id: user.id };
  await enqueueEmail(context, context.pool, { to: user.email, subject: RESET_SUBJECT, deferredContent });
}

/** The token is created when its email is sent, so no row holds it and a delay does not shorten its life. */
export async function renderPasswordResetEmail({ pool, clock, config }, userId) {
  const token = generateToken();
  const expiresAt = addDuration(clock.now(), { minutes: RESET_LINK_MINUTES });
  await upsertPasswordReset(pool, { userId, tokenHash: hashToken(token), expiresAt });
  const { text } = buildEmail(await findUser(pool, userId), RESET_SUBJECT, [
    `Open this link within ${RESET_LINK_MINUTES} minutes to choose a new password:`,
    `${config.publicUrl}/password-reset/${token}`,
    "If you didn't ask for this, ignore this email. Your password stays as it is.",
  ]);
  return { text };
}

export async function getPasswordResetUser({ clock }, database, token) {
  const user = await lockPasswordResetUser(database, hashToken(token), clock.now());
  if (!user) throw new ApiError('reset_link_expired');
  return user;
}

export async function resetPassword(context, { token, newPassword }) {
  // Checked twice, so that an invalid link costs no hash and no lock is held during one.
  await getPasswordResetUser(context, context.pool, token);
  const newPasswordHash = await hashPassword(newPassword);
  await runInTransaction(context.pool, async (transaction) => {
    const user = await getPasswordResetUser(context, transaction, token);
    await replacePassword(context, transaction, { user, newPasswordHash });
  });
}
