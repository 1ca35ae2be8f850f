const VOICE_LOAD_TIMEOUT_MS = 500;
const STOPPED_ERROR_CODES = ['canceled', 'interrupted'];

/** A browser loads its voices late, and never announces that it has none. */
async function loadVoices() {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.onvoiceschanged = resolve;
      setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

/** Speaks through the Web Speech API, with Android's length limit. */
export const speech = {
  maxTextLength: 4000,
  getVoices: async () =>
    (await loadVoices()).map(({ voiceURI, name, lang }) => ({ identifier: voiceURI, name, language: lang })),
  speakText: (text, { voiceId, rate }) =>
    new Promise((resolve, reject) => {
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
        lang: 'en-GB',
        voice: speechSynthesis.getVoices().find((voice) => voice.voiceURI === voiceId) ?? null,
        rate,
        onend: () => resolve(),
        onerror: ({ error }) => (STOPPED_ERROR_CODES.includes(error) ? resolve() : reject(new Error(error))),
      });
      speechSynthesis.speak(utterance);
    }),
  stopSpeaking: async () => speechSynthesis.cancel(),
};
