import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import { createExplainer } from '../../../domain/catalogue/options/createExplainer.js';
import { planSwitch } from '../../../domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { validateProductOptions } from '../../../domain/catalogue/validateProductOptions.js';
import {
  buildChainProduct,
  buildDenseProduct,
  buildDiscountProduct,
  buildManyReasonsProduct,
  buildPigeonholeProduct,
  buildProduct,
  createOption,
  listIndexes,
} from '../../support/hardOptionProducts.js';
import { DISHWASHER, selectChoices, SUITE, TABLE } from '../../support/optionProducts.js';

describe('availability', () => {
  const selections = selectChoices(DISHWASHER, 'plug');

  test('names the selection at the end of an indirect conflict', () => {
    expect(calculateAvailability(DISHWASHER, selections).unavailableChoiceIds).toEqual(
      new Set(['fast', 'recovery']),
    );
    expect(createExplainer(DISHWASHER, selections)('recovery').message).toBe(
      'Not available with 13 A plug (Electrical supply).',
    );
  });

  test.each([
    ['plug', 'fast'],
    ['fast', 'plug'],
  ])("gives the retailer's message when %s excludes %s", (selectedId, choiceId) => {
    const { message } = createExplainer(DISHWASHER, selectChoices(DISHWASHER, selectedId))(choiceId);
    expect(message).toMatch(/The fast boiler draws too much for a plug\.$/);
  });

  test('follows a chain through all 600 choices', () => {
    const product = buildChainProduct();
    const selected = selectChoices(product, 'end');
    const { unavailableChoiceIds, exhaustedCallCount } = calculateAvailability(product, selected);
    expect([unavailableChoiceIds.size, exhaustedCallCount]).toEqual([599, 0]);
    expect(createExplainer(product, selected)('link-0').blockingChoiceIds).toEqual(['end']);
  });

  test('leaves choices enabled past the step budget, where validation decides', () => {
    const product = buildPigeonholeProduct();
    const selected = selectChoices(product, '0-0');
    const { unavailableChoiceIds, exhaustedCallCount } = calculateAvailability(product, selected);
    expect(exhaustedCallCount).toBeGreaterThan(0);
    expect([unavailableChoiceIds.has('1-0'), unavailableChoiceIds.has('1-1')]).toEqual([true, false]);
    expect(createExplainer(product, selected)('1-0').blockingChoiceIds).toEqual(['0-0']);
    expect(planSwitch(product, selected, '1-0').changes).toMatchObject([{ from: { id: '0-0' } }]);

    const complete = selectChoices(product, ...listIndexes(24).map((index) => `${index}-${index % 23}`));
    expect(resolveSelections(product, complete).problems).toMatchObject([{ code: 'incompatible' }]);
  });

  test('still names a direct exclusion after other reasons have spent the shared budget', () => {
    const product = buildManyReasonsProduct();
    const explainChoice = createExplainer(product, selectChoices(product, '0-0'));
    const messages = listIndexes(300).map((index) => explainChoice(`addon-${index}`).message);
    expect(new Set(messages)).toEqual(new Set(['Not available with 0-0 (select-0).']));
  });

  test('shortens a long list of names', () => {
    const product = buildDenseProduct('requiresAnyOf');
    const [{ message }] = resolveSelections(product, selectChoices(product, 'owner-0')).problems;
    expect(message).toMatch(/^owner-0 needs member-0 .* member-4 \(members\) or 295 more\.$/);
  });
});

test('a switch refills a select that has a default or one possible choice, and keeps customisations', () => {
  const tag = { optionId: 'tag', value: 'BAR 2' };
  const plan = planSwitch(
    DISHWASHER,
    [...selectChoices(DISHWASHER, 'plug', 'standard', 'pump'), tag],
    'recovery',
  );
  expect(plan.changes).toMatchObject([
    { from: { id: 'plug' }, to: { id: 'three-phase' } },
    { from: { id: 'standard' }, to: { id: 'fast' } },
  ]);
  expect(plan.priceDifferencePence).toBe(77_000);
  expect(plan.selections.map(({ choiceId, value }) => choiceId ?? value).sort()).toEqual([
    'BAR 2',
    'fast',
    'pump',
    'recovery',
    'three-phase',
  ]);
});

describe('validateProductOptions', () => {
  test.each([DISHWASHER, SUITE, TABLE])('accepts $title', (product) => {
    expect(validateProductOptions(product)).toEqual([]);
  });

  test.each([
    ['addon', [{ id: 'a', excludes: ['z'] }], 'excludes of choice "a" names unknown choice "z"'],
    ['addon', [{ id: 'a', requiresAnyOf: ['z'] }], 'requiresAnyOf of choice "a" names unknown choice "z"'],
    ['addon', [{ id: 'a' }, { id: 'a' }], 'choice id "a" is used more than once'],
    ['addon', [{ id: 'a', excludes: ['a'] }], 'choice "a" can never be selected'],
    ['select', [{ id: 'a', requiresAnyOf: ['b'] }, { id: 'b' }], 'choice "a" can never be selected'],
    [
      'select',
      [
        { id: 'a', isDefault: true },
        { id: 'b', isDefault: true },
      ],
      'default choices "a", "b" conflict',
    ],
    [
      'addon',
      [
        { id: 'a', isDefault: true, requiresAnyOf: ['b'] },
        { id: 'b', excludes: ['c'] },
        { id: 'c', isDefault: true },
      ],
      'default choices "a", "c" conflict',
    ],
    [
      'addon',
      [
        { id: 'a', priceDeltaPence: -600 },
        { id: 'b', priceDeltaPence: -600 },
      ],
      'a negative unit price (-200 pence) is possible with choice "a", "b"',
    ],
    ['addon', listIndexes(601).map((index) => ({ id: String(index) })), 'at most 600 choices, received 601'],
  ])('refuses invalid %s choices, case %#', (kind, choices, message) => {
    expect(validateProductOptions(buildProduct(createOption('option', kind, choices)))).toEqual([
      expect.stringContaining(message),
    ]);
  });

  test('refuses a default gas type', () => {
    const product = buildProduct(
      createOption('Gas type', 'select', [{ id: 'lpg', isDefault: true }, { id: 'natural' }]),
    );
    expect(validateProductOptions(product)).toEqual([expect.stringContaining('"lpg" must not be a default')]);
  });

  test('refuses a negative price that it cannot rule out', () => {
    expect(validateProductOptions(buildDiscountProduct())).toEqual([
      expect.stringContaining('could not be ruled out within the step budget'),
    ]);
  });

  test('accepts discounts that exceed the price only in a combination that is excluded', () => {
    const discounts = [
      { id: 'a', priceDeltaPence: -600, excludes: ['b'] },
      { id: 'b', priceDeltaPence: -600 },
    ];
    const unrelated = listIndexes(59).map((index) =>
      createOption(`select-${index}`, 'select', [{ id: `${index}-0` }, { id: `${index}-1` }]),
    );
    expect(
      validateProductOptions(buildProduct(...unrelated, createOption('discounts', 'addon', discounts))),
    ).toEqual([]);
  });
});
