import { buildLine } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { listBlockingProblems } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { getSelectionsKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { addBasketLine, replaceBasketLine } from '../../../stores/basketStore.js';
import { showToast } from '../../../stores/feedbackStore.js';
import { useRequestQuote } from '../../../hooks/useRequestQuote.js';
import { confirmAddition } from './confirmAddition.js';
import { useUnsavedInput } from './useUnsavedInput.js';

/** A line records its saved configuration only while it still has that configuration's selections. */
function getConfigurationId(preset, selections) {
  if (!preset?.configurationId) return null;
  return getSelectionsKey(preset.selections) === getSelectionsKey(selections) ? preset.configurationId : null;
}

/**
 * Holds the quantity and the actions for the editor's item. An action that the selections do not allow calls
 * `onProblems(problems)` instead. `leaveAfterAdding`, if given, closes the screen after an addition to the basket.
 * Leaving asks first about typed text or a changed `preset` that no action has used, unless `isDraftSaved`.
 */
export function useItemPurchase(
  { product, selections, item },
  { preset, isDraftSaved, onProblems, leaveAfterAdding },
) {
  const navigation = useNavigation();
  const requestQuote = useRequestQuote();
  const [qty, setQty] = useState(preset?.qty ?? 1);
  const hasTypedText = selections.some(({ value }) => value !== undefined);
  const isGuarded = !isDraftSaved && (Boolean(preset) || hasTypedText);
  const { leaveScreen, markSaved } = useUnsavedInput({ selections, qty, isGuarded });
  const line = buildLine(product, item, { qty, configurationId: getConfigurationId(preset, selections) });
  const saleState = getSaleState(product);
  const editedLineKey = preset?.lineKey;

  const guardAction = (problems, action) => () => {
    if (problems.length > 0) return onProblems(problems);
    // Sharing or saving an edited line leaves the old one in the basket.
    if (!editedLineKey) markSaved();
    action();
  };
  const createAction = (label, action) => ({ label, onPress: guardAction(item.problems, action) });
  const quoteAction = {
    ...createAction('Request a quote', () => requestQuote([line])),
    requiresConnection: true,
  };

  function addToBasket() {
    if (!addBasketLine(line)) return;
    if (leaveAfterAdding) leaveScreen(leaveAfterAdding);
    else confirmAddition();
  }

  function updateBasket() {
    if (!replaceBasketLine(editedLineKey, line)) return;
    showToast('Basket updated');
    leaveScreen(() => navigation.goBack());
  }

  function getMainAction() {
    if (saleState === 'quoteOnly') return quoteAction;
    // The customer's own pending order may hold the last of the stock, so stock does not prevent an edit.
    if (editedLineKey && saleState !== 'discontinued') return createAction('Update basket', updateBasket);
    if (saleState === 'discontinued' || saleState === 'outOfStock') {
      const openCategory = () => navigation.navigate('Category', { categoryId: product.categoryId });
      return { label: 'See alternatives', variant: 'outline', onPress: openCategory };
    }
    return createAction('Add to basket', addToBasket);
  }

  return {
    product,
    line,
    setQty,
    saleState,
    isDeliveryOnly: product.isMadeToOrder || item.deliveryOnlyLabels.length > 0,
    mainAction: getMainAction(),
    quoteAction: saleState === 'discontinued' || saleState === 'quoteOnly' ? null : quoteAction,
    /** Wraps a save or share, which an unfinished configuration allows. */
    guardSave: (action) => guardAction(listBlockingProblems(item.problems), action),
  };
}
