import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';
import { App } from '../app/App.js';
import { applePay } from './standIns/applePay.js';
import { appRelease } from './standIns/appRelease.js';
import { configureBarcodeDecoder } from './standIns/barcodeDecoder.js';
import { createPushServiceFake } from './standIns/createPushServiceFake.js';
import { DepotMap } from './standIns/DepotMap.js';
import { deviceAuthentication } from './standIns/deviceAuthentication.js';
import { observeUncaughtErrors } from './standIns/observeUncaughtErrors.js';
import { pdf } from './standIns/pdf.js';
import { shareLink } from './standIns/shareLink.js';
import { speech } from './standIns/speech.js';
import { tokenStore } from './standIns/tokenStore.js';

// Browser tests run one exported bundle against several servers, so they set the addresses at run time.
const apiUrl = globalThis.HOB_AND_HATCH_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
const outboxUrl = globalThis.HOB_AND_HATCH_OUTBOX_URL ?? process.env.EXPO_PUBLIC_OUTBOX_URL;

// Detaches inactive tabs as iOS and Android do, which also removes them from the focus order.
enableScreens();
configureBarcodeDecoder();
const pushService = createPushServiceFake(outboxUrl);
const services = {
  apiUrl,
  applePay,
  appRelease,
  DepotMap,
  deviceAuthentication,
  observeUncaughtErrors,
  pdf,
  pushService,
  shareLink,
  speech,
  tokenStore,
};

// A payment popup ends on this path, and only has to notify the window that opened it.
if (globalThis.location.pathname === '/payment-return') maybeCompleteAuthSession();
else registerRootComponent(() => <App services={services} />);
