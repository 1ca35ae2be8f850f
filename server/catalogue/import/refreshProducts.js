/** Derives the fields, listings and search entries of stored products again. The caller holds the lock of `lockImports`. */
import { processInBatches } from '../../platform/database/batches.js';
import { runIndexer } from '../search/indexing/runIndexer.js';
import { createDraft } from './derivation/createDraft.js';
import { saveProducts } from './saveProducts.js';
import { listListedSkus } from './storage/readQueries.js';

/** `writer` is `{ transaction, indexer }`. A variant's SKU stands for its family. */
export function resaveProducts(writer, skus) {
  return processInBatches(skus, async (batch) => {
    const draft = createDraft(writer.transaction);
    await draft.loadProducts(batch);
    await saveProducts(writer, { draft, affectedProducts: batch.map(draft.getListedProduct) });
  });
}

export function refreshProduct(transaction, sku) {
  return runIndexer(transaction, {}, (indexer) => resaveProducts({ transaction, indexer }, [sku]));
}

/** Also replaces the search entries whose product has not changed, as a change of synonyms requires. */
export async function refreshAllProducts(transaction) {
  const skus = await listListedSkus(transaction);
  await runIndexer(transaction, { isRebuild: true }, (indexer) =>
    resaveProducts({ transaction, indexer }, skus),
  );
}
