import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { createCommandContext } from '../../../../server/platform/commands/createCommandContext.js';
import { hashSearchIndex, rebuildSearchIndex } from '../../../support/searchIndex.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient } from '../search/searchClient.js';

const PRODUCT_COUNT = 1200;

const shop = setUpShop();
const { getList } = createSearchClient(shop);
const category = { id: 'bulk', name: 'Bulk' };

function buildCatalogue(prefix, fields) {
  const products = Array.from({ length: PRODUCT_COUNT }, (_, index) => ({
    sku: `${prefix}-${index}`,
    title: 'Twin fryer',
    categoryId: category.id,
    priceExVatPence: 50_000,
    ...fields,
  }));
  return { categories: [category], products };
}

const importProducts = (prefix, fields, options) =>
  importCatalogue(shop.context, buildCatalogue(prefix, fields), options);

async function queryValue(text) {
  return (await shop.context.pool.query(`SELECT (${text}) AS value`)).rows[0].value;
}

const countRows = (table, prefix) => queryValue(`SELECT count(*) FROM ${table} WHERE sku LIKE '${prefix}-%'`);

const countResults = async (query) => (await getList(query)).totalCount;

function throwFault() {
  throw new Error('fault before the commit');
}

test('every product is indexed, and no pending list is left for searches to scan', async () => {
  await importProducts('BULK');
  expect(await countRows('search_entries', 'BULK')).toBe(PRODUCT_COUNT);
  const pendingPageCount = await queryValue(`SELECT sum(gin_clean_pending_list(indexname::regclass))::integer
    FROM pg_indexes WHERE tablename ~ 'search|products' AND indexdef LIKE '%USING gin%'`);
  expect(pendingPageCount).toBe(0);
});

test('customers search the former titles, descriptions and codes until the commit, and then the new ones', async () => {
  const countWordings = (title, description, partNumber) =>
    Promise.all([{ q: title }, { q: description }, { barcode: partNumber }].map(countResults));
  const findWordings = async () => ({
    former: (await countWordings('quillon', 'marzipan', 'QA-111')).map(Boolean),
    revised: (await countWordings('brackwell', 'nougat', 'BW-222')).map(Boolean),
  });
  await importProducts('TEXT', { title: 'Quillon fryer', description: 'Marzipan', partNumber: 'QA-111' });

  let wordingsBeforeCommit;
  await importProducts(
    'TEXT',
    { title: 'Brackwell fryer', description: 'Nougat', partNumber: 'BW-222' },
    { onApplied: async () => (wordingsBeforeCommit = await findWordings()) },
  );
  expect(wordingsBeforeCommit).toEqual({ former: [true, true, true], revised: [false, false, false] });
  expect(await findWordings()).toEqual({ former: [false, false, false], revised: [true, true, true] });
  expect(await countResults({ q: 'brackwell' })).toBe(PRODUCT_COUNT);
});

test('the entries of an import that fails at its end never appear, and the next large import deletes them', async () => {
  const formerIndex = await hashSearchIndex(shop.context);
  await expect(
    importProducts('LOST', { title: 'Zephyrine fryer' }, { onApplied: throwFault }),
  ).rejects.toThrow('fault before the commit');
  expect(await countRows('staged_search_entries', 'LOST')).toBe(PRODUCT_COUNT);
  expect(await hashSearchIndex(shop.context)).toEqual(formerIndex);

  await importProducts('NEXT');
  expect(await countRows('staged_search_entries', 'LOST')).toBe(0);
  expect(await countResults({ q: 'zephyrine' })).toBe(0);
});

test.each(['products', 'product_listings', 'staged_search_entries'])(
  'an error in one batch of %s is reported, and nothing is stored',
  async (table) => {
    const formerIndex = await hashSearchIndex(shop.context);
    await shop.context.pool.query(
      `ALTER TABLE ${table} ADD CONSTRAINT test_fault CHECK (sku <> '${table}-700')`,
    );
    await expect(importProducts(table)).rejects.toMatchObject({ constraint: 'test_fault', table });
    expect(await countRows('products', table)).toBe(0);
    expect(await hashSearchIndex(shop.context)).toEqual(formerIndex);
  },
);

test('the smallest pool is enough', async () => {
  const context = createCommandContext({ ...shop.context.config, databasePoolSize: 2 });
  await importCatalogue({ ...context, importStepUrls: [] }, buildCatalogue('POOL')).finally(() =>
    context.pool.end(),
  );
  expect(await countRows('search_entries', 'POOL')).toBe(PRODUCT_COUNT);
});

test('spares of models in later batches, and a renamed category, leave the index as a full rebuild does', async () => {
  const catalogue = buildCatalogue('FIT');
  Object.assign(catalogue.products[0], { type: 'spare', compatibleWith: [catalogue.products.at(-1).sku] });
  await importCatalogue(shop.context, { ...catalogue, categories: [{ ...category, name: 'Chip fryers' }] });
  const updatedIndex = await hashSearchIndex(shop.context);
  await rebuildSearchIndex(shop.context);
  expect(updatedIndex).toEqual(await hashSearchIndex(shop.context));
});
