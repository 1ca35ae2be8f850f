import { useNavigation } from '@react-navigation/native';
import { showPrompt } from '../stores/feedbackStore.js';
import { setPendingAction, useSessionStore } from '../stores/sessionStore.js';

/**
 * Returns `requireSignIn(action, prompt)`, which runs `action` now, or for a guest once they have signed in.
 * With `prompt`, a `{ title, message }`, a guest is asked first; without it the sign-in screen opens directly.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  return async (action, prompt) => {
    if (useSessionStore.getState().user) return action();
    const labels = { icon: 'person-outline', confirmLabel: 'Sign in', cancelLabel: 'Not now' };
    if (prompt && !(await showPrompt({ ...labels, ...prompt }))) return;
    setPendingAction(action);
    navigation.navigate('SignIn');
  };
}
