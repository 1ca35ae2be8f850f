import { useMutation } from '@tanstack/react-query';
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

/** `data` holds `{ kind, isOpen, closesAt, message }` for each kind of form, by the server's clock. */
export function useFormWindowsQuery(order) {
  return useAccountQuery({
    queryKey: ['formWindows', order.id, order.status],
    path: `/orders/${order.id}/form-windows`,
    select: (list) => list.items,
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
