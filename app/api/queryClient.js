import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToAccountChange, useSessionStore } from '../stores/sessionStore.js';
import { startCacheEviction } from './cacheLimits.js';
import { startOfflineCache } from './offlineCache.js';

const MAX_RESUMED_READS = 3;

/** The first element of every query key that holds one account's data. The second is the account's id. */
export const ACCOUNT_QUERY_SCOPE = 'account';

/** Such a read pauses until the app is online. Retrying any other failure is the customer's decision. */
function isInterruptedByDisconnection(failureCount, error) {
  return error.code === 'network' && !onlineManager.isOnline() && failureCount < MAX_RESUMED_READS;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // cacheLimits.js evicts by count, because eviction by age would also empty the offline cache.
    queries: { retry: isInterruptedByDisconnection, retryDelay: 0, gcTime: Infinity },
    // A write is never queued for later.
    mutations: { retry: false, networkMode: 'always' },
  },
});

function belongsToOtherAccount({ queryKey: [scope, userId] }) {
  return scope === ACCOUNT_QUERY_SCOPE && (!userId || userId !== useSessionStore.getState().user?.id);
}

/** Connects the query cache to the app state, the restored session and the device's storage. */
export async function startQueryClient() {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  subscribeToAccountChange(() => queryClient.removeQueries({ predicate: belongsToOtherAccount }));
  startCacheEviction(queryClient);
  await startOfflineCache(queryClient, { isExcluded: belongsToOtherAccount });
}
