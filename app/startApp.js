import { loadAsync } from 'expo-font';
import { configureApiClient } from './api/client.js';
import { startConnectionMonitor } from './api/connection.js';
import { startErrorReporting } from './api/errorReports.js';
import { startQueryClient } from './api/queryClient.js';
import { expireCachedSales } from './api/saleExpiry.js';
import { startTokenRevocation } from './api/signOut.js';
import { startPurchaseSync } from './purchase/startPurchaseSync.js';
import { hydrateStores } from './stores/createPersistedStore.js';
import './stores/persistedStores.js';
import { restoreSession } from './stores/sessionStore.js';
import { fontAssets } from './theme/typography.js';

async function restoreState(services) {
  await hydrateStores();
  startErrorReporting(services);
  await restoreSession(services.tokenStore);
  await startQueryClient();
  expireCachedSales();
  startTokenRevocation(services.tokenStore);
  startPurchaseSync();
}

/** Prepares everything that the first screen needs. It reads the device only and never waits for the API. */
export async function startApp(services) {
  configureApiClient(services.apiUrl, services.appRelease.requestHeaders);
  startConnectionMonitor(services.apiUrl);
  await Promise.all([loadAsync(fontAssets), restoreState(services)]);
}
