import { insertStockLevels, lockStock, setOnHandStock } from '../stock/queries.js';
import { processInBatches } from './batches.js';
import { insertProducts, updateProducts, upsertCategories } from './queries.js';

/** Writes the result of `planImport`. */
export async function applyPlan(transaction, plan, onProgress) {
  const { newCategories, changedCategories, newProducts, changedProducts } = plan;
  const patches = changedProducts.map(({ patch }) => patch).filter(Boolean);
  const reportSaved = (completedCount) =>
    onProgress({ stage: 'saving', completedCount, totalCount: newProducts.length + patches.length });

  await upsertCategories(transaction, [...newCategories, ...changedCategories]);
  await processInBatches(newProducts, async (batch, startIndex) => {
    await reportSaved(startIndex);
    await insertProducts(
      transaction,
      batch.map(({ row }) => row),
    );
    await insertStockLevels(
      transaction,
      batch.flatMap(({ stockLevels }) => stockLevels),
    );
  });
  await processInBatches(patches, async (batch, startIndex) => {
    await reportSaved(newProducts.length + startIndex);
    await updateProducts(transaction, batch);
  });

  // Checkout waits for these locks, so they are taken last, and in one statement to keep checkout's lock order.
  const changedLevels = changedProducts.flatMap(({ stockLevels }) => stockLevels);
  await lockStock(
    transaction,
    changedLevels.map(({ productId }) => productId),
  );
  await setOnHandStock(transaction, changedLevels);
}
