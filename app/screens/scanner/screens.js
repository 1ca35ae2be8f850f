import { ScannerScreen } from './ScannerScreen.js';

export const scannerScreens = {
  Scan: { component: ScannerScreen, path: 'scan', isTab: true },
};
