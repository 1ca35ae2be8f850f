import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { showError } from '../stores/feedbackStore.js';
import { useUser } from '../stores/sessionStore.js';
import { getAccountQueryKey, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';

const WISHLIST_KEY = ['wishlist'];
const WISHLIST_OPTIONS = {
  queryFn: ({ signal }) => api.get('/wishlist', { signal }),
  meta: { isPersisted: true },
};

export function findWishlistItem(items, line) {
  const lineKey = getLineKey(line);
  return items?.find((item) => item.productId === line.productId && getLineKey(item.line) === lineKey);
}

function applyChange(items, { item, isSaved }) {
  const existingItem = findWishlistItem(items, item.line);
  const otherItems = items.filter((other) => other !== existingItem);
  return isSaved ? [item, ...otherItems] : otherItems;
}

/** `data` is the array of items, newest first, as it will be once the changes under way have succeeded. */
export function useWishlistQuery(options) {
  const pendingChanges = useMutationState({
    filters: { mutationKey: WISHLIST_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return useAccountQuery({
    ...WISHLIST_OPTIONS,
    queryKey: WISHLIST_KEY,
    select: useCallback((list) => pendingChanges.reduce(applyChange, list.items), [pendingChanges]),
    ...options,
  });
}

/** Keeps the wishlist in the offline cache from sign-in, whichever screen is shown. */
export function useWishlistPrefetch() {
  const user = useUser();
  const queryKey = getAccountQueryKey(WISHLIST_KEY, user);
  useQuery({ ...WISHLIST_OPTIONS, queryKey, enabled: Boolean(user), notifyOnChangeProps: [] });
}

async function sendChange({ item, isSaved }) {
  if (isSaved) return api.post('/wishlist', { productId: item.productId, selections: item.line.selections });
  // `item` has no id if it was removed while being saved. Changes run in order, so the cache has the id by now.
  const savedItem = findWishlistItem(
    queryClient.getQueryData(getAccountQueryKey(WISHLIST_KEY))?.items,
    item.line,
  );
  try {
    if (savedItem) await api.delete(`/wishlist/${savedItem.id}`);
  } catch (error) {
    // A 404 means that another device removed it first.
    if (error.status !== 404) throw error;
  }
  return item;
}

/** Takes `{ item, isSaved }`, where `item` comes from the wishlist or from `buildWishlistItem`. */
export function useWishlistMutation() {
  return useMutation({
    mutationKey: WISHLIST_KEY,
    scope: { id: 'wishlist' },
    mutationFn: sendChange,
    onMutate: () => ({ queryKey: getAccountQueryKey(WISHLIST_KEY) }),
    async onSuccess(item, { isSaved }, { queryKey }) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (list) => list && { items: applyChange(list.items, { item, isSaved }) },
      );
      // Not awaited, or the confirmation and the next change would wait for a second round trip.
      queryClient.invalidateQueries({ queryKey });
    },
    onError: (error, { isSaved }) =>
      void showError(isSaved ? "That wasn't saved" : "That wasn't removed", error),
  });
}
