import { parsePostcode } from '@hobandhatch/domain/platform/postcodes.js';
import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { selectItems } from './selectItems.js';
import { useIdempotentMutation } from './useIdempotentMutation.js';

const ADDRESSES_KEY = ['addresses'];

export const invalidateAddresses = () => invalidateAccountQueries(ADDRESSES_KEY);

/** A refusal can mean that another device has changed the address, or removed a card or address that it names. */
const refreshAccountAfterRefusal = (error) => error.isRefusal && invalidateAccountQueries([]);

/** `data` is the array of addresses, default first. */
export function useAddressesQuery() {
  return useAccountQuery({ queryKey: ADDRESSES_KEY, path: '/addresses', select: selectItems });
}

export function useAddAddressMutation() {
  return useIdempotentMutation({
    path: '/addresses',
    getFingerprint: ({ postcode }) => parsePostcode(postcode).formatted,
    onSuccess: invalidateAddresses,
    onError: refreshAccountAfterRefusal,
  });
}

/** Takes the `id` and `version` that the customer saw, the postal address, and the site fields to change. */
export function useUpdateAddressMutation() {
  return useMutation({
    mutationFn: ({ id, version, ...fields }) =>
      api.put(`/addresses/${id}`, { ...fields, expectedVersion: version }),
    onSuccess: invalidateAddresses,
    onError: refreshAccountAfterRefusal,
  });
}

export function useRemoveAddressMutation() {
  return useMutation({
    mutationFn: (addressId) => api.delete(`/addresses/${addressId}`),
    onSettled: invalidateAddresses,
  });
}
