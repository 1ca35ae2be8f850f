import { useQuery } from '@tanstack/react-query';
import { api } from './client.js';
import { selectItems } from './selectItems.js';

export function useDepotsQuery() {
  return useQuery({
    queryKey: ['depots'],
    queryFn: ({ signal }) => api.get('/depots', { signal }),
    select: selectItems,
    meta: { isPersisted: true },
  });
}

/** `data` is `[{ depotId, canCollect, changes }]` for `basket`, a `{ lines, replacesOrderId? }`. */
export function useDepotAvailabilityQuery(basket) {
  return useQuery({
    queryKey: ['depotAvailability', basket],
    queryFn: ({ signal }) => api.post('/depots/availability', basket, { signal }),
    select: selectItems,
    enabled: basket.lines.length > 0,
    gcTime: 0,
  });
}
