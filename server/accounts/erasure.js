import { queryRows } from '../platform/database/query.js';
import { anonymizeUser } from './deletion/queries.js';

export const accountErasure = {
  async eraseAccount({ clock }, transaction, userId) {
    await queryRows(transaction, 'DELETE FROM addresses WHERE user_id = $1', [userId]);
    await queryRows(transaction, 'DELETE FROM password_resets WHERE user_id = $1', [userId]);
    await anonymizeUser(transaction, userId, clock.now());
  },
};
