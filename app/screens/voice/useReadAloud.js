import { resolveVoiceId, splitSpeechText } from '@hobandhatch/domain/accounts/speech.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../services/useServices.js';

async function speakChunks(speech, text, { voiceId, speechRate }, signal) {
  const voices = await speech.getVoices();
  const options = { voiceId: resolveVoiceId(voices, voiceId), voices, rate: speechRate ?? 1 };
  for (const chunk of splitSpeechText(text, speech.maxTextLength)) {
    if (signal.aborted) return;
    await speech.speakText(chunk, options);
  }
}

/** Reads text aloud until it ends, is stopped, or the screen loses focus. `status` is idle, reading or failed. */
export function useReadAloud() {
  const { speech } = useServices();
  const [status, setStatus] = useState('idle');
  const controllerRef = useRef(null);

  const stopReading = useCallback(() => {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    controllerRef.current = null;
    speech.stopSpeaking();
    setStatus('idle');
  }, [speech]);
  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  const startReading = async (text, settings) => {
    stopReading();
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('reading');
    const finalStatus = await speakChunks(speech, text, settings, controller.signal).then(
      () => 'idle',
      () => 'failed',
    );
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setStatus(finalStatus);
  };

  return { status, startReading, stopReading };
}
