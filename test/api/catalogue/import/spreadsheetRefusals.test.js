import { truncate } from 'node:fs/promises';
import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { PRODUCT_COLUMNS } from '../../../../server/catalogue/import/spreadsheets/columns/productColumns.js';
import { InvalidFileError } from '../../../../server/platform/dataFiles/problems.js';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { buildWorkbook } from '../../../support/workbooks.js';
import { expectProblem, setUpImports } from './support.js';

const shop = setUpShop();
const { directory, importFile } = setUpImports(shop);

beforeAll(() => importFile('SKU,Title,Category\nA-1,Fryer,Fryers > Parts\nA-2,Oven,Ovens > Parts'));

test.each([
  ['Barcodes', '5.01E+12', 'scientific notation'],
  ['Barcodes', '"5,01E+12"', 'scientific notation'],
  ['Barcodes', '5012360000000', 'rounded'],
  ['Part number', 'Feb-50', 'converted to a date'],
  ['Price ex VAT', '1.299', 'ambiguous'],
  ['Width mm', '1.200', '1200 or 1.2'],
  ['Power kW', '"2,500"', '2500 or 2.5'],
  ['Price ex VAT', '1.30E+03', 'scientific notation'],
  ['Sale to', '01/31/2027', 'day first'],
  ['Sale price ex VAT', '5', 'below the regular price'],
  ['Option sets', 'Fittings', 'not an option set'],
  ['Price ex VAT', '8.3251', 'fraction of a penny'],
  ['Price ex VAT', '€1299', 'not a price in pounds'],
  ['Price ex VAT', '-5', 'negative'],
  ['Price ex VAT', '£0.00', 'POA'],
  ['Price ex VAT', '99999999999', 'limit of £9,999,999.99'],
  ['Brand', '#N/A', 'spreadsheet error'],
  ['Stock', '2.5', 'not a whole number'],
  ['Stock Leeds', '10+', 'not a whole number'],
  ['VAT rate', '1', 'not a VAT rate'],
  ['Weight kg', '90 lb', 'not a number of kg'],
  ['Hours per day', '25', 'at most 24'],
  ['Discontinued', 'maybe', 'not one of Yes, No'],
  ['Category', 'Parts', '"Fryers > Parts" or "Ovens > Parts"'],
  ['Images', 'missing.jpg', 'does not exist'],
])('names the row, column and cause when %s is %s', async (heading, cell, expectedCause) => {
  const csv = `"Price\r\nlist"\r\n\nSKU,Description,${heading}\nA-1,"Two\nlines",\n\nA-2,,${cell}`;
  await expectProblem(importFile(csv), `row 6, column "${heading}"`, expectedCause);
  expect((await findProductBySku(shop, 'A-1')).description).toBe('');
});

test.each([
  ['SKU,Stock\nA-1,1\nA-1,2', 'row 3, column "SKU"', 'repeated from row 2'],
  ['SKU,Stock\n,1', 'row 2, column "SKU"', 'is required'],
  ['SKU,Title\nNEW-1,Hob', 'row 2, column "Category"', '"NEW-1" is not in the catalogue'],
  ['SKU,Width mm,Depth mm\nA-1,600,700', 'row 2, column "Height mm"', 'is required'],
  ['SKU,Prcie ex VAT\nA-1,5', 'row 1, column "Prcie ex VAT"', 'Rename it "Price ex VAT"'],
  ['SKU,Price inc VAT\nA-1,5', 'row 1, column "Price inc VAT"', 'without VAT'],
  ['SKU,Price\nA-1,5', 'row 1, column "Price"', 'whether prices include VAT'],
  ['SKU,Stock York\nA-1,5', 'row 1, column "Stock York"', '"Stock Leeds"'],
  ['SKU,Stock,On hand\nA-1,5,6', 'row 1, column "On hand"', 'duplicate of column "Stock"'],
  ['Title,Stock\nFryer,5', 'row 1', 'no "SKU" column'],
  ['SKU,,Stock\nA-1,9,5', 'row 2, column 2', 'without a heading'],
  ['SKU,Price ex VAT,Stock\nA-1,£1,299.00,', 'row 2, column 4', 'quotation marks'],
  ['SKU,Brand,Price ex VAT,Stock\nA-1,1299.00,4', 'row 2, column "Stock"', 'the row has 3'],
  ['SKU,Title\nA-1,"Fryer\nA-2,Oven', 'row 2, column 2', 'not closed'],
  [Buffer.from('SKU,Title\nA-1,Café', 'latin1'), 'row 2, column "Title"', 'not valid UTF-8'],
  [Buffer.from('SKU,Title\nA-1,Chef', 'utf16le'), 'file', 'not valid UTF-8'],
  ['A-1,5', 'file', 'no header'],
  ['SKU,Stock', 'file', 'no product rows'],
  ['', 'file', 'empty'],
])('refuses file %#', (content, location, expectedCause) =>
  expectProblem(importFile(content), location, expectedCause),
);

test.each([
  [[new Date('1950-02-01'), '1'], 'SKU', 'converted this value to a date'],
  [['A-2', 1234567890123456], 'Barcodes', 'only 15 digits'],
  [['A-1', '2'], 'SKU', 'repeated from sheet "Fryers", row 2'],
])('names the sheet of workbook row %j', async (row, heading, expectedCause) => {
  const workbook = await buildWorkbook({
    Fryers: [
      ['SKU', 'Stock'],
      ['A-1', 5],
    ],
    Ovens: [[], ['SKU', 'Barcodes'], row],
  });
  await expectProblem(
    importFile(workbook, 'range.xlsx'),
    `sheet "Ovens", row 3, column "${heading}"`,
    expectedCause,
  );
});

test('refuses a formula error in a workbook instead of reading an empty cell', async () => {
  const parts = unzipSync(
    await buildWorkbook({
      Prices: [
        ['SKU', 'Price ex VAT'],
        ['A-1', 5],
      ],
    }),
  );
  const errorCell = '<c r="B2" t="e"><f>NA()</f><v>#N/A</v></c>';
  const sheetXml = strFromU8(parts['xl/worksheets/sheet1.xml']).replace(/<c r="B2".*?<\/c>/, errorCell);
  const workbook = zipSync({ ...parts, 'xl/worksheets/sheet1.xml': Uint8Array.from(Buffer.from(sheetXml)) });
  await expectProblem(
    importFile(workbook, 'range.xlsx'),
    'row 2, column "Price ex VAT"',
    '"#N/A" is a spreadsheet error',
  );
});

test('refuses a damaged workbook and an unsupported format', async () => {
  const workbook = await buildWorkbook({
    Fryers: [
      ['SKU', 'Stock'],
      ['A-1', 5],
    ],
  });
  await expectProblem(importFile(workbook.subarray(0, 900), 'range.xlsx'), 'file', 'damaged');
  await expectProblem(importFile('SKU,Stock', 'range.xlsx'), 'file', 'not an .xlsx workbook');
  await expectProblem(importFile('SKU,Stock', 'range.xls'), 'file', '.xlsx, .csv');
});

test('refuses a file past the size or row limit, naming the limit', async () => {
  const filePath = await directory.writeFile('large.csv', '');
  await truncate(filePath, 100 * 2 ** 20 + 1);
  await expectProblem(importCatalogueFile(shop.context, filePath), 'file', '100 MB');
  await expectProblem(importFile(`SKU,Stock${'\nA,1'.repeat(200_001)}`), 'file', '200,000 rows');
});

test('names a stray cell in the last column of a workbook', async () => {
  const workbook = await buildWorkbook({
    Range: [
      ['SKU', 'Stock'],
      ['A-1', 5, ...Array(16_381).fill(null), 'x'],
    ],
  });
  await expectProblem(importFile(workbook, 'range.xlsx'), 'file', 'cell XFD2');
});

test('stops after 100 problems', async () => {
  const { problems } = await importFile(`SKU,Stock${'\nA-1,many'.repeat(500)}`).catch((error) => error);
  expect(problems).toHaveLength(101);
});

test('responds to any cell with a preview or a refusal, never another error', async () => {
  const heading = fc.constantFrom(...PRODUCT_COLUMNS.slice(1).map(({ headings }) => headings[0]));
  const cell = fc.string({
    unit: fc.constantFrom(...'019.,-£% >|:/"E+é\0', 'POA', 'x'.repeat(200)),
    maxLength: 6,
  });
  const property = fc.asyncProperty(heading, cell, async (columnHeading, text) => {
    const csv = `SKU,${columnHeading}\nA-1,"${text.replaceAll('"', '""')}"`;
    const result = await importFile(csv, 'range.csv', { isPreview: true }).catch((error) => error);
    if (!(result instanceof InvalidFileError)) expect(result).toMatchObject({ newCount: 0 });
  });
  await fc.assert(property, { seed: 8, numRuns: 400 });
});
