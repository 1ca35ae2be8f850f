import { queryRows } from '../platform/database/query.js';
import { IS_AWAITING_ONLINE_PAYMENT } from './conditions.js';
import { ORDER_LINES_EXPRESSION } from './lines/queries.js';

const IS_FROM_BASKET = `quote_id IS NULL AND NOT is_buy_now AND status <> 'cancelled'`;

/** Returns the user's placed orders from the basket that were not deducted yet, and marks them with `version`. */
export function claimUndeductedOrders(transaction, userId, version) {
  return queryRows(
    transaction,
    `UPDATE orders SET deducted_basket_version = $2
     WHERE user_id = $1 AND ${IS_FROM_BASKET} AND deducted_basket_version IS NULL
       AND NOT ${IS_AWAITING_ONLINE_PAYMENT}
     RETURNING ${ORDER_LINES_EXPRESSION} AS lines`,
    [userId, version],
  );
}

/** Returns the user's orders from the basket, placed or unpaid, that had not been deducted at `version`. */
export function listUndeductedOrders(database, userId, version) {
  return queryRows(
    database,
    `SELECT id, number, status, payment_method AS "paymentMethod", ${ORDER_LINES_EXPRESSION} AS lines FROM orders
     WHERE user_id = $1 AND ${IS_FROM_BASKET}
       AND (deducted_basket_version IS NULL OR deducted_basket_version > $2)`,
    [userId, version],
  );
}
