import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { BATCH_SIZE, processInBatches } from '../../platform/database/batches.js';
import { pipelineBatches } from '../search/indexing/pipelineBatches.js';
import { insertStockLevels } from '../stock/counts.js';
import { listProductWrites } from './derivation/deriveFields.js';
import { analyzeCatalogueTables, insertProducts, updateProducts } from './storage/queries.js';

const hasNewGoods = ({ derivedFields }) => derivedFields.hasVariants || derivedFields.linkedSkus?.length > 0;

/**
 * Writes the `affectedProducts` of a plan, and derives the fields of each batch while PostgreSQL writes the previous
 * one. Returns the SKUs of the existing products that gained variants or links.
 */
export async function saveProducts(transaction, { draft, affectedProducts, newProducts }, onProgress) {
  const extendedSkus = [];
  let rowCount = 0;
  function writeBatch(products, completedCount) {
    const rows = products.flatMap((product) => listProductWrites(draft, product));
    const newRows = rows.filter(({ isNew }) => isNew);
    const patches = rows.filter(({ isNew }) => !isNew);
    rowCount += rows.length;
    for (const { fields } of patches.filter(hasNewGoods)) extendedSkus.push(fields.sku);
    return awaitPipeline([
      newRows.length > 0 && insertProducts(transaction, newRows),
      patches.length > 0 && updateProducts(transaction, patches),
      onProgress({ stage: 'saving', completedCount, totalCount: affectedProducts.length }),
    ]);
  }
  await pipelineBatches(affectedProducts, { writeBatch });
  const newStockLevels = newProducts.flatMap(({ stockLevels }) => stockLevels);
  await processInBatches(newStockLevels, (levels) => insertStockLevels(transaction, levels));
  if (rowCount >= BATCH_SIZE) await analyzeCatalogueTables(transaction);
  return extendedSkus;
}
