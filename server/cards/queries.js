import { queryRow, queryRows } from '../database/query.js';

const CARD_COLUMNS = `id, processor_ref AS "processorRef", brand, last4, exp_month AS "expMonth",
  exp_year AS "expYear", is_default AS "isDefault"`;

export function listSavedCards(database, userId) {
  return queryRows(
    database,
    `SELECT ${CARD_COLUMNS} FROM cards WHERE user_id = $1 AND is_saved ORDER BY is_default DESC, created_at DESC`,
    [userId],
  );
}

export function findCard(database, userId, cardId) {
  return queryRow(database, `SELECT ${CARD_COLUMNS} FROM cards WHERE user_id = $1 AND id = $2`, [
    userId,
    cardId,
  ]);
}

export function upsertCard(database, userId, { processorRef, brand, last4, expMonth, expYear }, isSaved) {
  return queryRow(
    database,
    `INSERT INTO cards (user_id, processor_ref, brand, last4, exp_month, exp_year, is_saved, is_default)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7 AND NOT EXISTS (SELECT FROM cards WHERE user_id = $1 AND is_default))
     ON CONFLICT (processor_ref) DO UPDATE SET brand = excluded.brand RETURNING ${CARD_COLUMNS}`,
    [userId, processorRef, brand, last4, expMonth, expYear, isSaved],
  );
}

export async function insertCardSetup(database, { id, userId, providerRef, shouldSaveCard }) {
  await queryRow(database, 'INSERT INTO card_setups VALUES ($1, $2, $3, $4)', [
    id,
    userId,
    providerRef,
    shouldSaveCard,
  ]);
}

export function findCardSetup(database, userId, setupId) {
  return queryRow(
    database,
    `SELECT provider_ref AS "providerRef", should_save_card AS "shouldSaveCard"
     FROM card_setups WHERE user_id = $1 AND id = $2`,
    [userId, setupId],
  );
}
