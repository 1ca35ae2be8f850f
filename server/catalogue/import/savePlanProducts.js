import { BATCH_SIZE } from '../../platform/database/batches.js';
import { runIndexer } from '../search/indexing/runIndexer.js';
import { resaveProducts } from './refreshProducts.js';
import { saveProducts } from './saveProducts.js';
import { analyzeCatalogueTables, cleanProductIndexes } from './storage/queries.js';
import { listListedSkus, listSpareSkus } from './storage/readQueries.js';

/** What the search entry of a spare takes from its models and their families. A new product's patch has its SKU. */
const MODEL_FIELDS = ['sku', 'title', 'partNumber', 'familySku'];

const isRenamed = ({ patch }) => MODEL_FIELDS.some((field) => patch[field] !== undefined);

/** Returns the listed products that `plan` does not affect, but whose search entries it does. */
async function listDependentSkus(transaction, { draft, affectedSkus, hasCategoryPathChange }) {
  const isModelRenamed = (sku) => isRenamed(draft.getProduct(sku)) || isRenamed(draft.getListedProduct(sku));
  const skus = hasCategoryPathChange
    ? await listListedSkus(transaction)
    : await listSpareSkus(transaction, affectedSkus.filter(isModelRenamed));
  const savedSkus = new Set(affectedSkus);
  return skus.filter((sku) => !savedSkus.has(sku));
}

/** Writes the products of `plan` with the search index. Returns the result of `saveProducts`. */
export async function savePlanProducts({ pool }, transaction, plan, onProgress) {
  const dependentSkus = await listDependentSkus(transaction, plan);
  const isBulkWrite = plan.affectedProducts.length + dependentSkus.length >= BATCH_SIZE;
  const options = { pool: isBulkWrite ? pool : undefined, isRebuild: plan.hasCategoryPathChange };
  return runIndexer(transaction, options, async (indexer) => {
    const extendedSkus = await saveProducts({ transaction, indexer }, plan, onProgress);
    await onProgress({ stage: 'finishing' });
    await resaveProducts({ transaction, indexer }, dependentSkus);
    await cleanProductIndexes(transaction);
    if (plan.newProducts.length >= BATCH_SIZE) await analyzeCatalogueTables(transaction);
    return extendedSkus;
  });
}
