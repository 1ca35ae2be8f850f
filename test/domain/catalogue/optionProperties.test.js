import fc from 'fast-check';
import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import { createExplainer } from '../../../domain/catalogue/options/createExplainer.js';
import { findNegativePrice } from '../../../domain/catalogue/options/findNegativePrice.js';
import { planSwitch } from '../../../domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { getDefaultSelections } from '../../../domain/catalogue/options/model/selections.js';
import { validateOptionRules } from '../../../domain/catalogue/options/validateOptionRules.js';
import { createOracle, listCombinations, listSubsets, productArbitrary } from '../../support/optionOracle.js';

const SEED = Number(process.env.SEED ?? 20_270_107);
const PRODUCT_COUNT = 2000;

/**
 * Calls `check` after each of a series of taps on each generated product. A tap may pick an unavailable
 * choice, as selections saved before a catalogue change do.
 */
function checkAfterEachTap(check) {
  const tapsArbitrary = fc.array(fc.nat(), { minLength: 3, maxLength: 8 });
  const property = fc.property(productArbitrary, tapsArbitrary, (product, taps) => {
    const oracle = createOracle(product);
    let ids = [];
    for (const tap of taps) {
      const choiceId = oracle.choiceIds[tap % oracle.choiceIds.length];
      ids = [...oracle.listOthers(ids, choiceId), ...(ids.includes(choiceId) ? [] : [choiceId])].sort();
      const unavailableIds = oracle.choiceIds.filter(
        (id) => !ids.includes(id) && !oracle.isSatisfiable([id, ...oracle.listOthers(ids, id)]),
      );
      check({ product, oracle, ids, unavailableIds, selections: oracle.toSelections(ids) });
    }
  });
  fc.assert(property, { seed: SEED, numRuns: PRODUCT_COUNT });
}

function findBestSwitch(oracle, ids, choiceId) {
  const others = oracle.listOthers(ids, choiceId);
  const plans = listSubsets(others).flatMap((removed) => {
    const refills = removed
      .map(oracle.getOption)
      .filter(
        (option) => option.kind === 'select' && oracle.isRequired(option) && option.choices[0].isDefault,
      )
      .map((option) => option.choices.map((choice) => [choice.id]));
    const kept = [choiceId, ...others.filter((id) => !removed.includes(id))];
    return listCombinations(refills).map((added) => ({ removed, added, ids: [...kept, ...added].sort() }));
  });
  const getOrderKey = ({ removed, added }) => [...removed, ...added].join();
  return plans
    .filter((plan) => oracle.isSatisfiable(plan.ids))
    .sort(
      (left, right) =>
        left.removed.length - right.removed.length ||
        oracle.sumPrices(left.ids) - oracle.sumPrices(right.ids) ||
        (getOrderKey(left) < getOrderKey(right) ? -1 : 1),
    )[0];
}

describe('the options engine against brute-force enumeration', () => {
  test('a choice is unavailable exactly when no valid configuration holds it with the other selections', () => {
    checkAfterEachTap(({ product, selections, unavailableIds }) => {
      const { unavailableChoiceIds, exhaustedCallCount } = calculateAvailability(product, selections);
      expect([[...unavailableChoiceIds], exhaustedCallCount]).toEqual([unavailableIds, 0]);
    });
  });

  test('validation accepts exactly the valid, complete configurations, and prices them', () => {
    checkAfterEachTap(({ product, oracle, ids, selections }) => {
      const { problems, unitExVatPence } = resolveSelections(product, selections.reverse());
      const isValid = oracle.configurations.some((valid) => valid.join() === ids.join());
      expect([problems.length === 0, unitExVatPence]).toEqual([isValid, 1000 + oracle.sumPrices(ids)]);
    });
  });

  test('a reason names selections that rule the choice out, and without them it is available', () => {
    checkAfterEachTap(({ product, oracle, ids, selections, unavailableIds }) => {
      for (const choiceId of unavailableIds.filter((id) => oracle.isSatisfiable([id]))) {
        const { blockingChoiceIds } = createExplainer(product, selections)(choiceId);
        const others = oracle.listOthers(ids, choiceId);
        const unnamedIds = others.filter((id) => !blockingChoiceIds.includes(id));
        expect({
          areSelected: blockingChoiceIds.every((id) => others.includes(id)),
          isSatisfiableWithNamed: oracle.isSatisfiable([choiceId, ...blockingChoiceIds]),
          isSatisfiableWithUnnamed: oracle.isSatisfiable([choiceId, ...unnamedIds]),
        }).toEqual({ areSelected: true, isSatisfiableWithNamed: false, isSatisfiableWithUnnamed: true });
      }
    });
  });

  test('the switch makes the fewest changes, then the cheapest, then the first in catalogue order', () => {
    checkAfterEachTap(({ product, oracle, ids, selections, unavailableIds }) => {
      const plans = unavailableIds.map((choiceId) => {
        const plan = planSwitch(product, selections, choiceId);
        const planIds = plan?.selections.map((selection) => selection.choiceId).sort();
        return plan && [planIds, plan.changes.map(({ from }) => from.id), plan.priceDifferencePence];
      });
      const expectedPlans = unavailableIds.map((choiceId) => {
        const best = findBestSwitch(oracle, ids, choiceId);
        return best ? [best.ids, best.removed, oracle.sumPrices(best.ids) - oracle.sumPrices(ids)] : null;
      });
      expect(plans).toEqual(expectedPlans);
    });
  });

  test('import accepts exactly the products with usable choices, compatible defaults and no negative price', () => {
    const property = fc.property(productArbitrary, (product) => {
      const oracle = createOracle(product);
      const lowestPence = 1000 + Math.min(...oracle.configurations.map(oracle.sumPrices));
      const isAcceptable =
        oracle.choiceIds.every((id) => oracle.isSatisfiable([id])) &&
        oracle.isSatisfiable(getDefaultSelections(product).map((selection) => selection.choiceId)) &&
        lowestPence >= 0;
      expect(validateOptionRules(product).length === 0).toBe(isAcceptable);
      expect(findNegativePrice(product)?.unitExVatPence).toBe(lowestPence < 0 ? lowestPence : undefined);
    });
    fc.assert(property, { seed: SEED, numRuns: PRODUCT_COUNT });
  });
});
