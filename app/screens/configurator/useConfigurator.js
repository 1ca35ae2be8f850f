import { filterByStep, listSteps } from '@hobandhatch/domain/options/steps.js';
import { useMemo, useState } from 'react';
import { navigateToTab } from '../../navigation/rootNavigation.js';
import { showPrompt } from '../../stores/feedbackStore.js';
import { useOptionEditor } from '../product/options/useOptionEditor.js';
import { usePurchase } from '../product/purchase/usePurchase.js';
import { useConfiguratorProgress } from './useConfiguratorProgress.js';

const REVIEW_STEP = { title: 'Review', options: [] };
const RESTART_PROMPT = {
  icon: 'refresh-outline',
  tone: 'danger',
  title: 'Start again?',
  message: 'This clears every choice you have made here.',
  confirmLabel: 'Clear my choices',
  cancelLabel: 'Keep them',
};

/** The configurator's steps and the moves between them, around the editor and purchase of the product page. */
export function useConfigurator(product, preset, scrollRef) {
  const optionSteps = useMemo(() => listSteps(product), [product]);
  const reviewIndex = optionSteps.length;
  const progress = useConfiguratorProgress(product, preset, reviewIndex);
  const { selections, updateSelections, stepIndex } = progress;
  const editor = useOptionEditor({ product, selections, updateSelections, scrollRef });
  const [returnsToReview, setReturnsToReview] = useState(false);

  const getStatus = (step, index) => {
    if (index === stepIndex) return 'current';
    if (index > progress.furthestIndex || index === reviewIndex) return 'upcoming';
    return filterByStep(editor.item.problems, step).length > 0 ? 'incomplete' : 'complete';
  };
  const steps = [...optionSteps, REVIEW_STEP].map((step, index) => ({
    ...step,
    status: getStatus(step, index),
  }));

  const openStep = (index, { isFromReview = false, problems = [] } = {}) => {
    progress.setStepIndex(index);
    setReturnsToReview(isFromReview);
    scrollRef.current.scrollTo({ y: 0, animated: false });
    editor.actions.reportProblems(problems);
  };
  const openFirstProblem = (problems) => {
    const index = optionSteps.findIndex((step) => filterByStep([problems[0]], step).length > 0);
    // A withdrawn option has no step; its notice is on the review too.
    openStep(index === -1 ? reviewIndex : index, { isFromReview: true, problems });
  };
  const leaveStep = () => {
    // A rule between two choices may have to be met in another step, so only the review insists on it.
    const problems = filterByStep(editor.item.problems, steps[stepIndex]).filter(
      ({ code }) => code !== 'requirement' && code !== 'incompatible',
    );
    if (problems.length > 0) editor.actions.reportProblems(problems);
    else openStep(returnsToReview ? reviewIndex : stepIndex + 1);
  };
  const finishDraft = () => {
    progress.discardDraft();
    navigateToTab('Basket');
  };
  const purchase = usePurchase(editor, {
    preset,
    isDraftSaved: !preset,
    onProblems: openFirstProblem,
    onAdded: finishDraft,
  });
  const nextLabel = returnsToReview || stepIndex + 1 === reviewIndex ? 'Review' : 'Next';

  return {
    editor,
    purchase,
    steps,
    stepIndex,
    openStep,
    isReview: stepIndex === reviewIndex,
    mainAction: stepIndex === reviewIndex ? purchase.mainAction : { label: nextLabel, onPress: leaveStep },
    async confirmRestart() {
      if (!(await showPrompt(RESTART_PROMPT))) return;
      openStep(0);
      progress.resetProgress();
    },
  };
}
