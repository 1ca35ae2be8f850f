import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { refreshSearchIndex } from '../../../../server/catalogue/search/searchIndex.js';
import { runInTransaction } from '../../../../server/platform/database/transaction.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const categories = [{ id: 'indexed-fryers', name: 'Fryers' }];
// Only its price tells whether this is a fryer or an accessory.
const DEFLECTOR = { title: 'Fryer flue deflector', categoryId: 'indexed-fryers', priceExVatPence: 50_000 };

const buildFinishOption = (label) => ({
  id: 'finish',
  name: 'Finish',
  kind: 'select',
  choices: [{ id: 'plain', label }],
});

async function queryValue(text) {
  return (await shop.context.pool.query(`SELECT (${text}) AS value`)).rows[0].value;
}

function readIndex() {
  return Promise.all(
    ['product_listings', 'search_entries'].map((table) =>
      queryValue(`SELECT json_agg(${table} ORDER BY sku) FROM ${table}`),
    ),
  );
}

describe('an import leaves the index as a full rebuild does', () => {
  const buildCatalogue = (prefix) => ({
    categories,
    optionSets: [{ id: prefix, name: prefix, options: [buildFinishOption('Brushed')] }],
    products: [
      { ...DEFLECTOR, sku: `${prefix}-DEAR`, optionSetIds: [prefix] },
      { ...DEFLECTOR, sku: `${prefix}-CHEAP`, priceExVatPence: 14_999 },
      {
        ...DEFLECTOR,
        sku: `${prefix}-FAMILY`,
        options: [buildFinishOption('Brushed')],
        variants: [{ sku: `${prefix}-VARIANT`, choiceIds: ['plain'] }],
      },
    ],
  });
  const CASES = [
    ['an ordinary price', { sku: 'DEAR', priceExVatPence: 60_000, stock: 2 }],
    ['an accessory’s price', { sku: 'DEAR', priceExVatPence: 14_999 }],
    ['an appliance’s price', { sku: 'CHEAP', priceExVatPence: 15_000 }],
    ['a quote-only price', { sku: 'DEAR', priceExVatPence: null }],
    ['a sale', { sku: 'DEAR', sale: { priceExVatPence: 900 } }],
    ['a variant’s price', { sku: 'VARIANT', priceExVatPence: 900 }],
    ['a price and a title', { sku: 'DEAR', priceExVatPence: 60_000, title: 'Twin fryer' }],
    ['a new product', { ...DEFLECTOR, sku: 'NEW' }],
    ['a price and an option set', { sku: 'DEAR', priceExVatPence: 60_000 }, 'Polished'],
  ].map(([name, product, label = 'Brushed'], index) => ({ name, product, label, prefix: `INDEX${index}` }));

  test.each(CASES)('$name', async ({ product, label, prefix }) => {
    await importCatalogue(shop.context, buildCatalogue(prefix));
    const formerIndex = await readIndex();
    await importCatalogue(shop.context, {
      optionSets: [{ id: prefix, name: prefix, options: [buildFinishOption(label)] }],
      products: [{ ...product, sku: `${prefix}-${product.sku}` }],
    });
    const updatedIndex = await readIndex();
    expect(updatedIndex).not.toEqual(formerIndex);

    await runInTransaction(shop.context.pool, (transaction) => refreshSearchIndex(transaction));
    expect(updatedIndex).toEqual(await readIndex());
  });
});

describe('an import of several batches', () => {
  const PRODUCT_COUNT = 2200;
  function importBatches(prefix) {
    const products = Array.from({ length: PRODUCT_COUNT }, (_, index) => ({
      ...DEFLECTOR,
      sku: `${prefix}-${index}`,
    }));
    return importCatalogue(shop.context, { categories, products });
  }
  const countRows = (table, prefix) =>
    queryValue(`SELECT count(*) FROM ${table} WHERE sku LIKE '${prefix}-%'`);

  test('indexes every product, and leaves no pending list for searches to scan', async () => {
    await importBatches('BULK');
    expect(await countRows('search_entries', 'BULK')).toBe(PRODUCT_COUNT);
    for (const indexName of ['search_entries_terms', 'search_descriptions_terms', 'search_entries_codes'])
      expect(await queryValue(`gin_clean_pending_list('${indexName}')`)).toBe(0);
  });

  test('reports the error of the batch that failed, and stores nothing', async () => {
    await shop.context.pool.query(
      `ALTER TABLE products ADD CONSTRAINT test_fault CHECK (sku <> 'FAULT-1200')`,
    );
    await expect(importBatches('FAULT')).rejects.toMatchObject({ constraint: 'test_fault' });
    expect(await countRows('products', 'FAULT')).toBe(0);
  });
});
