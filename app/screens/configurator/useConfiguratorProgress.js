import { getDefaultSelections } from '@hobandhatch/domain/options/selections.js';
import { useCallback, useEffect, useState } from 'react';
import { deleteDraft, findDraft, saveDraft } from '../../stores/draftStore.js';

/**
 * Holds the selections and the current step; the step after the last, `reviewIndex`, is the review.
 * Every change is saved as the product's draft. A `preset` opens at the review and leaves that draft alone.
 */
export function useConfiguratorProgress(product, preset, reviewIndex) {
  const createProgress = () => ({ selections: getDefaultSelections(product), stepIndex: 0 });
  const [{ selections, stepIndex, isChanged }, setProgress] = useState(() =>
    preset
      ? { selections: preset.selections, stepIndex: reviewIndex }
      : (findDraft(product.id) ?? createProgress()),
  );
  const [furthestIndex, setFurthestIndex] = useState(stepIndex);

  const shouldSaveDraft = isChanged && !preset;
  useEffect(() => {
    if (shouldSaveDraft) saveDraft({ productId: product.id, selections, stepIndex });
  }, [shouldSaveDraft, product.id, selections, stepIndex]);

  const discardDraft = () => {
    if (!preset) deleteDraft(product.id);
  };
  return {
    selections,
    // The catalogue may have lost steps since the draft was saved.
    stepIndex: Math.min(stepIndex, reviewIndex),
    furthestIndex,
    discardDraft,
    updateSelections: useCallback(
      (update) =>
        setProgress((current) => ({ ...current, selections: update(current.selections), isChanged: true })),
      [],
    ),
    setStepIndex(index) {
      setProgress((current) => ({ ...current, stepIndex: index, isChanged: true }));
      setFurthestIndex(Math.max(furthestIndex, index));
    },
    resetProgress() {
      setProgress(createProgress());
      setFurthestIndex(0);
      discardDraft();
    },
  };
}
