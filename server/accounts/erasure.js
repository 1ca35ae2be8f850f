import { queryRows } from '../platform/database/query.js';
import { deleteRecipientEmails } from '../platform/mail/queries.js';
import { anonymizeUser, findEmailOwnership } from './deletion/queries.js';

export const accountErasure = {
  async eraseAccount({ clock }, transaction, userId) {
    const { email, reusedAt } = await findEmailOwnership(transaction, userId);
    await deleteRecipientEmails(transaction, { recipient: email, createdBefore: reusedAt });
    await queryRows(transaction, 'DELETE FROM addresses WHERE user_id = $1', [userId]);
    await queryRows(transaction, 'DELETE FROM password_resets WHERE user_id = $1', [userId]);
    await anonymizeUser(transaction, userId, clock.now());
  },
};
