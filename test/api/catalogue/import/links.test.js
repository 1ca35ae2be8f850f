import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { findProductBySku } from '../../../support/catalogueFiles.js';
import { createProduct } from '../../../support/factories.js';
import {
  buildHoseOption,
  createHob,
  createHose,
  GAS_OPTION,
  importProducts,
} from '../../../support/goods.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();

const buildSet = (id, ...options) => ({ id, name: id, options });
const importSets = (...optionSets) => importCatalogue(shop.context, { optionSets });
const readLowestPrice = async ({ sku }) => (await findProductBySku(shop, sku)).minPriceExVatPence;

test('a changed linked product or option set changes every product that uses it', async () => {
  const hose = await createHose(shop, { stock: 40, depotStock: { leeds: 2 } });
  const buildFitting = (productQty) => ({ ...buildHoseOption(hose.sku, { productQty }), isRequired: true });
  await importSets(buildSet('required-hose', buildFitting(1)));
  const optionSetIds = ['required-hose'];
  const products = [await createHob(shop, { optionSetIds }), await createProduct(shop, { optionSetIds })];
  const readLowestPrices = () => Promise.all(products.map(readLowestPrice));
  expect(products[0].options[1].choices).toMatchObject([
    { priceDeltaPence: 5499, linkedProduct: { id: hose.id, stock: 40, depotStock: { leeds: 2 } } },
  ]);
  expect(await readLowestPrices()).toEqual([241_998, 105_499]);

  await importProducts(shop, [{ sku: hose.sku, priceExVatPence: 6000 }]);
  expect(await readLowestPrices()).toEqual([242_499, 106_000]);

  expect(await importSets(buildSet('required-hose', buildFitting(2)))).toMatchObject({
    changedOptionSetCount: 1,
  });
  expect(await readLowestPrices()).toEqual([248_499, 112_000]);
  expect(await importSets(buildSet('required-hose', buildFitting(2)))).toMatchObject({
    changedOptionSetCount: 0,
  });
});

test('a choice can link a variant, with the values that it inherits', async () => {
  const kit = await createHob(shop, {
    title: 'Jet kit',
    priceExVatPence: 2000,
    lpg: { priceExVatPence: undefined },
  });
  const option = { ...buildHoseOption(`${kit.sku}-P`), isRequired: true };
  const range = await createProduct(shop, { options: [option] });
  expect(range.options[0].choices).toMatchObject([
    { priceDeltaPence: 2000, linkedProduct: { title: 'Jet kit, LPG', stock: 3, weightKg: 0.5 } },
  ]);
  await importProducts(shop, [{ sku: kit.sku, priceExVatPence: 2500 }]);
  expect(await readLowestPrice(range)).toBe(102_500);
});

test('the rules of an option set may name the choices of the product', async () => {
  const choices = [{ id: 'regulator', label: 'Regulator', requiresAnyOf: ['lpg'] }];
  await importSets(buildSet('bottles', { id: 'bottles', name: 'Bottles', kind: 'addon', choices }));
  expect((await createHob(shop, { optionSetIds: ['bottles'] })).options).toHaveLength(2);
  await expect(createProduct(shop, { optionSetIds: ['bottles'] })).rejects.toThrow('unknown choice "lpg"');
});

describe('refuses', () => {
  const EXTRAS = { id: 'extras', name: 'Extras', kind: 'addon', choices: [{ id: 'lid', label: 'Lid' }] };
  const withProduct = (sku, fields) => ({ products: [{ sku, ...fields }] });
  const withLink = (sku, ...link) => withProduct(sku, { options: [buildHoseOption(...link)] });

  beforeAll(async () => {
    await createHose(shop, { sku: 'HOSE' });
    await createHob(shop, { sku: 'HOB' });
    await importSets(
      buildSet('fitting', buildHoseOption('HOSE')),
      buildSet('extras', EXTRAS),
      buildSet('lids', EXTRAS),
    );
    await createProduct(shop, { sku: 'GRILL', optionSetIds: ['fitting', 'extras'] });
    await createProduct(shop, { sku: 'STAND', options: [buildHoseOption('GRILL')] });
  });

  test.each([
    ['a dangling link', withLink('STAND', 'GONE'), 'links product "GONE", which is not in the catalogue'],
    [
      'a dangling link in an unused set',
      { optionSets: [buildSet('unused', buildHoseOption('GONE'))] },
      '(id "unused"): choice "hose" links product "GONE"',
    ],
    ['a link to the product itself', withLink('STAND', 'STAND'), 'the links of "STAND" are circular'],
    ['a link that closes a stored chain', withLink('HOSE', 'STAND'), /"HOSE".* are circular/],
    [
      'a set that closes a stored chain',
      { optionSets: [buildSet('fitting', buildHoseOption('STAND'))] },
      'circular',
    ],
    ['a link to a family', withLink('STAND', 'HOB'), 'which has required option "gas"'],
    ['a link with a price of its own', withLink('STAND', 'HOSE', { priceDeltaPence: 1 }), 'must be left out'],
    ['an unknown set', withProduct('STAND', { optionSetIds: ['gone'] }), 'unknown option set "gone"'],
    [
      'two sets with one option id',
      withProduct('STAND', { optionSetIds: ['extras', 'lids'] }),
      'option id "extras" is in both option set "extras" and option set "lids"',
    ],
    [
      'a changed set that clashes in a stored product',
      { optionSets: [buildSet('extras', { ...EXTRAS, id: 'fitting' })] },
      'in SKU "GRILL", option id "fitting" is in both',
    ],
    [
      'a required option on a stored linked product',
      withProduct('HOSE', { options: [GAS_OPTION] }),
      'in SKU "GRILL", choice "hose" links product "HOSE", which has required option "gas"',
    ],
    ['another VAT rate on a stored linked product', withProduct('HOSE', { vatRate: 0 }), 'vatRate 0 differs'],
  ])('%s', async (name, catalogue, expectedMessage) => {
    await expect(importCatalogue(shop.context, catalogue)).rejects.toThrow(expectedMessage);
  });
});
