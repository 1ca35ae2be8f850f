import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { CommandError } from '../commands/runCommand.js';
import { runInTransaction } from '../database/transaction.js';
import { setOnHandStock, WAREHOUSE_ID } from '../stock/queries.js';
import { catalogueSchema } from './catalogueSchema.js';
import { upsertCategories, upsertProducts } from './queries.js';

function addRating(product) {
  const ratingCount = product.reviews.length;
  const ratingSum = product.reviews.reduce((sum, review) => sum + review.rating, 0);
  return { ...product, ratingCount, ratingAvg: ratingCount && ratingSum / ratingCount };
}

function listStockLevels({ sku, stock, depotStock }) {
  return Object.entries({ ...depotStock, [WAREHOUSE_ID]: stock }).map(([locationId, quantity]) => ({
    sku,
    locationId,
    quantity,
  }));
}

/** Validates `catalogue`, a `{ categories, products }` object, and upserts it by SKU, all or nothing. */
export async function importCatalogue({ pool }, catalogue) {
  const result = catalogueSchema.safeParse(catalogue);
  if (!result.success) throw new CommandError(z.prettifyError(result.error));
  const { categories, products } = result.data;
  await runInTransaction(pool, async (transaction) => {
    await upsertCategories(transaction, categories);
    await upsertProducts(transaction, products.map(addRating));
    await setOnHandStock(transaction, products.flatMap(listStockLevels));
  });
  return { productCount: products.length };
}

export async function importCatalogueFile(context, filePath) {
  return importCatalogue(context, JSON.parse(await readFile(filePath, 'utf8')));
}
