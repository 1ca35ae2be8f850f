import { queryRow, queryRows } from '../../platform/database/query.js';

export const ADDRESS_COLUMNS = `id, user_id AS "userId", contact_name AS "contactName", phone, line1, line2, town, postcode,
  is_default AS "isDefault", name, instructions, card_id AS "cardId",
  uses_saved_card AND card_id IS NULL AS "isCardRemoved", billing_address_id AS "billingAddressId",
  gas_type AS "gasType", electrical_supply AS "electricalSupply", door_width_mm AS "doorWidthMm", version`;

export const REFERENCE_FIELDS_BY_CONSTRAINT = {
  addresses_own_card: 'cardId',
  addresses_own_billing_address: 'billingAddressId',
};

const WRITTEN_COLUMNS = `contact_name, phone, line1, line2, town, postcode, name, instructions, card_id,
  uses_saved_card, billing_address_id, gas_type, electrical_supply, door_width_mm`;
const WRITTEN_PARAMETERS = '$3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16';

function listWrittenValues(address) {
  return [
    address.contactName,
    address.phone,
    address.line1,
    address.line2,
    address.town,
    address.postcode,
    address.name,
    address.instructions,
    address.cardId,
    Boolean(address.cardId || address.isCardRemoved),
    address.billingAddressId,
    address.gasType,
    address.electricalSupply,
    address.doorWidthMm,
  ];
}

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

export async function countAddresses(database, userId) {
  const { addressCount } = await queryRow(
    database,
    'SELECT count(*) AS "addressCount" FROM addresses WHERE user_id = $1',
    [userId],
  );
  return addressCount;
}

/** The new address becomes the default when the account has none. `address.id` is optional. */
export function insertAddress(database, userId, address) {
  return queryRow(
    database,
    `INSERT INTO addresses (user_id, id, ${WRITTEN_COLUMNS}, is_default)
     VALUES ($1, coalesce($2, gen_random_uuid()), ${WRITTEN_PARAMETERS},
       NOT EXISTS (SELECT FROM addresses WHERE user_id = $1 AND is_default))
     RETURNING ${ADDRESS_COLUMNS}`,
    [userId, address.id, ...listWrittenValues(address)],
  );
}

export function updateAddress(database, userId, address) {
  return queryRow(
    database,
    `UPDATE addresses SET (${WRITTEN_COLUMNS}, is_default, version) = (${WRITTEN_PARAMETERS}, $17, $18)
     WHERE user_id = $1 AND id = $2 RETURNING ${ADDRESS_COLUMNS}`,
    [userId, address.id, ...listWrittenValues(address), address.isDefault, address.version],
  );
}

/** Gives `cardId` to the sites that pay with `previousCardId`. */
export async function replaceAddressCard(database, { userId, previousCardId, cardId }) {
  await queryRow(
    database,
    'UPDATE addresses SET card_id = $3, version = version + 1 WHERE user_id = $1 AND card_id = $2',
    [userId, previousCardId, cardId],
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
