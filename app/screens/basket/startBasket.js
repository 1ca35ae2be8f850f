import { focusManager, onlineManager } from '@tanstack/react-query';
import { flushBasketEdits, refreshBasket } from '../../api/basketSync.js';
import { assignBasketOwner, useBasketStore } from '../../stores/basketStore.js';
import { subscribeToAccountChange, useSessionStore } from '../../stores/sessionStore.js';

function applySession(session) {
  assignBasketOwner(session);
  refreshBasket();
}

/** Keeps the basket in step with the session and the server. Call it after the session is restored. */
export function startBasket() {
  applySession(useSessionStore.getState());
  subscribeToAccountChange(applySession);
  focusManager.subscribe((isFocused) => isFocused && refreshBasket());
  onlineManager.subscribe((isOnline) => isOnline && refreshBasket());
  useBasketStore.subscribe((basket, previousBasket) => {
    if (basket.pendingEdits.length > previousBasket.pendingEdits.length) flushBasketEdits();
  });
}
