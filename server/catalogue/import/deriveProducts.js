import { createDraft } from './derivation/createDraft.js';
import { listProductWrites } from './derivation/deriveFields.js';
import { updateProducts } from './storage/queries.js';

/** Stores the derived fields of `skus` and their families. The caller holds the lock of `lockImports`. */
export async function deriveProducts(transaction, skus) {
  const draft = createDraft(transaction);
  await draft.loadProducts(skus);
  const products = [...new Set(skus.map(draft.getListedProduct))];
  const rows = products.flatMap((product) => listProductWrites(draft, product));
  await updateProducts(transaction, rows);
}
