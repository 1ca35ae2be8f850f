import { navigateToTab } from '../services/rootNavigation.js';
import { EmptyState } from './EmptyState.js';

export function EmptyBasket() {
  return (
    <EmptyState
      icon="basket-outline"
      title="Your basket is empty"
      message="Browse the range, search by part number or scan a barcode."
      action={{ label: 'Browse equipment', onPress: () => navigateToTab('Home') }}
    />
  );
}
