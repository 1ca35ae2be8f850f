import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { validateOptionRules } from '@hobandhatch/domain/catalogue/options/validateOptionRules.js';
import { processInBatches } from '../../../platform/database/batches.js';
import { listProductValues } from '../storage/queries.js';

/** A change to one of these can break a rule that involves the other, such as a negative unit price. */
const OPTION_RULE_FIELDS = ['options', 'priceExVatPence'];

function calculateRating(reviews) {
  const ratingSum = reviews.reduce((sum, review) => sum + review.rating, 0);
  return { ratingCount: reviews.length, ratingAvg: reviews.length && ratingSum / reviews.length };
}

/** Adds the rating of its `reviews`, if it has that field, to `row` in place. */
function addRating(row) {
  return row.reviews ? Object.assign(row, calculateRating(row.reviews)) : row;
}

function planNewProduct({ stock = 0, depotStock, ...fields }) {
  const id = randomUUID();
  return {
    sku: fields.sku,
    row: addRating({ id, ...fields }),
    stockLevels: Object.entries({ [WAREHOUSE_ID]: stock, ...depotStock }).map(([locationId, quantity]) => ({
      productId: id,
      locationId,
      quantity,
    })),
  };
}

/** Returns `{ sku, patch?, stockLevels, changes }`. A change is `{ field, locationId?, before, after }`. */
function planProductUpdate({ sku, stock, depotStock, ...fields }, id, stored) {
  const fieldChanges = Object.entries(fields)
    .map(([field, after]) => ({ field, before: stored[field], after }))
    .filter(({ before, after }) => after !== undefined && !isDeepStrictEqual(before, after));
  const stockChanges = Object.entries({ [WAREHOUSE_ID]: stock, ...depotStock })
    .map(([locationId, after]) => ({
      field: 'stock',
      locationId,
      before: stored.onHandQuantities[locationId] ?? 0,
      after,
    }))
    .filter(({ before, after }) => after !== undefined && after !== before);
  const changedFields = Object.fromEntries(fieldChanges.map(({ field, after }) => [field, after]));
  return {
    sku,
    patch: fieldChanges.length > 0 ? addRating({ id, ...changedFields }) : undefined,
    stockLevels: stockChanges.map(({ locationId, after }) => ({
      productId: id,
      locationId,
      quantity: after,
    })),
    changes: [...fieldChanges, ...stockChanges],
  };
}

async function loadStoredValues(database, products, storedProducts) {
  const productIds = products.map(({ sku }) => storedProducts.get(sku)?.id).filter(Boolean);
  if (productIds.length === 0) return new Map();
  const fields = new Set([...OPTION_RULE_FIELDS, ...products.flatMap(Object.keys)]);
  const rows = await listProductValues(database, productIds, fields);
  return new Map(rows.map((row) => [row.sku, row]));
}

/** Valid options stay valid under a higher price, so they are checked only when they change or the price falls. */
function listOptionProblems(product, stored) {
  const { options = stored?.options ?? [], priceExVatPence = stored?.priceExVatPence ?? null } = product;
  if (options.length === 0) return [];
  const hasLowerPrice = (priceExVatPence ?? Infinity) < (stored?.priceExVatPence ?? Infinity);
  if (!hasLowerPrice && isDeepStrictEqual(options, stored?.options)) return [];
  return validateOptionRules({ options, priceExVatPence });
}

/** Compares `products` with the database. Returns `{ newProducts, changedProducts }`; the rest are unchanged. */
export async function planProducts(database, products, { storedProducts, problems, onProgress }) {
  const plan = { newProducts: [], changedProducts: [] };
  await processInBatches(products, async (batch, startIndex) => {
    await onProgress({ stage: 'checking', completedCount: startIndex, totalCount: products.length });
    const storedValues = await loadStoredValues(database, batch, storedProducts);
    batch.forEach((product, offset) => {
      const stored = storedValues.get(product.sku);
      for (const message of listOptionProblems(product, stored)) {
        problems.addProblem(
          ['products', startIndex + offset, product.options ? 'options' : 'priceExVatPence'],
          message,
        );
      }
      if (!stored) return void plan.newProducts.push(planNewProduct(product));
      const update = planProductUpdate(product, storedProducts.get(product.sku).id, stored);
      if (update.changes.length > 0) plan.changedProducts.push(update);
    });
  });
  return plan;
}
