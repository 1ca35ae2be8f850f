import { useMutation } from '@tanstack/react-query';
import { invalidateCards } from '../api/cards.js';
import { api } from '../api/client.js';
import { showPrompt } from '../stores/feedbackStore.js';
import { getReturnUrl, runPaymentPage } from './paymentPage.js';

function askToRetrySetup(error) {
  return showPrompt({
    icon: 'card-outline',
    tone: 'warning',
    title: "We couldn't check your card",
    message: `${error.message} You won't need to type it again.`,
    confirmLabel: 'Try again',
    cancelLabel: 'Cancel',
  });
}

async function confirmCardSetup(setupId) {
  try {
    return await api.post(`/cards/setup/${setupId}/confirm`);
  } catch (error) {
    if (error.code === 'card_setup_incomplete') return null;
    if (!error.isRefusal && (await askToRetrySetup(error))) return await confirmCardSetup(setupId);
    throw error;
  } finally {
    invalidateCards();
  }
}

/**
 * Takes a card on the processor's page. `setup` is `{ shouldSaveCard, replacesCardId? }`.
 * Resolves to the card, or to null when the page was closed unfinished.
 */
export async function addCard(setup, onStep) {
  const { setupId, actionUrl } = await api.post('/cards/setup', { ...setup, returnUrl: getReturnUrl() });
  return runPaymentPage({ actionUrl, method: 'card' }, () => confirmCardSetup(setupId), onStep);
}

export function useSaveCardMutation() {
  return useMutation({ mutationFn: (replacesCardId) => addCard({ shouldSaveCard: true, replacesCardId }) });
}
