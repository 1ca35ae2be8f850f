import { calculateAvailability } from '@hobandhatch/domain/catalogue/options/availability.js';
import { createChoicePreviewer } from '@hobandhatch/domain/catalogue/options/createChoicePreviewer.js';
import { createExplainer } from '@hobandhatch/domain/catalogue/options/createExplainer.js';
import {
  listChoices,
  listRequiredChoices,
  removeSelection,
  selectChoice,
  setCustomValue,
  toggleChoice,
} from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const MAX_SUGGESTED_CHOICES = 3;

/** Returns the available `{ option, choice, priceDifferencePence }` entries that would each meet a `requirement` problem. */
function listSuggestedChoices({ product, unavailableChoiceIds }, previewChoice, { code, choiceId }) {
  if (code !== 'requirement') return [];
  const owner = listChoices(product).find(({ choice }) => choice.id === choiceId);
  return listRequiredChoices(product, owner.choice)
    .filter(({ choice }) => !unavailableChoiceIds.has(choice.id))
    .slice(0, MAX_SUGGESTED_CHOICES)
    .map(({ option, choice }) => ({ option, choice, ...previewChoice(option, choice) }));
}

function evaluateSelections(product, selections) {
  return {
    product,
    selections,
    item: resolveSelections(product, selections),
    unavailableChoiceIds: calculateAvailability(product, selections).unavailableChoiceIds,
    explainChoice: createExplainer(product, selections),
  };
}

/**
 * Connects `selections` to the options engine for the product page and the configurator.
 * `updateSelections(update)` must be stable, and `scrollRef` is the ScrollView that holds the fields.
 * Stock is judged for `qty` units, and the choice for the gas of the optional `site` is marked.
 * The editor's `problems` are the item's, each with its `suggestedChoices` and whether it stopped an action (`isReported`).
 */
export function useOptionEditor({ product, selections, updateSelections, qty, site, scrollRef }) {
  const evaluation = useMemo(() => evaluateSelections(product, selections), [product, selections]);
  const [reportedProblems, setReportedProblems] = useState([]);
  // The `{ option, choice }` whose switch is being previewed.
  const [switchTarget, setSwitchTarget] = useState(null);

  const actions = useMemo(() => {
    const bindEdit =
      (edit) =>
      (...args) =>
        updateSelections((current) => edit(current, ...args));
    return {
      selectChoice: bindEdit(selectChoice),
      toggleChoice: bindEdit(toggleChoice),
      setCustomValue: bindEdit(setCustomValue),
      removeSelection: bindEdit(removeSelection),
      setSelections: (nextSelections) => updateSelections(() => nextSelections),
      setSwitchTarget,
      reportProblems(problems) {
        // A copy, so that reporting the same problems again scrolls again.
        setReportedProblems([...problems]);
        if (problems.length > 0) AccessibilityInfo.announceForAccessibility(problems[0].message);
      },
    };
  }, [updateSelections]);

  return useMemo(() => {
    const previewChoice = createChoicePreviewer(evaluation.product, evaluation.item.selections, qty);
    const problems = evaluation.item.problems.map((problem) => ({
      ...problem,
      suggestedChoices: listSuggestedChoices(evaluation, previewChoice, problem),
      isReported: reportedProblems.some(({ message }) => message === problem.message),
    }));
    return {
      ...evaluation,
      previewChoice,
      site,
      problems,
      reportedProblems,
      switchTarget,
      scrollRef,
      actions,
    };
  }, [evaluation, qty, site, reportedProblems, switchTarget, scrollRef, actions]);
}
