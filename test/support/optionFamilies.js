/** Catalogue fields for a family with a linked product. */
import { assembleProduct } from '../../domain/catalogue/assembleProduct.js';

export const HOSE = {
  sku: 'HOSE-1',
  title: 'Gas hose',
  priceExVatPence: 5000,
  weightKg: 1.5,
  stock: 5,
  depotStock: { leeds: 2 },
};

export const FITTING_SET = {
  id: 'gas-fitting',
  name: 'Gas fitting',
  options: [
    {
      id: 'fitting',
      name: 'Fitting',
      kind: 'addon',
      choices: [
        { id: 'hose', label: 'Two hoses, 1 m', productSku: HOSE.sku, productQty: 2 },
        {
          id: 'regulator',
          label: 'Regulator, 37 mbar',
          priceDeltaPence: 3000,
          skuSuffix: '-R',
          requiresAnyOf: ['lpg'],
        },
        { id: 'install', label: 'Installation', priceDeltaPence: 20_000, isDeliveryOnly: true },
      ],
    },
  ],
};

const WIDE_MODEL = { dimensionsMm: { w: 1200, d: 800, h: 330 }, weightKg: 90, gasKw: 22 };

/** There is no wide LPG model, and the narrow one is on back-order. */
export const GRIDDLE = {
  sku: 'GRIDDLE',
  title: 'Test griddle',
  dimensionsMm: { w: 600, d: 800, h: 330 },
  weightKg: 50,
  gasKw: 11,
  warrantyMonths: 24,
  options: [
    {
      id: 'size',
      name: 'Size',
      kind: 'select',
      choices: [
        { id: 'narrow', label: 'Narrow' },
        { id: 'wide', label: 'Wide' },
      ],
    },
    {
      id: 'gas',
      name: 'Fuel',
      kind: 'select',
      choices: [
        { id: 'natural', label: 'Natural gas', gasType: 'natural', skuSuffix: '-N' },
        { id: 'lpg', label: 'LPG', gasType: 'lpg', skuSuffix: '-P', priceDeltaPence: 6000 },
      ],
    },
  ],
  variants: [
    {
      sku: 'GR6300',
      choiceIds: ['narrow', 'natural'],
      priceExVatPence: 100_000,
      stock: 3,
      depotStock: { leeds: 2, bristol: 1 },
    },
    { sku: 'GR6301', choiceIds: ['narrow', 'lpg'], priceExVatPence: 95_000, stock: 0, backorderDays: 5 },
    {
      sku: 'GR1200',
      choiceIds: ['wide', 'natural'],
      priceExVatPence: 180_000,
      stock: 0,
      depotStock: { bristol: 1 },
      ...WIDE_MODEL,
    },
  ],
};

/** Returns the griddle as the input of `assembleProduct`. `changes` maps a SKU to fields that replace its own. */
export function buildGriddleSource(changes = {}) {
  const buildItem = (item) => ({ id: `id-${item.sku}`, ...item, ...changes[item.sku] });
  const references = { optionSets: [FITTING_SET], linkedProducts: [buildItem({ ...HOSE, vatRate: 0.2 })] };
  return buildItem({ ...GRIDDLE, ...references, vatRate: 0.2, variants: GRIDDLE.variants.map(buildItem) });
}

export function assembleGriddle(changes, date = '2027-01-08') {
  return assembleProduct(buildGriddleSource(changes), date);
}
