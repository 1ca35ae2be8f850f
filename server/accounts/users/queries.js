import { queryRow } from '../../platform/database/query.js';

export const USER_COLUMNS = `users.id, email, name, company, is_public_sector AS "isPublicSector",
  kwh_price_pence AS "kwhPricePence", voice_id AS "voiceId", speech_rate AS "speechRate",
  push_opt_in AS "pushOptIn", users.created_at AS "createdAt"`;

/** Returns undefined when `email` is taken. */
export function insertUser(database, { email, passwordHash, name, company, createdAt }) {
  return queryRow(
    database,
    `INSERT INTO users (email, password_hash, name, company, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING RETURNING ${USER_COLUMNS}`,
    [email, passwordHash, name, company, createdAt],
  );
}

export function findUser(database, userId) {
  return queryRow(database, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
}

export function findUserWithPasswordHash(database, email) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1 AND deleted_at IS NULL`,
    [email],
  );
}

/** Serialises the account's writes for the rest of `transaction`. Take it before order and stock locks. */
export async function lockUser(transaction, userId) {
  await queryRow(transaction, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Like `lockUser` for a login from `verifyCredentials`. Returns false when its password has changed since. */
export async function lockLogin(transaction, { user, passwordHash }) {
  const row = await queryRow(
    transaction,
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [user.id, passwordHash],
  );
  return Boolean(row);
}

/** Sets only the fields that `changes` holds. */
export function updateUser(database, userId, changes) {
  return queryRow(
    database,
    `UPDATE users SET
       name = coalesce($2::jsonb ->> 'name', name),
       company = CASE WHEN $2 ? 'company' THEN $2 ->> 'company' ELSE company END,
       kwh_price_pence = CASE WHEN $2 ? 'kwhPricePence' THEN ($2 ->> 'kwhPricePence')::float8 ELSE kwh_price_pence END,
       voice_id = CASE WHEN $2 ? 'voiceId' THEN $2 ->> 'voiceId' ELSE voice_id END,
       speech_rate = coalesce(($2 ->> 'speechRate')::float8, speech_rate),
       push_opt_in = coalesce(($2 ->> 'pushOptIn')::boolean, push_opt_in)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, changes],
  );
}

/** `organisationName` is null for an account that is not public sector. It also fills an empty company. */
export async function updatePublicSectorStatus(database, userId, organisationName) {
  await queryRow(
    database,
    'UPDATE users SET is_public_sector = $2::text IS NOT NULL, company = coalesce(company, $2) WHERE id = $1',
    [userId, organisationName],
  );
}
