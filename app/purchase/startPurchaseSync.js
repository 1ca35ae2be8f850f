import { focusManager, onlineManager } from '@tanstack/react-query';
import { navigationRef } from '../services/rootNavigation.js';
import { assignBasketOwner, useBasketStore } from '../stores/basketStore.js';
import { assignCheckoutOwner } from '../stores/checkoutStore.js';
import { subscribeToAccountChange, useSessionStore } from '../stores/sessionStore.js';
import { refreshBasket, scheduleBasketFlush } from '../api/basketSync.js';
import { recoverDrafts } from './recoverDrafts.js';

export function refreshPurchaseState() {
  recoverDrafts();
  return refreshBasket();
}

function applySession(session) {
  assignBasketOwner(session);
  assignCheckoutOwner(session);
  refreshPurchaseState();
}

/** Keeps the basket and unfinished purchases in step with the session and the server. */
export function startPurchaseSync() {
  applySession(useSessionStore.getState());
  subscribeToAccountChange(applySession);
  navigationRef.addListener('ready', recoverDrafts);
  focusManager.subscribe((isFocused) => isFocused && refreshPurchaseState());
  onlineManager.subscribe((isOnline) => isOnline && refreshPurchaseState());
  useBasketStore.subscribe((basket, previousBasket) => {
    if (basket.pendingEdits.length > previousBasket.pendingEdits.length) scheduleBasketFlush();
    else if (basket.version < previousBasket.version) refreshBasket();
  });
}
