import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { showPrompt } from '../stores/feedbackStore.js';

const DISCARD_PROMPT = {
  icon: 'create-outline',
  tone: 'danger',
  title: 'Discard what you entered?',
  message: "It hasn't been saved yet.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen closes while `hasUnsavedInput`.
 * Returns `leaveScreen(navigate)`, which calls `navigate` without asking, for use after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isSavedRef.current || (await showPrompt(DISCARD_PROMPT))) navigation.dispatch(data.action);
  });
  return (navigate) => {
    isSavedRef.current = true;
    navigate();
  };
}
