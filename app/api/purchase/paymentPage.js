import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { showPrompt } from '../../stores/feedbackStore.js';

const REOPEN_PROMPT = {
  icon: 'lock-closed-outline',
  title: 'One more step',
  message: "The secure payment page didn't open by itself.",
  confirmLabel: 'Open payment page',
  cancelLabel: 'Cancel',
};

export function getReturnUrl() {
  return createURL('payment-return');
}

/**
 * Shows a provider's page and resolves once it has closed, for whatever reason: only the server knows the result.
 * `onStep` receives 'awaitingCustomer' and then 'confirming'.
 */
export async function openPaymentPage(actionUrl, onStep) {
  onStep?.('awaitingCustomer');
  try {
    await openAuthSessionAsync(actionUrl, getReturnUrl());
  } catch {
    // A browser blocks a window that opens long after the last tap. The prompt supplies a new tap.
    if (await showPrompt(REOPEN_PROMPT)) await openPaymentPage(actionUrl);
  }
  onStep?.('confirming');
}
