import { Screen } from '../../components/Screen.js';

export function ScannerScreen() {
  return <Screen title="Scan" isTab />;
}
