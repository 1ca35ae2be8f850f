import { describeItem } from '../../../domain/catalogue/options/describeItem.js';
import { calculateStartingPrice } from '../../../domain/catalogue/options/priceRange.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { calculateBaseUnitPrice } from '../../../domain/catalogue/options/selectionLines.js';
import { listSpecificationRows } from '../../../domain/catalogue/options/specificationRows.js';
import { hasSiteRequirements } from '../../../domain/catalogue/siteCheck/siteRequirements.js';
import { assembleGriddle } from '../../support/optionFamilies.js';
import { selectChoices, SUITE, TABLE } from '../../support/optionProducts.js';

const resolveChoices = (product, choiceIds) =>
  resolveSelections(product, selectChoices(product, ...choiceIds));

test.each([
  [[], 350_000],
  [['lpg', 'castors'], 363_500],
  [['no-gas'], 600_000],
])('a suite with %j can be finished from %i pence', (choiceIds, expectedPence) => {
  expect(calculateStartingPrice(SUITE, resolveChoices(SUITE, choiceIds)).unitExVatPence).toBe(expectedPence);
});

test('a starting price has the typed values, and the charge of a required text that is still empty', () => {
  const tag = { id: 'tag', name: 'Tag', kind: 'text', isRequired: true, maxLength: 9, priceDeltaPence: 1500 };
  const table = { ...TABLE, options: [...TABLE.options, tag] };
  const item = resolveSelections(table, [{ optionId: 'width', value: 700 }]);
  expect(calculateStartingPrice(table, item).unitExVatPence).toBe(22_900);
});

test('a starting price has the sale of the variant that gives it', () => {
  const griddle = assembleGriddle({ GR6300: { sale: { priceExVatPence: 90_000, endsOn: '2027-01-31' } } });
  expect(calculateStartingPrice(griddle, resolveChoices(griddle, ['hose']))).toEqual({
    unitExVatPence: 100_000,
    regularUnitExVatPence: 110_000,
    saleEndsOn: '2027-01-31',
  });
});

test('the base price of a configuration is that of its variant', () => {
  expect(calculateBaseUnitPrice(resolveChoices(assembleGriddle(), ['wide', 'natural', 'hose']))).toBe(
    180_000,
  );
});

test.each([
  [assembleGriddle(), [], ['W 600–1200 × D 800 × H 330 mm', 'Natural gas or LPG', '2 years']],
  [assembleGriddle(), ['narrow', 'lpg'], ['W 600 × D 800 × H 330 mm', 'LPG · 11 kW', '2 years']],
  [SUITE, ['legs'], ['W 800–1200 × D 900 × H 900 mm']],
])(
  'an undecided size is a range, and an undecided supply a list (%#)',
  (product, choiceIds, expectedValues) => {
    const rows = listSpecificationRows(describeItem(product, resolveChoices(product, choiceIds)));
    expect(rows.map(({ value }) => value)).toEqual(expectedValues);
  },
);

test('an unfinished suite without a gas supply lists no gas', () => {
  const [gasOption, ...otherOptions] = SUITE.options;
  const choices = gasOption.choices.map((choice) =>
    choice.skuSuffix ? { ...choice, gasType: choice.id } : choice,
  );
  const suite = { ...SUITE, options: [{ ...gasOption, choices }, ...otherOptions] };
  const listGasTypes = (choiceIds) => describeItem(suite, resolveChoices(suite, choiceIds)).gasTypes;
  expect([[], ['no-gas']].map(listGasTypes)).toEqual([['natural', 'lpg'], []]);
});

test.each([
  [{ gasType: 'lpg' }, true],
  [{ electricalSupply: 'threePhase' }, true],
  [{ dimensionsMm: { w: 600, d: 620 } }, true],
  [{ electricalSupply: 'plug', dimensionsMm: { w: 530, d: 325 } }, false],
  [{}, false],
])('%j could fail to suit a kitchen: %s', (item, expected) => {
  expect(hasSiteRequirements(item)).toBe(expected);
});
