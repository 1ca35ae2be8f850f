import { keepPreviousData } from '@tanstack/react-query';
import { getFormScope } from '../stores/formDraftStore.js';
import { useAccountQuery } from './accountQueries.js';
import { useCreateRequestMutation, useRequestListQuery, useRequestQuery } from './customerRequests.js';

const PATH = '/forms';

export function useServiceFormsQuery(status) {
  return useRequestListQuery(PATH, status);
}

export function useServiceFormQuery(formId) {
  return useRequestQuery(PATH, formId);
}

/**
 * `data` is `{ formWindows, sentForms }`: a `{ kind, isOpen, closesAt, message }` for each kind of form, by the
 * server's clock, and the forms already sent about `order`.
 */
export function useOrderFormsQuery(order) {
  return useAccountQuery({
    queryKey: [PATH, 'order', order.id, order.status],
    path: `/orders/${order.id}/form-windows`,
    select: ({ items, forms }) => ({ formWindows: items, sentForms: forms }),
    // A change of the order's status must not close the form that is being filled in.
    placeholderData: keepPreviousData,
  });
}

export function useCreateServiceFormMutation(draftId, options) {
  return useCreateRequestMutation(PATH, { ...options, scope: getFormScope(draftId) });
}
