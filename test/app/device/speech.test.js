import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { speech } from '../../../app/device/speech.js';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

const voices = [
  { identifier: 'polish', language: 'pl-PL' },
  { identifier: 'american', language: 'en-US' },
  { identifier: 'british', language: 'en-GB' },
];

async function readNativeOptions(settings, callbackName = 'onDone') {
  speak.mockImplementationOnce((text, options) => options[callbackName]());
  await speech.speakText('A fryer.', { voiceId: null, voices, rate: 1, ...settings });
  return speak.mock.lastCall[1];
}

test.each(['onDone', 'onStopped'])('speakText passes the voice, and resolves on %s', async (callbackName) => {
  expect(await readNativeOptions({ voiceId: 'american' }, callbackName)).toMatchObject({ voice: 'american' });
});

test('the default is British: by language on iOS, and by voice on Android', async () => {
  expect(await readNativeOptions()).toMatchObject(
    Platform.select({
      ios: { language: 'en-GB', voice: undefined },
      android: { language: 'en', voice: 'british' },
    }),
  );
});

test.each([
  [0.5, 0.5],
  [1, 1],
  [2, 1.33],
])('the rate %d is unchanged on Android, and %d on iOS', async (rate, iosRate) => {
  expect((await readNativeOptions({ rate })).rate).toBeCloseTo(
    Platform.select({ ios: iosRate, android: rate }),
  );
});

test('speakText rejects when the engine fails', async () => {
  speak.mockImplementationOnce((text, { onError }) => onError(new Error('no engine')));
  await expect(speech.speakText('A fryer.', { voiceId: null, voices, rate: 1 })).rejects.toThrow('no engine');
});
