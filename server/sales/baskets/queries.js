import { queryRow } from '../../platform/database/query.js';

/** Locks and returns the user's basket, creating it when absent. The no-op update takes the row lock. */
export function lockBasket(transaction, userId) {
  return queryRow(
    transaction,
    `INSERT INTO baskets (user_id) VALUES ($1) ON CONFLICT (user_id) DO UPDATE SET version = baskets.version
     RETURNING version, lines, applied_edit_ids AS "appliedEditIds"`,
    [userId],
  );
}

export async function updateBasket(transaction, userId, { version, lines, appliedEditIds }) {
  await queryRow(
    transaction,
    'UPDATE baskets SET version = $2, lines = $3, applied_edit_ids = $4 WHERE user_id = $1',
    [userId, version, JSON.stringify(lines), appliedEditIds],
  );
}
