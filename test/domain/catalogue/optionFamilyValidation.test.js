import { validateProductOptions } from '../../../domain/catalogue/validateProductOptions.js';
import { createOption } from '../../support/hardOptionProducts.js';
import { buildGriddleSource, FITTING_SET, GRIDDLE } from '../../support/optionFamilies.js';

const addSet = (option) => ({ GRIDDLE: { optionSets: [FITTING_SET, { id: 'other', options: [option] }] } });
const addChoice = (choice) => addSet(createOption('extra', 'addon', [choice]));

test.each([
  ["a set's rule that names the product's own choice", {}],
  [
    'a discontinued variant or linked product',
    { GR6301: { isDiscontinued: true }, 'HOSE-1': { isDiscontinued: true } },
  ],
  ['a choice that has no variant', { GRIDDLE: { variants: GRIDDLE.variants.slice(0, 2) } }],
])('accepts %s', (title, changes) => {
  expect(validateProductOptions(buildGriddleSource(changes))).toEqual([]);
});

test.each([
  ['variants "GR6300" and "GR1200" repeat the combination', { GR1200: { choiceIds: ['natural', 'narrow'] } }],
  ['variant "GR1200" is incomplete: it names no choice of option "gas"', { GR1200: { choiceIds: ['wide'] } }],
  ['variant "GR1200" names unknown choice "town"', { GR1200: { choiceIds: ['wide', 'town'] } }],
  [
    'variant "GR1200" names more than one choice of option "gas"',
    { GR1200: { choiceIds: ['wide', 'natural', 'lpg'] } },
  ],
  ['option "fitting" must be a required select', { GR1200: { choiceIds: ['wide', 'natural', 'hose'] } }],
  [
    'variant "GR1200" can never be ordered',
    addSet(createOption('flue', 'select', [{ id: 'flue', requiresAnyOf: ['narrow', 'lpg'] }])),
  ],
  [
    'option id "fitting" is in both option set "gas-fitting" and option set "other"',
    addSet(createOption('fitting', 'addon', [{ id: 'x' }])),
  ],
  [`choice id "lpg" is in both the product's own options and option set "other"`, addChoice({ id: 'lpg' })],
  [
    'choice "x" links product "GONE", which is not in the catalogue',
    addChoice({ id: 'x', productSku: 'GONE' }),
  ],
  ['choice "x" links product "GR6300", which is this product', addChoice({ id: 'x', productSku: 'GR6300' })],
  [
    '"HOSE-1", which links back to this product',
    { 'HOSE-1': { options: [createOption('o', 'addon', [{ id: 'x', productSku: 'GRIDDLE' }])] } },
  ],
  [
    '"HOSE-1", which has required option "length"',
    { 'HOSE-1': { options: [createOption('length', 'select', [{ id: 'x' }])] } },
  ],
  [`"HOSE-1", whose vatRate 0 differs from this product's 0.2`, { 'HOSE-1': { vatRate: 0 } }],
  [
    'choice "x" must not be a default',
    addSet(createOption('Power', 'select', [{ id: 'x', electricalSupply: 'plug', isDefault: true }])),
  ],
  [
    'a negative unit price (-1000 pence) is possible with choice "x" from 2027-06-01',
    {
      ...addChoice({ id: 'x', priceDeltaPence: -2000 }),
      GR6300: { sale: { priceExVatPence: 1000, startsOn: '2027-06-01' } },
    },
  ],
])('refuses a family where %s', (message, changes) => {
  expect(validateProductOptions(buildGriddleSource(changes))[0]).toContain(message);
});
