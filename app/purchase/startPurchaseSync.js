import { focusManager, onlineManager } from '@tanstack/react-query';
import { refreshBasket, scheduleBasketFlush } from '../api/basketSync.js';
import { navigationRef } from '../services/rootNavigation.js';
import { useBasketStore } from '../stores/basketStore.js';
import { subscribeToAccountChange } from '../stores/sessionStore.js';
import { recoverDrafts } from './recoverDrafts.js';

export function refreshPurchaseState() {
  recoverDrafts();
  return refreshBasket();
}

/** Keeps the basket and unfinished purchases in step with the session and the server. */
export function startPurchaseSync() {
  refreshPurchaseState();
  subscribeToAccountChange(refreshPurchaseState);
  navigationRef.addListener('ready', recoverDrafts);
  focusManager.subscribe((isFocused) => isFocused && refreshPurchaseState());
  onlineManager.subscribe((isOnline) => isOnline && refreshPurchaseState());
  useBasketStore.subscribe((basket, previousBasket) => {
    if (basket.pendingEdits.length > previousBasket.pendingEdits.length) scheduleBasketFlush();
    else if (basket.version < previousBasket.version) refreshBasket();
  });
}
