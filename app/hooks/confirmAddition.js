import { navigateToTab } from '../services/rootNavigation.js';
import { showToast } from '../stores/feedbackStore.js';

export function confirmAddition() {
  showToast('Added to basket', { label: 'View basket', onPress: () => navigateToTab('Basket') });
}
