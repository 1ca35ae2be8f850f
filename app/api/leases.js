import { useIdempotentMutation } from './accountQueries.js';
import {
  cacheRequest,
  useRequestActionMutation,
  useRequestListQuery,
  useRequestQuery,
} from './customerRequests.js';

const PATH = '/lease-requests';

export function useLeasesQuery(status) {
  return useRequestListQuery(PATH, status);
}

export function useLeaseQuery(leaseId) {
  return useRequestQuery(PATH, leaseId);
}

export function useCreateLeaseMutation() {
  return useIdempotentMutation({ path: PATH, onSuccess: (lease) => cacheRequest(PATH, lease) });
}

export function useWithdrawLeaseMutation(leaseId) {
  return useRequestActionMutation(PATH, leaseId, 'withdraw');
}
