import { isDeepStrictEqual } from 'node:util';
import { processInBatches } from '../../../../platform/database/batches.js';
import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { listProductValues } from '../../storage/readQueries.js';
import { ID_COLUMN } from '../columns/optionColumns.js';
import { SKU_COLUMN } from '../columns/productColumns.js';
import { addCellProblem, getCell, readCell, readItem } from '../tables/rows.js';
import { ensureProduct, recordOrigin } from './createConversion.js';
import { groupItems } from './groupItems.js';
import { deriveId } from './ids.js';
import { listSkuCandidates, readSku } from './skuCells.js';

/** An item without an ID gets one from its index, so that a repeated import changes nothing. */
function buildItems({ valueColumns, idPrefix }, rows, storedItems = []) {
  const givenIds = rows.map((row) => readCell(row, ID_COLUMN));
  const usedIds = new Set(givenIds);
  const storedById = new Map(storedItems.map((item) => [item.id, item]));
  return rows.map((row, index) => ({
    ...readItem([row], valueColumns, storedById.get(givenIds[index])),
    id: givenIds[index] ?? deriveId([idPrefix, index + 1], usedIds),
  }));
}

function replaceList(conversion, { kind, rows, storedBySku }) {
  const sku = readSku(rows[0], SKU_COLUMN, storedBySku);
  if (!storedBySku.has(sku) && !conversion.productsBySku.has(sku))
    return addCellProblem(
      rows[0],
      SKU_COLUMN,
      `${quoteValue(getCell(rows[0], SKU_COLUMN))} is not in the catalogue`,
    );
  const storedItems = storedBySku.get(sku)?.[kind.field];
  const items = buildItems(kind, rows, storedItems);
  if (isDeepStrictEqual(items, storedItems)) return;
  ensureProduct(conversion, sku, rows[0])[kind.field] = items.map((item, index) =>
    recordOrigin(conversion, item, rows[index]),
  );
}

/** Replaces the list of each product in `rows`, which are those of the sheets of `kind`: its FAQs or its reviews. */
export async function convertLists(conversion, kind, rows) {
  const rowsBySku = groupItems(
    rows,
    (row) => listSkuCandidates(row, SKU_COLUMN).at(-1) ?? addCellProblem(row, SKU_COLUMN, 'is required'),
  );
  await processInBatches([...rowsBySku.values()], async (rowGroups) => {
    const skus = rowGroups.flatMap(([row]) => listSkuCandidates(row, SKU_COLUMN));
    const products = await listProductValues(conversion.database, skus, [kind.field]);
    const storedBySku = new Map(products.map((product) => [product.sku, product]));
    for (const productRows of rowGroups) replaceList(conversion, { kind, rows: productRows, storedBySku });
  });
}
