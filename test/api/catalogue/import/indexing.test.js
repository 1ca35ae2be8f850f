import { importCatalogue } from '../../../../server/catalogue/import/importCatalogue.js';
import { hashSearchIndex, rebuildSearchIndex } from '../../../support/searchIndex.js';
import { setUpShop } from '../../../support/setUpShop.js';

const shop = setUpShop();
const categories = [
  { id: 'indexed-fryers', name: 'Fryers' },
  { id: 'indexed-clearance', name: 'Clearance' },
];
// Only its price tells whether this is a fryer or an accessory.
const DEFLECTOR = { title: 'Fryer flue deflector', categoryId: 'indexed-fryers', priceExVatPence: 50_000 };

const buildFinishOption = (label) => ({
  id: 'finish',
  name: 'Finish',
  kind: 'select',
  choices: [{ id: 'plain', label }],
});

describe('an import leaves the index as a full rebuild does', () => {
  const buildCatalogue = (prefix) => ({
    categories,
    optionSets: [{ id: prefix, name: prefix, options: [buildFinishOption('Brushed')] }],
    products: [
      { ...DEFLECTOR, sku: `${prefix}-DEAR`, optionSetIds: [prefix] },
      { ...DEFLECTOR, sku: `${prefix}-CHEAP`, priceExVatPence: 14_999 },
      {
        ...DEFLECTOR,
        sku: `${prefix}-SPARE`,
        type: 'spare',
        compatibleWith: ['DEAR', 'VARIANT', 'NEW'].map((sku) => `${prefix}-${sku}`),
      },
      {
        ...DEFLECTOR,
        sku: `${prefix}-FAMILY`,
        options: [buildFinishOption('Brushed')],
        variants: [{ sku: `${prefix}-VARIANT`, choiceIds: ['plain'] }],
      },
    ],
  });
  const CASES = [
    ['an ordinary price', { sku: 'DEAR', priceExVatPence: 60_000, stock: 2 }],
    ['an accessory’s price', { sku: 'DEAR', priceExVatPence: 14_999 }],
    ['an appliance’s price', { sku: 'CHEAP', priceExVatPence: 15_000 }],
    ['a quote-only price', { sku: 'DEAR', priceExVatPence: null }],
    ['a sale', { sku: 'DEAR', sale: { priceExVatPence: 900 } }],
    ['a variant’s price', { sku: 'VARIANT', priceExVatPence: 900 }],
    ['a price and a title', { sku: 'DEAR', priceExVatPence: 60_000, title: 'Twin fryer' }],
    ['a description', { sku: 'CHEAP', description: 'Galvanised throughout' }],
    ['a second category', { sku: 'CHEAP', additionalCategoryIds: ['indexed-clearance'] }],
    [
      'a specification',
      { sku: 'CHEAP', specifications: ['Flue', 'Gauge', 'Finish'].map((name) => ({ name, value: '1' })) },
    ],
    ['the part number of a spare’s model', { sku: 'DEAR', partNumber: 'ZX-81' }],
    ['the title that a spare’s model inherits', { sku: 'FAMILY', title: 'Pasta boiler' }],
    ['a variant that leaves its family', { sku: 'FAMILY', variants: [] }],
    ['a new product', { ...DEFLECTOR, sku: 'NEW' }],
    ['a price and an option set', { sku: 'DEAR', priceExVatPence: 60_000 }, 'Polished'],
  ].map(([name, product, label = 'Brushed'], index) => ({ name, product, label, prefix: `INDEX${index}` }));

  test.each(CASES)('$name', async ({ product, label, prefix }) => {
    await importCatalogue(shop.context, buildCatalogue(prefix));
    const formerIndex = await hashSearchIndex(shop.context);
    await importCatalogue(shop.context, {
      optionSets: [{ id: prefix, name: prefix, options: [buildFinishOption(label)] }],
      products: [{ ...product, sku: `${prefix}-${product.sku}` }],
    });
    const updatedIndex = await hashSearchIndex(shop.context);
    expect(updatedIndex).not.toEqual(formerIndex);

    await rebuildSearchIndex(shop.context);
    expect(updatedIndex).toEqual(await hashSearchIndex(shop.context));
  });
});
