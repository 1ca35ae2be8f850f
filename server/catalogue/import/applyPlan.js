import { processInBatches } from '../../platform/database/batches.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { refreshAvailability } from '../search/indexing/listings/listingQueries.js';
import { transferOrderStock } from '../stock/transferOrderStock.js';
import { savePlanProducts } from './savePlanProducts.js';
import {
  runWithLongIdleTimeout,
  updateEffectiveDeliveryClasses,
  upsertCategories,
  upsertOptionSets,
} from './storage/queries.js';

async function saveCategories(transaction, categories) {
  if (categories.length === 0) return;
  await upsertCategories(transaction, categories);
  await updateEffectiveDeliveryClasses(transaction);
}

/** Writes the result of `planImport`, apart from the stock of existing products. Returns the SKUs that gained goods. */
export async function applyPlan(context, transaction, plan, onProgress) {
  await saveCategories(transaction, [...plan.newCategories, ...plan.changedCategories]);
  await processInBatches([...plan.newOptionSets, ...plan.changedOptionSets], (optionSets) =>
    upsertOptionSets(transaction, optionSets),
  );
  if (plan.affectedProducts.length === 0 && !plan.hasCategoryPathChange) return [];
  return runWithLongIdleTimeout(transaction, () => savePlanProducts(context, transaction, plan, onProgress));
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

/** Runs after the commit, for the orders of `skus` that were placed while `applyStockPlan` moved the others. */
export async function transferConcurrentOrders(context, skus) {
  if (skus.length === 0) return;
  await runInTransaction(context.pool, async (transaction) => {
    const transfers = await runImportSteps(context, transaction, { skus, now: context.clock.now() });
    await transferOrderStock(transaction, transfers);
  });
}
