import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client.js';

/** A configuration never changes, so it is fetched once. The screens price it from the current product. */
export function useConfigurationQuery(shareCode) {
  return useQuery({
    queryKey: ['configuration', shareCode],
    queryFn: ({ signal }) => api.get(`/configurations/${encodeURIComponent(shareCode)}`, { signal }),
    staleTime: Infinity,
  });
}

export function useSaveConfigurationMutation() {
  return useMutation({ mutationFn: (configuration) => api.post('/configurations', configuration) });
}
