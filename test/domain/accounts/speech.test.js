import fc from 'fast-check';
import { resolveVoiceId, splitSpeechText } from '../../../domain/accounts/speech.js';

describe('splitSpeechText', () => {
  test('splits 9,000 characters between sentences, below a limit of 4,000', () => {
    const text = 'This 2.5 kW fryer recovers its heat very fast. '.repeat(192).trim();
    const chunks = splitSpeechText(text, 4000);
    expect(chunks).toHaveLength(3);
    for (const chunk of chunks) {
      expect(chunk).toMatch(/^This .+ fast\.$/);
      expect(chunk.length).toBeLessThan(4000);
    }
    expect(chunks.join(' ')).toBe(text);
  });

  test('splits an overlong sentence between words', () => {
    expect(splitSpeechText('one two three four', 10)).toEqual(['one two', 'three', 'four']);
  });

  test('keeps every character and the limit for any text', () => {
    const removeSpace = (text) => text.replace(/\s/g, '');
    fc.assert(
      fc.property(
        fc.string({ maxLength: 300, size: 'max' }),
        fc.integer({ min: 2, max: 50 }),
        (text, maxLength) => {
          const chunks = splitSpeechText(text, maxLength);
          expect(chunks.filter((chunk) => chunk === '' || chunk.length >= maxLength)).toEqual([]);
          expect(removeSpace(chunks.join(''))).toBe(removeSpace(text));
        },
      ),
      { seed: 5 },
    );
  });
});

describe('resolveVoiceId', () => {
  const voices = [
    { identifier: 'french', language: 'fr-FR' },
    { identifier: 'american', language: 'en-US' },
    { identifier: 'british', language: 'en_GB' },
  ];

  test.each([
    ['an installed voice', voices, 'american', 'american'],
    ["another device's voice", voices, 'com.apple.voice.Daniel', 'british'],
    ['a device without English voices', voices.slice(0, 1), 'american', null],
    ['the device default', voices, null, null],
  ])('resolves %s', (description, installedVoices, voiceId, expectedId) => {
    expect(resolveVoiceId(installedVoices, voiceId)).toBe(expectedId);
  });
});
