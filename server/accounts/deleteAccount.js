import { ACCOUNT_DELETION_EFFECTS } from '@hobandhatch/domain/accounts/accountSettings.js';
import { removeAllCards } from '../payments/cards/removeCard.js';
import { deleteUserConfigurations } from '../catalogue/configurations/queries.js';
import { runInTransaction } from '../platform/database/transaction.js';
import { eraseUserLeases } from '../sales/leases/queries.js';
import { enqueueEmail } from '../platform/mail/jobs.js';
import { eraseUserQuotes } from '../sales/quotes/queries.js';
import { eraseUserServiceForms } from '../sales/serviceForms/queries.js';
import { deleteUserWishlist } from '../catalogue/wishlist/queries.js';
import { eraseUserRows, listErasableUsers, markUserDeleted } from './erasureQueries.js';
import { deleteUserSessions } from './sessionQueries.js';

/** Closes the account at once. `eraseDeletedAccounts` removes its personal data later. */
export function deleteAccount(context, user) {
  return runInTransaction(context.pool, async (transaction) => {
    await markUserDeleted(transaction, user.id, context.clock.now());
    await deleteUserSessions(transaction, user.id);
    await removeAllCards(context, transaction, user.id);
    await enqueueEmail(context, transaction, {
      to: user.email,
      subject: 'Your Hob & Hatch account has been deleted',
      text: ACCOUNT_DELETION_EFFECTS.join('\n\n'),
    });
  });
}

export async function eraseDeletedAccounts({ pool, clock }) {
  for (const { id: userId } of await listErasableUsers(pool)) {
    await runInTransaction(pool, async (transaction) => {
      await eraseUserLeases(transaction, userId);
      await eraseUserQuotes(transaction, userId);
      await eraseUserServiceForms(transaction, userId);
      await deleteUserWishlist(transaction, userId);
      await deleteUserConfigurations(transaction, userId);
      await eraseUserRows(transaction, userId, clock.now());
    });
  }
}
