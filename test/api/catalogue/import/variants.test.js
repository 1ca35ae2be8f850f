import { importCatalogueFile } from '../../../../server/catalogue/import/importCatalogue.js';
import { findProductBySku, setUpDirectory } from '../../../support/catalogueFiles.js';
import { createProduct, RANGE_OPTIONS } from '../../../support/factories.js';
import { createHob, GAS_OPTION, importProducts } from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const directory = setUpDirectory();

const SIZE_OPTION = {
  id: 'size',
  name: 'Size',
  kind: 'select',
  choices: ['small', 'large'].map((id) => ({ id, label: id })),
};

async function listSummaries(brand) {
  return (await shop.guest.get('/products', { brand })).body.items;
}

test('a family is one summary and one page, with the price and stock of each variant', async () => {
  const specifications = ['Burners', 'Ignition', 'Finish'].map((name) => ({ name, value: 'Standard' }));
  const hob = await createHob(shop, {
    brand: 'Onecard',
    specifications,
    warrantyMonths: 24,
    dimensionsMm: { w: 900, d: 700, h: 300 },
    natural: { depotStock: { leeds: 2 }, images: ['https://example.test/natural.webp'] },
    lpg: { stock: 1, backorderDays: 5, dimensionsMm: { w: 950, d: 700, h: 300 } },
  });
  expect(hob).toMatchObject({
    minPriceExVatPence: 236_499,
    stock: 4,
    specifications,
    variants: [
      { sku: `${hob.sku}-N`, priceExVatPence: 236_499, stock: 3, depotStock: { leeds: 2 } },
      { sku: `${hob.sku}-P`, priceExVatPence: 278_499, stock: 1, backorderDays: 5 },
    ],
  });
  expect(await listSummaries('Onecard')).toMatchObject([
    {
      id: hob.id,
      priceExVatPence: 236_499,
      minPriceExVatPence: 236_499,
      hasPriceRange: true,
      imageUrl: 'https://example.test/natural.webp',
      stock: 4,
      collectionStock: 2,
      backorderDays: 5,
      warrantyMonths: 24,
      gasTypes: ['natural', 'lpg'],
      sizeRanges: { w: { min: 900, max: 950 } },
      specifications: specifications.slice(0, 2),
    },
  ]);
  expect(await findProductBySku(shop, `${hob.sku}-P`)).toEqual({
    ...hob,
    matchedSelections: [{ optionId: 'gas', choiceId: 'lpg' }],
  });
});

test('the lowest price includes the cheapest required choice', async () => {
  const choices = [90_000, 150_000].map((pence) => ({
    id: `c${pence}`,
    label: 'Top',
    priceDeltaPence: pence,
  }));
  await createProduct(shop, {
    brand: 'Required',
    priceExVatPence: 10_000,
    options: [{ ...SIZE_OPTION, choices }],
  });
  expect(await listSummaries('Required')).toMatchObject([
    { minPriceExVatPence: 100_000, hasPriceRange: true },
  ]);
});

test('a JSON item or a spreadsheet row updates a variant, and the lowest price follows', async () => {
  const { sku } = await createHob(shop);
  const csv = `SKU,Price ex VAT,Stock\n${sku}-P,1999.00,7\n`;
  await importCatalogueFile(shop.context, await directory.writeFile('prices.csv', csv));
  expect(await findProductBySku(shop, sku)).toMatchObject({ minPriceExVatPence: 199_900, stock: 10 });

  await importProducts(shop, [{ sku: `${sku}-P`, isDiscontinued: true }]);
  expect(await findProductBySku(shop, sku)).toMatchObject({ minPriceExVatPence: 236_499, stock: 3 });
});

test('a variant without a price follows its family, and a null price is quote-only', async () => {
  const { sku } = await createHob(shop, {
    priceExVatPence: 100_000,
    natural: { priceExVatPence: undefined },
    lpg: { priceExVatPence: null },
  });
  await importProducts(shop, [{ sku, priceExVatPence: 120_000 }]);
  const { variants } = await findProductBySku(shop, sku);
  expect(variants.map(({ priceExVatPence }) => priceExVatPence)).toEqual([120_000, null]);
});

test('refuses a variant without a price whose choice has an extra price', async () => {
  const { sku } = await createProduct(shop, { options: RANGE_OPTIONS });
  const variants = ['natural', 'lpg'].map((choiceId) => ({
    sku: `${sku}-${choiceId}`,
    choiceIds: [choiceId],
  }));
  await expect(importProducts(shop, [{ sku, variants }])).rejects.toThrow('includes the +£60.00 of "LPG"');
});

test('reports a repeated family as unchanged', async () => {
  const variants = [{ sku: 'SAME-N', choiceIds: ['natural'], stock: 2, sale: { priceExVatPence: 50 } }];
  const family = { sku: 'SAME', title: 'Hob', categoryId: 'test', priceExVatPence: 100, vatRate: 0.05 };
  const products = [{ ...family, options: [GAS_OPTION], variants }];
  expect(await importProducts(shop, products)).toMatchObject({ newCount: 2 });
  expect(await importProducts(shop, products)).toMatchObject({ changedCount: 0, unchangedCount: 2 });
});

describe('a variant that its family no longer lists', () => {
  test('is discontinued when it was never a product of its own', async () => {
    const { sku } = await createHob(shop);
    const summary = await importProducts(shop, [{ sku, variants: [{ sku: `${sku}-P` }] }]);
    expect(summary.changes).toContainEqual({
      sku: `${sku}-N`,
      title: 'Natural gas',
      label: 'Family SKU',
      before: sku,
      after: 'none',
    });
    expect(await findProductBySku(shop, sku)).toMatchObject({ minPriceExVatPence: 278_499, stock: 3 });
    expect(await findProductBySku(shop, `${sku}-N`)).toMatchObject({ sku: `${sku}-N`, isDiscontinued: true });
  });

  test('is sold with the values that it inherited when the file lists it', async () => {
    const { sku } = await createHob(shop, { brand: 'Detached', weightKg: 70, vatRate: 0.05 });
    await importProducts(shop, [{ sku, variants: [{ sku: `${sku}-N` }] }, { sku: `${sku}-P` }]);
    expect(await findProductBySku(shop, `${sku}-P`)).toMatchObject({
      title: 'Eight-burner hob, LPG',
      categoryId: 'test',
      weightKg: 70,
      vatRate: 0.05,
      stock: 3,
      isDiscontinued: false,
      options: [],
    });
    expect(await listSummaries('Detached')).toHaveLength(2);
  });

  test('can move to another family in the same file', async () => {
    const [source, target] = [await createHob(shop), await createProduct(shop, { options: [GAS_OPTION] })];
    await importProducts(shop, [
      { sku: target.sku, variants: [{ sku: `${source.sku}-N`, choiceIds: ['natural'] }] },
      { sku: source.sku, variants: [{ sku: `${source.sku}-P` }] },
    ]);
    expect(await findProductBySku(shop, `${source.sku}-N`)).toMatchObject({ id: target.id, stock: 3 });
    expect(await findProductBySku(shop, source.sku)).toMatchObject({ minPriceExVatPence: 278_499 });
  });

  test('does not give the family back the stock that it had before', async () => {
    const { sku } = await createProduct(shop, { stock: 9 });
    await createHob(shop, { sku });
    await importProducts(shop, [{ sku, variants: [] }]);
    expect(await findProductBySku(shop, sku)).toMatchObject({ variants: [], stock: 0 });
  });
});

describe('refuses', () => {
  const family = { sku: 'BAD', title: 'Hob', categoryId: 'test', options: [GAS_OPTION] };
  const buildVariant = (sku, ...choiceIds) => ({ sku, choiceIds, priceExVatPence: 100 });
  const buildFamily = (...variants) => ({ ...family, variants });

  beforeAll(async () => {
    await createHob(shop, { sku: 'OLD', lpg: { barcodes: ['5012345678900'] } });
    await createProduct(shop, { sku: 'ZERO', vatRate: 0 });
  });

  test.each([
    [
      buildFamily(buildVariant('A', 'lpg'), buildVariant('B', 'lpg')),
      '"A" and "B" repeat the combination "lpg"',
    ],
    [
      {
        ...buildFamily(buildVariant('A', 'lpg', 'small'), buildVariant('B', 'natural')),
        options: [GAS_OPTION, SIZE_OPTION],
      },
      'variant "B" is incomplete',
    ],
    [buildFamily({ sku: 'A' }), 'variants[0].choiceIds (SKU "A"): is required'],
    [buildFamily({ ...buildVariant('A', 'lpg'), vatRate: 0 }), 'unknown field "vatRate"'],
    [buildFamily(buildVariant('BAD', 'lpg')), 'duplicate SKU "BAD"'],
    [buildFamily({ sku: 'BAD', choiceIds: ['lpg'] }), 'cannot both have variants and be a variant'],
    [buildFamily(buildVariant('OLD', 'lpg')), 'cannot both have variants and be a variant'],
    [buildFamily(buildVariant('OLD-P', 'lpg')), '"OLD-P" is a variant of "OLD"'],
    [
      buildFamily(buildVariant('A', 'natural'), buildVariant('ZERO', 'lpg')),
      'must have the vatRate of its family "BAD"',
    ],
    [buildFamily({ ...buildVariant('A', 'lpg'), barcodes: ['05012345678900'] }), 'belongs to SKU "OLD-P"'],
    [{ sku: 'OLD', options: [SIZE_OPTION] }, 'variant "OLD-N" names unknown choice "natural"'],
    [{ sku: 'OLD', stock: 5 }, 'Give the stock of its variants'],
    [{ sku: 'OLD', priceExVatPence: 5000 }, 'each variant has its own price'],
    [{ sku: 'OLD', sale: { priceExVatPence: 5000 } }, 'each variant has its own price'],
    [{ sku: 'OLD-P', options: [SIZE_OPTION] }, 'must have the options of its family "OLD"'],
    [{ sku: 'OLD-P', sale: { priceExVatPence: 278_499 } }, 'must be below the regular price (£2,784.99)'],
  ])('case %#', async (product, expectedMessage) => {
    await expect(importProducts(shop, [product])).rejects.toThrow(expectedMessage);
  });
});
