import { createURL } from 'expo-linking';
import { stackScreens, tabScreens } from './screenRegistry.js';

function mapScreenPaths(screens) {
  return Object.fromEntries(
    Object.entries(screens)
      .filter(([, screen]) => 'path' in screen)
      .map(([name, { path }]) => [name, path]),
  );
}

/** Links use the app's scheme, or the server's origin as universal links. */
export function createLinking(apiUrl) {
  return {
    prefixes: [createURL('/'), apiUrl],
    // The browser session that opened a payment page consumes its return link.
    filter: (url) => !url.includes('payment-return'),
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapScreenPaths(tabScreens) }, ...mapScreenPaths(stackScreens) },
    },
  };
}
