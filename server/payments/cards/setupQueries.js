import { queryRow, queryRows } from '../../platform/database/query.js';
import { claimDueIds } from '../../platform/jobs/sweepQueries.js';

const IS_UNRESOLVED = `status IN ('requiresAction', 'processing')`;

export async function findCustomerRef(database, userId) {
  const row = await queryRow(database, 'SELECT customer_ref FROM payment_customers WHERE user_id = $1', [
    userId,
  ]);
  return row?.customer_ref;
}

/** Also stores the account's `customerRef` when it is the first. */
export async function insertCardSetup(database, setup) {
  await queryRows(
    database,
    `WITH customer AS (
       INSERT INTO payment_customers (user_id, customer_ref) SELECT $2, $3 WHERE $3::text IS NOT NULL
       ON CONFLICT DO NOTHING
     )
     INSERT INTO card_setups (id, user_id, provider_ref, status, should_save_card, replaces_card_id, return_url,
       created_at, next_check_at)
     VALUES ($1, $2, $4, 'requiresAction', $5, $6, $7, $8, $9)`,
    [
      setup.id,
      setup.userId,
      setup.customerRef,
      setup.providerRef,
      setup.shouldSaveCard,
      setup.replacesCardId,
      setup.returnUrl,
      setup.createdAt,
      setup.expiresAt,
    ],
  );
}

export function findCardSetup(database, setupId) {
  return queryRow(
    database,
    `SELECT id, user_id AS "userId", provider_ref AS "providerRef", status, should_save_card AS "shouldSaveCard",
       replaces_card_id AS "replacesCardId", return_url AS "returnUrl", card_id AS "cardId",
       decline_reason AS "declineReason", created_at AS "createdAt"
     FROM card_setups WHERE id = $1`,
    [setupId],
  );
}

/** Returns `{ userId, providerRef, submissionNumber }`, or undefined unless the set-up awaits a card. */
export function addSetupSubmission(database, setupId) {
  return queryRow(
    database,
    `UPDATE card_setups SET submission_count = submission_count + 1 WHERE id = $1 AND status = 'requiresAction'
     RETURNING user_id AS "userId", provider_ref AS "providerRef", submission_count AS "submissionNumber"`,
    [setupId],
  );
}

/** Returns whether the set-up still awaited a card. */
export async function setSetupProviderRef(database, setupId, providerRef) {
  const rows = await queryRows(
    database,
    `UPDATE card_setups SET provider_ref = $2 WHERE id = $1 AND status = 'requiresAction' RETURNING id`,
    [setupId, providerRef],
  );
  return rows.length > 0;
}

/** Changes nothing once the set-up has been resolved. */
export async function updateCardSetup(database, setupId, { status, cardId, declineReason }) {
  await queryRows(
    database,
    `UPDATE card_setups SET status = $2, card_id = $3, decline_reason = $4
     WHERE id = $1 AND ${IS_UNRESOLVED}`,
    [setupId, status, cardId, declineReason],
  );
}

export async function cancelAccountSetups(transaction, userId) {
  await queryRows(
    transaction,
    `UPDATE card_setups SET status = 'cancelled' WHERE user_id = $1 AND ${IS_UNRESOLVED}`,
    [userId],
  );
}

export function claimExpiredSetupIds(database, now) {
  return claimDueIds(database, { table: 'card_setups' }, now);
}

export async function deleteCardSetup(database, setupId) {
  await queryRows(database, 'DELETE FROM card_setups WHERE id = $1', [setupId]);
}
