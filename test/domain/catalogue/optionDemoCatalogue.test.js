import fc from 'fast-check';
import { listProducts } from '../../../dev/demo/listProducts.js';
import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import { planSwitch } from '../../../domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { listBlockingProblems } from '../../../domain/catalogue/options/savedSelections.js';
import {
  getDefaultSelections,
  listChoices,
  selectChoice,
} from '../../../domain/catalogue/options/model/selections.js';

const products = listProducts(new Date())
  .filter((product) => listChoices(product).length > 0)
  .map((product) => ({ ...product, images: [] }));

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
