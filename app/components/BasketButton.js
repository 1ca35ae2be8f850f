import { navigateToTab } from '../services/rootNavigation.js';
import { useBasketItemCount } from '../stores/basketStore.js';
import { IconButton } from './IconButton.js';

/** A header action for screens that cover the tab bar. */
export function BasketButton() {
  return (
    <IconButton
      icon="basket-outline"
      label="Open basket"
      badgeCount={useBasketItemCount()}
      onPress={() => navigateToTab('Basket')}
    />
  );
}
