import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useMutation } from '@tanstack/react-query';
import {
  getAccountQueryKey,
  invalidateAccountQueries,
  useAccountListQuery,
  useAccountQuery,
} from './accountQueries.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';
import { useIdempotentMutation } from './useIdempotentMutation.js';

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
function cacheRequest(path, request) {
  queryClient.setQueryData(getAccountQueryKey([path, request.id]), request);
  invalidateAccountQueries([path, 'list']);
}

/** A request for other goods is a new request, even while the outcome of an earlier one is unknown. */
function getGoodsFingerprint({ quoteId, lines }) {
  return quoteId ?? (lines && JSON.stringify(lines.map(getLineKey)));
}

/** A mutation that creates a request exactly once. `options` are those of `useIdempotentMutation`. */
export function useCreateRequestMutation(path, { onSuccess, ...options } = {}) {
  return useIdempotentMutation({
    ...options,
    path,
    getFingerprint: getGoodsFingerprint,
    onSuccess(request) {
      cacheRequest(path, request);
      onSuccess?.(request);
    },
  });
}

/** A mutation that posts `action` for the request `id`. After a failure the request is read again. */
export function useRequestActionMutation(path, id, action) {
  return useMutation({
    mutationFn: (body) => api.post(`${path}/${id}/${action}`, body),
    onSuccess: (request) => cacheRequest(path, request),
    onError: () => void invalidateAccountQueries([path]),
  });
}
