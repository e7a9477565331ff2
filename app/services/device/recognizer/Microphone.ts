import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { deactivateAudioSession } from '../audioSession';
import { NativeSession, type SessionRequest } from './NativeSession';
import { waitMs } from '../timing';

/** A teardown can follow `end`, and it would act on a session that started in between. */
const TEARDOWN_DELAY_MS = 300;

/** Owns the one native recognizer, which successive runs share. */
export class Microphone {
  private session: NativeSession | null = null;
  private teardown = Promise.resolve();
  private isReleased = true;

  constructor() {
    ExpoSpeechRecognitionModule.addListener('start', () => {
      // A session that was aborted or timed out can still open the microphone.
      if (!this.session) ExpoSpeechRecognitionModule.abort();
    });
    ExpoSpeechRecognitionModule.addListener('end', () => {
      if (this.isReleased) deactivateAudioSession();
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.teardown;
  }

  /** Resolves at the session's end, to its error code or null. Await `waitUntilIdle` first. */
  runSession(request: SessionRequest): Promise<string | null> {
    this.isReleased = false;
    const sessionEnd = new Promise<string | null>((resolve) => {
      this.session = new NativeSession(request, (errorCode) => {
        this.session = null;
        resolve(errorCode);
      });
    });
    this.teardown = sessionEnd.then(() => waitMs(TEARDOWN_DELAY_MS));
    this.session?.start();
    return sessionEnd;
  }

  stopSession(): void {
    this.session?.stop();
  }

  /** Aborts the session, if there is one, and deactivates the audio session after it. */
  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    if (this.session) this.session.abort();
    else deactivateAudioSession();
  }
}
