import { findProductBySku } from '../../../support/catalogueFiles.js';
import { createProduct, RANGE_OPTIONS } from '../../../support/factories.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { buildWorkbook } from '../../../support/workbooks.js';
import { setUpImports } from './support.js';

const shop = setUpShop();
const { importFile } = setUpImports(shop);

const joinRows = (rows, delimiter = ',', newline = '\n') =>
  rows.map((row) => row.join(delimiter)).join(newline);

const HEADER = ['SKU', 'Title', 'Category', 'Brand', 'Price ex VAT', 'Stock', 'Barcodes'];
const ROWS = [
  ['PZ-12', 'Café 12" pizza oven', 'Cooking > Ovens', 'Brannock', '1299.10', '1200', '036602301467'],
  ['ST-1', 'Chef’s suite', 'Suites', 'Brannock', 'POA', '0', '2000000000015'],
];
const CLEAN_CSV = joinRows([HEADER, ...ROWS]);

beforeAll(() => importFile(CLEAN_CSV));

test('imports the basic columns and creates the categories', async () => {
  expect(await findProductBySku(shop, 'PZ-12')).toMatchObject({
    title: 'Café 12" pizza oven',
    categoryId: 'ovens',
    brand: 'Brannock',
    priceExVatPence: 129_910,
    stock: 1200,
    barcodes: ['036602301467'],
  });
  expect(await findProductBySku(shop, 'ST-1')).toMatchObject({ priceExVatPence: null });
  const { body } = await shop.guest.get('/categories');
  expect(body.items).toContainEqual(
    expect.objectContaining({ id: 'ovens', name: 'Ovens', parentId: 'cooking' }),
  );
});

test.each(
  Object.entries({
    'other header case and spacing': joinRows([
      [' sku', 'TITLE ', 'category', 'Brand', 'Price (ex. VAT) £', 'stock', 'EAN'],
      ...ROWS,
    ]),
    'another column order': joinRows([HEADER, ...ROWS].map((row) => row.toReversed())),
    'semicolons and a decimal comma': joinRows([HEADER, ...ROWS], ';').replace('1299.10', '1.299,10'),
    'tabs in UTF-16': Buffer.from(`\uFEFF${joinRows([HEADER, ...ROWS], '\t', '\r\n')}`, 'utf16le'),
    'a byte order mark': `\uFEFF${CLEAN_CSV}`,
    'spaces around cells': joinRows([HEADER, ...ROWS], ' , '),
    'a title and empty rows': joinRows([
      ['SKU list; "spring", trade only'],
      [],
      HEADER,
      ROWS[0],
      Array(7).fill(''),
      [],
      ROWS[1],
      [],
    ]),
    'a title that resembles a header': joinRows([['Stock, March'], HEADER, ...ROWS], ';'),
    'a repeated header': joinRows([HEADER, ROWS[0], HEADER, ROWS[1]]),
    'a total row': `${CLEAN_CSV}\nTotal,,,,£1299.10,1200,`,
    'formatted numbers': CLEAN_CSV.replace('1299.10,1200', '"£1,299.10","1,200"').replace('POA', 'p.o.a.'),
    'a barcode that lost its leading zero': CLEAN_CSV.replace('036602301467', '36602301467'),
    'barcodes marked as text or grouped': CLEAN_CSV.replace('036602301467', '="036602301467"').replace(
      '2000000000015',
      '2 000000 000015',
    ),
    'a barcode with a number format': CLEAN_CSV.replace('2000000000015', '"2,000,000,000,015.00"'),
    'a brand in another case': CLEAN_CSV.replace('Brannock', 'BRANNOCK.'),
    "Excel's separator line": `sep=;\r\n${joinRows([HEADER, ...ROWS], ';', '\r\n')}`,
    'the Accounting format': CLEAN_CSV.replace('1299.10', '" £1,299.10 "').replace('POA,0', ' POA , -   '),
    'the table name and padding of Numbers': `Table 1\n${joinRows([HEADER, ...ROWS, Array(7)].map((row) => [...row, '', '']))}`,
    'a bare category name in another case': CLEAN_CSV.replace('Cooking > Ovens', 'OVENS.'),
  }),
)('reads a file with %s like the clean one', async (name, content) => {
  expect(await importFile(content)).toMatchObject({
    unchangedCount: 2,
    newCount: 0,
    changes: [],
    newCategoryCount: 0,
  });
});

test('reads every product sheet of a workbook, with numbers as the spreadsheet shows them', async () => {
  const workbook = await buildWorkbook({
    'Read me': [['Prices are valid until June.']],
    Ovens: [['Price list'], [], HEADER, [...ROWS[0].slice(0, 4), 1181 * 1.1, 1200, 36_602_301_467]],
    Suites: [HEADER, ROWS[1]],
    '#Last year': [HEADER, ROWS[1].with(4, 5)],
  });
  expect(await importFile(workbook, 'RANGE.XLSX')).toMatchObject({
    unchangedCount: 2,
    changes: [],
    notes: ['Sheet "Read me" is not imported.', 'Sheet "#Last year" is not imported.'],
  });
});

test('a price file and a stock file change only their own fields', async () => {
  const product = await createProduct(shop, {
    sku: 'RG-6',
    options: RANGE_OPTIONS,
    depotStock: { leeds: 4, bristol: 5 },
  });
  await importFile('SKU,Price ex VAT\nRG-6,1099.99');
  expect(await findProductBySku(shop, 'RG-6')).toEqual({
    ...product,
    priceExVatPence: 109_999,
    minPriceExVatPence: 109_999,
  });

  await importFile('SKU,Stock (Leeds),london stock\nRG-6,0,7');
  const { rows } = await shop.context.pool.query(
    'SELECT json_object_agg(location_id, on_hand_quantity) AS stock FROM stock_levels WHERE product_id = $1',
    [product.id],
  );
  expect(rows[0].stock).toEqual({ warehouse: 50, leeds: 0, bristol: 5, london: 7 });
});

test('an empty cell keeps a value, a dash clears it, and both skipped columns and empty prices are reported', async () => {
  const product = await createProduct(shop, { sku: 'RG-4', brand: 'Brannock', weightKg: 80 });
  const { notes } = await importFile(
    'SKU,Price ex VAT,Price inc VAT,Brand,Weight kg,# Rep\nRG-4,,1200,,-,Sam',
  );
  expect(await findProductBySku(shop, 'RG-4')).toEqual({ ...product, weightKg: null });
  expect(notes).toEqual([
    expect.stringContaining('"Price ex VAT" has no value in row 2'),
    'Column "Price inc VAT" is not imported.',
    'Column "# Rep" is not imported.',
  ]);
});

test.each([
  ['VAT rate', '5%', { vatRate: 0.05 }],
  ['VAT %', '17.5', { vatRate: 0.175 }],
  ['VAT rate', '0.05', { vatRate: 0.05 }],
  ['VAT rate', '0', { vatRate: 0 }],
  ['Price ex VAT', '19.9900', { priceExVatPence: 1999 }],
  ['Weight (kg),Power kW', '45 kg,1.125', { weightKg: 45, powerKw: 1.125 }],
  ['Width mm,Depth mm,Height mm', '"1,200",700,900mm', { dimensionsMm: { w: 1200, d: 700, h: 900 } }],
  [
    'Type,Fuel,Discontinued',
    'Spare part,dual-fuel,TRUE',
    { type: 'spare', powerType: 'dualFuel', isDiscontinued: true },
  ],
  ['Part number,Fits', 'MAR-10,"PZ-12, ST-1"', { partNumber: 'MAR-10', compatibleWith: ['PZ-12', 'ST-1'] }],
  [
    'Barcodes',
    '2000000000022 2000000000039; AB 12',
    { barcodes: ['2000000000022', '2000000000039', 'AB 12'] },
  ],
  ['Description', '"One.\r\n\r\nTwo ""quoted""."', { description: 'One.\n\nTwo "quoted".' }],
  ['Description', '"One.\r\r\nTwo."', { description: 'One.\nTwo.' }],
  ['Description', '"Operation:\n\u0001Heat"', { description: 'Operation:\nHeat' }],
  ['Title', '\u001B[32mFryer', { title: 'Fryer' }],
  ...['-2', '(2)', '2-'].map((shortfall) => ['Stock', shortfall, { stock: 0 }]),
  [
    'Back-order days,Delivery class,Gas type,Electrical supply,Warranty months',
    '5,PALLET,Propane,3 phase,24',
    {
      backorderDays: 5,
      deliveryClass: 'pallet',
      gasType: 'lpg',
      electricalSupply: 'threePhase',
      warrantyMonths: 24,
    },
  ],
  ['Stock,Brand,Barcodes', '7', { stock: 7 }],
  ['Category,Subcategory', 'Cooking,Ovens', { categoryId: 'ovens' }],
  [
    'Images',
    '"https://a.test/w_5,h_5/1.jpg, https://a.test/2"',
    { images: ['https://a.test/w_5,h_5/1.jpg', 'https://a.test/2'] },
  ],
  [
    'Documents',
    'User manual: https://a.test/m.pdf | Spec sheet: https://a.test/s.pdf',
    {
      documents: [
        { kind: 'manual', title: 'User manual', url: 'https://a.test/m.pdf' },
        { kind: 'specSheet' },
      ],
    },
  ],
])('reads %s of %j', async (headings, cells, expectedFields) => {
  const { sku } = await createProduct(shop);
  await importFile(`SKU,${headings}\n${sku},${cells}`);
  expect(await findProductBySku(shop, sku)).toMatchObject(expectedFields);
});

test('keeps one spelling of a brand, until a file respells all of its products', async () => {
  const listBrands = () =>
    Promise.all(['BR-1', 'BR-2'].map(async (sku) => (await findProductBySku(shop, sku)).brand));
  const { notes } = await importFile(
    'SKU,Title,Category,Brand\nBR-1,Urn,Urns,MARL & CO\nBR-2,Urn,Urns,Marl and Co.',
  );
  expect(notes).toEqual([
    expect.stringMatching(/no weight.*: BR-1, BR-2/),
    expect.stringContaining('"Marl and Co." as "MARL & CO"'),
  ]);
  expect(await listBrands()).toEqual(['MARL & CO', 'MARL & CO']);

  await importFile('SKU,Brand\nBR-1,Marl & Co\nBR-2,Marl & Co');
  expect(await listBrands()).toEqual(['Marl & Co', 'Marl & Co']);
});

test('gives a new brand its commonest spelling, with single spaces', async () => {
  const brands = ['BRIXEL PRO', 'Brixel  Pro', 'Brixel Pro'];
  const products = brands.map((brand, index) => ({
    sku: `BX-${index}`,
    title: 'Urn',
    categoryId: 'ovens',
    brand,
  }));
  await importFile(JSON.stringify({ products }), 'range.json');
  for (const { sku } of products) expect((await findProductBySku(shop, sku)).brand).toBe('Brixel Pro');
});

test('puts a product in each category of its cell, until a file lists fewer', async () => {
  const listSkus = async (categoryId) =>
    (await shop.guest.get('/products', { categoryId })).body.items.map(({ sku }) => sku);
  await importFile('SKU,Title,Category\nGR-1,Grill,Grills | January sale');
  expect([await listSkus('grills'), await listSkus('january-sale')]).toEqual([['GR-1'], ['GR-1']]);
  await importFile('SKU,Category\nGR-1,Grills');
  expect(await listSkus('january-sale')).toEqual([]);
});
