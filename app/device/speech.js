import { listEnglishVoices } from '@hobandhatch/domain/accounts/speech.js';
import { getAvailableVoicesAsync, maxSpeechInputLength, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

// On iOS the library's rate 2 is the engine's maximum, which is about this many times the normal speed.
const IOS_MAX_SPEED = 4;

function buildIosOptions({ voiceId, rate }) {
  return {
    language: 'en-GB',
    voice: voiceId ?? undefined,
    rate: rate > 1 ? 1 + (rate - 1) / (IOS_MAX_SPEED - 1) : rate,
  };
}

/** The library reads `language` as a bare language code on Android, so only a voice can select British English. */
function buildAndroidOptions({ voiceId, voices, rate }) {
  return { language: 'en', voice: voiceId ?? listEnglishVoices(voices)[0]?.identifier, rate };
}

const buildSpeechOptions = Platform.select({ ios: buildIosOptions, android: buildAndroidOptions });

export const speech = {
  maxTextLength: maxSpeechInputLength,
  getVoices: getAvailableVoicesAsync,
  /**
   * `settings` is `{ voiceId, voices, rate }`, and a null `voiceId` means a British one of the device's `voices`.
   * Resolves when the speech ends or is stopped.
   */
  speakText: (text, settings) =>
    new Promise((resolve, reject) => {
      speak(text, { ...buildSpeechOptions(settings), onDone: resolve, onStopped: resolve, onError: reject });
    }),
  stopSpeaking: stop,
};
