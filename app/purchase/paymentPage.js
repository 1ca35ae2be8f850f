import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { showPrompt } from '../stores/feedbackStore.js';

const REOPEN_PROMPT = {
  icon: 'lock-closed-outline',
  title: 'One more step',
  message: "You haven't finished on the secure payment page yet.",
  confirmLabel: 'Open payment page',
  cancelLabel: 'Cancel',
};

export function getReturnUrl() {
  return createURL('payment-return');
}

/** Resolves to true when the customer finished or closed the page, and to false when it was interrupted. */
async function openPage({ actionUrl, method }) {
  try {
    const { type } = await openAuthSessionAsync(actionUrl, getReturnUrl(), {
      // iOS asks for consent "to sign in" before it shares Safari's cookies, which only PayPal and iwocaPay use.
      preferEphemeralSession: method === 'card',
      // On Android, a page in a task of its own outlives an abandoned payment and cannot be closed from the app.
      createTask: false,
    });
    // Android also reports 'dismiss' when the customer returns from their bank's app through this app's icon.
    return Platform.OS !== 'android' || type === 'success';
  } catch {
    // A browser blocks a window that opens long after the last tap, and iOS a page opened in the background.
    return false;
  }
}

/**
 * Shows a provider's `page`, an `{ actionUrl, method }`, and resolves to `readResult()`, because only the server
 * knows the result. That is null while the page is unfinished. `onStep` receives 'awaitingCustomer' and 'confirming'.
 */
export async function runPaymentPage(page, readResult, onStep) {
  onStep?.('awaitingCustomer');
  const isClosed = await openPage(page);
  onStep?.('confirming');
  const result = await readResult();
  if (result || isClosed) return result;
  onStep?.('awaitingCustomer');
  return (await showPrompt(REOPEN_PROMPT)) ? runPaymentPage(page, readResult, onStep) : null;
}
