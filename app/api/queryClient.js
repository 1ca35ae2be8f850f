import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToAccountChange, useSessionStore } from '../stores/sessionStore.js';
import { startCacheEviction } from './cacheLimits.js';
import { startOfflineCache } from './offlineCache.js';

const RECONNECT_DELAY_MS = 1000;

/** The first element of every query key that holds one account's data. The second is the account's id. */
export const ACCOUNT_QUERY_SCOPE = 'account';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retrying is the customer's decision, and a write is never queued for later.
    // cacheLimits.js evicts by count, because eviction by age would also empty the offline cache.
    queries: { retry: false, gcTime: Infinity },
    mutations: { retry: false, networkMode: 'always' },
  },
});

function belongsToOtherAccount({ queryKey: [scope, userId] }) {
  return scope === ACCOUNT_QUERY_SCOPE && (!userId || userId !== useSessionStore.getState().user?.id);
}

/** A connection is reported just before it can carry requests, so the retries that it starts have to wait. */
function subscribeToConnection(setOnline) {
  let reconnectTimeout;
  return NetInfo.addEventListener(({ isConnected }) => {
    clearTimeout(reconnectTimeout);
    if (isConnected === false) setOnline(false);
    else reconnectTimeout = setTimeout(() => setOnline(true), RECONNECT_DELAY_MS);
  });
}

/** Connects the query cache to the network state, the app state, the restored session and the device's storage. */
export async function startQueryClient(apiUrl) {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  onlineManager.setEventListener(subscribeToConnection);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  subscribeToAccountChange(() => queryClient.removeQueries({ predicate: belongsToOtherAccount }));
  startCacheEviction(queryClient);
  await startOfflineCache(queryClient, { isExcluded: belongsToOtherAccount });
}
