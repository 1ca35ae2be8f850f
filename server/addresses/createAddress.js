import { lockUser } from '../accounts/queries.js';
import { runInTransaction } from '../database/transaction.js';
import { clearDefaultAddress, insertAddress } from './queries.js';

export function createAddress({ pool }, userId, address) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    if (address.isDefault) await clearDefaultAddress(transaction, userId);
    return insertAddress(transaction, userId, address);
  });
}
