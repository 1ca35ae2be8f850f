import fc from 'fast-check';
import { assembleProduct } from '../../../domain/catalogue/assembleProduct.js';
import { calculateAvailability } from '../../../domain/catalogue/options/availability.js';
import { createExplainer } from '../../../domain/catalogue/options/createExplainer.js';
import { planSwitch } from '../../../domain/catalogue/options/planSwitch.js';
import { resolveSelections } from '../../../domain/catalogue/options/resolveSelections.js';
import { checkGeneratedProducts, SALE_DATES } from '../../support/optionArbitraries.js';
import { createOracle, listCombinations, listSubsets } from '../../support/optionOracle.js';
import { selectChoices } from '../../support/optionProducts.js';

/**
 * Calls `check` after each of a series of taps on each generated product. A tap may pick an unavailable
 * choice, as selections saved before a catalogue change do.
 */
function checkAfterEachTap(check) {
  const checkProduct = (source, date, taps) => {
    const product = assembleProduct(source, date);
    const oracle = createOracle(source, date);
    let tappedIds = [];
    for (const tap of taps) {
      const choiceId = oracle.choiceIds[tap % oracle.choiceIds.length];
      tappedIds = [
        ...oracle.listOthers(tappedIds, choiceId),
        ...(tappedIds.includes(choiceId) ? [] : [choiceId]),
      ].sort();
      const ids = tappedIds.filter((id) => !oracle.isWithdrawn(id));
      const unavailableIds = oracle.choiceIds.filter(
        (id) => !ids.includes(id) && !oracle.isSatisfiable([id, ...oracle.listOthers(ids, id)]),
      );
      check({
        product,
        oracle,
        tappedIds,
        ids,
        unavailableIds,
        selections: selectChoices(product, ...tappedIds),
      });
    }
  };
  checkGeneratedProducts(
    checkProduct,
    fc.constantFrom(...SALE_DATES),
    fc.array(fc.nat(), { minLength: 3, maxLength: 8 }),
  );
}

/** Adds each choice that alone meets a requirement or fills one of `emptiedOptions`, and counts those left unmet. */
function addForcedChoices(oracle, ids, emptiedOptions) {
  const unmetLists = [
    ...emptiedOptions.map((option) => option.choices.map((choice) => choice.id)),
    ...ids.map((id) => oracle.getChoice(id).requiresAnyOf),
  ].filter((memberIds) => memberIds.length > 0 && !memberIds.some((id) => ids.includes(id)));
  const forcedIds = unmetLists
    .map((memberIds) => [...new Set(memberIds)].filter((id) => oracle.isSatisfiable([...ids, id])))
    .find((candidates) => candidates.length === 1);
  if (forcedIds) return addForcedChoices(oracle, [...ids, ...forcedIds], emptiedOptions);
  return { ids: ids.toSorted(), unmetCount: unmetLists.length };
}

function listBestSwitches(oracle, ids, choiceId) {
  const others = oracle.listOthers(ids, choiceId);
  const plans = listSubsets(others).flatMap((removed) => {
    const emptiedOptions = [...new Set(removed.map(oracle.getOption))].filter(oracle.isRequired);
    const refills = emptiedOptions
      .filter((option) => option.kind === 'select' && option.choices[0].isDefault)
      .map((option) => option.choices.map((choice) => [choice.id]));
    const kept = [choiceId, ...others.filter((id) => !removed.includes(id))];
    return listCombinations([[kept], ...refills])
      .filter(oracle.isSatisfiable)
      .map((refilled) => ({ removed, ...addForcedChoices(oracle, refilled, emptiedOptions) }));
  });
  const comparePlans = (left, right) =>
    left.removed.length - right.removed.length ||
    left.unmetCount - right.unmetCount ||
    oracle.calculatePrice(left.ids) - oracle.calculatePrice(right.ids) ||
    0;
  const [best] = plans.sort(comparePlans);
  return plans.filter((plan) => comparePlans(plan, best) === 0).map((plan) => plan.ids.join());
}

describe('the options engine against brute-force enumeration', () => {
  test('a choice is unavailable exactly when no valid configuration holds it with the other selections', () => {
    checkAfterEachTap(({ product, selections, unavailableIds }) => {
      const { unavailableChoiceIds, exhaustedCallCount } = calculateAvailability(product, selections);
      expect([[...unavailableChoiceIds], exhaustedCallCount]).toEqual([unavailableIds, 0]);
    });
  });

  test('validation accepts exactly the valid, complete configurations', () => {
    checkAfterEachTap(({ product, oracle, tappedIds, selections }) => {
      const isValid = oracle.configurations.some((valid) => valid.join() === tappedIds.join());
      expect(resolveSelections(product, selections.reverse()).problems.length === 0).toBe(isValid);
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

  test('a switch makes the fewest removals, then leaves the least to decide, then costs least', () => {
    checkAfterEachTap(({ product, oracle, ids, selections, unavailableIds }) => {
      for (const choiceId of unavailableIds) {
        const plan = planSwitch(product, selections, choiceId);
        const planIds = plan?.selections
          .map((selection) => selection.choiceId)
          .filter((id) => !oracle.isWithdrawn(id));
        const bestSwitches = listBestSwitches(oracle, ids, choiceId);
        expect(bestSwitches.length > 0 ? bestSwitches : [undefined]).toContain(planIds?.sort().join());
      }
    });
  });

  test('a switch lists every change, and its difference is that of the unit prices', () => {
    checkAfterEachTap(({ product, oracle, tappedIds, selections, unavailableIds }) => {
      if (!oracle.isSatisfiable(tappedIds)) return;
      for (const plan of unavailableIds.flatMap(
        (choiceId) => planSwitch(product, selections, choiceId) ?? [],
      )) {
        const changes = [plan.requestedChange, ...plan.changes];
        const changedIds = [
          ...tappedIds.filter((id) => !changes.some(({ from }) => from?.id === id)),
          ...changes.flatMap(({ to }) => to?.id ?? []),
        ];
        const differencePence = oracle.calculatePrice(changedIds) - oracle.calculatePrice(tappedIds);
        expect([plan.selections.map(({ choiceId }) => choiceId).sort(), plan.priceDifferencePence]).toEqual([
          changedIds.sort(),
          Number.isFinite(differencePence) ? differencePence : null,
        ]);
      }
    });
  });
});
