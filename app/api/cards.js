import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { invalidateAddresses } from './addresses.js';
import { api } from './client.js';
import { selectItems } from './selectItems.js';

const CARDS_KEY = ['cards'];

/** Sites name cards, so they are read again too. */
export const invalidateCards = () =>
  Promise.all([invalidateAccountQueries(CARDS_KEY), invalidateAddresses()]);

/** True for a card that the server has declared expired or unusable. */
export const needsReplacement = (card) => card.isExpired || card.isUnusable;

/** `data` is the array of saved cards, default first. */
export function useCardsQuery() {
  return useAccountQuery({ queryKey: CARDS_KEY, path: '/cards', select: selectItems });
}

export function useUpdateCardMutation() {
  return useMutation({
    mutationFn: ({ id, ...changes }) => api.patch(`/cards/${id}`, changes),
    onSettled: invalidateCards,
  });
}

export function useRemoveCardMutation() {
  return useMutation({ mutationFn: (cardId) => api.delete(`/cards/${cardId}`), onSettled: invalidateCards });
}
