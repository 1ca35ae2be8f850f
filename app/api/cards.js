import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { getReturnUrl, openPaymentPage } from './purchase/paymentPage.js';

const CARDS_KEY = ['cards'];

const invalidateCards = () => invalidateAccountQueries(CARDS_KEY);

/** `data` is the array of saved cards, default first. */
export function useCardsQuery() {
  return useAccountQuery({ queryKey: CARDS_KEY, path: '/cards', select: (list) => list.items });
}

/**
 * Takes a card on the processor's page. `setup` is `{ shouldSaveCard, replacesCardId? }`.
 * Resolves to the card, or to null when the page was closed unfinished.
 */
export async function addCard(setup, onStep) {
  const { setupId, actionUrl } = await api.post('/cards/setup', { ...setup, returnUrl: getReturnUrl() });
  await openPaymentPage(actionUrl, onStep);
  try {
    return await api.post(`/cards/setup/${setupId}/confirm`);
  } catch (error) {
    if (error.code === 'card_setup_incomplete') return null;
    throw error;
  } finally {
    invalidateCards();
  }
}

export function useSaveCardMutation() {
  return useMutation({ mutationFn: (replacesCardId) => addCard({ shouldSaveCard: true, replacesCardId }) });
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
