import { processInBatches } from '../../platform/database/batches.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { refreshSearchIndex } from '../search/searchIndex.js';
import { deriveProducts } from './deriveProducts.js';
import { analyzeCatalogueTables, disableJit, lockImports } from './storage/queries.js';
import { listUnderivedSkus } from './storage/readQueries.js';

/** Derives and indexes the products whose `sku_key` a migration has left NULL. SQL cannot run the options solver. */
export function upgradeCatalogue({ pool }) {
  return runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    const skus = await listUnderivedSkus(transaction);
    if (skus.length === 0) return;
    await disableJit(transaction);
    await processInBatches(skus, (batch) => deriveProducts(transaction, batch));
    await analyzeCatalogueTables(transaction);
    await refreshSearchIndex(transaction);
  });
}
