import { getDefaultSelections } from '@hobandhatch/domain/options/selections.js';
import { useState } from 'react';
import { deleteDraft, saveDraft, useDraft } from '../../stores/draftStore.js';

/**
 * Holds the selections and the current step; the step after the last, `reviewIndex`, is the review.
 * Every change is saved as the product's draft. A `preset` opens at the review and leaves that draft alone.
 */
export function useConfiguratorProgress(product, preset, reviewIndex) {
  const draft = useDraft(product.id);
  const createProgress = () => ({ selections: getDefaultSelections(product), stepIndex: 0 });
  const [progress, setProgress] = useState(() =>
    preset ? { selections: preset.selections, stepIndex: reviewIndex } : (draft ?? createProgress()),
  );
  const [furthestIndex, setFurthestIndex] = useState(progress.stepIndex);

  const updateProgress = (changes) => {
    const nextProgress = { ...progress, ...changes };
    setProgress(nextProgress);
    setFurthestIndex(Math.max(furthestIndex, nextProgress.stepIndex));
    if (!preset) saveDraft({ ...nextProgress, productId: product.id });
  };
  return {
    selections: progress.selections,
    // The catalogue may have lost steps since the draft was saved.
    stepIndex: Math.min(progress.stepIndex, reviewIndex),
    furthestIndex,
    setSelections: (selections) => updateProgress({ selections }),
    setStepIndex: (stepIndex) => updateProgress({ stepIndex }),
    resetProgress() {
      setProgress(createProgress());
      setFurthestIndex(0);
      if (!preset) deleteDraft(product.id);
    },
  };
}
