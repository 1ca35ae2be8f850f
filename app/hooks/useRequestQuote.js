import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import { useRequireSignIn } from './useRequireSignIn.js';

const SIGN_IN_PROMPT = {
  title: 'Sign in to request a quote',
  message: 'We keep your quotes in your account and email you when they are priced.',
};

/** Carries `lines` and `onSent` to the form, because route parameters are strings. */
export const useQuoteRequestStore = create(() => ({ lines: [] }));

/**
 * Returns `requestQuote(lines, { postcode?, onSent? })`, which opens the form, after sign-in, for lines from
 * `buildLine`. The form calls `onSent()` once the server has the request.
 */
export function useRequestQuote() {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  return (lines, { onSent, ...params } = {}) =>
    requireSignIn(() => {
      useQuoteRequestStore.setState({ lines, onSent });
      navigation.navigate('QuoteRequest', params);
    }, SIGN_IN_PROMPT);
}
