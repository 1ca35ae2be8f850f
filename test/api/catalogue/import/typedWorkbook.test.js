import { beforeAll, expect, test } from '@jest/globals';
import { exportCatalogue } from '../../../../server/catalogue/export/exportCatalogue.js';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { editCell, readWorkbook } from '../../../support/workbooks.js';
import { expectProblem, NO_CHANGES, setUpImports, splitRow } from './support.js';

const shop = setUpShop({ startTime: '2027-01-15T10:00:00Z' });
const { directory, importSheets } = setUpImports(shop);

const SHEETS = {
  Products: [
    'SKU;Family SKU;Choice: Supply;Choice: Width;Title;Category;Price ex VAT;Stock;Option sets;Spec: Capacity;' +
      'Back-order days;Delivery class;Gas type;Electrical supply;Warranty months;Sale price ex VAT;Sale from;Sale to',
    [
      ...splitRow(
        'G-16;G;230V single-phase;600 mm;Griddle;Cooking > Griddles | January sale;900;3;Fitting;4 kg',
      ),
      ...[
        '5 days',
        'pallet',
        null,
        null,
        '24 months',
        799.99,
        new Date('2027-01-02'),
        new Date('2027-02-01'),
      ],
    ],
    'G-36;G;3 phase (400 V);600 mm;;;£950.00;0;;4 kg;;Pallet;;;24;850;02/01/2027;1 Feb 27',
    'G-39;G;3 phase (400 V);900 mm;;;1,200;1;Fitting;6 kg;0;Quote;;;;;;',
    'BOILER;;;;Boiler;Drinks;400;2;Fitting;20 litres;;Parcel;Bottled gas;13A 3-pin plug;12;;;',
    'CABLE;;;;Cable;Spares;20;9;;;;;;;;;;',
  ].map(splitRow),
  Options: [
    'Set;Question;Type;Required;Choice;Adds SKU;Extra price;Min;Max',
    'Fitting;Parts;Tick any;No;Cable;CABLE;;;',
    'Fitting;Services;Tick any;No;Installation;;+£325;;',
    'Fitting;Services;Tick any;No;Unpacking;;Free;;',
    'G;Plate;Pick one;Yes;Steel;;0;;',
    'G;Plate;Pick one;Yes;Chrome;;150;;',
    'G;Asset tag;Text;No;;;15;;',
    'G;Shelves;Number;No;;;;0;4',
  ].map(splitRow),
  Rules: [
    'Set;When;Rule;Choices;Message',
    'Fitting;Services: Installation;Needs one of;Cable;The fitter needs a cable.',
    'G;Width: 900 mm;Not with;Plate: Chrome;Chrome is 600 mm only.',
  ].map(splitRow),
};

function previewEdit(sheetName, ...edit) {
  const sheets = { ...SHEETS, [sheetName]: SHEETS[sheetName].map((row) => [...row]) };
  editCell(sheets[sheetName], ...edit);
  return importSheets(sheets, { isPreview: true });
}

beforeAll(() => importSheets(SHEETS));

test('a workbook typed from scratch makes a family with a missing combination, sales and supplies', async () => {
  const sale = { saleEndsOn: '2027-02-01' };
  expect(await findProductBySku(shop, 'G')).toMatchObject({
    title: 'Griddle',
    minPriceExVatPence: 79_999,
    variants: [
      { ...sale, priceExVatPence: 79_999, backorderDays: 5, warrantyMonths: 24, deliveryClass: 'pallet' },
      { ...sale, priceExVatPence: 85_000, regularPriceExVatPence: 95_000 },
      {
        priceExVatPence: 120_000,
        deliveryClass: 'quote',
        specifications: [{ name: 'Capacity', value: '6 kg' }],
      },
    ],
    options: [
      { choices: [{ electricalSupply: 'singlePhase' }, { electricalSupply: 'threePhase' }] },
      { choices: [{ label: '600 mm' }, { excludes: ['plate-chrome'] }] },
      { name: 'Plate', isRequired: true },
      { kind: 'text', priceDeltaPence: 1500 },
      { kind: 'number', min: 0, max: 4 },
      { choices: [{ priceDeltaPence: 2000 }] },
      {
        choices: [
          { priceDeltaPence: 32_500, requiresAnyOf: ['fitting-parts-cable'] },
          { priceDeltaPence: 0 },
        ],
      },
    ],
  });
  expect(await findProductBySku(shop, 'BOILER')).toMatchObject({ gasType: 'lpg', electricalSupply: 'plug' });
});

test.each([[['Products', 'Options', 'Rules']], [['Rules', 'Options']], [['Products']], [['Options']]])(
  'importing %j again changes nothing',
  async (sheetNames) => {
    const sheets = Object.fromEntries(sheetNames.map((name) => [name, SHEETS[name]]));
    expect(await importSheets(sheets)).toMatchObject(NO_CHANGES);
  },
);

test('without an ID, the preview names a reworded choice as removed', async () => {
  const { changes } = await previewEdit('Options', 'Steel', 'Choice', 'Mild steel');
  expect(changes.filter(({ isRemoval }) => isRemoval)).toMatchObject([
    { label: expect.stringContaining('Steel') },
  ]);
});

test.each([
  ['Options', 8, 'Shelves', 'Extra price', '10', 'Price per step'],
  ['Rules', 3, 'Not with', 'When', 'Services: Installation', 'Swap When and Choices'],
  ['Products', 5, 'BOILER', 'Gas type', 'Natural or LPG', 'is not one of Natural gas, LPG'],
  ['Products', 5, 'BOILER', 'Electrical supply', 'Hard-wired', 'is not one of'],
  ['Products', 5, 'BOILER', 'Electrical supply', '32 A plug', 'is not one of'],
])(
  'refuses sheet %s, row %i (%s) with %s %j',
  (sheetName, rowNumber, rowText, heading, value, expectedCause) =>
    expectProblem(
      previewEdit(sheetName, rowText, heading, value),
      `sheet "${sheetName}", row ${rowNumber}, column "${heading}"`,
      expectedCause,
    ),
);

test('an export that another program saved changes nothing, and names a later edit that it would undo', async () => {
  const filePath = await directory.writeFile('export.xlsx', '');
  await exportCatalogue(shop.context, { filePath, format: 'xlsx' });
  const sheets = await readWorkbook(filePath);
  expect(await importSheets(sheets)).toMatchObject(NO_CHANGES);
  await importSheets({ Products: ['SKU;Price ex VAT', 'G-39;1250'] });
  expect((await importSheets(sheets)).changes).toMatchObject([
    { sku: 'G-39', undoneEditAt: expect.anything() },
  ]);
});
