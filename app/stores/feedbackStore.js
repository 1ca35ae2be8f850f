import { create } from 'zustand';

export const useFeedbackStore = create(() => ({ prompt: null, toast: null }));

let promptCount = 0;

/**
 * Opens the prompt sheet with `{ title, message, icon?, tone?, confirmLabel?, cancelLabel? }`.
 * Resolves to true when the customer confirms. Without `cancelLabel` it has one button.
 */
export function showPrompt(options) {
  useFeedbackStore.getState().prompt?.respond(false);
  return new Promise((resolve) => {
    const respond = (isConfirmed) => {
      useFeedbackStore.setState({ prompt: null });
      resolve(isConfirmed);
    };
    useFeedbackStore.setState({ prompt: { ...options, id: ++promptCount, respond } });
  });
}

/** Reports a failed action that has no inline error view. */
export function showError(title, error) {
  return showPrompt({ title, message: error.message, icon: 'alert-circle-outline', tone: 'danger' });
}

/** Shows a brief confirmation. `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  useFeedbackStore.setState({ toast: { message, action, icon: 'checkmark-circle' } });
}

/** Shows briefly why the customer has to wait. */
export function showWaitToast(message) {
  useFeedbackStore.setState({ toast: { message, icon: 'hourglass-outline' } });
}

export function hideToast() {
  useFeedbackStore.setState({ toast: null });
}
