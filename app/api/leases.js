import { removePurchasedLines } from '../stores/basketStore.js';
import { resetCheckoutChoice } from '../stores/checkoutStore.js';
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

function finishLeaseRequest(lease) {
  resetCheckoutChoice();
  removePurchasedLines({ id: lease.orderId, lines: lease.lines, quoteId: lease.quoteId });
}

export function useCreateLeaseMutation() {
  return useCreateRequestMutation(PATH, { onSuccess: finishLeaseRequest });
}

export function useWithdrawLeaseMutation(leaseId) {
  return useRequestActionMutation(PATH, leaseId, 'withdraw');
}
