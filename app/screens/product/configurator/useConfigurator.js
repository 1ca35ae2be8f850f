import { filterByStep, listSteps } from '@hobandhatch/domain/catalogue/options/steps.js';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { confirmAddition } from '../../../hooks/confirmAddition.js';
import { navigateToTab } from '../../../services/rootNavigation.js';
import { showPrompt } from '../../../stores/feedbackStore.js';
import { deleteProductDraft } from '../item/productDraft.js';
import { useCheckedSite } from '../kitchen/useCheckedSite.js';
import { useOptionEditor } from '../options/useOptionEditor.js';
import { getItemPriceProps } from '../purchase/PriceCard.js';
import { useItemPurchase } from '../purchase/useItemPurchase.js';
import { useConfiguratorProgress } from './useConfiguratorProgress.js';

const REVIEW_STEP = { title: 'Review', options: [] };
// A rule between two choices may have to be met in another step, so only the review insists on it.
const CROSS_STEP_PROBLEM_CODES = ['requirement', 'incompatible'];
const RESTART_PROMPT = {
  icon: 'refresh-outline',
  tone: 'danger',
  title: 'Start again?',
  message: 'This clears every choice you have made here.',
  confirmLabel: 'Clear my choices',
  cancelLabel: 'Keep them',
};

function addStepStatuses(steps, { stepIndex, furthestIndex }, problems) {
  const getStatus = (step, index) => {
    if (index === stepIndex) return 'current';
    if (index > furthestIndex || step === REVIEW_STEP) return 'upcoming';
    return filterByStep(problems, step).length > 0 ? 'incomplete' : 'complete';
  };
  return steps.map((step, index) => ({ ...step, status: getStatus(step, index) }));
}

function listStepProblems(problems, step) {
  return filterByStep(problems, step).filter(({ code }) => !CROSS_STEP_PROBLEM_CODES.includes(code));
}

/** After an edit from the review, returns the index of another step that is unfinished, or else the review's. */
function findReturnIndex(steps, stepIndex, problems) {
  return steps.findIndex(
    (step, index) =>
      step === REVIEW_STEP || (index !== stepIndex && listStepProblems(problems, step).length > 0),
  );
}

/** The configurator's steps and the moves between them, around the editor and purchase of the product page. */
export function useConfigurator(product, preset, scrollRef) {
  const navigation = useNavigation();
  const steps = useMemo(() => [...listSteps(product), REVIEW_STEP], [product]);
  const reviewIndex = steps.length - 1;
  const progress = useConfiguratorProgress(product, preset, reviewIndex);
  const { selections, updateSelections, qty, setQty, stepIndex, setStepIndex } = progress;
  const site = useCheckedSite(progress.wallLengthMm);
  const editor = useOptionEditor({ product, selections, updateSelections, qty, site, scrollRef });
  const { reportProblems } = editor.actions;
  const [returnsToReview, setReturnsToReview] = useState(false);
  const nextIndex = returnsToReview ? findReturnIndex(steps, stepIndex, editor.problems) : stepIndex + 1;

  const openStep = useCallback(
    (index, { isFromReview = false, problems = [] } = {}) => {
      setStepIndex(index);
      setReturnsToReview(isFromReview);
      scrollRef.current.scrollTo({ y: 0, animated: false });
      reportProblems(problems);
    },
    [setStepIndex, scrollRef, reportProblems],
  );

  function openFirstProblem(problems) {
    const index = steps.findIndex((step) => filterByStep(problems, step).length > 0);
    // A withdrawn option has no step, and its notice is on the review.
    if (index === -1) reportProblems(problems);
    else openStep(index, { isFromReview: true, problems: filterByStep(problems, steps[index]) });
  }

  function openNextStep() {
    const problems = listStepProblems(editor.problems, steps[stepIndex]);
    if (problems.length > 0) reportProblems(problems);
    else openStep(nextIndex, { isFromReview: returnsToReview });
  }

  function leaveAfterAdding() {
    if (!preset) deleteProductDraft(product);
    if (!preset || preset.configurationId) return navigateToTab('Basket');
    // The wishlist or reorder that opened this item may have more to add.
    confirmAddition();
    navigation.goBack();
  }

  async function confirmRestart() {
    if (!(await showPrompt(RESTART_PROMPT))) return;
    openStep(0);
    progress.resetProgress();
  }

  const purchase = useItemPurchase(editor, {
    qty,
    setQty,
    preset,
    initialSelections: preset?.selections ?? selections,
    isDraftSaved: !preset,
    onProblems: openFirstProblem,
    leaveAfterAdding,
  });
  const isReview = stepIndex === reviewIndex;
  const nextAction = { label: nextIndex === reviewIndex ? 'Review' : 'Next', onPress: openNextStep };
  return {
    editor,
    purchase,
    steps: addStepStatuses(steps, progress, editor.problems),
    step: steps[stepIndex],
    stepIndex,
    isReview,
    price: isReview ? getItemPriceProps(product, editor.item) : undefined,
    mainAction: isReview ? purchase.mainAction : nextAction,
    previousAction: {
      label: 'Previous',
      isDisabled: stepIndex === 0,
      onPress: () => openStep(stepIndex - 1),
    },
    setWallLength: progress.setWallLength,
    openStep,
    confirmRestart,
  };
}
