import { queryRow } from '../../platform/database/query.js';

// $1 is the current time.
export const OPTED_IN_DEVICES = `push_devices JOIN sessions ON token_hash = session_token_hash AND expires_at > $1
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
