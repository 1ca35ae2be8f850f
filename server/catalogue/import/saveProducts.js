import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { BATCH_SIZE } from '../../platform/database/batches.js';
import { pipelineBatches } from '../../platform/database/pipelineBatches.js';
import { isLowPriced } from '../search/indexing/entryQueries.js';
import { insertStockLevels } from '../stock/counts.js';
import { listProductWrites } from './derivation/deriveFields.js';
import { analyzeCatalogueTables, insertProducts, updateProducts } from './storage/queries.js';

/**
 * Writes the `affectedProducts` of `plan`, and derives the fields of each batch while PostgreSQL writes earlier ones.
 * Among existing products, it returns the `extendedSkus` that gained variants or links, and the `reclassifiedSkus`
 * whose price changed the result of `isLowPriced`.
 */
export async function saveProducts(transaction, plan, onProgress) {
  const { draft, affectedProducts, newProducts, isPriceUpdate } = plan;
  const stockLevelsBySku = new Map(newProducts.map(({ sku, stockLevels }) => [sku, stockLevels]));
  const result = { extendedSkus: [], reclassifiedSkus: [] };
  let rowCount = 0;

  function recordPatch({ fields: { sku }, derivedFields: { hasVariants, linkedSkus, pricePeriods } }) {
    if (hasVariants || linkedSkus?.length > 0) result.extendedSkus.push(sku);
    if (pricePeriods && isLowPriced({ pricePeriods }) !== isLowPriced(draft.getProduct(sku).stored))
      result.reclassifiedSkus.push(sku);
  }
  function writeBatch(products, completedCount) {
    const rows = products.flatMap((product) => listProductWrites(draft, product));
    const newRows = rows.filter(({ isNew }) => isNew);
    const patches = rows.filter(({ isNew }) => !isNew);
    const stockLevels = newRows.flatMap(({ fields }) => stockLevelsBySku.get(fields.sku));
    patches.forEach(recordPatch);
    rowCount += rows.length;
    return awaitPipeline([
      insertProducts(transaction, newRows),
      stockLevels.length > 0 && insertStockLevels(transaction, stockLevels),
      updateProducts(transaction, patches),
      onProgress({ stage: 'saving', completedCount, totalCount: affectedProducts.length }),
    ]);
  }

  await pipelineBatches(affectedProducts, { writeBatch });
  if (rowCount >= BATCH_SIZE && !isPriceUpdate) await analyzeCatalogueTables(transaction);
  return result;
}
