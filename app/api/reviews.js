import { deleteReviewDraft } from '../stores/reviewDraftStore.js';
import { invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { useIdempotentMutation } from './useIdempotentMutation.js';

const SCOPE = 'reviewStates';

/** `data` is `{ productId, title, imageUrl, isReceived, review }`. */
export function useReviewStateQuery(productId) {
  return useAccountQuery({
    queryKey: [SCOPE, 'product', productId],
    path: `/products/${encodeURIComponent(productId)}/review-state`,
    staleTime: 0,
  });
}

/** `data` lists the `productId` of each line of a completed `order` that the customer has reviewed. */
export function useReviewedProductIdsQuery(order) {
  return useAccountQuery({
    queryKey: [SCOPE, 'order', order.id],
    path: `/orders/${order.id}/review-states`,
    enabled: order.status === 'completed',
    select: ({ items }) => items.filter(({ review }) => review).map(({ productId }) => productId),
  });
}

export function useCreateReviewMutation(productId) {
  return useIdempotentMutation({
    path: `/products/${productId}/reviews`,
    onSuccess: () => deleteReviewDraft(productId),
    onSettled: () => void invalidateAccountQueries([SCOPE]),
  });
}
