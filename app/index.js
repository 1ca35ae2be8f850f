import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';
import { applePay } from './device/applePay.js';
import { appRelease } from './device/appRelease.js';
import { createDepotMap } from './device/createDepotMap.js';
import { deviceAuthentication } from './device/deviceAuthentication.js';
import { observeUncaughtErrors } from './device/observeUncaughtErrors.js';
import { pdf } from './device/pdf.js';
import { pushService } from './device/pushService.js';
import { shareLink } from './device/shareLink.js';
import { speech } from './device/speech.js';
import { tokenStore } from './device/tokenStore.js';

const services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, ''),
  applePay,
  appRelease,
  DepotMap: createDepotMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  deviceAuthentication,
  observeUncaughtErrors,
  pdf,
  pushService,
  shareLink,
  speech,
  tokenStore,
};

preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
