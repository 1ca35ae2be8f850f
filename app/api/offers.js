import { useQuery } from '@tanstack/react-query';
import { api } from './client.js';
import { queryClient } from './queryClient.js';

const OFFERS_KEY = ['offers'];

/** `data` is the array of current offers, newest first. */
export function useOffersQuery() {
  return useQuery({
    queryKey: OFFERS_KEY,
    queryFn: () => api.get('/offers'),
    select: (list) => list.items,
    meta: { isPersisted: true },
  });
}

export function invalidateOffers() {
  return queryClient.invalidateQueries({ queryKey: OFFERS_KEY });
}
