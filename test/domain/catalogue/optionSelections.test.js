import { layOutDrawing } from '../../../domain/catalogue/drawing/layOutDrawing.js';
import { stepNumber } from '../../../domain/catalogue/options/model/customisations.js';
import { getLineKey } from '../../../domain/catalogue/options/model/selections.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import {
  calculateSpecification,
  formatDimensions,
  getPendingDimensions,
} from '../../../domain/catalogue/options/specification.js';
import { listSteps } from '../../../domain/catalogue/options/steps.js';
import { DISHWASHER, selectChoices, SUITE, TABLE } from '../../support/optionProducts.js';

const dishwasher = { ...DISHWASHER, sku: 'DW', images: [] };
const table = { ...TABLE, sku: 'TB', images: [] };
const selectWashing = (...choiceIds) => selectChoices(dishwasher, ...choiceIds);
const BASIC_SELECTIONS = selectWashing('plug', 'standard');

describe('resolveSelections', () => {
  test('prices the selections and puts them in catalogue order', () => {
    const item = resolveSelections(dishwasher, [
      { optionId: 'tag', value: ' BAR 2 ' },
      ...selectWashing('pump', 'fast', 'three-phase'),
    ]);
    expect(item).toMatchObject({ problems: [], unitExVatPence: 250_500, sku: 'DW-3P-DP', leadTimeDays: 5 });
    expect(item.selections.map(({ label }) => label)).toEqual([
      'Three phase',
      'Fast boiler',
      'Drain pump',
      'BAR 2',
    ]);
  });

  test.each([
    ['missing', selectWashing('standard'), 'Choose Electrical supply.'],
    [
      'duplicate',
      selectWashing('plug', 'three-phase', 'standard'),
      'Electrical supply can only be chosen once.',
    ],
    ['duplicate', selectWashing('plug', 'standard', 'pump', 'pump'), 'Drain pump can only be chosen once.'],
    [
      'incompatible',
      selectWashing('plug', 'fast'),
      "13 A plug can't be combined with Fast boiler (Rinse boiler).",
    ],
    [
      'requirement',
      selectWashing('three-phase', 'standard', 'recovery'),
      'Heat recovery needs Fast boiler (Rinse boiler).',
    ],
  ])('names a %s problem among choices', (code, selections, message) => {
    expect(resolveSelections(dishwasher, selections).problems).toMatchObject([{ code, message }]);
  });

  test.each([
    [
      { optionId: 'extras', choiceId: 'stand', label: 'Raised stand' },
      'Raised stand (Extras) is no longer offered.',
    ],
    [
      { optionId: 'door', choiceId: 'left', optionName: 'Door', label: 'Left hinge' },
      'Left hinge (Door) is no longer offered.',
    ],
    [{ optionId: 'extras', choiceId: 'plug' }, 'plug (Extras) is no longer offered.'],
    [{ optionId: 'tag', choiceId: 'pump' }, 'pump (Asset tag) is no longer offered.'],
    [{ optionId: 'tag', value: 'THIRTEEN CHAR' }, 'Asset tag can have up to 12 characters.'],
    [{ optionId: 'tag', value: 'A\nB' }, 'Asset tag must be one line of text.'],
    [{ optionId: 'tag', value: 'A\u2028B' }, 'Asset tag must be one line of text.'],
    [{ optionId: 'tag', value: 'A\uD800' }, 'Asset tag must be one line of text.'],
    [{ optionId: 'tag', value: 7 }, 'Asset tag must be one line of text.'],
  ])('refuses the selection %j', (selection, message) => {
    expect(resolveSelections(dishwasher, [...BASIC_SELECTIONS, selection]).problems).toMatchObject([
      { message },
    ]);
  });

  test('takes labels and prices from the catalogue, and charges nothing for blank text', () => {
    const pump = { optionId: 'extras', choiceId: 'pump', label: 'Free pump', priceDeltaPence: 0 };
    const item = resolveSelections(dishwasher, [...BASIC_SELECTIONS, pump, { optionId: 'tag', value: '  ' }]);
    expect([item.unitExVatPence, item.selections.at(-1).label]).toEqual([212_000, 'Drain pump']);
  });

  test('prices a number by its steps above the minimum', () => {
    const item = resolveSelections(table, [{ optionId: 'width', value: 1450 }]);
    expect(item).toMatchObject({ problems: [], unitExVatPence: 31_900, selections: [{ label: '1450 mm' }] });
  });

  test.each([550, 2450, 1425, '1450', NaN])('refuses the width %p', (value) => {
    expect(resolveSelections(table, [{ optionId: 'width', value }]).problems).toMatchObject([
      { code: 'invalid', message: 'Width must be from 600 to 2400 mm, in steps of 50 mm.' },
    ]);
  });

  test('accepts a decimal step despite binary rounding', () => {
    const hose = {
      id: 'hose',
      name: 'Hose',
      kind: 'number',
      min: 1,
      max: 2,
      step: 0.1,
      pricePerStepPence: 100,
    };
    const item = resolveSelections({ ...table, options: [hose] }, [{ optionId: 'hose', value: 1.3 }]);
    expect(item).toMatchObject({ problems: [], unitExVatPence: 20_300 });
    expect(stepNumber(hose, 1.1, 1)).toBe(1.2);
  });
});

test.each([
  ['', 1, 600],
  [1425, 1, 1450],
  [1425, -1, 1400],
  [1450, -1, 1400],
  [2400, 1, 2400],
  [10, -1, 600],
])('stepNumber moves %p by %i to %i', (value, direction, expected) => {
  expect(stepNumber(TABLE.options[0], value, direction)).toBe(expected);
});

test('the line key ignores order and labels, and tells configurations apart', () => {
  const getKey = (selections) => getLineKey({ productId: 'product', selections });
  expect(getKey(selectWashing('standard', 'plug'))).toBe(
    getKey(resolveSelections(dishwasher, BASIC_SELECTIONS).selections),
  );
  expect(getKey(selectWashing('three-phase', 'standard'))).not.toBe(getKey(BASIC_SELECTIONS));
});

test('the specification follows choices and made-to-measure sizes', () => {
  expect(calculateSpecification(dishwasher, selectWashing('fast'))).toMatchObject({
    powerKw: 6.6,
    gasKw: null,
  });
  expect(calculateSpecification(SUITE, selectChoices(SUITE, 'burners', 'fryer'))).toMatchObject({
    moduleWidthMm: 800,
    dimensionsMm: { w: 1200, d: 900, h: 900 },
    powerKw: 9,
    gasKw: 28,
  });
  const { dimensionsMm } = calculateSpecification({ ...table, dimensionsMm: null }, [
    { optionId: 'width', value: 1450 },
  ]);
  expect(formatDimensions(dimensionsMm)).toBe('W 1450 mm');
});

test('a made-to-measure size is a range until the customer gives it', () => {
  expect(getPendingDimensions(table, [])).toEqual({ w: '600–2400' });
  expect(calculateSpecification(table, []).dimensionsMm).toEqual({ w: null, d: 650, h: 900 });
  expect(layOutDrawing(table, [])).toMatchObject({ widthMm: 600, isWidthKnown: false });
  expect(getPendingDimensions(table, [{ optionId: 'width', value: 1450 }])).toEqual({});
});

test('options with one stepTitle share a step', () => {
  const steps = listSteps(SUITE).map(({ title, options }) => `${title}: ${options.length}`);
  expect(steps).toEqual(['Services: 1', 'Modules: 2', 'Base: 1']);
});

describe('layOutDrawing', () => {
  test('places modules in catalogue order between the end panels', () => {
    const suite = { ...SUITE, dimensionsMm: { w: 60, d: 900, h: 900 } };
    expect(layOutDrawing(suite, selectChoices(SUITE, 'fryer', 'burners', 'castors'))).toMatchObject({
      widthMm: 1260,
      vacantWidthMm: 0,
      modules: [
        { top: 'burners', front: 'oven', offsetMm: 30, widthMm: 800 },
        { top: 'fryer', offsetMm: 830, widthMm: 400 },
      ],
    });
  });

  test('draws plain units of the right width without drawing parts', () => {
    const choices = [{ id: 'wing', label: 'Side table', widthDeltaMm: 300 }];
    const product = { ...dishwasher, options: [{ id: 'side', name: 'Side', kind: 'addon', choices }] };
    expect(layOutDrawing(product, selectChoices(product, 'wing')).modules).toMatchObject([
      { front: 'panel', offsetMm: 0, widthMm: 580 },
      { front: 'panel', offsetMm: 580, widthMm: 300 },
    ]);
  });

  test('gives no drawing for a product of fixed size', () => {
    expect(layOutDrawing(dishwasher, BASIC_SELECTIONS)).toBeNull();
  });
});
