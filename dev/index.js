import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { App } from '../app/App.js';
import { tokenStore } from './standIns/tokenStore.js';

const services = {
  // Browser tests run one exported bundle against several servers, so they set the address at run time.
  apiUrl: globalThis.HOB_AND_HATCH_API_URL ?? process.env.EXPO_PUBLIC_API_URL,
  tokenStore,
};

// A payment popup ends on this path, and only has to notify the window that opened it.
if (globalThis.location.pathname === '/payment-return') maybeCompleteAuthSession();
else registerRootComponent(() => <App services={services} />);
