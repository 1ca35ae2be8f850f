import {
  useCreateRequestMutation,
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

export function useCreateLeaseMutation(options) {
  return useCreateRequestMutation(PATH, options);
}

export function useWithdrawLeaseMutation(leaseId) {
  return useRequestActionMutation(PATH, leaseId, 'withdraw');
}
