import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { cacheRequest, useRequestListQuery, useRequestQuery } from './customerRequests.js';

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

/** The caller supplies `idempotencyKey`, which is stored with the draft and so survives a restart. */
export function useCreateServiceFormMutation(options) {
  return useMutation({
    ...options,
    async mutationFn({ idempotencyKey, ...body }) {
      const form = await api.post(PATH, body, { idempotencyKey });
      cacheRequest(PATH, form);
      return form;
    },
  });
}
