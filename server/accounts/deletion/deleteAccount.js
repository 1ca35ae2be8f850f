import { ACCOUNT_DELETION_EFFECTS } from '@hobandhatch/domain/accounts/accountSettings.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { buildEmail } from '../../platform/mail/buildEmail.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { deleteUserSessions } from '../sessions/queries.js';
import { lockLogin } from '../users/queries.js';
import { listErasableUsers, markUserDeleted } from './queries.js';

/** Closes the account of `login` at once. `eraseDeletedAccounts` removes its personal data later. */
export function deleteAccount(context, login) {
  const { user } = login;
  return runInTransaction(context.pool, async (transaction) => {
    if (!(await lockLogin(transaction, login))) throw new ApiError('incorrect_password');
    await markUserDeleted(transaction, user.id, context.clock.now());
    await deleteUserSessions(transaction, user.id);
    for (const step of context.erasureSteps) await step.closeAccount?.(context, transaction, user.id);
    const email = buildEmail(user, 'Your Hob & Hatch account has been deleted', ACCOUNT_DELETION_EFFECTS);
    await enqueueEmail(context, transaction, email);
  });
}

export async function eraseDeletedAccounts(context) {
  const { pool, erasureSteps } = context;
  const openRecordQueries = erasureSteps.flatMap((step) => step.openRecordQueries ?? []);
  for (const { id: userId } of await listErasableUsers(pool, openRecordQueries)) {
    await runInTransaction(pool, async (transaction) => {
      for (const step of erasureSteps) await step.eraseAccount(context, transaction, userId);
    });
  }
}
