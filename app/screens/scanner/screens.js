import { ScannerScreen } from './ScannerScreen.js';

export const scannerScreens = {
  Scan: { getComponent: () => ScannerScreen, path: 'scan', isTab: true },
};
