import { useQuery } from '@tanstack/react-query';
import { api } from './client.js';
import { queryClient } from './queryClient.js';
import { selectItems } from './selectItems.js';
import { useRefetchOnFocus } from './useRefetchOnFocus.js';

export const OFFERS_SCOPE = 'offers';

/** `data` is the array of current offers, newest first. */
export function useOffersQuery() {
  const query = useQuery({
    queryKey: [OFFERS_SCOPE],
    queryFn: () => api.get('/offers'),
    select: selectItems,
    meta: { isPersisted: true },
  });
  return useRefetchOnFocus(query);
}

export function invalidateOffers() {
  return queryClient.invalidateQueries({ queryKey: [OFFERS_SCOPE] });
}
