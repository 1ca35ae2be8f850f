/** Stores the queries that have `meta: { isPersisted: true }` on the device. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { compareNewestFirst, isPersisted, truncatePages } from './cacheLimits.js';

// Increase it when the shape of a persisted response changes.
const CACHE_VERSION = '1';
// Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTERS = 650_000;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const SUCCESS_STATE = { status: 'success', fetchStatus: 'idle', fetchMeta: null, error: null };

/** Browsing fills the cache with these, and must never displace the wishlist, categories or shop details. */
const isBrowsingData = ({ queryKey: [scope] }) => ['product', 'productList', 'reviews'].includes(scope);

function selectStoredQueries(queries) {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  return queries
    .map((query) => ({
      ...query,
      state: { ...query.state, ...SUCCESS_STATE, data: truncatePages(query.state.data) },
    }))
    .sort((left, right) => isBrowsingData(left) - isBrowsingData(right) || compareNewestFirst(left, right))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingCharacters) return false;
      remainingCharacters -= length;
      return true;
    });
}

function transformQueries(snapshot, transform) {
  return { ...snapshot, clientState: { mutations: [], queries: transform(snapshot.clientState.queries) } };
}

/** Restores the stored queries, less those for which `isExcluded(query)` holds, and stores every later change. */
export async function startOfflineCache(queryClient, { isExcluded }) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'hobandhatch.queries',
    serialize: (snapshot) => JSON.stringify(transformQueries(snapshot, selectStoredQueries)),
    deserialize: (text) =>
      transformQueries(JSON.parse(text), (queries) => queries.filter((query) => !isExcluded(query))),
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // The library deletes a cache that it cannot read and then rejects. The app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => queryClient.clear());
  persistQueryClientSubscribe({
    ...options,
    // The default would drop data whose latest refetch failed, which is when it is needed.
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
    },
  });
}
