import { isAwaitingOnlinePayment, isOrderOpen } from '@hobandhatch/domain/orders/orderStatus.js';
import { useMutation } from '@tanstack/react-query';
import {
  getAccountQueryKey,
  invalidateAccountQueries,
  useAccountListQuery,
  useAccountQuery,
} from './accountQueries.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';

const PAYMENT_POLL_INTERVAL_MS = 5000;
const FULFILMENT_POLL_INTERVAL_MS = 60_000;

function invalidateOrders() {
  return invalidateAccountQueries(['orders']);
}

/** The unfiltered history stays readable offline, for example at a depot counter. */
export function useOrdersQuery({ group, q }) {
  return useAccountListQuery({
    queryKey: ['orders', 'list', { group, q }],
    path: '/orders',
    params: { group, q },
    meta: { isPersisted: !group && !q },
  });
}

export function useOrderCountsQuery() {
  return useAccountQuery({ queryKey: ['orders', 'counts'], path: '/order-counts' });
}

function findListedOrder(orderId) {
  return queryClient
    .getQueriesData({ queryKey: getAccountQueryKey(['orders', 'list']) })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((order) => order.id === orderId);
}

function getPollInterval({ state: { data: order } }) {
  if (!order) return false;
  if (isAwaitingOnlinePayment(order) || order.refunds.some((refund) => refund.status === 'processing')) {
    return PAYMENT_POLL_INTERVAL_MS;
  }
  return isOrderOpen(order) && FULFILMENT_POLL_INTERVAL_MS;
}

export function useOrderQuery(orderId) {
  return useAccountQuery({
    queryKey: ['orders', orderId],
    path: `/orders/${encodeURIComponent(orderId)}`,
    placeholderData: () => findListedOrder(orderId),
    refetchInterval: getPollInterval,
  });
}

/** Reads the order as it is now, for a decision that a cached copy could misinform. */
export function useReadOrderMutation(orderId) {
  return useMutation({ mutationFn: () => api.get(`/orders/${orderId}`) });
}

export function useCancelOrderMutation(orderId) {
  return useMutation({
    mutationFn: () => api.post(`/orders/${orderId}/cancel`),
    onSuccess: (order) => queryClient.setQueryData(getAccountQueryKey(['orders', orderId]), order),
    onSettled: () => void invalidateOrders(),
  });
}
