import { runInTransaction } from '../../platform/database/transaction.js';
import { refreshAllProducts } from './refreshProducts.js';
import { analyzeCatalogueTables, cleanProductIndexes, lockImports } from './storage/queries.js';
import { hasUnderivedProducts } from './storage/readQueries.js';

/** Derives and indexes the catalogue when a migration has left a `sku_key` NULL. SQL cannot run the options solver. */
export function upgradeCatalogue({ pool }) {
  return runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    if (!(await hasUnderivedProducts(transaction))) return;
    await refreshAllProducts(transaction);
    await cleanProductIndexes(transaction);
    await analyzeCatalogueTables(transaction);
  });
}
