const VOICES = [
  { voiceURI: 'fr-fr-local', name: 'French voice', lang: 'fr-FR' },
  { voiceURI: 'en-us-local', name: 'American voice', lang: 'en-US' },
  { voiceURI: 'en-gb-local', name: 'British voice', lang: 'en-GB' },
];

/** Replaces the browser's speech engine with one that records utterances and speaks until it is told to end. */
export function installSpeechStub(page) {
  return page.addInitScript((voices) => {
    const utterances = (globalThis.utterances = []);
    globalThis.SpeechSynthesisUtterance = class {
      constructor(text) {
        this.text = text;
      }
    };
    Object.assign(speechSynthesis, {
      getVoices: () => voices,
      speak: (utterance) => utterances.push(utterance),
      cancel: () => Object.assign(utterances.at(-1), { isCancelled: true }).onerror({ error: 'interrupted' }),
    });
  }, VOICES);
}

export function listUtterances(page) {
  return page.evaluate(() =>
    globalThis.utterances.map(({ text, voice, rate, isCancelled = false }) => ({
      text,
      voiceId: voice?.voiceURI,
      rate,
      isCancelled,
    })),
  );
}

/** Ends the current utterance, with the Web Speech error code `error` if one is given. */
export function endUtterance(page, error) {
  return page.evaluate((event) => globalThis.utterances.at(-1)[event.error ? 'onerror' : 'onend'](event), {
    error,
  });
}
