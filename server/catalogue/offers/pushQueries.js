import { queryRow, queryRows } from '../../platform/database/query.js';

// $1 is the current time.
const OPTED_IN_DEVICES = `push_devices JOIN sessions ON token_hash = session_token_hash AND expires_at > $1
  JOIN users ON users.id = user_id AND push_opt_in`;

/** Makes `token` the session's only device. A token that another session registered moves to this one. */
export async function upsertPushDevice(database, sessionTokenHash, { token, platform }) {
  await queryRow(
    database,
    `WITH replaced AS (DELETE FROM push_devices WHERE session_token_hash = $1 AND token <> $2)
     INSERT INTO push_devices (session_token_hash, token, platform)
     SELECT token_hash, $2, $3 FROM sessions WHERE token_hash = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_token_hash = $1, platform = $3`,
    [sessionTokenHash, token, platform],
  );
}

export async function deletePushDevice(database, token) {
  await queryRow(database, 'DELETE FROM push_devices WHERE token = $1', [token]);
}

export async function countOptedInDevices(database, now) {
  const { deviceCount } = await queryRow(
    database,
    `SELECT count(*) AS "deviceCount" FROM ${OPTED_IN_DEVICES}`,
    [now],
  );
  return deviceCount;
}

/** Returns false when the offer's push was requested before. */
export async function insertPendingPushes(transaction, offerId, now) {
  const rows = await queryRows(
    transaction,
    `WITH offer AS (UPDATE offers SET is_push_requested = true WHERE id = $2 AND NOT is_push_requested RETURNING id),
     pending AS (INSERT INTO pending_pushes SELECT offer.id, token FROM offer, ${OPTED_IN_DEVICES} FOR KEY SHARE OF push_devices)
     SELECT FROM offer`,
    [now, offerId],
  );
  return rows.length > 0;
}

/** Leaves out the devices whose owners have opted out since the push was requested. */
export function listPendingDevices(database, offerId, now) {
  return queryRows(
    database,
    `SELECT token, platform FROM ${OPTED_IN_DEVICES} JOIN pending_pushes ON device_token = token WHERE offer_id = $2`,
    [now, offerId],
  );
}

/** Without `token`, deletes every pending push of the offer. */
export async function deletePendingPushes(database, offerId, token) {
  if (token)
    await queryRow(database, 'DELETE FROM pending_pushes WHERE offer_id = $1 AND device_token = $2', [
      offerId,
      token,
    ]);
  else await queryRow(database, 'DELETE FROM pending_pushes WHERE offer_id = $1', [offerId]);
}
