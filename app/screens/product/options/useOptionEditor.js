import { calculateAvailability } from '@hobandhatch/domain/options/availability.js';
import { resolveSelections } from '@hobandhatch/domain/options/resolveSelections.js';
import { removeSelection, selectChoice } from '@hobandhatch/domain/options/selections.js';
import { useCallback, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spacing } from '../../../theme/metrics.js';

const SCROLL_MARGIN = 2 * spacing.xxl;

/**
 * Connects `selections` to the options engine for the product page and the configurator.
 * `scrollRef` is the ScrollView that holds the fields.
 */
export function useOptionEditor({ product, selections, setSelections, scrollRef }) {
  const item = useMemo(() => resolveSelections(product, selections), [product, selections]);
  const { unavailableChoiceIds } = useMemo(
    () => calculateAvailability(product, selections),
    [product, selections],
  );
  // The problems that stopped the customer's last action. The field of the first scrolls into view.
  const [reportedProblems, setReportedProblems] = useState([]);
  // The `{ option, choice }` whose switch is being previewed.
  const [switchTarget, setSwitchTarget] = useState(null);

  const isSelected = (choice) => item.selections.some(({ choiceId }) => choiceId === choice.id);
  const scrollToField = useCallback(
    (field) =>
      field.measureLayout(scrollRef.current.getInnerViewRef(), (left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
      ),
    [scrollRef],
  );

  return {
    product,
    selections,
    setSelections,
    item,
    reportedProblems,
    scrollToField,
    switchTarget,
    setSwitchTarget,
    isAvailable: (choice) => !unavailableChoiceIds.has(choice.id),
    isSelected,
    toggleChoice: (option, choice) =>
      setSelections(
        isSelected(choice)
          ? removeSelection(selections, { optionId: option.id, choiceId: choice.id })
          : selectChoice(selections, option, choice),
      ),
    removeSelection: (selection) => setSelections(removeSelection(selections, selection)),
    reportProblems(problems) {
      setReportedProblems([...problems]);
      if (problems.length > 0) AccessibilityInfo.announceForAccessibility(problems[0].message);
    },
  };
}
