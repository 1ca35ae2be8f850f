import { queryRows } from '../platform/database/query.js';
import { removeAllCards } from './cards/removeCard.js';

export const paymentErasure = {
  closeAccount: removeAllCards,

  openRecordQueries: [
    `SELECT FROM refunds JOIN orders ON orders.id = order_id
     WHERE orders.user_id = users.id AND refunds.status <> 'succeeded'`,
    `SELECT FROM payment_reviews JOIN payment_attempts ON payment_attempts.id = attempt_id
       JOIN orders ON orders.id = payment_attempts.order_id
     WHERE orders.user_id = users.id AND payment_reviews.status = 'open'`,
  ],

  async eraseAccount(context, transaction, userId) {
    await queryRows(transaction, 'DELETE FROM payment_customers WHERE user_id = $1', [userId]);
    await queryRows(
      transaction,
      'UPDATE payment_attempts SET card_nickname = NULL FROM orders WHERE orders.id = order_id AND user_id = $1',
      [userId],
    );
  },
};
