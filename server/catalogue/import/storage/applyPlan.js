import { refreshAvailability, refreshSearchIndex } from '../../search/searchIndex.js';
import { BATCH_SIZE, processInBatches, writeInBatches } from '../../../platform/database/batches.js';
import { adjustStockLevels, insertStockLevels } from '../../stock/counts.js';
import {
  analyzeCatalogueTables,
  insertProducts,
  serializeProducts,
  updateEffectiveDeliveryClasses,
  updateProducts,
  upsertCategories,
  upsertOptionSets,
} from './queries.js';

async function saveCategories(transaction, categories) {
  if (categories.length === 0) return;
  await upsertCategories(transaction, categories);
  await updateEffectiveDeliveryClasses(transaction);
}

async function saveProducts(transaction, { newProducts, newRows, patches }, onProgress) {
  const totalCount = newRows.length + patches.length;
  const reportProgress = (completedCount) => onProgress({ stage: 'saving', completedCount, totalCount });
  const newStockLevels = newProducts.flatMap(({ stockLevels }) => stockLevels);

  await writeInBatches(newRows, serializeProducts, (json, startIndex) =>
    Promise.all([insertProducts(transaction, json), reportProgress(startIndex)]),
  );
  await processInBatches(newStockLevels, (levels) => insertStockLevels(transaction, levels));
  await writeInBatches(patches, serializeProducts, (json, startIndex) =>
    Promise.all([updateProducts(transaction, json), reportProgress(newRows.length + startIndex)]),
  );
  if (newRows.length + patches.length >= BATCH_SIZE) await analyzeCatalogueTables(transaction);
}

/** Writes the result of `planImport`. Stock comes last, because orders wait for its locks until the commit. */
export async function applyPlan(transaction, plan, onProgress) {
  await saveCategories(transaction, [...plan.newCategories, ...plan.changedCategories]);
  await processInBatches([...plan.newOptionSets, ...plan.changedOptionSets], (optionSets) =>
    upsertOptionSets(transaction, optionSets),
  );
  await saveProducts(transaction, plan, onProgress);

  await onProgress({ stage: 'finishing' });
  if (plan.hasCategoryPathChange) await refreshSearchIndex(transaction);
  else if (plan.affectedSkus.length > 0) await refreshSearchIndex(transaction, plan.affectedSkus);
  const stockLevels = plan.changedProducts.flatMap((product) => product.stockLevels);
  if (stockLevels.length === 0) return;
  await adjustStockLevels(transaction, stockLevels);
  await refreshAvailability(transaction);
}
