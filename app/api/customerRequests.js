import { useMutation } from '@tanstack/react-query';
import {
  getAccountQueryKey,
  invalidateAccountQueries,
  useAccountListQuery,
  useAccountQuery,
} from './accountQueries.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';

/** Building blocks for quotes, lease requests and service forms. `path` is the collection's API path. */

const POLL_INTERVAL_MS = 60_000;

export function useRequestListQuery(path, status) {
  return useAccountListQuery({ queryKey: [path, 'list', status], path, params: { status } });
}

/** Polls while its screen is open, so that a staff decision appears. The query is disabled without an `id`. */
export function useRequestQuery(path, id) {
  return useAccountQuery({
    queryKey: [path, id],
    path: `${path}/${encodeURIComponent(id)}`,
    enabled: Boolean(id),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Stores a request that the server has just created or changed. */
export function cacheRequest(path, request) {
  queryClient.setQueryData(getAccountQueryKey([path, request.id]), request);
  invalidateAccountQueries([path, 'list']);
}

/** A mutation that posts `action` for the request `id`. After a failure the request is read again. */
export function useRequestActionMutation(path, id, action) {
  return useMutation({
    mutationFn: (body) => api.post(`${path}/${id}/${action}`, body),
    onSuccess: (request) => cacheRequest(path, request),
    onError: () => void invalidateAccountQueries([path]),
  });
}
