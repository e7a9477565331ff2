import { Platform } from 'react-native';

import { SpeechSupport } from '@modules/speech-support';

/** `AudioManager.MODE_NORMAL`. The other modes are ringing, calls and assistant conversations. */
const NORMAL_AUDIO_MODE = 0;
const POLL_INTERVAL_MS = 500;

/**
 * During a call, Android feeds the recognizer silence and raises no event. On iOS this is always
 * false, because the library emits the error `interrupted`.
 */
export function isCallActive(): boolean {
  return Platform.OS === 'android' && SpeechSupport.getAudioMode() > NORMAL_AUDIO_MODE;
}

/** Calls `listener` repeatedly while `isCallActive`. Returns the unsubscribe function. */
export function subscribeToCalls(listener: () => void): () => void {
  const timer = setInterval(() => {
    if (isCallActive()) listener();
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
