/** Generates catalogues whose text is as awkward for a spreadsheet as a JSON file allows. */
import fc from 'fast-check';
import { sourceArbitrary } from '../../../support/optionArbitraries.js';

const AWKWARD_TEXTS = [
  ...[
    '=1+1',
    '+44 113',
    '@SUM(A1)',
    '-',
    'N/A',
    '#N/A',
    '007',
    '5.01E+12',
    'Feb-50',
    '1/2',
    '1,299',
    'TRUE',
    'POA',
  ],
  ...[
    'a | b',
    'a > b',
    'a: b',
    'a, b; c',
    'two  spaces',
    'line\r\nbreak',
    'tab\tbed',
    '12" <b>&amp;',
    '_x0041_',
  ],
  ...['50%25', "'123", 'Total', 'constructor', 'Café'.normalize('NFD'), '烤箱 🔥', 'Fryer', 'fryer', 'Oven'],
];

const text = fc.constantFrom(...AWKWARD_TEXTS);
const generateList = (item) => fc.array(item, { maxLength: 3 });
const generatePartial = (shape, requiredKeys = []) =>
  fc.record(shape, { requiredKeys, noNullPrototype: true });
const link = fc.constantFrom(
  'https://a.test/1.jpg',
  'https://a.test/w_5,h_5/2.png;v=1',
  'https://a.test/a|b',
);

const variantShape = {
  description: text,
  partNumber: text,
  images: generateList(link),
  documents: generateList(
    fc.record({ kind: fc.constantFrom('manual', 'specSheet'), title: text, url: link }),
  ),
  specifications: generateList(fc.record({ name: text, value: text })),
  compatibleWith: generateList(text),
  weightKg: fc.constantFrom(null, 0, 0.1 + 0.2, 1.125, 1200),
  backorderDays: fc.constantFrom(null, 5),
  deliveryClass: fc.constantFrom(null, 'quote'),
  isMadeToOrder: fc.boolean(),
  stock: fc.nat(9),
  depotStock: generatePartial({ leeds: fc.nat(9) }),
  reviews: generateList(
    generatePartial(
      {
        authorDisplay: text,
        rating: fc.integer({ min: 1, max: 5 }),
        body: text,
        createdAt: fc.constant('2026-03-01T10:20:30Z'),
      },
      ['authorDisplay', 'rating'],
    ),
  ),
  faqItems: generateList(
    generatePartial({ question: text, answer: text, topic: text }, ['question', 'answer']),
  ),
};
const productFields = generatePartial(
  {
    ...variantShape,
    title: text,
    categoryId: fc.constantFrom('a', 'b', 'c'),
    additionalCategoryIds: fc.subarray(['a', 'b', 'c']),
    brand: text,
    type: fc.constantFrom('product', 'spare'),
    configurable: fc.boolean(),
  },
  ['title', 'categoryId'],
);
const optionFields = generatePartial({ name: text, helpText: fc.option(text), stepTitle: text });
const choiceFields = generatePartial({
  label: text,
  description: fc.option(text),
  constraintMessage: text,
  imageUrl: link,
});
const CUSTOMISATIONS = [
  { id: 'tag/1', name: 'Tag', kind: 'text', maxLength: 20, priceDeltaPence: 1500 },
  {
    id: '100%',
    name: 'Offset',
    kind: 'number',
    min: -2.5,
    max: 0,
    step: 0.5,
    unit: '-',
    pricePerStepPence: 5,
  },
];

function rewordOptions(options, generate) {
  return options.map((option) => ({
    ...option,
    ...generate(optionFields),
    choices: option.choices.map(({ productQty, priceDeltaPence, ...choice }) => ({
      ...choice,
      ...generate(choiceFields),
      ...(choice.productSku ? { productQty } : { priceDeltaPence }),
    })),
  }));
}

function buildCatalogue([{ optionSets, linkedProducts, variants, ...product }, skus, generateValue]) {
  const generate = (arbitrary) => generateValue(() => arbitrary);
  const fitSale = ({ id, sale, ...item }) => ({ ...item, sale: item.priceExVatPence === null ? null : sale });
  const family = {
    ...product,
    ...generate(productFields),
    sku: skus[0],
    barcodes: ['0000012345678', '36602301467', '5 012'],
    options: [...rewordOptions(product.options, generate), ...generate(fc.subarray(CUSTOMISATIONS))],
    optionSetIds: optionSets.map(({ id }) => id),
    variants: variants.map((variant, index) => ({
      ...fitSale(variant),
      ...generate(generatePartial({ ...variantShape, title: text })),
      sku: skus[index + 1] ?? variant.sku,
    })),
  };
  const catalogue = {
    categories: [{ id: 'c', parentId: 'a' }, { id: 'a', deliveryClass: 'pallet' }, { id: 'b' }].map(
      (category) => ({ ...category, name: generate(text) }),
    ),
    optionSets: optionSets.map(({ id, options }) => ({
      id,
      name: generate(text),
      options: rewordOptions(options, generate),
    })),
    products: [
      family,
      ...linkedProducts.map((linked) => ({ ...fitSale(linked), ...generate(productFields) })),
    ],
  };
  return JSON.parse(JSON.stringify(catalogue));
}

const skuList = fc.uniqueArray(
  text.filter((sku) => !sku.includes('\r')),
  { minLength: 1, maxLength: 6, selector: (sku) => sku.toUpperCase() },
);

/** Its rules may contradict each other, and the import then refuses it. */
export const catalogueArbitrary = fc.tuple(sourceArbitrary, skuList, fc.gen()).map(buildCatalogue);
