import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';

const ADDRESSES_KEY = ['addresses'];

/** `data` is the array of addresses, default first. */
export function useAddressesQuery() {
  return useAccountQuery({ queryKey: ADDRESSES_KEY, path: '/addresses', select: (list) => list.items });
}

export function useCreateAddressMutation() {
  return useMutation({
    mutationFn: (address) => api.post('/addresses', address),
    onSuccess: () => invalidateAccountQueries(ADDRESSES_KEY),
  });
}
