/** Stores the queries that have `meta: { isPersisted: true }` on the device. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { compareNewestFirst, isBrowsingData, isPersisted, truncatePages } from './cacheLimits.js';

// Increase it when the shape of a persisted response changes.
const CACHE_VERSION = '2';
// The screens can still read these responses as version 1 stored them.
const VERSION_1_QUERY_NAMES = ['categories', 'offers', 'wishlist'];
// Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTERS = 650_000;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const SUCCESS_STATE = { status: 'success', fetchStatus: 'idle', fetchMeta: null, error: null };
// The default would drop data whose latest refetch failed, which is when it is needed.
const DEHYDRATE_OPTIONS = {
  shouldDehydrateQuery: (query) => isPersisted(query) && query.state.data !== undefined,
};

/** Returns the JSON text of each query that fits in MAX_STORED_CHARACTERS. */
function serializeQueries(queries) {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  return queries
    .map((query) => ({
      ...query,
      state: { ...query.state, ...SUCCESS_STATE, data: truncatePages(query.state.data) },
    }))
    .sort((left, right) => isBrowsingData(left) - isBrowsingData(right) || compareNewestFirst(left, right))
    .map((query) => JSON.stringify(query))
    .filter(({ length }) => {
      if (length > remainingCharacters) return false;
      remainingCharacters -= length;
      return true;
    });
}

/** Joins the texts that were measured, so that each query is serialised once. */
function serializeSnapshot({ buster, timestamp, clientState }) {
  return `{"buster":"${buster}","timestamp":${timestamp},"clientState":{"queries":[${serializeQueries(clientState.queries)}]}}`;
}

/** Returns the usable part of a stored snapshot. The library discards one whose `buster` is not CACHE_VERSION. */
function migrateSnapshot({ buster, timestamp, clientState: { queries } }) {
  if (buster !== '1') return { buster, timestamp, queries };
  const readableQueries = queries.filter(({ queryKey }) => VERSION_1_QUERY_NAMES.includes(queryKey.at(-1)));
  return { buster: CACHE_VERSION, timestamp, queries: readableQueries };
}

/** Starting a request, searching and scrolling past the retained pages change nothing that is stored. */
function changesStoredData({ type, action, query }) {
  const { data } = query.state;
  return (
    isPersisted(query) && (type === 'removed' || (action?.type === 'success' && truncatePages(data) === data))
  );
}

/** Restores the stored queries, less those for which `isExcluded(query)` holds, and stores every later change. */
export async function startOfflineCache(queryClient, { isExcluded }) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'hobandhatch.queries',
    serialize: serializeSnapshot,
    deserialize(text) {
      const { queries, ...snapshot } = migrateSnapshot(JSON.parse(text));
      return { ...snapshot, clientState: { queries: queries.filter((query) => !isExcluded(query)) } };
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };
  // The library deletes a cache that it cannot read and then rejects. The app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => queryClient.clear());
  queryClient.getQueryCache().subscribe((event) => {
    if (changesStoredData(event)) persistQueryClientSave({ ...options, dehydrateOptions: DEHYDRATE_OPTIONS });
  });
}
