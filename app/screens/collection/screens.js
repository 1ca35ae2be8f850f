import { DepotPickerScreen } from './DepotPickerScreen.js';
import { DepotsScreen } from './DepotsScreen.js';

export const collectionScreens = {
  Depots: { component: DepotsScreen, path: 'depots' },
  DepotPicker: { component: DepotPickerScreen, path: 'depots/choose' },
};
