import { queryRows } from '../platform/database/query.js';

export const orderErasure = {
  openRecordQueries: [
    `SELECT FROM orders WHERE user_id = users.id AND status NOT IN ('completed', 'cancelled')`,
  ],

  /** Orders keep their lines and totals, which invoices and refunds refer to. */
  async eraseAccount(context, transaction, userId) {
    await queryRows(
      transaction,
      `UPDATE orders SET billing_address = erased.address,
         delivery_address = CASE WHEN delivery_address IS NOT NULL THEN erased.address END
       FROM (SELECT '{"contactName": "Deleted account"}'::jsonb AS address) erased WHERE user_id = $1`,
      [userId],
    );
  },
};
