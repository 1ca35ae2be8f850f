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
 * `onProblems(problems)` instead. `onAdded` follows an addition to the basket.
 */
export function usePurchase(
  { product, selections, item },
  { preset, onProblems, onAdded = confirmAddition },
) {
  const navigation = useNavigation();
  const requestQuote = useRequestQuote();
  const [qty, setQty] = useState(preset?.qty ?? 1);
  const getKey = (list) => getLineKey({ productId: product.id, selections: list });
  const isPresetChanged = Boolean(preset) && getKey(preset.selections) !== getKey(selections);
  const leaveScreen = useDiscardGuard(Boolean(preset?.lineKey) && (isPresetChanged || qty !== preset.qty));
  const line = buildLine(product, item, {
    qty,
    configurationId: isPresetChanged ? null : preset?.configurationId,
  });
  const saleState = getSaleState(product);

  const guardAction = (problems, action) => () => (problems.length > 0 ? onProblems(problems) : action());
  const createOrderAction = (label, action) => ({ label, onPress: guardAction(item.problems, action) });
  const quoteAction = {
    ...createOrderAction('Request a quote', () => requestQuote([line])),
    requiresConnection: true,
  };
  const updateBasket = () => {
    if (!replaceBasketLine(preset.lineKey, line)) return;
    showToast('Basket updated');
    leaveScreen(() => navigation.goBack());
  };
  const basketAction = preset?.lineKey
    ? createOrderAction('Update basket', updateBasket)
    : createOrderAction('Add to basket', () => addBasketLine(line) && onAdded());
  const alternativesAction = {
    label: 'See alternatives',
    variant: 'outline',
    onPress: () => navigation.navigate('Category', { categoryId: product.categoryId }),
  };
  const mainAction =
    { discontinued: alternativesAction, outOfStock: alternativesAction, quoteOnly: quoteAction }[saleState] ??
    basketAction;

  return {
    product,
    line,
    setQty,
    saleState,
    mainAction,
    quoteAction: saleState === 'discontinued' || mainAction === quoteAction ? null : quoteAction,
    /** Wraps a save or share, which an unfinished configuration allows. */
    guardSave: (action) => guardAction(listBlockingProblems(item.problems), action),
  };
}
