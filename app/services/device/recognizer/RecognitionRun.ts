import { Platform } from 'react-native';

import { selectContextualStrings } from '@/domain/scoring/selectContextualStrings';

import type { Microphone } from './Microphone';
import type { RecognitionPermission } from './RecognitionPermission';
import { TranscriptAccumulator } from './TranscriptAccumulator';
import { isCallActive, subscribeToCalls } from './callDetection';
import { checkLocaleSupport } from './localeSupport';
import type { RecognitionRequest, RecognizerErrorCause, RecognizerEvent } from '../../Recognizer';
import { waitMs } from '../timing';

/** Indexed by the count of consecutive failed sessions. One more failure ends the run. */
const RESTART_DELAYS_MS = [0, 500, 1000, 2000];

/** A session that ends sooner without a word has failed, whatever its error code. */
const MIN_SILENT_SESSION_MS = 1000;

const SILENCE_CODES = new Set([null, 'no-speech', 'speech-timeout']);

/** `network` means that the connection to the local speech process was lost. */
const TRANSIENT_CODES = new Set<string | null>(['busy', 'client', 'network', 'too-many-requests']);

/** One recitation: restarts native sessions until it is stopped, aborted or fails. */
export class RecognitionRun {
  private state: 'preparing' | 'inSession' | 'stopping' | 'ended' = 'preparing';
  private hasEmittedStart = false;
  private failureCount = 0;
  private contextualStrings: string[] | undefined;
  private unsubscribeFromCalls: (() => void) | undefined;
  private readonly accumulator = new TranscriptAccumulator((transcript, isFinal) =>
    this.emit({ type: 'result', transcript, isFinal }),
  );

  constructor(
    private readonly microphone: Microphone,
    private readonly permission: RecognitionPermission,
    private readonly request: RecognitionRequest,
    private listener: ((event: RecognizerEvent) => void) | null,
  ) {}

  start(): void {
    this.unsubscribeFromCalls = subscribeToCalls(() => this.end('interrupted'));
    this.runSessions().then(
      (cause) => this.end(cause),
      () => this.end('failed'),
    );
  }

  stop(): void {
    if (this.state === 'preparing') {
      this.end(null);
    } else if (this.state === 'inSession') {
      this.state = 'stopping';
      this.microphone.stopSession();
    }
  }

  abort(): void {
    this.listener = null;
    this.end(null);
  }

  /** Returns the error that ended the run, or null if it was stopped. */
  private async runSessions(): Promise<RecognizerErrorCause | null> {
    while (this.isRunning()) {
      await this.microphone.waitUntilIdle();
      const support = await checkLocaleSupport(this.request.locale);
      if (!this.isRunning()) break;
      if (support.availability === 'checkFailed') return 'failed';
      if (support.availability !== 'available') return 'languageUnavailable';
      if (isCallActive()) return 'interrupted';

      const errorCode = await this.runSession(support.nativeLocale);
      if (!this.isRunning()) break;
      this.state = 'preparing';

      const cause = await this.findFatalCause(errorCode);
      if (cause) return cause;
      const delayMs = RESTART_DELAYS_MS[this.failureCount];
      if (delayMs === undefined) return 'failed';
      await waitMs(delayMs);
    }
    return null;
  }

  private async runSession(nativeLocale: string): Promise<string | null> {
    const { expectedWords, locale } = this.request;
    this.contextualStrings ??= selectContextualStrings(expectedWords, locale);
    this.state = 'inSession';
    const startedAtMs = Date.now();
    const errorCode = await this.microphone.runSession({
      nativeLocale,
      contextualStrings: this.contextualStrings,
      onStart: () => this.emitStartOnce(),
      onResult: (transcript, isFinal) => this.accumulator.addResult(transcript, isFinal),
      onVolume: (level) => this.emit({ type: 'volume', level }),
    });

    const wasSilent =
      SILENCE_CODES.has(errorCode) && Date.now() - startedAtMs >= MIN_SILENT_SESSION_MS;
    this.failureCount = wasSilent || this.accumulator.hasOpenSegment ? 0 : this.failureCount + 1;
    this.accumulator.closeSegment();
    return errorCode;
  }

  /** Returns null if a new session can recover from `errorCode`. */
  private async findFatalCause(errorCode: string | null): Promise<RecognizerErrorCause | null> {
    switch (errorCode) {
      case 'interrupted':
        return 'interrupted';
      case 'language-not-supported':
        return 'languageUnavailable';
      // iOS: the model is missing or Dictation is off. Android: the service lacks a permission.
      case 'service-not-allowed':
        return Platform.OS === 'ios' ? 'languageUnavailable' : 'permissionDenied';
      // iOS also uses this code when it cannot build the recognizer.
      case 'not-allowed':
        return (await this.permission.recoverFromRefusal()) === 'granted'
          ? null
          : 'permissionDenied';
      default:
        return SILENCE_CODES.has(errorCode) || TRANSIENT_CODES.has(errorCode) ? null : 'failed';
    }
  }

  private isRunning(): boolean {
    return this.state === 'preparing' || this.state === 'inSession';
  }

  private emitStartOnce(): void {
    if (this.hasEmittedStart) return;
    this.hasEmittedStart = true;
    this.emit({ type: 'start' });
  }

  private emit(event: RecognizerEvent): void {
    this.listener?.(event);
  }

  private end(cause: RecognizerErrorCause | null): void {
    if (this.state === 'ended') return;
    this.state = 'ended';
    this.unsubscribeFromCalls?.();
    this.microphone.release();
    this.accumulator.closeSegment();
    if (cause) this.emit({ type: 'error', cause });
    this.emit({ type: 'end' });
    this.listener = null;
  }
}
