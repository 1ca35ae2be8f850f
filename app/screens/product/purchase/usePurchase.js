import { buildLine } from '@hobandhatch/domain/basketPricing.js';
import { listBlockingProblems } from '@hobandhatch/domain/options/savedSelections.js';
import { getLineKey } from '@hobandhatch/domain/options/selections.js';
import { getSaleState } from '@hobandhatch/domain/saleState.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { navigateToTab } from '../../../navigation/rootNavigation.js';
import { addBasketLine, replaceBasketLine } from '../../../stores/basketStore.js';
import { showToast } from '../../../stores/feedbackStore.js';
import { useRequestQuote } from '../../quotes/useRequestQuote.js';

export function confirmAddition() {
  showToast('Added to basket', { label: 'View basket', onPress: () => navigateToTab('Basket') });
}

/**
 * Holds the quantity and the actions for the editor's item. An action that the selections do not allow calls
 * `onProblems(problems)` instead, and `onAdded` follows an addition to the basket.
 * Leaving asks first about typed text or a changed `preset` that no action has used, unless `isDraftSaved`.
 */
export function usePurchase(
  { product, selections, item },
  { preset, isDraftSaved, onProblems, onAdded = confirmAddition },
) {
  const navigation = useNavigation();
  const requestQuote = useRequestQuote();
  const [qty, setQty] = useState(preset?.qty ?? 1);
  const getKey = (list) => getLineKey({ productId: product.id, selections: list });
  const isPresetChanged = Boolean(preset) && getKey(preset.selections) !== getKey(selections);
  const hasTypedText = !preset && selections.some(({ value }) => value !== undefined);
  const runAsSaved = useDiscardGuard(!isDraftSaved && (isPresetChanged || hasTypedText));
  const line = buildLine(product, item, {
    qty,
    configurationId: isPresetChanged ? null : preset?.configurationId,
  });
  const saleState = getSaleState(product);

  const guardAction = (problems, action) => () =>
    problems.length > 0 ? onProblems(problems) : runAsSaved(action);
  const createAction = (label, action) => ({ label, onPress: guardAction(item.problems, action) });
  const quoteAction = {
    ...createAction('Request a quote', () => requestQuote([line])),
    requiresConnection: true,
  };
  const updateBasket = () => {
    if (!replaceBasketLine(preset.lineKey, line)) return;
    showToast('Basket updated');
    navigation.goBack();
  };
  const getMainAction = () => {
    if (saleState === 'quoteOnly') return quoteAction;
    // The customer's own pending order may hold the last of the stock, so stock does not prevent an edit.
    if (preset?.lineKey && saleState !== 'discontinued') return createAction('Update basket', updateBasket);
    if (saleState === 'discontinued' || saleState === 'outOfStock') {
      const openCategory = () => navigation.navigate('Category', { categoryId: product.categoryId });
      return { label: 'See alternatives', variant: 'outline', onPress: openCategory };
    }
    return createAction('Add to basket', () => addBasketLine(line) && onAdded());
  };

  return {
    product,
    line,
    setQty,
    saleState,
    mainAction: getMainAction(),
    quoteAction: saleState === 'discontinued' || saleState === 'quoteOnly' ? null : quoteAction,
    /** Wraps a save or share, which an unfinished configuration allows. */
    guardSave: (action) => guardAction(listBlockingProblems(item.problems), action),
  };
}
