import { calculateAvailability } from '@hobandhatch/domain/options/availability.js';
import { resolveSelections } from '@hobandhatch/domain/options/resolveSelections.js';
import { removeSelection, setCustomValue, toggleChoice } from '@hobandhatch/domain/options/selections.js';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spacing } from '../../../theme/metrics.js';

const SCROLL_MARGIN = 2 * spacing.xxl;

/**
 * Connects `selections` to the options engine for the product page and the configurator.
 * `updateSelections(update)` must be stable, and `scrollRef` is the ScrollView that holds the fields.
 */
export function useOptionEditor({ product, selections, updateSelections, scrollRef }) {
  const item = useMemo(() => resolveSelections(product, selections), [product, selections]);
  const { unavailableChoiceIds } = useMemo(
    () => calculateAvailability(product, selections),
    [product, selections],
  );
  // The problems that stopped the customer's last action. The field of the first scrolls into view.
  const [reportedProblems, setReportedProblems] = useState([]);
  // The `{ option, choice }` whose switch is being previewed.
  const [switchTarget, setSwitchTarget] = useState(null);

  const actions = useMemo(
    () => ({
      setSwitchTarget,
      setSelections: (nextSelections) => updateSelections(() => nextSelections),
      toggleChoice: (option, choice) => updateSelections((current) => toggleChoice(current, option, choice)),
      setCustomValue: (option, value) =>
        updateSelections((current) => setCustomValue(current, option, value)),
      removeSelection: (selection) => updateSelections((current) => removeSelection(current, selection)),
      reportProblems(problems) {
        setReportedProblems([...problems]);
        if (problems.length > 0) AccessibilityInfo.announceForAccessibility(problems[0].message);
      },
      scrollToView: (view) =>
        view.measureLayout(scrollRef.current.getInnerViewRef(), (left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
        ),
    }),
    [updateSelections, scrollRef],
  );
  return { product, selections, item, unavailableChoiceIds, reportedProblems, switchTarget, actions };
}
