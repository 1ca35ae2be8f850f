import { queryRows } from './database/query.js';

export const platformErasure = {
  async eraseAccount(context, transaction, userId) {
    await queryRows(transaction, 'DELETE FROM idempotency_keys WHERE user_id = $1', [userId]);
  },
};
