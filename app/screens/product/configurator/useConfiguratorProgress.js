import {
  areDefaultSelections,
  getDefaultSelections,
} from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useEffect, useMemo, useState } from 'react';
import {
  deleteProductDraft,
  findProductDraft,
  INITIAL_PROGRESS,
  saveProductDraft,
} from '../item/productDraft.js';

function createProgress({ selections, qty = 1 }, stepIndex = 0) {
  return { ...INITIAL_PROGRESS, selections, qty, stepIndex, furthestIndex: stepIndex };
}

function createSetters(setProgress) {
  const updateProgress = (getChanges) => setProgress((current) => ({ ...current, ...getChanges(current) }));
  return {
    updateSelections: (update) => updateProgress(({ selections }) => ({ selections: update(selections) })),
    setQty: (qty) => updateProgress(() => ({ qty })),
    setWallLength: (wallLengthMm) => updateProgress(() => ({ wallLengthMm })),
    setStepIndex: (stepIndex) =>
      updateProgress(({ furthestIndex }) => ({
        stepIndex,
        furthestIndex: Math.max(furthestIndex, stepIndex),
      })),
  };
}

/**
 * Holds the selections, quantity and wall length, the current step and the furthest one opened; `reviewIndex` is the
 * last. Any change is saved as the product's draft. A `preset` opens at the review and leaves that draft alone.
 */
export function useConfiguratorProgress(product, preset, reviewIndex) {
  const createDefaultProgress = () => createProgress({ selections: getDefaultSelections(product) });
  const [progress, setProgress] = useState(() =>
    preset ? createProgress(preset, reviewIndex) : (findProductDraft(product) ?? createDefaultProgress()),
  );
  const setters = useMemo(() => createSetters(setProgress), []);

  const ownsDraft = !preset;
  useEffect(() => {
    if (!ownsDraft) return;
    const hasChanges =
      progress.qty > 1 || progress.wallLengthMm || !areDefaultSelections(product, progress.selections);
    if (hasChanges) saveProductDraft(product, progress);
    else deleteProductDraft(product);
  }, [ownsDraft, product, progress]);

  return {
    ...progress,
    ...setters,
    // The catalogue may have lost steps since the draft was saved.
    stepIndex: Math.min(progress.stepIndex, reviewIndex),
    resetProgress: () => setProgress(createDefaultProgress()),
  };
}
