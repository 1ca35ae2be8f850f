import { queryRow, queryRows } from '../../platform/database/query.js';

const ADDRESS_COLUMNS = `id, user_id AS "userId", contact_name AS "contactName", phone, line1, line2, town, postcode,
  is_default AS "isDefault"`;

/** Returns the default address first. */
export function listAddresses(database, userId) {
  return queryRows(
    database,
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE user_id = $1 ORDER BY is_default DESC, created_at DESC`,
    [userId],
  );
}

/** Returns the account's address `addressId`, or its default address when `addressId` is absent. */
export function findAddress(database, userId, addressId) {
  return queryRow(
    database,
    `SELECT ${ADDRESS_COLUMNS} FROM addresses WHERE user_id = $1 AND coalesce(id = $2, is_default)`,
    [userId, addressId],
  );
}

export async function clearDefaultAddress(database, userId) {
  await queryRow(database, 'UPDATE addresses SET is_default = false WHERE user_id = $1 AND is_default', [
    userId,
  ]);
}

/** The new address becomes the default when the account has none. */
export function insertAddress(database, userId, { contactName, phone, line1, line2, town, postcode }) {
  return queryRow(
    database,
    `INSERT INTO addresses (user_id, contact_name, phone, line1, line2, town, postcode, is_default)
     VALUES ($1, $2, $3, $4, $5, $6, $7, NOT EXISTS (SELECT FROM addresses WHERE user_id = $1 AND is_default))
     RETURNING ${ADDRESS_COLUMNS}`,
    [userId, contactName, phone, line1, line2, town, postcode],
  );
}

/** Returns undefined when the account has no address `addressId`. */
export function updateAddress(
  database,
  userId,
  addressId,
  { contactName, phone, line1, line2, town, postcode, isDefault = false },
) {
  return queryRow(
    database,
    `UPDATE addresses SET contact_name = $3, phone = $4, line1 = $5, line2 = $6, town = $7, postcode = $8,
       is_default = is_default OR $9
     WHERE user_id = $1 AND id = $2 RETURNING ${ADDRESS_COLUMNS}`,
    [userId, addressId, contactName, phone, line1, line2, town, postcode, isDefault],
  );
}

export function deleteAddress(database, userId, addressId) {
  return queryRow(
    database,
    `DELETE FROM addresses WHERE user_id = $1 AND id = $2 RETURNING ${ADDRESS_COLUMNS}`,
    [userId, addressId],
  );
}

export async function promoteNewestAddress(database, userId) {
  await queryRow(
    database,
    `UPDATE addresses SET is_default = true
     WHERE id = (SELECT id FROM addresses WHERE user_id = $1 ORDER BY created_at DESC LIMIT 1)`,
    [userId],
  );
}
