import { noop, onlineManager } from '@tanstack/react-query';
import { useBasketStore } from '../stores/basketStore.js';
import { showPrompt } from '../stores/feedbackStore.js';
import { endSession, getSessionToken } from '../stores/sessionStore.js';
import { flushBasketEdits } from './basketSync.js';
import { api } from './client.js';

const UNSYNCED_BASKET_PROMPT = {
  icon: 'cloud-offline-outline',
  tone: 'danger',
  title: 'Lose your basket changes?',
  message:
    "Your latest changes haven't reached your account. Stay signed in, and we'll save them when you're back online.",
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
};

/** Revokes the tokens of sessions that were signed out. A token stays stored until the server has dropped it. */
async function revokePendingTokens(tokenStore) {
  for (const token of await tokenStore.getPendingRevocations()) {
    await api.post('/auth/logout', undefined, { token }).catch((error) => {
      if (error.status !== 401) throw error;
    });
    const tokens = await tokenStore.getPendingRevocations();
    await tokenStore.setPendingRevocations(tokens.filter((other) => other !== token));
  }
}

/** Signs this device out, also offline, unless the customer chooses to keep basket edits that could not be sent. */
export async function signOut(tokenStore) {
  const token = getSessionToken();
  if (onlineManager.isOnline()) await flushBasketEdits().catch(noop);
  if (useBasketStore.getState().pendingEdits.length > 0 && !(await showPrompt(UNSYNCED_BASKET_PROMPT)))
    return;
  try {
    await tokenStore.setPendingRevocations([...(await tokenStore.getPendingRevocations()), token]);
  } finally {
    await endSession('signedOut');
  }
  revokePendingTokens(tokenStore).catch(noop);
}

/** Retries the pending revocations now and on each reconnection. */
export function startTokenRevocation(tokenStore) {
  const retryRevocations = () => revokePendingTokens(tokenStore).catch(noop);
  retryRevocations();
  onlineManager.subscribe((isOnline) => isOnline && retryRevocations());
}
