import { useAccountQuery } from './accountQueries.js';

const ORDER_LIMITS = { open: 1, completed: 6 };

/** `data` is a short page of the newest orders in `group`, which is open or completed. */
export function useNewestOrdersQuery(group) {
  return useAccountQuery({
    queryKey: ['orders', 'newest', group],
    path: '/orders',
    params: { group, limit: ORDER_LIMITS[group] },
    meta: { isPersisted: true },
  });
}
