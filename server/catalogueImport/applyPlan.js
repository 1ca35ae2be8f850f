import { refreshSearchIndex } from '../catalogue/searchIndex.js';
import { insertStockLevels, lockStock, setOnHandStock } from '../stock/queries.js';
import { BATCH_SIZE, processInBatches } from './batches.js';
import { analyzeCatalogueTables, insertProducts, updateProducts, upsertCategories } from './queries.js';

async function saveProducts(transaction, { newProducts, patchedProducts }, onProgress) {
  const totalCount = newProducts.length + patchedProducts.length;
  await processInBatches(newProducts, async (batch, startIndex) => {
    await onProgress({ stage: 'saving', completedCount: startIndex, totalCount });
    await insertProducts(
      transaction,
      batch.map(({ row }) => row),
    );
    await insertStockLevels(
      transaction,
      batch.flatMap(({ stockLevels }) => stockLevels),
    );
  });
  await processInBatches(patchedProducts, async (batch, startIndex) => {
    await onProgress({ stage: 'saving', completedCount: newProducts.length + startIndex, totalCount });
    await updateProducts(
      transaction,
      batch.map(({ patch }) => patch),
    );
  });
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
