import { queryRow, queryRows } from '../../platform/database/query.js';
import { HAS_DECLINED_DEFAULT } from '../attempts/queries.js';

const CARD_COLUMNS = `id, processor_ref AS "processorRef", brand, last4, exp_month AS "expMonth",
  exp_year AS "expYear", nickname, is_default AS "isDefault", is_saved AS "isSaved",
  is_unusable AS "isUnusable", entered_at AS "enteredAt"`;

/** Returns the default card first, then the newest. */
export function listSavedCards(database, userId) {
  return queryRows(
    database,
    `SELECT ${CARD_COLUMNS} FROM cards WHERE user_id = $1 AND is_saved ORDER BY is_default DESC, sequence_number DESC`,
    [userId],
  );
}

/** Returns the account's card. Until `database` commits, the card is not removed and keeps its token. */
export function lockCard(database, userId, cardId) {
  return queryRow(database, `SELECT ${CARD_COLUMNS} FROM cards WHERE user_id = $1 AND id = $2 FOR SHARE`, [
    userId,
    cardId,
  ]);
}

export function listCardsWithToken(database, processorRef) {
  return queryRows(database, 'SELECT id, user_id AS "userId" FROM cards WHERE processor_ref = $1', [
    processorRef,
  ]);
}

/**
 * Adds a card, or gives the token to the saved card with the same brand, last four digits and expiry.
 * Returns `{ id, previousProcessorRef }`. The caller holds the account's lock.
 */
export function upsertCard(transaction, userId, { card, isSaved, createdAt }) {
  // The subquery in RETURNING reads the snapshot from before the statement.
  return queryRow(
    transaction,
    `INSERT INTO cards (user_id, processor_ref, brand, last4, exp_month, exp_year, is_saved, is_default,
       is_implicit_default, created_at, entered_at)
     SELECT $1, $2, $3, $4, $5, $6, $7, is_first, is_first, $8, $8
     FROM (SELECT $7 AND NOT EXISTS (SELECT FROM cards WHERE user_id = $1 AND is_default) AS is_first) account
     ON CONFLICT (user_id, brand, last4, exp_month, exp_year) WHERE is_saved
       DO UPDATE SET processor_ref = excluded.processor_ref, entered_at = excluded.entered_at, is_unusable = false
     RETURNING id, (SELECT processor_ref FROM cards previous WHERE previous.id = cards.id) AS "previousProcessorRef"`,
    [userId, card.processorRef, card.brand, card.last4, card.expMonth, card.expYear, isSaved, createdAt],
  );
}

/** With a null `cardId` the account has no default. The caller holds the account's lock. */
export async function setDefaultCard(transaction, userId, cardId) {
  await queryRows(
    transaction,
    'UPDATE cards SET is_default = false, is_implicit_default = false WHERE user_id = $1 AND is_default',
    [userId],
  );
  await queryRows(transaction, 'UPDATE cards SET is_default = true WHERE id = $1', [cardId]);
}

export async function setCardNickname(transaction, cardId, nickname) {
  await queryRows(transaction, 'UPDATE cards SET nickname = $2 WHERE id = $1', [cardId, nickname]);
}

export async function setCardDetails(transaction, cardId, { last4, expMonth, expYear }) {
  await queryRows(transaction, 'UPDATE cards SET last4 = $2, exp_month = $3, exp_year = $4 WHERE id = $1', [
    cardId,
    last4,
    expMonth,
    expYear,
  ]);
}

/** Changes nothing if the card has had a new token since `processorRef` was refused. */
export async function markCardUnusable(database, cardId, processorRef) {
  await queryRows(database, 'UPDATE cards SET is_unusable = true WHERE id = $1 AND processor_ref = $2', [
    cardId,
    processorRef,
  ]);
}

/** Finds another saved card with the account and brand of the card `cardId`, and with these details. */
export async function findDuplicateCardId(database, cardId, { last4, expMonth, expYear }) {
  const row = await queryRow(
    database,
    `SELECT id FROM cards WHERE (user_id, brand) = (SELECT user_id, brand FROM cards WHERE id = $1)
       AND id <> $1 AND is_saved AND last4 = $2 AND exp_month = $3 AND exp_year = $4`,
    [cardId, last4, expMonth, expYear],
  );
  return row?.id;
}

export async function hasDeclinedDefault(database, cardId) {
  return Boolean(
    await queryRow(database, `SELECT FROM cards WHERE id = $1 AND ${HAS_DECLINED_DEFAULT}`, [cardId]),
  );
}

export function deleteCard(transaction, userId, cardId) {
  return queryRow(transaction, `DELETE FROM cards WHERE user_id = $1 AND id = $2 RETURNING ${CARD_COLUMNS}`, [
    userId,
    cardId,
  ]);
}

/** Deletes the account's cards and customer reference, and returns the cards. */
export function deleteAccountCards(transaction, userId) {
  return queryRows(
    transaction,
    `WITH customer AS (DELETE FROM payment_customers WHERE user_id = $1)
     DELETE FROM cards WHERE user_id = $1 RETURNING ${CARD_COLUMNS}`,
    [userId],
  );
}

export function deleteSingleUseCards(transaction, createdBefore) {
  return queryRows(
    transaction,
    `DELETE FROM cards WHERE NOT is_saved AND created_at <= $1 RETURNING ${CARD_COLUMNS}`,
    [createdBefore],
  );
}
