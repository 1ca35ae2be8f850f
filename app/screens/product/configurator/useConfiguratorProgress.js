import {
  areDefaultSelections,
  getDefaultSelections,
} from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useCallback, useEffect, useState } from 'react';
import {
  deleteConfiguratorDraft,
  findConfiguratorDraft,
  saveConfiguratorDraft,
} from '../../../stores/configuratorDraftStore.js';

function createProgress(selections, stepIndex = 0) {
  return { selections, stepIndex, furthestIndex: stepIndex };
}

/**
 * Holds the selections, the current step and the furthest one opened; `reviewIndex` is the last.
 * Any change from the defaults is saved as the product's draft. A `preset` opens at the review and leaves that draft alone.
 */
export function useConfiguratorProgress(product, preset, reviewIndex) {
  const [progress, setProgress] = useState(() => {
    if (preset) return createProgress(preset.selections, reviewIndex);
    return findConfiguratorDraft(product.id) ?? createProgress(getDefaultSelections(product));
  });

  const ownsDraft = !preset;
  const hasChanges = !areDefaultSelections(product, progress.selections);
  useEffect(() => {
    if (!ownsDraft) return;
    if (hasChanges) saveConfiguratorDraft({ ...progress, productId: product.id });
    else deleteConfiguratorDraft(product.id);
  }, [ownsDraft, hasChanges, product.id, progress]);

  return {
    ...progress,
    // The catalogue may have lost steps since the draft was saved.
    stepIndex: Math.min(progress.stepIndex, reviewIndex),
    updateSelections: useCallback((update) => {
      setProgress((current) => ({ ...current, selections: update(current.selections) }));
    }, []),
    setStepIndex: useCallback((stepIndex) => {
      setProgress((current) => ({
        ...current,
        stepIndex,
        furthestIndex: Math.max(current.furthestIndex, stepIndex),
      }));
    }, []),
    resetProgress: () => setProgress(createProgress(getDefaultSelections(product))),
  };
}
