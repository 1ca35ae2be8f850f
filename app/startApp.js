import { loadAsync } from 'expo-font';
import { configureApiClient } from './api/client.js';
import { startPurchaseSync } from './purchase/startPurchaseSync.js';
import { startQueryClient } from './api/queryClient.js';
import { hydrateStores } from './stores/createPersistedStore.js';
import { restoreSession } from './stores/sessionStore.js';
import { fontAssets } from './theme/typography.js';

async function restoreState({ apiUrl, tokenStore }) {
  await hydrateStores();
  await restoreSession(tokenStore);
  await startQueryClient(apiUrl);
  startPurchaseSync();
}

/** Prepares everything that the first screen needs. It reads the device only and never waits for the API. */
export async function startApp(services) {
  configureApiClient(services.apiUrl);
  await Promise.all([loadAsync(fontAssets), restoreState(services)]);
}
