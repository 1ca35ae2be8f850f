import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { subscribeToAccountChange } from '../stores/sessionStore.js';

/** The first element of every query key that holds one account's data. */
export const ACCOUNT_QUERY_SCOPE = 'account';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retrying is the customer's decision, and a write is never queued for later.
    queries: { retry: false },
    mutations: { retry: false, networkMode: 'always' },
  },
});

/** Connects the query cache to the network state, the app state and the session. */
export async function startQueryClient(apiUrl) {
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  subscribeToAccountChange(({ user }) => {
    if (!user) queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_SCOPE] });
  });
}
