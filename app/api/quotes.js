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

export function useCreateQuoteMutation() {
  return useCreateRequestMutation(PATH);
}

export function useAcceptQuoteMutation(quoteId) {
  return useRequestActionMutation(PATH, quoteId, 'accept');
}

export function useDeclineQuoteMutation(quoteId) {
  return useRequestActionMutation(PATH, quoteId, 'decline');
}

export function getQuotePdfPath(quoteId) {
  return `${PATH}/${quoteId}/pdf`;
}
