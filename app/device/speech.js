import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from 'expo-speech';

export const speech = {
  maxTextLength: maxSpeechInputLength,
  getVoices: getAvailableVoicesAsync,
  /** Resolves when the speech ends or is stopped. */
  speakText: (text, { voiceId, rate }) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language: 'en-GB',
        voice: voiceId ?? undefined,
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stopSpeaking: stop,
};
