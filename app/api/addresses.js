import { parsePostcode } from '@hobandhatch/domain/platform/postcodes.js';
import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { useIdempotentMutation } from './useIdempotentMutation.js';

const ADDRESSES_KEY = ['addresses'];

const selectItems = (list) => list.items;

export const invalidateAddresses = () => invalidateAccountQueries(ADDRESSES_KEY);

/** `data` is the array of addresses, default first. */
export function useAddressesQuery() {
  return useAccountQuery({ queryKey: ADDRESSES_KEY, path: '/addresses', select: selectItems });
}

export function useAddAddressMutation() {
  return useIdempotentMutation({
    path: '/addresses',
    getFingerprint: ({ postcode }) => parsePostcode(postcode).formatted,
    onSuccess: invalidateAddresses,
  });
}

/** Takes the `id` and `version` that the customer saw, the postal address, and the site fields to change. */
export function useUpdateAddressMutation() {
  return useMutation({
    mutationFn: ({ id, version, ...fields }) =>
      api.put(`/addresses/${id}`, { ...fields, expectedVersion: version }),
    onSuccess: invalidateAddresses,
    onError: (error) => error.isRefusal && invalidateAddresses(),
  });
}

export function useRemoveAddressMutation() {
  return useMutation({
    mutationFn: (addressId) => api.delete(`/addresses/${addressId}`),
    onSettled: invalidateAddresses,
  });
}
