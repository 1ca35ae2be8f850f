import { invalidateAccountQueries, useAccountListQuery, useAccountQuery } from './accountQueries.js';

export function invalidateOrders() {
  return invalidateAccountQueries(['orders']);
}

export function useOrdersQuery() {
  return useAccountListQuery({ queryKey: ['orders', 'list'], path: '/orders' });
}

export function useOrderQuery(orderId, options) {
  return useAccountQuery({
    queryKey: ['orders', orderId],
    path: `/orders/${encodeURIComponent(orderId)}`,
    ...options,
  });
}
