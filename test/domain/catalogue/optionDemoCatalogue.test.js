import fc from 'fast-check';
import { addDefaultSelections } from '../../../domain/catalogue/options/addDefaultSelections.js';
import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import {
  getDefaultSelections,
  listChoices,
  selectChoice,
} from '../../../domain/catalogue/options/model/selections.js';
import { planSwitch } from '../../../domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { listBlockingProblems } from '../../../domain/catalogue/options/savedSelections.js';
import { calculateSizes, formatSizeRanges } from '../../../domain/catalogue/options/sizeRanges.js';
import { listDemoProductsWithChoices } from '../../support/optionDemoProducts.js';
import { selectChoices } from '../../support/optionProducts.js';

const products = listDemoProductsWithChoices();
const findProduct = (sku) => products.find((product) => product.sku === sku);

test('a switch to the pot-filler tap adds the cold feed that it needs', () => {
  const suite = findProduct('ASH-S900');
  const choiceIds = ['wall', 'natural', 'plug', 'no-water', 'four-burner', 'gas-griddle', 'castors'];
  const plan = planSwitch(suite, addDefaultSelections(suite, selectChoices(suite, ...choiceIds)), 'tap');
  expect([plan.priceDifferencePence, resolveSelections(suite, plan.selections).problems]).toEqual([
    14_000,
    [],
  ]);
});

test('a made-to-measure table has a range of sizes', () => {
  expect(formatSizeRanges(calculateSizes(findProduct('STM-MTM')).sizeRanges)).toEqual({
    w: '600–2400',
    d: '500–900',
    h: '750–1000',
  });
});

test.each(products)('taps and switches on $sku never reach a conflict or the step budget', (product) => {
  const tapsArbitrary = fc.array(fc.constantFrom(...listChoices(product)), { minLength: 20, maxLength: 40 });
  const property = fc.property(tapsArbitrary, (taps) => {
    let selections = getDefaultSelections(product);
    for (const { option, choice } of taps) {
      const { unavailableChoiceIds, exhaustedCallCount } = calculateAvailability(product, selections);
      selections = unavailableChoiceIds.has(choice.id)
        ? planSwitch(product, selections, choice.id).selections
        : selectChoice(selections, option, choice);
      expect([
        exhaustedCallCount,
        listBlockingProblems(resolveSelections(product, selections).problems),
      ]).toEqual([0, []]);
    }
  });
  fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: 20 });
});
