import { findProductBySku } from '../../../support/catalogueFiles.js';
import { createProduct } from '../../../support/factories.js';
import { generateSku } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { expectProblem, NO_CHANGES, setUpImports } from './support.js';

const shop = setUpShop({ startTime: '2027-01-15T10:00:00Z' });
const { importFile } = setUpImports(shop);

const HEADER = 'SKU;Family SKU;Choice: Gas type;Title;Category;Price ex VAT;Stock';
const ROWS = ['HOB-N;HOB;Natural gas;Gas hob;Hobs;2000;3', 'HOB-P;HOB;LPG;;;2100;1'];

let sku;
beforeEach(() => void (sku = generateSku('H')));
const importLines = (...lines) => importFile(lines.join('\n').replaceAll('HOB', sku));
const readFamily = () => findProductBySku(shop, sku);
const listChoices = ({ options }) => options[0].choices.map(({ id, label }) => [id, label]);

test('two rows of a CSV file make a family with a gas type, and importing them again changes nothing', async () => {
  await importLines(HEADER, ...ROWS);
  expect(await readFamily()).toMatchObject({
    title: 'Gas hob',
    categoryId: 'hobs',
    options: [{ name: 'Gas type', kind: 'select', choices: [{ gasType: 'natural' }, { gasType: 'lpg' }] }],
    variants: [
      { choiceIds: ['gas-type-natural-gas'], priceExVatPence: 200_000, stock: 3 },
      { choiceIds: ['gas-type-lpg'], priceExVatPence: 210_000, stock: 1 },
    ],
  });
  expect(await importLines(HEADER, ...ROWS)).toMatchObject(NO_CHANGES);
  expect(await importLines(HEADER, ...ROWS.toReversed())).toMatchObject(NO_CHANGES);
});

test("the first row keeps giving the family's title, and a later file adds a variant with its own", async () => {
  await importLines(HEADER, ...ROWS);
  await importLines(HEADER, ROWS[0].replace('Gas hob', 'Boiling top'), ROWS[1]);
  await importLines(HEADER, 'HOB-B;HOB;Butane;Butane top;;2200;0');
  const { title, variants } = await readFamily();
  expect([title, ...variants.map((variant) => variant.title)]).toEqual([
    'Boiling top',
    'Butane top',
    undefined,
    undefined,
  ]);
});

test('existing products keep their ids and stock in a family, which takes the words that their titles share', async () => {
  const products = [
    await createProduct(shop, {
      sku: `${sku}-N`,
      title: 'Orion Natural Gas Fryer',
      brand: 'Orion',
      vatRate: 0.05,
    }),
    await createProduct(shop, { sku: `${sku}-P`, title: 'Orion LPG Fryer', brand: 'Orion', vatRate: 0.05 }),
  ];
  await importLines('SKU;Family SKU;Choice: Gas type', 'HOB-N;HOB;Natural', 'HOB-P;HOB;Propane');
  expect(await readFamily()).toMatchObject({
    title: 'Orion Fryer',
    brand: 'Orion',
    vatRate: 0.05,
    variants: products.map(({ id, stock }) => ({ id, stock })),
  });
});

test('rewording a choice or its heading keeps the ids', async () => {
  await importLines(HEADER, ...ROWS);
  await importLines('SKU;Choice: Gas type', 'HOB-P;Bottled gas');
  await importLines('SKU;Choice: Fuel', 'HOB-N;Natural gas', 'HOB-P;Bottled gas');
  const family = await readFamily();
  expect(family.options).toMatchObject([{ id: 'gas-type', name: 'Fuel' }]);
  expect(listChoices(family)).toEqual([
    ['gas-type-natural-gas', 'Natural gas'],
    ['gas-type-lpg', 'Bottled gas'],
  ]);
});

test('a second column adds an option, and correcting a misspelt choice removes it', async () => {
  await importLines(
    `${HEADER};Choice: Width`,
    `${ROWS[0]};600 mm`,
    `${ROWS[1]};600mm`,
    'HOB-W;HOB;LGP;;;2500;1;900 mm',
  );
  await importLines('SKU;Choice: Gas type', 'HOB-W;lpg');
  const { options } = await readFamily();
  expect(options.map(({ choices }) => choices.map(({ label }) => label))).toEqual([
    ['Natural gas', 'LPG'],
    ['600 mm', '900 mm'],
  ]);
});

test('a dash takes a variant out of its family, as a product that stays on sale', async () => {
  await importLines(HEADER, ...ROWS);
  await importLines('SKU;Family SKU;Choice: Gas type', 'HOB-P;-;LPG');
  expect(await findProductBySku(shop, `${sku}-P`)).toMatchObject({
    title: 'Gas hob, LPG',
    variants: [],
    isDiscontinued: false,
  });
  expect((await readFamily()).variants).toHaveLength(1);
});

test('Spec columns set and clear single specifications', async () => {
  await importLines(
    'SKU;Title;Category;Spec: Capacity;Spec: Tanks;Spec: Finish',
    'HOB;Fryer;Hobs;8 litres;1;Steel',
  );
  await importLines('SKU;spec:tanks;Spec: Capacity;Spec: Finish', 'HOB;2;;-');
  expect((await readFamily()).specifications).toEqual([
    { name: 'Capacity', value: '8 litres' },
    { name: 'Tanks', value: '2' },
  ]);
});

test('a new sale price keeps the dates of a running sale, but not those of one that has ended', async () => {
  await importLines(
    'SKU;Title;Category;Price ex VAT;Sale price ex VAT;Sale to',
    'HOB;Fryer;Hobs;100;90;31/01/2027',
  );
  await importLines('SKU;Sale price ex VAT', 'HOB;80');
  expect(await readFamily()).toMatchObject({ priceExVatPence: 8000, saleEndsOn: '2027-01-31' });
  shop.clock.setTime('2027-02-01T10:00:00Z');
  await importLines('SKU;Sale price ex VAT', 'HOB;70');
  expect(await readFamily()).toMatchObject({ priceExVatPence: 7000, saleEndsOn: null });
  await importLines('SKU;Sale price ex VAT', 'HOB;-');
  expect((await readFamily()).priceExVatPence).toBe(10_000);
});

test.each([
  '2027-02-03',
  '03/02/2027',
  '3.2.27',
  '03-Feb-27',
  '3rd February 2027',
  'Wed, Feb 3, 2027',
  '03/02/2027 00:00',
])('reads the date %s', async (date) => {
  await importLines(
    'SKU;Title;Category;Price ex VAT;Sale price ex VAT;Sale to',
    `HOB;Fryer;Hobs;100;90;${date}`,
  );
  expect((await readFamily()).saleEndsOn).toBe('2027-02-03');
});

test.each([
  ['HOB-P;HOB;;;;2100;1', 'row 3, column "Choice: Gas type"', 'row 2 of this family has it'],
  ['HOB-P;HOB.;LPG;Hob;Hobs;2100;1', 'row 3, column "Family SKU"', 'in row 2'],
  ['HOB-P;;LPG;Hob;Hobs;2100;1', 'row 3, column "Family SKU"', 'is required'],
  ['HOB;HOB;LPG;;;2100;1', 'row 3, column "Family SKU"', 'cannot have the SKU of its family'],
  [
    'HOB-P;HOB;natural gas;;;2100;1',
    'row 2, column "Choice: Gas type"',
    'repeat the combination "Natural gas"',
  ],
  ['HOB-P;HOB-N;LPG;;;2100;1', 'row 2, column "Family SKU"', 'cannot both have variants and be one'],
])('refuses the variant row %s', (row, location, expectedCause) =>
  expectProblem(importLines(HEADER, ROWS[0], row), location, expectedCause),
);

test('refuses two VAT rates in a family', () =>
  expectProblem(
    importLines(`${HEADER};VAT rate`, `${ROWS[0]};20%`, `${ROWS[1]};5%`),
    'row 3, column "VAT rate"',
    'differs from row 2',
  ));
