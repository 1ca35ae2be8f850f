import { addDefaultSelections } from '../../../domain/catalogue/options/addDefaultSelections.js';
import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import { createExplainer } from '../../../domain/catalogue/options/createExplainer.js';
import { findSkuSelections } from '../../../domain/catalogue/options/findSkuSelections.js';
import { getDefaultSelections } from '../../../domain/catalogue/options/model/selections.js';
import { selectVariant } from '../../../domain/catalogue/options/model/variants.js';
import { planSwitch } from '../../../domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import {
  calculateSpecification,
  getPendingDimensions,
} from '../../../domain/catalogue/options/specification.js';
import { listPricePeriods } from '../../../domain/catalogue/pricePeriods.js';
import { assembleGriddle, buildGriddleSource, GRIDDLE } from '../../support/optionFamilies.js';
import { selectChoices, TABLE } from '../../support/optionProducts.js';

const griddle = assembleGriddle();
const selectGriddle = (...choiceIds) => selectChoices(griddle, ...choiceIds);

describe('a configured item', () => {
  test('takes its SKU and price from its variant, and its components from its links', () => {
    expect(resolveSelections(griddle, selectGriddle('narrow', 'lpg', 'hose', 'regulator'))).toMatchObject({
      problems: [],
      variant: { id: 'id-GR6301' },
      sku: 'GR6301-R',
      unitExVatPence: 108_000,
      weightKg: 53,
      components: [{ productId: 'id-HOSE-1', sku: 'HOSE-1', title: 'Gas hose', qty: 2 }],
    });
  });

  test("has its variant's own image, documents and lead time, and otherwise its family's", () => {
    const product = assembleGriddle({
      GRIDDLE: { images: ['family.png'], documents: [{ url: 'family.pdf' }], leadTimeDays: 2 },
      GR6300: { images: [], documents: null },
      GR1200: { images: ['wide.png'], documents: [{ url: 'wide.pdf' }], leadTimeDays: 9 },
    });
    expect(
      ['narrow', 'wide'].map((id) => resolveSelections(product, selectGriddle(id, 'natural'))),
    ).toMatchObject([
      { imageUrl: 'family.png', documents: [{ url: 'family.pdf' }], leadTimeDays: 2 },
      { imageUrl: 'wide.png', documents: [{ url: 'wide.pdf' }], leadTimeDays: 9 },
    ]);
  });

  test('claims only what its possible variants share until one is chosen', () => {
    const selections = selectGriddle('natural');
    expect(resolveSelections(griddle, selections)).toMatchObject({ variant: null, unitExVatPence: 100_000 });
    expect(calculateSpecification(griddle, selections)).toEqual({
      dimensionsMm: { w: null, d: 800, h: 330 },
      powerKw: null,
      gasKw: null,
      gasType: 'natural',
      electricalSupply: null,
      warrantyMonths: 24,
    });
    expect(getPendingDimensions(griddle, selections)).toEqual({ w: '600–1200' });
  });

  test.each([
    [{}, ['wide', 'lpg'], 'Wide (Size) with LPG (Fuel) is not available.'],
    [
      { GR6301: { isDiscontinued: true } },
      ['narrow', 'lpg'],
      'Narrow (Size) with LPG (Fuel) is no longer available.',
    ],
    [
      { 'HOSE-1': { isDiscontinued: true } },
      ['narrow', 'lpg', 'hose'],
      'Two hoses, 1 m (Fitting) is no longer offered.',
    ],
  ])('with %j cannot be ordered as %j', (changes, choiceIds, message) => {
    expect(resolveSelections(assembleGriddle(changes), selectGriddle(...choiceIds)).problems).toMatchObject([
      { message },
    ]);
  });

  test('reads a bounded number of invalid selections', () => {
    const invalid = Array.from({ length: 660 }, (_, index) => ({
      optionId: `unknown-${index}`,
      choiceId: 'x',
    }));
    const { problems } = resolveSelections(griddle, [...selectGriddle('narrow', 'lpg'), ...invalid]);
    expect(problems).toHaveLength(23);
  });
});

describe('a combination without a variant', () => {
  test('is disabled with a reason, and a switch crosses to the variant that exists', () => {
    const selections = selectGriddle('narrow', 'lpg', 'regulator');
    expect(createExplainer(griddle, selectGriddle('lpg'))('wide').message).toBe(
      'Not available with LPG (Fuel).',
    );
    const plan = planSwitch(griddle, selections, 'wide');
    expect(plan.priceDifferencePence).toBe(82_000);
    expect(resolveSelections(griddle, plan.selections)).toMatchObject({ problems: [], sku: 'GR1200' });
  });

  test('follows new variants under the same options array', () => {
    const { variants } = assembleGriddle({ GR6301: { isDiscontinued: true } });
    const refetched = { ...griddle, variants };
    expect(calculateAvailability(griddle, []).unavailableChoiceIds).toEqual(new Set());
    expect(calculateAvailability(refetched, []).unavailableChoiceIds).toEqual(new Set(['lpg', 'regulator']));
    expect(createExplainer(refetched, [])('lpg')).toMatchObject({
      message: 'No longer available.',
      isUnsold: true,
    });
  });

  test('is never reached through a default', () => {
    const options = structuredClone(GRIDDLE.options);
    options[0].choices[1].isDefault = true;
    const product = assembleGriddle({ GRIDDLE: { options } });
    expect(addDefaultSelections(product, selectGriddle('natural'))).toMatchObject(
      selectGriddle('natural', 'wide'),
    );
    expect(addDefaultSelections(product, selectGriddle('lpg'))).toEqual(selectGriddle('lpg'));
    expect(
      getDefaultSelections(assembleGriddle({ GRIDDLE: { options }, GR1200: { isDiscontinued: true } })),
    ).toEqual([]);
  });
});

test.each([
  ['GR6301', ['narrow', 'lpg']],
  [' gr6301-r ', ['narrow', 'lpg', 'regulator']],
  ['GR6301R', ['narrow', 'lpg', 'regulator']],
  ['GRIDDLE-N', ['natural']],
  ['GRIDDLE', []],
  ['GRIDDLE-N-P', null],
  ['GR6301-N', null],
  ['GR630', null],
])('the SKU %j names the choices %j', (sku, choiceIds) => {
  expect(findSkuSelections(griddle, sku)).toEqual(choiceIds && selectGriddle(...choiceIds));
});

test("a variant's id supplies only the choices that the customer has not made", () => {
  expect(selectVariant(griddle, 'id-GR6300', selectGriddle('lpg'))).toMatchObject(
    selectGriddle('narrow', 'lpg'),
  );
});

describe('sales and lowest prices', () => {
  const changes = {
    GR6300: { sale: { priceExVatPence: 90_000, startsOn: '2027-02-01', endsOn: '2027-02-28' } },
    'HOSE-1': { sale: { priceExVatPence: 4000 } },
  };

  test.each([
    ['2027-01-31', 108_000, null],
    ['2027-02-01', 98_000, '2027-02-28'],
    ['2027-02-28', 98_000, '2027-02-28'],
    ['2027-03-01', 108_000, null],
  ])('on %s the item costs %i', (date, unitExVatPence, saleEndsOn) => {
    const item = resolveSelections(
      assembleGriddle(changes, date),
      selectGriddle('narrow', 'natural', 'hose'),
    );
    expect(item).toMatchObject({ unitExVatPence, regularUnitExVatPence: 110_000, saleEndsOn });
  });

  test('the cheapest variant changes for the dates of a sale', () => {
    const regular = { minPriceExVatPence: 95_000, regularMinPriceExVatPence: null, isOnSale: false };
    expect(listPricePeriods(buildGriddleSource(changes))).toMatchObject([
      { startsOn: null, endsOn: '2027-01-31', ...regular },
      {
        startsOn: '2027-02-01',
        minPriceExVatPence: 90_000,
        regularMinPriceExVatPence: 100_000,
        isOnSale: true,
      },
      { startsOn: '2027-03-01', endsOn: null, ...regular },
    ]);
  });

  test('the lowest price includes a required engraving, and a priced size makes it a range', () => {
    const engraving = { id: 'text', name: 'Text', kind: 'text', isRequired: true, priceDeltaPence: 900 };
    expect(
      [[engraving], TABLE.options].flatMap((options) => listPricePeriods({ ...TABLE, options })),
    ).toMatchObject([
      { minPriceExVatPence: 20_900, hasPriceRange: false },
      { minPriceExVatPence: 20_000, hasPriceRange: true },
    ]);
  });
});
