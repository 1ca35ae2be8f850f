import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';

const ADDRESSES_KEY = ['addresses'];

/** `data` is the array of addresses, default first. */
export function useAddressesQuery() {
  return useAccountQuery({ queryKey: ADDRESSES_KEY, path: '/addresses', select: (list) => list.items });
}

/** Updates the address when it has an `id`, and creates it otherwise. */
export function useSaveAddressMutation() {
  return useMutation({
    mutationFn: (address) =>
      address.id ? api.put(`/addresses/${address.id}`, address) : api.post('/addresses', address),
    onSuccess: () => invalidateAccountQueries(ADDRESSES_KEY),
  });
}

export function useRemoveAddressMutation() {
  return useMutation({
    mutationFn: (addressId) => api.delete(`/addresses/${addressId}`),
    onSettled: () => invalidateAccountQueries(ADDRESSES_KEY),
  });
}
