import { listBlockingProblems } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { useNavigation } from '@react-navigation/native';
import { confirmAddition } from '../../../hooks/confirmAddition.js';
import { QUOTE_LINE_KEY, saveQuoteLine, useRequestQuote } from '../../../hooks/useRequestQuote.js';
import { useBuyNow } from '../../../purchase/useBuyNow.js';
import { addBasketLine, replaceBasketLine } from '../../../stores/basketStore.js';
import { showToast } from '../../../stores/feedbackStore.js';

/**
 * Returns the Button props of what can be done with an item: its `mainAction`, and where they apply its
 * `buyNowAction` and `quoteAction`. One that the selections do not allow calls `onProblems(problems)` instead.
 * `leaveAfterAdding`, if given, closes the screen after an addition. With `editedLineKey`, the item replaces that line.
 */
export function usePurchaseActions(
  { product, item, line, site, saleState, leaveScreen, markSaved, markSaveAttempt },
  { editedLineKey, onProblems, leaveAfterAdding },
) {
  const navigation = useNavigation();
  const requestQuote = useRequestQuote();
  const buyNow = useBuyNow();
  const guardAction = (problems, action) => () => (problems.length > 0 ? onProblems(problems) : action());
  const createAction = (label, action) => ({ label, onPress: guardAction(item.problems, action) });

  function addToBasket() {
    if (!addBasketLine(line)) return markSaveAttempt();
    markSaved();
    if (leaveAfterAdding) leaveScreen(leaveAfterAdding);
    else confirmAddition();
  }

  function updateBasket() {
    if (!replaceBasketLine(editedLineKey, line)) return;
    showToast('Basket updated');
    leaveScreen(() => navigation.goBack());
  }

  function updateQuoteRequest() {
    saveQuoteLine(line);
    leaveScreen(() => navigation.goBack());
  }

  function openQuoteForm() {
    markSaveAttempt();
    requestQuote([line], { onSent: markSaved, ...(site.postcode && { postcode: site.postcode }) });
  }

  const quoteAction = { ...createAction('Request a quote', openQuoteForm), requiresConnection: true };
  const alternativesAction = {
    label: 'See alternatives',
    onPress: () => navigation.navigate('Category', { categoryId: product.categoryId }),
  };

  function getSaleActions() {
    if (saleState === 'discontinued') return { mainAction: { ...alternativesAction, variant: 'outline' } };
    if (editedLineKey === QUOTE_LINE_KEY) {
      return { mainAction: createAction('Update request', updateQuoteRequest) };
    }
    if (saleState === 'quoteOnly') return { mainAction: quoteAction };
    // The customer's own pending order may hold the last of the stock, so stock does not prevent an edit.
    if (editedLineKey) return { mainAction: createAction('Update basket', updateBasket), quoteAction };
    if (saleState === 'outOfStock') return { mainAction: quoteAction };
    return {
      mainAction: createAction('Add to basket', addToBasket),
      buyNowAction: { ...createAction('Buy now', () => buyNow(line)), requiresConnection: true },
      quoteAction,
    };
  }

  return {
    ...getSaleActions(),
    alternativesAction,
    /** Wraps a save or share, which an unfinished configuration allows. */
    guardSave: (action) => guardAction(listBlockingProblems(item.problems), action),
  };
}
