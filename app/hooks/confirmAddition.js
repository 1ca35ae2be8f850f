import { navigateToTab } from '../services/rootNavigation.js';
import { hideToast, showToast, useFeedbackStore } from '../stores/feedbackStore.js';

const VIEW_BASKET_ACTION = { label: 'View basket', onPress: () => navigateToTab('Basket') };

export function confirmAddition() {
  showToast('Added to basket', VIEW_BASKET_ACTION);
}

export function hideAdditionToast() {
  if (useFeedbackStore.getState().toast?.action === VIEW_BASKET_ACTION) hideToast();
}
