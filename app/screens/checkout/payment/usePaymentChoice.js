import { useState } from 'react';
import { useProfileQuery } from '../../../api/account.js';
import { useCardsQuery } from '../../../api/cards.js';
import { usePaymentMethodsQuery } from '../../../purchase/checkoutQueries.js';
import { useUser } from '../../../stores/sessionStore.js';
import { listPaymentOptions } from './listPaymentOptions.js';
import { preselectPayment } from './preselectPayment.js';

/** Holds the customer's choice above the form, which unmounts while a provider's page is open. */
export function usePaymentSelection() {
  const [selection, setSelection] = useState({ shouldSaveCard: false });
  return {
    ...selection,
    updateSelection: (changes) => setSelection((previous) => ({ ...previous, ...changes })),
  };
}

function usePaymentOptions(totalPence) {
  // Staff can change the account's public sector status at any time.
  useProfileQuery();
  const hasAccountTerms = Boolean(useUser()?.isPublicSector);
  const cardsQuery = useCardsQuery();
  const methodsQuery = usePaymentMethodsQuery();
  const query = methodsQuery.data ? cardsQuery : methodsQuery;
  const options = query.data
    ? listPaymentOptions({ cards: cardsQuery.data, methods: methodsQuery.data, totalPence, hasAccountTerms })
    : [];
  return { query, options };
}

/**
 * Returns the ways to pay `totalPence` and the selected one: the customer's own `selection` until they choose a
 * `site` that has its own card, and otherwise the result of `preselectPayment`.
 * `payment` holds its fields for `usePurchase`. `isResultDismissed` once they have chosen again after a payment.
 */
export function usePaymentChoice(selection, { totalPence, site, previousPayment }) {
  const { optionId, siteId, shouldSaveCard, isResultDismissed, updateSelection } = selection;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, options } = usePaymentOptions(totalPence);
  const hasOwnSelection = optionId && (siteId === site?.id || !(site?.cardId || site?.isCardRemoved));
  // A selection that has become unavailable is never swapped for another way to pay.
  const { option: selectedOption, problem } = hasOwnSelection
    ? { option: options.find(({ id, isDisabled }) => id === optionId && !isDisabled) }
    : preselectPayment(options, { site, previousPayment });
  const setOption = (id, changes) => updateSelection({ optionId: id, siteId: site?.id, ...changes });
  return {
    query,
    options,
    selectedOption,
    problem: query.data && problem,
    shouldSaveCard,
    isResultDismissed,
    isSheetOpen,
    setIsSheetOpen,
    setShouldSaveCard: (isChecked) => updateSelection({ shouldSaveCard: isChecked }),
    selectOption(id) {
      setOption(id, { isResultDismissed: true });
      setIsSheetOpen(false);
    },
    /** Makes the selected option the customer's own, because they are paying with it. */
    keepSelection: () => setOption(selectedOption.id, { isResultDismissed: false }),
    payment: selectedOption && {
      method: selectedOption.method,
      cardId: selectedOption.card?.id,
      merchantIdentifier: selectedOption.merchantIdentifier,
      shouldSaveCard,
      onCardSaved: (card) => setOption(card.id),
    },
  };
}
