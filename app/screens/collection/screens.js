import { DepotPickerScreen } from './DepotPickerScreen.js';
import { DepotsScreen } from './DepotsScreen.js';

export const collectionScreens = {
  Depots: { getComponent: () => DepotsScreen, path: 'depots' },
  DepotPicker: { getComponent: () => DepotPickerScreen, path: 'depots/choose' },
};
