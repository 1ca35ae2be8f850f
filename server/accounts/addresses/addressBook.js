import { lockUser } from '../users/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { requireFound } from '../../platform/http/ApiError.js';
import {
  clearDefaultAddress,
  deleteAddress,
  insertAddress,
  promoteNewestAddress,
  updateAddress,
} from './queries.js';

/** Updates `addressId`, or adds an address without one. An account with addresses always has one default. */
export function saveAddress({ pool }, { userId, addressId, address }) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    if (address.isDefault) await clearDefaultAddress(transaction, userId);
    if (!addressId) return insertAddress(transaction, userId, address);
    return requireFound(await updateAddress(transaction, userId, addressId, address), { addressId });
  });
}

export function removeAddress({ pool }, userId, addressId) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    const address = requireFound(await deleteAddress(transaction, userId, addressId), { addressId });
    if (address.isDefault) await promoteNewestAddress(transaction, userId);
  });
}
