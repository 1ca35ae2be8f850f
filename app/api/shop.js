import { useQuery } from '@tanstack/react-query';
import { api } from './client.js';
import { useRefetchOnFocus } from './useRefetchOnFocus.js';

/** `data` is the body of GET /shop. */
export function useShopQuery(options) {
  return useRefetchOnFocus(
    useQuery({
      queryKey: ['shop'],
      queryFn: () => api.get('/shop'),
      meta: { isPersisted: true },
      ...options,
    }),
  );
}
