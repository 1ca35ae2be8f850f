import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import { runScript } from '../../../support/commands.js';
import { createProduct } from '../../../support/factories.js';
import { createHob, createHose, importProducts } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { editCell, readWorkbook } from '../../../support/workbooks.js';
import { setUpImports, setUpUploads } from '../import/support.js';

const shop = setUpShop();
const { directory, importSheets } = setUpImports(shop);
const { staff, uploadFile, readPage } = setUpUploads(shop);

const runCommand = (name, ...commandArguments) =>
  runScript(`catalogue:${name}`, commandArguments, { DATABASE_URL: shop.context.config.databaseUrl });

let workbook;
beforeAll(async () => {
  await createProduct(shop, {
    sku: '00123',
    title: '=HYPERLINK("https://a.test")',
    barcodes: ['036602301467'],
  });
  await createHob(shop, { sku: 'HOB', hose: await createHose(shop, { sku: 'HOSE' }) });
  const download = staff.get('/staff/catalogue/export').responseType('blob');
  workbook = (
    await download.expect('Content-Disposition', /catalogue-[\d-]+\.xlsx/).expect('Cache-Control', 'no-store')
  ).body;
});

test('writes codes and formula-like titles as text, and leaves stock out', async () => {
  const [header, row] = (await readWorkbook(workbook)).Products;
  expect(row).toEqual(
    expect.arrayContaining(['00123', '=HYPERLINK("https://a.test")', '036602301467', 1000]),
  );
  expect(header.filter((heading) => /^(Stock|Choice)/.test(heading))).toEqual(['Choice: Gas type']);
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test('downloads JSON with stock', async () => {
  const { body } = await staff.get('/staff/catalogue/export', { format: 'json', stock: 'on' }).expect(200);
  expect(body.products[1]).toMatchObject({ sku: 'HOB', variants: [{ stock: 3 }, { stock: 3 }] });
});

test('one edited cell rewords a variant choice or renames a category, whatever other cells still call it', async () => {
  const sheets = await readWorkbook(workbook);
  editCell(sheets.Options, 'LPG', 'Choice', 'Propane');
  editCell(sheets.Categories, 'test', 'Category', 'Appliances');
  expect(await importSheets(sheets, { isPreview: true })).toMatchObject({
    newCategoryCount: 0,
    changes: [
      { title: 'Category', before: 'Test equipment', after: 'Appliances' },
      { sku: 'HOB', before: 'LPG', after: 'Propane' },
    ],
  });
});

test('an older export names each later edit that it would undo, in the preview and in the command', async () => {
  const filePath = join(directory.path, 'old.json');
  expect((await runCommand('export', filePath)).stdout).toContain('Exported 5 products');
  for (const priceExVatPence of [6000, 6500])
    await importProducts(shop, [{ sku: 'HOSE', priceExVatPence, brand: 'Added later' }]);

  expect(await readPage(await uploadFile(workbook, 'old.xlsx'))).toMatch(
    /undo later edits to: HOSE \(Price ex VAT\)\..*Undoes the edit of/s,
  );
  expect((await runCommand('import', filePath)).stdout).toContain(
    '~ HOSE  Price ex VAT: £65.00 → £54.99, 1 product (Gas hose, 1 m). Undoes the edit of',
  );
  expect(await findProductBySku(shop, 'HOSE')).toMatchObject({ priceExVatPence: 5499, brand: 'Added later' });
});

test.each([
  ['range.csv', 'must end in .xlsx or .json'],
  ['missing/range.json', 'cannot be written (ENOENT)'],
])('the command refuses %s', async (fileName, expectedCause) => {
  expect(await runCommand('export', join(directory.path, fileName))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedCause),
  });
});
