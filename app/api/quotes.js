import { useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import {
  useCreateRequestMutation,
  useRequestActionMutation,
  useRequestListQuery,
  useRequestQuery,
} from './customerRequests.js';

const PATH = '/quotes';

export function useQuotesQuery(status) {
  return useRequestListQuery(PATH, status);
}

export function useQuoteQuery(quoteId) {
  return useRequestQuery(PATH, quoteId);
}

/** Prices `quote` for delivery at today's stock. Every change to a quote adds an event, which renews the result. */
export function useQuotePriceQuery({ id, events }, { enabled }) {
  return useAccountQuery({
    queryKey: [PATH, id, 'price', events.length],
    queryFn: ({ signal }) => api.post('/basket/price', { quoteId: id }, { signal }),
    staleTime: 0,
    enabled,
  });
}

export function useCreateQuoteMutation() {
  return useCreateRequestMutation(PATH);
}

export function useAcceptQuoteMutation(quoteId) {
  return useRequestActionMutation(PATH, quoteId, 'accept');
}

export function useDeclineQuoteMutation(quoteId) {
  return useRequestActionMutation(PATH, quoteId, 'decline');
}

export function useRequestQuoteRevisionMutation(quoteId) {
  return useRequestActionMutation(PATH, quoteId, 'request-revision');
}

export function getQuoteFitterSheetPath(quoteId, lineIndex) {
  return `${PATH}/${quoteId}/lines/${lineIndex}/fitter-sheet`;
}

export function getQuotePdfPath(quoteId) {
  return `${PATH}/${quoteId}/pdf`;
}
