import { useState } from 'react';
import { useProfileQuery } from '../../../api/account.js';
import { useCardsQuery } from '../../../api/cards.js';
import { usePaymentMethodsQuery } from '../../../purchase/checkoutQueries.js';
import { useUser } from '../../../stores/sessionStore.js';
import { listPaymentOptions } from './listPaymentOptions.js';

/** Holds the customer's choice above the form, which unmounts while a provider's page is open. */
export function usePaymentSelection() {
  const [optionId, selectOption] = useState(null);
  const [shouldSaveCard, setShouldSaveCard] = useState(false);
  return { optionId, selectOption, shouldSaveCard, setShouldSaveCard };
}

/**
 * Adds to `selection` the ways to pay `totalPence` and the selected one, which starts as the default card.
 * `payment` holds its fields for `usePurchase`, and is absent until the options have loaded.
 */
export function usePaymentChoice(selection, { totalPence, isOnlineOnly }) {
  // Staff can change the account's public sector status at any time.
  useProfileQuery();
  const hasAccountTerms = Boolean(useUser()?.isPublicSector) && !isOnlineOnly;
  const cardsQuery = useCardsQuery();
  const methodsQuery = usePaymentMethodsQuery();
  const query = methodsQuery.data ? cardsQuery : methodsQuery;
  const options = query.data
    ? listPaymentOptions({ cards: cardsQuery.data, methods: methodsQuery.data, totalPence, hasAccountTerms })
    : [];
  const enabledOptions = options.filter((option) => !option.isDisabled);
  // A choice that has become unavailable is never swapped for another way to pay.
  const selectedOption = selection.optionId
    ? enabledOptions.find((option) => option.id === selection.optionId)
    : enabledOptions[0];
  const payment = selectedOption && {
    method: selectedOption.method,
    cardId: selectedOption.card?.id,
    merchantIdentifier: selectedOption.merchantIdentifier,
    shouldSaveCard: selection.shouldSaveCard,
    onCardSaved: (card) => selection.selectOption(card.id),
  };
  return { ...selection, query, options, selectedOption, payment };
}
