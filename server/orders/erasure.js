import { queryRows } from '../platform/database/query.js';
import { IS_UNPAID_ON_ACCOUNT } from './conditions.js';

export const orderErasure = {
  openRecordQueries: [
    `SELECT FROM orders
     WHERE user_id = users.id AND (status NOT IN ('completed', 'cancelled') OR ${IS_UNPAID_ON_ACCOUNT})`,
  ],

  /** Orders keep their totals and their lines, without typed text, because invoices and refunds refer to them. */
  async eraseAccount(context, transaction, userId) {
    await queryRows(
      transaction,
      `WITH erased_orders AS (
         UPDATE orders SET billing_address = erased.address, buyer = '{"name": "Deleted account"}',
           delivery_address = CASE WHEN delivery_address IS NOT NULL THEN erased.address END,
           customer_reference = NULL, tracking = NULL, site_warnings = DEFAULT, picking_notes = DEFAULT
         FROM (SELECT '{"contactName": "Deleted account"}'::jsonb AS address) erased WHERE user_id = $1
         RETURNING id
       ), erased_lines AS (
         UPDATE order_lines SET details = jsonb_set(details, '{selections}',
           jsonb_path_query_array(details, '$.selections[*] ? (!(@.value.type() == "string"))'))
         WHERE order_id IN (TABLE erased_orders)
       )
       DELETE FROM order_amendments WHERE order_id IN (TABLE erased_orders)`,
      [userId],
    );
  },
};
