import { ConfiguratorScreen } from './configurator/ConfiguratorScreen.js';
import { KitchenScreen } from './kitchen/KitchenScreen.js';
import { KwhPriceScreen } from './KwhPriceScreen.js';
import { EditOptionsScreen, SharedConfigurationScreen } from './PresetScreens.js';
import { ProductScreen } from './ProductScreen.js';

export const productScreens = {
  Product: { getComponent: () => ProductScreen, path: 'p/:productId' },
  Configurator: { getComponent: () => ConfiguratorScreen, path: 'configure/:productId' },
  EditOptions: { getComponent: () => EditOptionsScreen, path: 'options/:productId' },
  SharedConfiguration: { getComponent: () => SharedConfigurationScreen, path: 'c/:shareCode?' },
  Kitchen: { getComponent: () => KitchenScreen, path: 'account/kitchen', requiresSignIn: true },
  KwhPrice: { getComponent: () => KwhPriceScreen, path: 'account/kwh-price', requiresSignIn: true },
};
