import { BATCH_SIZE, processInBatches, writeInBatches } from '../../../platform/database/batches.js';
import { runInTransaction } from '../../../platform/database/transaction.js';
import { refreshAvailability, refreshSearchIndex } from '../../search/searchIndex.js';
import { insertStockLevels } from '../../stock/counts.js';
import { transferOrderStock } from '../../stock/transferOrderStock.js';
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

/** Writes the result of `planImport`, apart from the stock of existing products. */
export async function applyPlan(transaction, plan, onProgress) {
  await saveCategories(transaction, [...plan.newCategories, ...plan.changedCategories]);
  await processInBatches([...plan.newOptionSets, ...plan.changedOptionSets], (optionSets) =>
    upsertOptionSets(transaction, optionSets),
  );
  await saveProducts(transaction, plan, onProgress);

  await onProgress({ stage: 'finishing' });
  if (plan.hasCategoryPathChange) await refreshSearchIndex(transaction);
  else if (plan.affectedSkus.length > 0) await refreshSearchIndex(transaction, plan.affectedSkus);
}

async function runImportSteps({ importStepUrls }, transaction, input) {
  const transfers = [];
  for (const url of input.skus.length > 0 ? importStepUrls : []) {
    const { runImportStep } = await import(url);
    transfers.push(...(await runImportStep(transaction, input)));
  }
  return transfers;
}

/** Writes the counts of `plan`, and moves reservations to its new goods. It runs last: orders wait for its locks. */
export async function applyStockPlan(context, transaction, plan, lastMovementId) {
  const input = { skus: plan.affectedSkus, lastMovementId, now: context.clock.now() };
  const transfers = await runImportSteps(context, transaction, input);
  const adjustments = plan.changedProducts.flatMap((product) => product.stockLevels);
  if (transfers.length + adjustments.length === 0) return;
  await transferOrderStock(transaction, transfers, adjustments);
  await refreshAvailability(transaction);
}

/** Runs after the commit of `plan`, for the orders that were placed while it moved the others. */
export async function transferConcurrentOrders(context, { patches }) {
  const skus = patches
    .filter(({ derivedFields }) => derivedFields.hasVariants || derivedFields.linkedSkus?.length > 0)
    .map(({ fields }) => fields.sku);
  if (skus.length === 0) return;
  await runInTransaction(context.pool, async (transaction) => {
    const transfers = await runImportSteps(context, transaction, { skus, now: context.clock.now() });
    await transferOrderStock(transaction, transfers);
  });
}
