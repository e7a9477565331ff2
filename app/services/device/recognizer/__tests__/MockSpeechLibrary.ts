import { EventEmitter } from 'node:events';

import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';
import { Platform } from 'react-native';

export const NATIVE_START_DELAY_MS = 50;

export const GRANTED = { granted: true, canAskAgain: true };
export const UNDETERMINED = { granted: false, canAskAgain: true };
export const DENIED = { granted: false, canAskAgain: false };

/** The native module of expo-speech-recognition, as its Swift and Kotlin sources behave. */
export class MockSpeechLibrary {
  isMicrophoneOpen = false;
  locales = ['de-DE', 'en-GB', 'en-US'];
  onDeviceLocales = ['en-US'];
  startDelayMs = NATIVE_START_DELAY_MS;
  /** Each `start()` consumes one of these codes and fails with it. */
  startErrorCodes: string[] = [];

  private readonly emitter = new EventEmitter();
  private startTimer: ReturnType<typeof setTimeout> | undefined;

  addListener = (eventName: string, listener: (event: unknown) => void) => {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  };

  start = jest.fn<undefined, [ExpoSpeechRecognitionOptions]>(() => {
    const errorCode = this.isMicrophoneOpen ? 'busy' : this.startErrorCodes.shift();
    this.startTimer = setTimeout(() => {
      if (errorCode) {
        this.failSession(errorCode);
      } else {
        this.isMicrophoneOpen = true;
        this.emit('start');
      }
    }, this.startDelayMs);
  });

  stop = jest.fn(() => {
    setTimeout(() => {
      if (Platform.OS === 'ios') this.endSession();
      else if (this.isMicrophoneOpen) this.failSession('client');
    });
  });

  abort = jest.fn(() => {
    // iOS does not cancel a pending start.
    if (Platform.OS === 'android') clearTimeout(this.startTimer);
    this.isMicrophoneOpen = false;
    setTimeout(() => this.failSession('aborted'));
  });

  supportsOnDeviceRecognition = jest.fn(() => true);

  getSupportedLocales = jest.fn(() =>
    Promise.resolve({
      locales: this.locales,
      installedLocales: Platform.OS === 'ios' ? this.locales : this.onDeviceLocales,
    }),
  );

  androidTriggerOfflineModelDownload = jest.fn(() =>
    Promise.resolve({ status: 'download_success' }),
  );

  setAudioSessionActiveIOS = jest.fn();
  getMicrophonePermissionsAsync = jest.fn(() => Promise.resolve(GRANTED));
  requestMicrophonePermissionsAsync = jest.fn(() => Promise.resolve(GRANTED));
  getSpeechRecognizerPermissionsAsync = jest.fn(() => Promise.resolve(UNDETERMINED));
  requestSpeechRecognizerPermissionsAsync = jest.fn(() => Promise.resolve(GRANTED));

  emit(eventName: string, event: unknown = null): void {
    if (this.emitter.listenerCount(eventName) > 0) this.emitter.emit(eventName, event);
  }

  /** Speech is lost while the microphone is closed. */
  emitResult(transcript: string, isFinal = false): void {
    if (!this.isMicrophoneOpen) return;
    this.emit('result', { isFinal, results: transcript === '' ? [] : [{ transcript }] });
  }

  /** Emits partial results that grow by one word each. */
  emitPartials(transcript: string): void {
    for (const match of transcript.matchAll(/\S+/g)) {
      this.emitResult(transcript.slice(0, match.index + match[0].length));
    }
  }

  failSession(errorCode: string): void {
    this.emit('error', { error: errorCode });
    this.endSession();
  }

  endSession(): void {
    this.isMicrophoneOpen = false;
    this.emit('end');
  }
}
