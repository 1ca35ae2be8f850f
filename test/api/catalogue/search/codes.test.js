import { RANGE_OPTIONS } from '../../../support/factories.js';
import { GAS_OPTION } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';
import { createSearchClient, importCategories } from './searchClient.js';

const shop = setUpShop();
const { getList, listSkus } = createSearchClient(shop);

const CASTORS_OPTION = {
  id: 'base',
  name: 'Base',
  kind: 'addon',
  choices: [{ id: 'castors', label: 'Castors', skuSuffix: '/C' }],
};
const [NATURAL, LPG] = ['natural', 'lpg'].map((choiceId) => ({ optionId: 'gas', choiceId }));

const buildSpare = (sku, title, modelSku, fields) => ({
  sku,
  title,
  type: 'spare',
  compatibleWith: [modelSku],
  ...fields,
});

beforeAll(() =>
  importCategories(shop, {
    Equipment: [
      { sku: 'ASH-R6G', title: 'Six-burner range', options: RANGE_OPTIONS },
      { sku: 'ASHR6GN', title: 'Other range' },
      { sku: 'ISB-IM30', title: 'Ice maker, 30 kg' },
      { sku: 'ISB-IM300', title: 'Ice maker, 300 kg' },
      {
        sku: 'HOB-8',
        title: 'Eight-burner hob',
        options: [GAS_OPTION, CASTORS_OPTION],
        variants: [
          { sku: 'HB8300', choiceIds: ['natural'], barcodes: ['5012345678900'], stock: 3 },
          {
            sku: 'HB8301',
            choiceIds: ['lpg'],
            partNumber: 'M/8.301',
            priceExVatPence: 280_000,
            sale: { priceExVatPence: 250_000 },
            stock: 0,
          },
        ],
      },
      { sku: '41002.01', title: 'Toaster' },
      { sku: '410020.1', title: 'Kettle' },
      { sku: 'A-1', title: 'Scuttle', partNumber: 'CS2/E' },
      { sku: 'A-2', title: 'Scuttle', partNumber: 'CS2E' },
    ],
    Parts: [
      buildSpare('ASH-SP-TC600', 'Thermocouple, 600 mm', 'ASH-R6G', { partNumber: 'TC.600/M9' }),
      buildSpare('ASH-R6G-NOZZLE', 'Nozzle', 'ASH-R6G'),
      buildSpare('AA-TC', 'Thermocouple', 'HB8301'),
      buildSpare('AA-PUMP', 'Pump', 'ISB-IM300'),
      buildSpare('SP-PUMP', 'Water pump', 'ISB-IM30'),
    ],
  }),
);

describe.each(['q', 'barcode'])('a code in %s', (parameter) => {
  test.each([
    ['410020.1', '410020.1', undefined],
    ['41002.01', '41002.01', undefined],
    ['cs2e', 'A-2', undefined],
    ['CS2/E', 'A-1', undefined],
    ['TC.600/M9', 'ASH-SP-TC600', undefined],
    ['ASHSPTC600', 'ASH-SP-TC600', undefined],
    ['ASH-R6G', 'ASH-R6G', undefined],
    ['ASH-R6G-N', 'ASH-R6G', [NATURAL]],
    ['ASHR6GN', 'ASHR6GN', undefined],
    ['ash r6g p', 'ASH-R6G', [LPG]],
    ['HOB-8', 'HOB-8', undefined],
    ['hb8301', 'HOB-8', [LPG]],
    ['M8301', 'HOB-8', [LPG]],
    ['5012345678900', 'HOB-8', [NATURAL]],
    ['HB8300/C', 'HOB-8', [NATURAL, { optionId: 'base', choiceId: 'castors' }]],
  ])('%j finds %s first', async (code, expectedSku, expectedSelections) => {
    const { items } = await getList({ [parameter]: code });
    expect(items[0].sku).toBe(expectedSku);
    expect(items[0].matchedSelections).toEqual(expectedSelections);
  });

  test("a variant's summary has its own price, stock and supply", async () => {
    const [family] = (await getList({ [parameter]: 'HOB-8' })).items;
    const [variant] = (await getList({ [parameter]: 'HB8301' })).items;
    expect(family).toMatchObject({ stock: 3, hasPriceRange: true });
    expect(variant).toEqual({
      ...family,
      title: 'Eight-burner hob, LPG',
      priceExVatPence: 250_000,
      minPriceExVatPence: 250_000,
      regularPriceExVatPence: 280_000,
      regularMinPriceExVatPence: 280_000,
      hasPriceRange: false,
      stock: 0,
      gasTypes: ['lpg'],
      matchedSelections: [LPG],
    });
  });
});

test('the scanner gives only the best kind of match, and nothing for an unknown suffix', async () => {
  expect(await listSkus({ barcode: 'ASH-R6G-N' })).toEqual(['ASH-R6G']);
  expect(await listSkus({ barcode: '4100201' })).toEqual(['41002.01', '410020.1']);
  expect(await listSkus({ barcode: 'ASH-R6G-X' })).toEqual([]);
});

test.each([
  ['ASH-R6G thermocouple', 'ASH-SP-TC600'],
  ['thermocouple for r6g', 'ASH-SP-TC600'],
  ['ASH-R6G-N thermocouple', 'ASH-SP-TC600'],
  ['HOB-8 thermocouple', 'AA-TC'],
  ['ISB-IM30 pump', 'SP-PUMP'],
])('%j finds the spare that fits first', async (q, expectedSku) => {
  expect((await listSkus({ q, type: 'spare' }))[0]).toBe(expectedSku);
  expect((await listSkus({ q }))[0]).toBe(expectedSku);
});
