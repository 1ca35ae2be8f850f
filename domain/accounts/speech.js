const SENTENCE_END_PATTERN = /[.!?]['"’”)]?\s|\n/g;

function findChunkEnd(text) {
  const sentenceEnd = [...text.matchAll(SENTENCE_END_PATTERN)].at(-1);
  if (sentenceEnd) return sentenceEnd.index + sentenceEnd[0].length;
  return text.lastIndexOf(' ') + 1 || text.length;
}

/** Splits `text` into chunks shorter than `maxLength`: between sentences, or else between words. */
export function splitSpeechText(text, maxLength) {
  const chunks = [];
  let remainder = text.trim();
  while (remainder) {
    const endIndex =
      remainder.length < maxLength ? remainder.length : findChunkEnd(remainder.slice(0, maxLength - 1));
    chunks.push(remainder.slice(0, endIndex).trim());
    remainder = remainder.slice(endIndex).trim();
  }
  return chunks;
}

const isBritish = (voice) => /^en[-_]GB/i.test(voice.language);

/** Returns the English `voices`, British first. */
export function listEnglishVoices(voices) {
  return voices
    .filter((voice) => /^en([-_]|$)/i.test(voice.language))
    .sort((left, right) => isBritish(right) - isBritish(left));
}

/**
 * Returns the identifier to speak with, or null for the device's default. The account's `voiceId` may come
 * from another device, and an available English voice then replaces it.
 */
export function resolveVoiceId(voices, voiceId) {
  if (!voiceId) return null;
  if (voices.some((voice) => voice.identifier === voiceId)) return voiceId;
  return listEnglishVoices(voices)[0]?.identifier ?? null;
}
