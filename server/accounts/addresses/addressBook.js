import { MAX_ADDRESSES } from '@hobandhatch/domain/accounts/addresses.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { createResourceOnce } from '../../platform/idempotency/createResourceOnce.js';
import { lockUser } from '../users/queries.js';
import {
  clearDefaultAddress,
  countAddresses,
  deleteAddress,
  findAddress,
  insertAddress,
  promoteNewestAddress,
  REFERENCE_FIELDS_BY_CONSTRAINT,
  updateAddress,
} from './queries.js';

/** Awaits `write`, and reports a card or billing address of `address` that the account lacks as not found. */
function requireOwnReferences(write, address) {
  return write.catch((error) => {
    const field = REFERENCE_FIELDS_BY_CONSTRAINT[error.constraint];
    throw field ? new ApiError('not_found', { [field]: address[field] }) : error;
  });
}

/** Adds an address, once per `idempotencyKey` if there is one. An account with addresses always has one default. */
export async function addAddress({ pool }, { userId, address, idempotencyKey }) {
  const addressId = await createResourceOnce(pool, idempotencyKey, async (transaction, id) => {
    await lockUser(transaction, userId);
    const addressCount = await countAddresses(transaction, userId);
    if (addressCount >= MAX_ADDRESSES) throw new ApiError('too_many_addresses', { limit: MAX_ADDRESSES });
    if (address.isDefault) await clearDefaultAddress(transaction, userId);
    await requireOwnReferences(insertAddress(transaction, userId, { ...address, id }), address);
  });
  return requireFound(await findAddress(pool, userId, addressId), { addressId });
}

/** Applies `changes`. With `expectedVersion`, it refuses to overwrite a later version with different values. */
export function changeAddress({ pool }, { userId, addressId, expectedVersion, isDefault, ...changes }) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    const storedAddress = requireFound(await findAddress(transaction, userId, addressId), { addressId });
    const hasChanged = Object.entries(changes).some(([field, value]) => storedAddress[field] !== value);
    if (hasChanged && (expectedVersion ?? storedAddress.version) !== storedAddress.version) {
      throw new ApiError('address_changed', { addressId });
    }
    if (isDefault) await clearDefaultAddress(transaction, userId);
    const address = {
      ...storedAddress,
      ...changes,
      isDefault: isDefault || storedAddress.isDefault,
      isCardRemoved: storedAddress.isCardRemoved && changes.cardId === undefined,
      version: storedAddress.version + Number(hasChanged),
    };
    return requireOwnReferences(updateAddress(transaction, userId, address), address);
  });
}

export function removeAddress({ pool }, userId, addressId) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    const address = requireFound(await deleteAddress(transaction, userId, addressId), { addressId });
    if (address.isDefault) await promoteNewestAddress(transaction, userId);
  });
}
