/** Building blocks for resources that belong to the signed-in account. Their cache keys carry its id. */
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSessionStore, useUser } from '../stores/sessionStore.js';
import { api } from './client.js';
import { ACCOUNT_QUERY_SCOPE, queryClient } from './queryClient.js';

export function getAccountQueryKey(key, user = useSessionStore.getState().user) {
  return [ACCOUNT_QUERY_SCOPE, user?.id, ...key];
}

export function invalidateAccountQueries(key) {
  return queryClient.invalidateQueries({ queryKey: getAccountQueryKey(key) });
}

function useAccountQueryOptions({ queryKey, enabled = true, ...options }) {
  const user = useUser();
  // Enabling on focus refetches when the customer comes back to a screen.
  const isFocused = useIsFocused();
  return {
    ...options,
    queryKey: getAccountQueryKey(queryKey, user),
    enabled: Boolean(user) && isFocused && enabled,
  };
}

/** `useQuery` for a GET of `path`. Call it from a screen, not from the content of a sheet. */
export function useAccountQuery({ path, params, ...options }) {
  return useQuery(
    useAccountQueryOptions({ queryFn: ({ signal }) => api.get(path, { params, signal }), ...options }),
  );
}

const selectPageItems = (data) => data.pages.flatMap((page) => page.items);

/** `useInfiniteQuery` for a paginated list at `path`. Its `data` is the flat array of items. */
export function useAccountListQuery({ path, params, ...options }) {
  return useInfiniteQuery(
    useAccountQueryOptions({
      queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      select: selectPageItems,
      ...options,
    }),
  );
}
