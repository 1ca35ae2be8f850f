import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';

export function useCardsQuery() {
  return useAccountQuery({ queryKey: ['cards'], path: '/cards', select: (list) => list.items });
}

export function useAddCardMutation() {
  return useMutation({
    async mutationFn({ shouldSaveCard }) {
      const returnUrl = createURL('payment-return');
      const { setupId, actionUrl } = await api.post('/cards/setup', { shouldSaveCard, returnUrl });
      await openAuthSessionAsync(actionUrl, returnUrl);
      return api.post(`/cards/setup/${setupId}/confirm`);
    },
    onSuccess: () => invalidateAccountQueries(['cards']),
  });
}
