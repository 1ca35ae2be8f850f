import { useBasketLines } from '../../stores/basketStore.js';
import { DepotBrowser } from './DepotBrowser.js';

export function DepotsScreen() {
  return <DepotBrowser title="Collection points" basket={{ lines: useBasketLines() }} />;
}
