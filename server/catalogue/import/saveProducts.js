import { awaitPipeline } from '../../platform/database/awaitPipeline.js';
import { pipelineBatches } from '../../platform/database/pipelineBatches.js';
import { ensureCategorySets } from '../search/indexing/listings/categorySetQueries.js';
import { insertStockLevels } from '../stock/counts.js';
import { listCategoryIds } from './derivation/deriveListedProduct.js';
import { deriveWrites } from './derivation/deriveWrites.js';
import { insertProducts, updateProducts } from './storage/queries.js';

// A batch fits the socket's buffer, so it is sent whole before the next one blocks the event loop.
const WRITE_PIPELINE = { batchSize: 500, depth: 10 };

/** Listings and search entries are stored in this order, so that a long list occupies few pages. */
function sortByCategory(products) {
  return products
    .map((product) => ({ product, sortKey: `${product.categoryId} ${product.brand}` }))
    .sort((left, right) => (left.sortKey > right.sortKey) - (left.sortKey < right.sortKey))
    .map(({ product }) => product);
}

/**
 * Writes and indexes `affectedProducts` of `draft`, deriving each batch while PostgreSQL writes earlier ones.
 * Returns the SKUs of the existing products that gained variants or links.
 */
export async function saveProducts(
  { transaction, indexer },
  { draft, affectedProducts, newProducts = [] },
  onProgress,
) {
  const stockLevelsBySku = new Map(newProducts.map(({ sku, stockLevels }) => [sku, stockLevels]));
  const extendedSkus = [];
  await draft.loadProducts(affectedProducts.flatMap(({ compatibleWith }) => compatibleWith));
  const getCategorySetId = await ensureCategorySets(transaction, affectedProducts.map(listCategoryIds));

  function savePatches(patches) {
    const unlistedIds = [];
    for (const { fields, derivedFields } of patches) {
      if (derivedFields.familyId) unlistedIds.push(fields.id);
      if (derivedFields.hasVariants || derivedFields.linkedSkus?.length > 0) extendedSkus.push(fields.sku);
    }
    return [
      updateProducts(transaction, patches),
      unlistedIds.length > 0 && indexer.removeProducts(unlistedIds),
    ];
  }

  function saveNewRows(rows) {
    if (rows.length === 0) return [];
    const stockLevels = rows.flatMap(({ fields }) => stockLevelsBySku.get(fields.sku));
    return [insertProducts(transaction, rows), insertStockLevels(transaction, stockLevels)];
  }

  await pipelineBatches(sortByCategory(affectedProducts), WRITE_PIPELINE, (products, completedCount) => {
    const { rows, indexInputs } = deriveWrites(draft, products);
    for (const input of indexInputs) input.categorySetId = getCategorySetId(input.categoryIds);
    return awaitPipeline([
      ...saveNewRows(rows.filter(({ isNew }) => isNew)),
      ...savePatches(rows.filter(({ isNew }) => !isNew)),
      indexer.indexProducts(indexInputs),
      onProgress?.({ stage: 'saving', completedCount, totalCount: affectedProducts.length }),
    ]);
  });
  return extendedSkus;
}
