import { refreshSearchIndex } from '../../search/searchIndex.js';
import { BATCH_SIZE, processInBatches, writeInBatches } from '../../../platform/database/batches.js';
import { insertStockLevels, lockStock, setOnHandStock } from '../../stock/queries.js';
import {
  analyzeCatalogueTables,
  disableJit,
  insertProducts,
  serializeProducts,
  updateProducts,
  upsertCategories,
} from './queries.js';

async function saveProducts(transaction, { newProducts, patchedProducts }, onProgress) {
  const totalCount = newProducts.length + patchedProducts.length;
  const reportProgress = (completedCount) => onProgress({ stage: 'saving', completedCount, totalCount });
  const newRows = newProducts.map(({ row }) => row);
  const newStockLevels = newProducts.flatMap(({ stockLevels }) => stockLevels);
  const patches = patchedProducts.map(({ patch }) => patch);

  await writeInBatches(newRows, serializeProducts, (json, startIndex) =>
    Promise.all([insertProducts(transaction, json), reportProgress(startIndex)]),
  );
  await processInBatches(newStockLevels, (levels) => insertStockLevels(transaction, levels));
  await writeInBatches(patches, serializeProducts, (json, startIndex) =>
    Promise.all([updateProducts(transaction, json), reportProgress(newRows.length + startIndex)]),
  );
  if (newProducts.length >= BATCH_SIZE) await analyzeCatalogueTables(transaction);
}

/** One statement takes every lock, so that the import and checkout lock rows in the same order. */
async function saveStockLevels(transaction, levels) {
  await lockStock(
    transaction,
    levels.map(({ productId }) => productId),
  );
  await setOnHandStock(transaction, levels);
}

/** Writes the result of `planImport`. The writes that an order can wait for come last. */
export async function applyPlan(transaction, plan, onProgress) {
  const { newCategories, changedCategories, newProducts, changedProducts } = plan;
  const patchedProducts = changedProducts.filter(({ patch }) => patch);
  await disableJit(transaction);
  await upsertCategories(transaction, [...newCategories, ...changedCategories]);
  await saveProducts(transaction, { newProducts, patchedProducts }, onProgress);

  await onProgress({ stage: 'finishing' });
  await saveStockLevels(
    transaction,
    changedProducts.flatMap(({ stockLevels }) => stockLevels),
  );
  // A trigger updates the listing of a product whose only change is its stock.
  const skus = [...newProducts, ...patchedProducts].map(({ sku }) => sku);
  if (plan.hasCategoryPathChange) await refreshSearchIndex(transaction);
  else if (skus.length > 0) await refreshSearchIndex(transaction, skus);
}
