import { WAREHOUSE_ID } from '@hobandhatch/domain/shop/depots.js';
import { queryRows } from '../../platform/database/query.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { listDepots } from '../../shop/depots/queries.js';
import { FILE_FIELDS } from '../import/storage/productColumns.js';
import { readInBatches } from '../import/storage/readInBatches.js';
import {
  listProductValues,
  listStoredCategories,
  listStoredOptionSets,
} from '../import/storage/readQueries.js';
import { variantSchema } from '../import/validation/productSchema.js';

const VARIANT_FIELDS = FILE_FIELDS.filter((field) => field in variantSchema.shape);

/** An empty value is left out, so that importing an old export never clears what was added later. */
function pickGivenFields(item, fields) {
  const givenFields = {};
  for (const field of fields)
    if (item[field] != null && item[field].length !== 0) givenFields[field] = item[field];
  return givenFields;
}

function getStockFields({ stockLevels }, depots) {
  const getOnHand = (locationId) => stockLevels[locationId]?.onHand ?? 0;
  return {
    stock: getOnHand(WAREHOUSE_ID),
    depotStock: Object.fromEntries(depots.map(({ id }) => [id, getOnHand(id)])),
  };
}

function buildItem(stored, depots) {
  const item = pickGivenFields(stored, ['sku', ...(stored.familySku ? VARIANT_FIELDS : FILE_FIELDS)]);
  if (stored.hasVariants) return Object.assign(item, { variants: [] });
  if (stored.priceExVatPence === null) item.priceExVatPence = null;
  return stored.stockLevels ? Object.assign(item, getStockFields(stored, depots)) : item;
}

async function listSkusByFamily(database) {
  const rows = await queryRows(
    database,
    `SELECT products.sku FROM products LEFT JOIN products AS family ON family.id = products.family_id
     ORDER BY coalesce(family.sku, products.sku) COLLATE "C", family.id IS NOT NULL, products.sku COLLATE "C"`,
  );
  return rows.map(({ sku }) => sku);
}

async function readProducts(database, { depots, hasStock }) {
  const fields = [...FILE_FIELDS, 'familySku', 'hasVariants', ...(hasStock ? ['stockLevels'] : [])];
  const products = [];
  const readBatch = (skus) => listProductValues(database, skus, fields);
  await readInBatches(await listSkusByFamily(database), readBatch, (storedProducts, skus) => {
    const storedBySku = new Map(storedProducts.map((stored) => [stored.sku, stored]));
    for (const stored of skus.map((sku) => storedBySku.get(sku)))
      (stored.familySku ? products.at(-1).variants : products).push(buildItem(stored, depots));
  });
  return products;
}

/** Reads one snapshot of the database. Returns the `catalogue` in the import's JSON format, and the `depots`. */
export function readCatalogue(pool, { hasStock } = {}) {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    const depots = await listDepots(transaction);
    const categories = await listStoredCategories(transaction);
    const catalogue = {
      categories: categories.map((category) =>
        pickGivenFields(category, ['id', 'name', 'parentId', 'imageUrl', 'deliveryClass']),
      ),
      optionSets: await listStoredOptionSets(transaction),
      products: await readProducts(transaction, { depots, hasStock }),
    };
    return { catalogue, depots };
  });
}
