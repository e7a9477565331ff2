import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

/** Watchdog timeouts: the library can omit `start`, and omit `end` after a command or an error. */
const START_TIMEOUT_MS = 10_000;
const STOP_TIMEOUT_MS = 3000;
const END_TIMEOUT_MS = 500;

/** Never add `recordingOptions` or `audioSource`: they put audio on disk. */
const SESSION_OPTIONS: ExpoSpeechRecognitionOptions = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  // Android emits error "client" and no final result when stop() follows speech.
  interimResults: true,
  maxAlternatives: 1,
  iosTaskHint: 'dictation',
  androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

export interface SessionRequest {
  nativeLocale: string;
  contextualStrings: string[];
  onStart: () => void;
  onResult: (transcript: string, isFinal: boolean) => void;
  onVolume: (level: number) => void;
}

/** The native range is -2 to 10, and Android can exceed it. */
function toVolumeLevel(nativeValue: number): number {
  return Math.min(1, Math.max(0, (nativeValue + 2) / 12));
}

/** One native `start()`, which ends exactly once whatever the library emits. */
export class NativeSession {
  private state: 'starting' | 'listening' | 'ending' | 'ended' = 'starting';
  private isAbortPending = false;
  private errorCode: string | null = null;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: { remove: () => void }[] = [];

  /** `onEnd` receives the session's first error code, if it had one. */
  constructor(
    private readonly request: SessionRequest,
    private readonly onEnd: (errorCode: string | null) => void,
  ) {}

  start(): void {
    const { nativeLocale, contextualStrings, onResult, onVolume } = this.request;
    const library = ExpoSpeechRecognitionModule;
    this.subscriptions = [
      library.addListener('start', () => this.handleStart()),
      library.addListener('result', ({ results, isFinal }) =>
        onResult(results[0]?.transcript ?? '', isFinal),
      ),
      library.addListener('nomatch', () => onResult('', true)),
      library.addListener('volumechange', ({ value }) => onVolume(toVolumeLevel(value))),
      library.addListener('error', ({ error }) => this.handleError(error)),
      library.addListener('end', () => this.end()),
    ];
    this.setWatchdog(START_TIMEOUT_MS);
    library.start({ ...SESSION_OPTIONS, lang: nativeLocale, contextualStrings });
  }

  stop(): void {
    if (this.state === 'starting') {
      this.abort();
    } else if (this.state === 'listening') {
      this.expectEnd(STOP_TIMEOUT_MS);
      ExpoSpeechRecognitionModule.stop();
    }
  }

  abort(): void {
    // Before its `start` event, iOS answers abort() with `end` and then opens the microphone.
    if (this.state === 'starting' && Platform.OS === 'ios') {
      this.isAbortPending = true;
      return;
    }
    this.expectEnd(END_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.abort();
  }

  private handleStart(): void {
    if (this.state !== 'starting') return;
    this.state = 'listening';
    clearTimeout(this.watchdog);
    if (this.isAbortPending) this.abort();
    else this.request.onStart();
  }

  private handleError(errorCode: string): void {
    if (errorCode === 'aborted') return;
    this.errorCode ??= errorCode;
    this.expectEnd(END_TIMEOUT_MS);
  }

  private expectEnd(timeoutMs: number): void {
    this.state = 'ending';
    this.setWatchdog(timeoutMs);
  }

  private setWatchdog(timeoutMs: number): void {
    clearTimeout(this.watchdog);
    this.watchdog = setTimeout(() => {
      this.errorCode ??= 'watchdog-timeout';
      ExpoSpeechRecognitionModule.abort();
      this.end();
    }, timeoutMs);
  }

  private end(): void {
    if (this.state === 'ended') return;
    this.state = 'ended';
    clearTimeout(this.watchdog);
    for (const subscription of this.subscriptions) subscription.remove();
    this.onEnd(this.errorCode);
  }
}
