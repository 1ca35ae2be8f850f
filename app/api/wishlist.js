import { getLineKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { showError } from '../stores/feedbackStore.js';
import { useUser } from '../stores/sessionStore.js';
import { getAccountQueryKey, invalidateAccountQueries, useAccountQuery } from './accountQueries.js';
import { api } from './client.js';
import { queryClient } from './queryClient.js';

export const WISHLIST_SCOPE = 'wishlist';
const WISHLIST_KEY = [WISHLIST_SCOPE];
const WISHLIST_OPTIONS = {
  queryFn: ({ signal }) => api.get('/wishlist', { signal }),
  meta: { isPersisted: true },
};

export function findWishlistItem(items, line) {
  const lineKey = getLineKey(line);
  return items?.find((item) => item.productId === line.productId && getLineKey(item.line) === lineKey);
}

function applyChange(items, { item, isSaved, replacedId }) {
  const isReplaced = ({ id }) => Boolean(replacedId) && id === replacedId;
  const equalItem = findWishlistItem(items, item.line);
  const otherItems = items.filter((other) => other !== equalItem || isReplaced(other));
  if (!isSaved) return otherItems;
  if (!otherItems.some(isReplaced)) return [item, ...otherItems];
  return otherItems.map((other) => (isReplaced(other) ? { id: replacedId, ...item } : other));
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

/** A 404 means that another device removed the item first. */
function ignoreMissingItem(error) {
  if (error.status !== 404) throw error;
}

const addLine = ({ productId, selections }) => api.post('/wishlist', { productId, selections });

async function saveLine(line, replacedId) {
  const updatedItem =
    replacedId &&
    (await api.put(`/wishlist/${replacedId}`, { selections: line.selections }).catch(ignoreMissingItem));
  return updatedItem ?? addLine(line);
}

async function sendChange({ item, isSaved, replacedId }) {
  if (isSaved) return saveLine(item.line, replacedId);
  // `item` has no id if it was removed while being saved. Changes run in order, so the cache has the id by now.
  const savedItem = findWishlistItem(
    queryClient.getQueryData(getAccountQueryKey(WISHLIST_KEY))?.items,
    item.line,
  );
  if (savedItem) await api.delete(`/wishlist/${savedItem.id}`).catch(ignoreMissingItem);
  return item;
}

/** Takes a basket line, and saves its product and selections. */
export function useSaveLineMutation(options) {
  return useMutation({
    mutationFn: addLine,
    scope: { id: 'wishlist' },
    onSettled: () => void invalidateAccountQueries(WISHLIST_KEY),
    ...options,
  });
}

/**
 * Takes `{ item, isSaved, replacedId? }`, where `item` comes from the wishlist or from `buildWishlistItem`.
 * A save with `replacedId` updates that wishlist item.
 */
export function useWishlistMutation() {
  return useMutation({
    mutationKey: WISHLIST_KEY,
    scope: { id: 'wishlist' },
    mutationFn: sendChange,
    onMutate: () => ({ queryKey: getAccountQueryKey(WISHLIST_KEY) }),
    async onSuccess(item, change, { queryKey }) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (list) => list && { items: applyChange(list.items, { ...change, item }) },
      );
      // Not awaited, or the confirmation and the next change would wait for a second round trip.
      queryClient.invalidateQueries({ queryKey });
    },
    onError: (error, { isSaved }) =>
      void showError(isSaved ? "That wasn't saved" : "That wasn't removed", error),
  });
}
