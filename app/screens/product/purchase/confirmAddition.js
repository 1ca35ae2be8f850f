import { navigateToTab } from '../../../navigation/rootNavigation.js';
import { showToast } from '../../../stores/feedbackStore.js';

export function confirmAddition() {
  showToast('Added to basket', { label: 'View basket', onPress: () => navigateToTab('Basket') });
}
