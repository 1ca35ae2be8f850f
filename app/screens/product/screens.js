import { ConfiguratorScreen } from './configurator/ConfiguratorScreen.js';
import { KitchenScreen } from './kitchen/KitchenScreen.js';
import { KwhPriceScreen } from './KwhPriceScreen.js';
import { EditOptionsScreen, SharedConfigurationScreen } from './PresetScreens.js';
import { ProductScreen } from './ProductScreen.js';

export const productScreens = {
  Product: { component: ProductScreen, path: 'p/:productId' },
  Configurator: { component: ConfiguratorScreen, path: 'configure/:productId' },
  EditOptions: { component: EditOptionsScreen, path: 'options/:productId' },
  SharedConfiguration: { component: SharedConfigurationScreen, path: 'c/:shareCode?' },
  Kitchen: { component: KitchenScreen, path: 'account/kitchen', requiresSignIn: true },
  KwhPrice: { component: KwhPriceScreen, path: 'account/kwh-price', requiresSignIn: true },
};
