import fc from 'fast-check';
import { InvalidFileError } from '../../../../server/platform/dataFiles/problems.js';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { expectProblem, NO_CHANGES, setUpImports, splitRow } from './support.js';

const shop = setUpShop();
const { importFile, importSheets } = setUpImports(shop);

const SHEETS = {
  Products: [
    'SKU;Family SKU;Choice: Gas type;Title;Category;Price ex VAT;Option sets',
    'HOSE;;;Gas hose;Spares;48.99;',
    'HOB-N;HOB;Natural gas;Gas hob;Hobs;2000;Gas fitting',
    'HOB-P;HOB;LPG;;;2100;',
  ].map(splitRow),
  Options: [
    'Set;Question;Type;Required;Choice;Adds SKU;Extra price;Min;Max',
    'Gas fitting;Fitting;Tick any;;Hose, 1 m;HOSE;;;',
    'Gas fitting;Services;Tick any;;Installation;;1325;;',
    'HOB;Base;Pick one;No;Legs;;-25;;',
    'HOB;Base;Pick one;No;Castors;;75;;',
    'HOB;Shelves;Number;;;;;1;4',
  ].map(splitRow),
  Rules: [
    'Set;When;Rule;Choices;Message',
    'Gas fitting;Services: Installation;Needs one of;Fitting: Hose, 1 m;The fitter needs a hose.',
    'Gas fitting;Services: Installation;Not with;Gas type: LPG | Base: Castors;',
  ].map(splitRow),
};

/** Returns SHEETS with cells replaced. `edits` maps an address such as "Options!G3" to its value. */
function editSheets(edits) {
  const sheets = structuredClone(SHEETS);
  for (const [address, value] of Object.entries(edits)) {
    const [, name, letter, rowNumber] = /(\w+)!([A-Z])(\d+)/.exec(address);
    sheets[name][rowNumber - 1][letter.charCodeAt(0) - 'A'.charCodeAt(0)] = value;
  }
  return sheets;
}

const mapSheets = (mapRows) =>
  Object.fromEntries(Object.entries(SHEETS).map(([name, rows]) => [name, mapRows(rows)]));
const previewSheets = (sheets) => importSheets(sheets, { isPreview: true });
const listChanges = async (sheets) =>
  (await previewSheets(sheets)).changes.map(({ label, before, after }) => `${label}: ${before} → ${after}`);

beforeAll(() => importSheets(SHEETS));

test("builds a product's own options, a shared set and rules that name both", async () => {
  const { options } = await findProductBySku(shop, 'HOB');
  expect(options).toMatchObject([
    { name: 'Gas type' },
    {
      name: 'Base',
      kind: 'select',
      isRequired: false,
      choices: [{ priceDeltaPence: -2500 }, { priceDeltaPence: 7500 }],
    },
    { name: 'Shelves', kind: 'number', min: 1, max: 4 },
    { name: 'Fitting', kind: 'addon', choices: [{ productSku: 'HOSE', priceDeltaPence: 4899 }] },
    {
      choices: [
        {
          requiresAnyOf: [options[3].choices[0].id],
          excludes: ['gas-type-lpg', 'base-castors'],
          constraintMessage: 'The fitter needs a hose.',
        },
      ],
    },
  ]);
});

test.each(
  Object.entries({
    'nothing changed': SHEETS,
    'other sheet names and order': {
      Sheet3: SHEETS.Rules,
      Extras: SHEETS.Options,
      'Range 2027': SHEETS.Products,
    },
    'only the Options sheet': { Options: SHEETS.Options },
    'only the Rules sheet': { Rules: SHEETS.Rules },
    'titles and empty rows': mapSheets(([header, ...rows]) => [
      ['Date', '8 January'],
      [],
      header,
      ...rows.flatMap((row) => [[], row]),
    ]),
    'reversed columns': mapSheets((rows) => rows.map((row) => row.toReversed())),
    'upper-case headings and padded cells': mapSheets(([header, ...rows]) => [
      header.map((heading) => heading.toUpperCase()),
      ...rows.map((row) => row.map((cell) => ` ${cell}\u00A0`)),
    ]),
    'merged cells': editSheets({
      'Options!A3': '',
      'Options!A5': '',
      'Options!B5': '',
      'Options!C5': '',
      'Rules!A3': '',
    }),
    'formatted prices': editSheets({
      'Options!G3': '+£1,325.00',
      'Options!G4': '(£25.00)',
      'Options!G5': 75,
    }),
    'a stray full stop': editSheets({ 'Options!B5': 'Base.', 'Products!C4': 'LPG.' }),
    'a negative number': editSheets({ 'Options!G4': -25 }),
    'dashes in unused cells': editSheets({
      'Options!G2': '-',
      'Options!F3': 'n/a',
      'Options!H3': '-',
      'Products!C2': 'N/A',
    }),
    'other keywords': editSheets({
      'Options!C2': 'tick-any',
      'Options!D4': false,
      'Options!D5': 'n',
      'Rules!C3': 'NOT WITH',
    }),
    'names in another case': editSheets({
      'Options!A3': 'gas  Fitting',
      'Products!G3': 'GAS FITTING',
      'Products!C4': 'lpg',
    }),
    'short references': editSheets({
      'Rules!B2': 'installation',
      'Rules!D2': 'Hose, 1m',
      'Rules!D3': 'LPG, Base:Castors',
    }),
    'values repeated on each variant': editSheets({
      'Products!D4': 'Gas hob',
      'Products!E4': 'Hobs',
      'Products!G4': 'Gas fitting',
    }),
  }),
)('reads a workbook with %s like the clean one', async (name, sheets) => {
  expect(await previewSheets(sheets)).toMatchObject(NO_CHANGES);
});

test.each(Object.keys(SHEETS))('reads the %s sheet saved as CSV', async (name) => {
  const csv = `\uFEFF${SHEETS[name].map((row) => row.join(';')).join('\r\n')}`;
  expect(await importFile(csv, 'sheet.csv', { isPreview: true })).toMatchObject(NO_CHANGES);
});

test.each([
  [{ 'Options!F2': 'HOES' }, 'Options", row 2, column "Adds SKU', '"Hose, 1 m" links product "HOES"'],
  [{ 'Options!F5': 'WHEEL', 'Options!G5': '' }, 'Options", row 5, column "Adds SKU', 'not in the catalogue'],
  [{ 'Options!G2': '5' }, 'Options", row 2, column "Extra price', 'a choice with "Adds SKU" has the price'],
  [{ 'Options!C2': 'Dropdown' }, 'Options", row 2, column "Type', 'Pick one, Tick any, Text, Number'],
  [{ 'Options!C5': 'Tick any' }, 'Options", row 5, column "Type', 'differs from "Pick one" in row 4'],
  [{ 'Options!E4': '' }, 'Options", row 4, column "Choice', 'is required'],
  [{ 'Options!H2': '1' }, 'Options", row 2, column "Min', 'does not apply to a "Tick any" question'],
  [{ 'Options!H6': '9' }, 'Options", row 6, column "Min', '"Shelves" has min 9 above max 4'],
  [{ 'Options!I6': '' }, 'Options", row 6, column "Max', 'is required'],
  [{ 'Rules!A2': 'Gas fittings' }, 'Rules", row 2, column "Set', 'neither an option set nor the SKU'],
  [{ 'Rules!B2': 'Services: Fitting' }, 'Rules", row 2, column "When', 'not a choice of "Gas fitting"'],
  [{ 'Rules!D3': 'Base: Plinth' }, 'Rules", row 3, column "Choices', 'or of its product "HOB"'],
  [{ 'Rules!C3': 'Needs one of' }, 'Rules", row 3, column "Rule', 'has it in row 2'],
  [{ 'Rules!D3': 'Hose, 1 m' }, 'Rules", row 2, column "Choices', '"Installation" can never be selected'],
  [{ 'Products!G3': 'Gas fittings' }, 'Products", row 3, column "Option sets', 'not an option set'],
])('names the sheet, row and column for %j', (edits, location, expectedCause) =>
  expectProblem(previewSheets(editSheets(edits)), `sheet "${location}"`, expectedCause),
);

test('a preview names a changed choice, and the number of products that it reaches', async () => {
  const { changes } = await previewSheets(editSheets({ 'Options!G3': '5.49', 'Products!F2': '50' }));
  expect(changes).toMatchObject([
    { sku: 'Gas fitting', label: 'Installation', before: '£1,325.00', after: '£5.49', productCount: 1 },
    { sku: 'HOSE', title: 'Gas hose', before: '£48.99', after: '£50.00', productCount: 1 },
  ]);
});

test('a preview names the question and the rule whose rows were deleted', async () => {
  expect(
    await listChanges({ ...SHEETS, Options: SHEETS.Options.slice(0, -1), Rules: SHEETS.Rules.slice(0, -1) }),
  ).toEqual(['Shelves: Number → none', 'Installation, Not with: LPG, Castors → none']);
});

test('with its ID, a reworded choice keeps its id and its rules', async () => {
  const sheets = editSheets({
    'Options!J1': 'ID',
    'Options!B2': 'Connection',
    'Options!E2': 'Flexible hose',
    'Options!J2': 'gas-fitting-fitting/gas-fitting-fitting-hose-1-m',
  });
  expect(await listChanges(sheets)).toEqual([
    'Connection, Question: Fitting → Connection',
    'Flexible hose, Choice: Hose, 1 m → Flexible hose',
  ]);
});

test('points out a set that nothing uses, which a mistyped SKU makes', async () => {
  const { notes } = await previewSheets(editSheets({ 'Options!A6': 'HOBB' }));
  expect(notes).toContainEqual(expect.stringMatching(/^No product has these new sets.*"HOBB"/));
});

test('responds to any edited cells with a preview or a refusal, never another error', async () => {
  const addresses = Object.entries(SHEETS).flatMap(([name, rows]) =>
    rows.flatMap((row, rowIndex) => row.map((cell, index) => `${name}!${'ABCDEFGHI'[index]}${rowIndex + 1}`)),
  );
  const values = [
    ...new Set(Object.values(SHEETS).flat(2)),
    '-',
    '#N/A',
    '|',
    ':',
    'constructor',
    0,
    true,
    new Date(0),
  ];
  const cellArbitrary = fc.oneof(
    fc.constantFrom(...values),
    fc.constantFrom('', '-', '#N/A', 'HOB', 'HOB-N'),
  );
  const editsArbitrary = fc.dictionary(fc.constantFrom(...addresses), cellArbitrary, {
    minKeys: 1,
    maxKeys: 3,
  });
  const property = fc.asyncProperty(editsArbitrary, async (edits) => {
    const result = await previewSheets(editSheets(edits)).catch((error) => error);
    if (!(result instanceof InvalidFileError)) expect(result.stack ?? result).toHaveProperty('changeHash');
  });
  await fc.assert(property, { seed: Number(process.env.SEED ?? 17), numRuns: 250 });
});
