import { useRequestQuoteRevisionMutation } from '../../api/quotes.js';
import { showError, showPrompt } from '../../stores/feedbackStore.js';

const REVISION_PROMPT = {
  icon: 'chatbubble-ellipses-outline',
  title: 'Ask us to revise this quote?',
  message:
    'We’ll email you a date for the full order, or a quote for what we can supply. It’s on hold until then.',
  confirmLabel: 'Send request',
  cancelLabel: 'Not now',
};

/** Returns the Button props that send the quote `quoteId` back to staff, and then call the optional `onSent()`. */
export function useQuoteRevisionAction(quoteId, onSent) {
  const mutation = useRequestQuoteRevisionMutation(quoteId);
  const requestRevision = async () => {
    if (!(await showPrompt(REVISION_PROMPT))) return;
    await mutation.mutateAsync().then(onSent, (error) => showError('We couldn’t send that', error));
  };
  return {
    label: 'Ask us to revise it',
    isBusy: mutation.isPending,
    requiresConnection: true,
    onPress: requestRevision,
  };
}
