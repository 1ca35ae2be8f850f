import { speak } from 'expo-speech';
import { speech } from '../../../app/device/speech.js';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test.each(['onDone', 'onStopped'])(
  'speakText passes the voice and rate, and resolves on %s',
  async (callbackName) => {
    speak.mockImplementationOnce((text, options) => options[callbackName]());
    await speech.speakText('A fryer.', { voiceId: 'voice-1', rate: 1.5 });
    expect(speak).toHaveBeenLastCalledWith(
      'A fryer.',
      expect.objectContaining({ voice: 'voice-1', rate: 1.5, language: 'en-GB' }),
    );
  },
);

test('speakText rejects when the engine fails', async () => {
  speak.mockImplementationOnce((text, { onError }) => onError(new Error('no engine')));
  await expect(speech.speakText('A fryer.', { voiceId: null, rate: 1 })).rejects.toThrow('no engine');
});
