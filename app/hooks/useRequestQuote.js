import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import { useEditOptions } from './useEditOptions.js';
import { useRequireSignIn } from './useRequireSignIn.js';

const SIGN_IN_PROMPT = {
  title: 'Sign in to request a quote',
  message: 'We keep your quotes in your account and email you when they are priced.',
};

/** Carries `lines`, `note`, `onSent` and `onLineEdited` between screens, because route parameters are strings. */
export const useQuoteRequestStore = create(() => ({ lines: [] }));

/**
 * Returns `requestQuote(lines, { postcode?, note?, onSent? })`, which opens the form, after sign-in, for lines from
 * `buildLine`. The form calls `onSent()` once the server has the request.
 */
export function useRequestQuote() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (lines, { note, onSent, ...params } = {}) =>
    requireSignIn(() => {
      useQuoteRequestStore.setState({ lines, note, onSent });
      navigation.navigate('QuoteRequest', params);
    }, SIGN_IN_PROMPT);
}

/** The `lineKey` with which `useEditOptions` edits a line of the quote request form instead of the basket. */
export const QUOTE_LINE_KEY = 'quote';

/** Returns `editQuoteLine(line, onLineEdited)`, which opens the options of `line`. */
export function useEditQuoteLine() {
  const editOptions = useEditOptions();
  return (line, onLineEdited) => {
    useQuoteRequestStore.setState({ onLineEdited });
    editOptions({ ...line, lineKey: QUOTE_LINE_KEY });
  };
}

export function saveQuoteLine(line) {
  useQuoteRequestStore.getState().onLineEdited?.(line);
}
