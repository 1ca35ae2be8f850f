import { getDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { findProductDraft, INITIAL_PROGRESS, saveProductDraft } from './item/productDraft.js';

/** Reads the draft on focus, so that taps in the configurator do not render the page below it. */
function useDraft(product, isEnabled) {
  const readDraft = useCallback(
    () => (isEnabled ? findProductDraft(product) : undefined),
    [isEnabled, product],
  );
  const [draft, setDraft] = useState(readDraft);
  useFocusEffect(useCallback(() => setDraft(readDraft()), [readDraft]));

  const updateDraftSelections = useCallback(
    (update) => {
      const current = readDraft() ?? { ...INITIAL_PROGRESS, selections: getDefaultSelections(product) };
      saveProductDraft(product, { ...current, selections: update(current.selections) });
      setDraft(readDraft());
    },
    [product, readDraft],
  );
  return { draft: isEnabled ? draft : undefined, updateDraftSelections };
}

/**
 * Holds the selections and quantity of the product page. They start as `requestedSelections`, else as the defaults.
 * Without a request, a configurable product's are those of its `draft`, so the page describes, saves and shares that.
 */
export function usePageInput(product, { requestedSelections, initialQty = 1 }) {
  const usesDraft = product.configurable && !product.isDiscontinued && !requestedSelections;
  const { draft, updateDraftSelections } = useDraft(product, usesDraft);
  // These arrive after the placeholder, so they apply for as long as the customer has changed nothing.
  const initialSelections = useMemo(
    () => requestedSelections ?? getDefaultSelections(product),
    [product, requestedSelections],
  );
  const [selections = initialSelections, setSelections] = useState();
  const [qty, setQty] = useState(initialQty);
  const updateOwnSelections = useCallback(
    (update) => setSelections((current) => update(current ?? initialSelections)),
    [initialSelections],
  );
  return {
    draft,
    initialSelections,
    selections: draft?.selections ?? selections,
    updateSelections: usesDraft ? updateDraftSelections : updateOwnSelections,
    qty: draft?.qty ?? qty,
    setQty,
  };
}
