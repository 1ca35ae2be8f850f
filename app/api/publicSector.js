import { useMutation } from '@tanstack/react-query';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';

const REQUESTS_KEY = ['publicSectorRequests'];
const REQUESTS_PATH = '/public-sector-requests';

/** `data` is the account's newest request, or null. */
export function usePublicSectorRequestQuery() {
  return useAccountQuery({
    queryKey: REQUESTS_KEY,
    path: REQUESTS_PATH,
    select: (list) => list.items[0] ?? null,
  });
}

export function useRequestPublicSectorMutation() {
  return useMutation({
    mutationFn: (request) => api.post(REQUESTS_PATH, request),
    onSuccess: () => invalidateAccountQueries(REQUESTS_KEY),
  });
}
