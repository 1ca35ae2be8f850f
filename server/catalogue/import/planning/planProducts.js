import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { formatExamples, quoteValue } from '../../../platform/dataFiles/problems.js';
import { listMovedLevels } from '../../stock/counts.js';
import { readInBatches } from '../storage/readInBatches.js';
import { listProductValues } from '../storage/readQueries.js';

/** Returns the stock counts of an entry by location id. The stock of a family is that of its variants. */
function getStockCounts({ fields: { stock, depotStock }, variantSkus }, stored) {
  if (variantSkus?.length > 0) {
    return Object.fromEntries(Object.keys(stored?.stockLevels ?? {}).map((locationId) => [locationId, 0]));
  }
  return { ...(stock !== undefined && { [WAREHOUSE_ID]: stock }), ...depotStock };
}

function planNewProduct(entry) {
  const { fields } = entry;
  // randomUUID returns a tree of concatenated strings, ten times the size of this flat copy.
  const id = randomUUID().toLowerCase();
  const counts = { [WAREHOUSE_ID]: 0, ...getStockCounts(entry) };
  // A variant's null is its family's value, and false its own.
  if (fields.familySku) fields.isMadeToOrder ??= null;
  return {
    sku: fields.sku,
    entry,
    row: Object.assign(fields, { id }),
    stockLevels: Object.entries(counts).map(([locationId, quantity]) => ({
      productId: id,
      locationId,
      quantity,
    })),
  };
}

/** A count differs from the stock as it was when counted, which is `countedQuantity` if units have since moved. */
function planStockChanges(entry, stored) {
  return Object.entries(getStockCounts(entry, stored))
    .map(([locationId, quantity]) => {
      const { onHand = 0, countedQuantity = onHand } = stored.stockLevels[locationId] ?? {};
      const quantityDelta = quantity - countedQuantity;
      return {
        field: 'stock',
        locationId,
        before: onHand,
        after: Math.max(0, onHand + quantityDelta),
        quantityDelta,
      };
    })
    .filter(({ quantityDelta }) => quantityDelta !== 0);
}

/** Returns `{ sku, title, entry, patch?, stockLevels, changes }`. A change is `{ field, locationId?, before, after }`. */
function planProductUpdate(entry, stored) {
  const { sku, stock, depotStock, ...fields } = entry.fields;
  const fieldChanges = Object.entries(fields)
    .map(([field, after]) => ({ field, before: stored[field], after }))
    .filter(({ before, after }) => after !== undefined && !isDeepStrictEqual(before, after));
  const stockChanges = planStockChanges(entry, stored);
  return {
    sku,
    title: stored.title ?? stored.variantLabel,
    entry,
    patch:
      fieldChanges.length > 0
        ? Object.fromEntries(fieldChanges.map(({ field, after }) => [field, after]))
        : undefined,
    stockLevels: stockChanges.map(({ locationId, quantityDelta }) => ({
      productId: stored.id,
      locationId,
      quantityDelta,
    })),
    changes: [...fieldChanges, ...stockChanges],
  };
}

function hasReservations({ stockLevels }) {
  return Object.values(stockLevels).some(({ reserved }) => reserved > 0);
}

function checkFamilyStock({ sku, entry, changes }, stored, problems) {
  const isFamily = !entry.variantSkus && stored.variantSkus.length > 0;
  if (!isFamily || !changes.some(({ field, after }) => field === 'stock' && after > 0)) return;
  problems.addProblem(
    [...entry.path, 'stock'],
    `${quoteValue(sku)} is a family. Give the stock of its variants: ${formatExamples(stored.variantSkus)}`,
  );
}

async function loadStoredValues(database, entries, lastMovementId) {
  const fieldNames = new Set();
  for (const { fields } of entries) for (const field in fields) fieldNames.add(field);
  const products = await listProductValues(
    database,
    entries.map(({ fields }) => fields.sku),
    ['title', 'variantLabel', 'stockLevels', 'variantSkus', ...fieldNames],
  );
  // Read second, so that it covers every movement that the first read saw.
  const movedLevels = lastMovementId === undefined ? [] : await listMovedLevels(database, lastMovementId);
  const productsById = new Map(products.map((product) => [product.id, product]));
  for (const { productId, locationId, ...quantities } of movedLevels) {
    const levels = productsById.get(productId)?.stockLevels;
    if (levels) levels[locationId] = { ...levels[locationId], ...quantities };
  }
  return new Map(products.map((product) => [product.sku, product]));
}

/**
 * Compares `entries` with the database. Returns `newProducts` and `changedProducts`; the rest are unchanged.
 * `reservedFamilySkus` are the products that gain their first variants while orders reserve them.
 */
export async function planProducts(database, entries, { problems, onProgress, lastMovementId }) {
  const plan = { newProducts: [], changedProducts: [], reservedFamilySkus: [] };
  function planEntry(entry, stored) {
    if (!stored) return void plan.newProducts.push(planNewProduct(entry));
    const update = planProductUpdate(entry, stored);
    checkFamilyStock(update, stored, problems);
    if (update.changes.length > 0) plan.changedProducts.push(update);
    const becomesFamily = entry.variantSkus?.length > 0 && stored.variantSkus.length === 0;
    if (becomesFamily && hasReservations(stored)) plan.reservedFamilySkus.push(stored.sku);
  }
  const readBatch = (batch) => loadStoredValues(database, batch, lastMovementId);
  await readInBatches(entries, readBatch, async (storedValues, batch, startIndex) => {
    await onProgress({ stage: 'checking', completedCount: startIndex, totalCount: entries.length });
    for (const entry of batch) planEntry(entry, storedValues.get(entry.fields.sku));
  });
  return plan;
}
