import type { Word } from '@/domain/text/types';
import type { PermissionStatus } from '@/services/PermissionStatus';
import type {
  RecognitionRequest,
  Recognizer,
  RecognizerAvailability,
  RecognizerErrorCause,
  RecognizerEvent,
} from '@/services/Recognizer';

const WORD_INTERVAL_MS = 400;
const VOLUME_INTERVAL_MS = 150;
const VOLUME_LEVELS = [0.35, 0.8, 0.55, 0.95, 0.2, 0.65, 0.45];
const SEGMENT_WORD_COUNT = 8;
const WORD_COUNT_BEFORE_ERROR = 6;

/** Of every `SLIP_PERIOD` words, the default script drops one and substitutes one. */
const SLIP_PERIOD = 30;
const DROP_OFFSET = 11;
const SUBSTITUTION_OFFSET = 23;

function addSlips(expectedWords: readonly Word[]): string[] {
  return expectedWords.flatMap(({ text }, wordIndex) => {
    const offset = wordIndex % SLIP_PERIOD;
    if (offset === DROP_OFFSET) return [];
    return offset === SUBSTITUTION_OFFSET ? 'something' : text;
  });
}

/** Recites a script, one word every 400 ms, and listens until it is stopped. */
export class FakeRecognizer implements Recognizer {
  /** The script. Null recites `expectedWords` with a few slips, and an empty string is silence. */
  transcript: string | null = null;
  /** Ends each run with this error after six words, or their duration in silence. */
  errorCause: RecognizerErrorCause | null = null;
  permission: PermissionStatus = 'granted';
  /** The user's answer to the system prompt, which only an `askable` permission shows. */
  permissionAfterRequest: PermissionStatus = 'granted';
  availability: RecognizerAvailability = 'available';
  /** Overrides `availability` for single locales. */
  readonly availabilityByLocale = new Map<string, RecognizerAvailability>();
  downloadResult: Awaited<ReturnType<Recognizer['downloadLanguage']>> = 'installed';
  lastRequest: RecognitionRequest | null = null;

  private listener: ((event: RecognizerEvent) => void) | null = null;
  private remainingWords: string[] = [];
  private segmentWords: string[] = [];
  private timers: ReturnType<typeof setInterval>[] = [];

  get isListening(): boolean {
    return this.listener !== null;
  }

  getAvailability = (locale: string) => Promise.resolve(this.readAvailability(locale));

  listAvailabilities = (locales: readonly string[]) =>
    Promise.all(locales.map(this.getAvailability));

  downloadLanguage = (locale: string) => {
    if (this.downloadResult === 'installed') {
      if (this.availabilityByLocale.has(locale)) this.availabilityByLocale.set(locale, 'available');
      else this.availability = 'available';
    }
    return Promise.resolve(this.downloadResult);
  };

  getPermission = () => Promise.resolve(this.permission);

  requestPermission = () => {
    if (this.permission === 'askable') this.permission = this.permissionAfterRequest;
    return Promise.resolve(this.permission);
  };

  start = (request: RecognitionRequest, listener: (event: RecognizerEvent) => void) => {
    this.abort();
    this.lastRequest = request;
    this.listener = listener;
    if (this.permission !== 'granted') this.emitError('permissionDenied');
    else if (this.readAvailability(request.locale) !== 'available') {
      this.emitError('languageUnavailable');
    } else this.playScript(request.expectedWords);
  };

  /** Delivers the rest of a typed `transcript`. The default script ends at its current word. */
  stop = () => {
    if (this.transcript !== null) this.segmentWords.push(...this.remainingWords);
    this.closeSegment();
    this.endRun();
  };

  abort = () => {
    for (const timer of this.timers.splice(0)) clearInterval(timer);
    this.listener = null;
    this.remainingWords = [];
    this.segmentWords = [];
  };

  /** Replaces the open segment. Set `transcript` to '' first, so that the script adds nothing. */
  emitResult(transcript: string, isFinal = false): void {
    this.segmentWords = isFinal ? [] : [transcript];
    this.listener?.({ type: 'result', transcript, isFinal });
  }

  /** Ends the run now. The cause `interrupted` simulates a phone call. */
  emitError(cause: RecognizerErrorCause): void {
    this.closeSegment();
    this.listener?.({ type: 'error', cause });
    this.endRun();
  }

  private readAvailability(locale: string): RecognizerAvailability {
    return this.availabilityByLocale.get(locale) ?? this.availability;
  }

  private playScript(expectedWords: readonly Word[]): void {
    this.remainingWords =
      this.transcript === null ? addSlips(expectedWords) : (this.transcript.match(/\S+/g) ?? []);
    let wordIndex = 0;
    let volumeIndex = 0;
    this.timers = [
      setInterval(() => this.emitWord(wordIndex++), WORD_INTERVAL_MS),
      setInterval(() => this.emitVolume(volumeIndex++), VOLUME_INTERVAL_MS),
    ];
    this.listener?.({ type: 'start' });
  }

  private emitWord(wordIndex: number): void {
    if (this.errorCause !== null && wordIndex >= WORD_COUNT_BEFORE_ERROR) {
      this.emitError(this.errorCause);
      return;
    }
    const word = this.remainingWords.shift();
    if (word === undefined) {
      this.closeSegment();
      return;
    }
    this.segmentWords.push(word);
    this.listener?.({ type: 'result', transcript: this.segmentWords.join(' '), isFinal: false });
    if (this.segmentWords.length >= SEGMENT_WORD_COUNT) this.closeSegment();
  }

  private emitVolume(volumeIndex: number): void {
    const speechLevel = VOLUME_LEVELS[volumeIndex % VOLUME_LEVELS.length] ?? 0;
    this.listener?.({ type: 'volume', level: this.remainingWords.length > 0 ? speechLevel : 0 });
  }

  private closeSegment(): void {
    if (this.segmentWords.length > 0) this.emitResult(this.segmentWords.join(' '), true);
  }

  private endRun(): void {
    const { listener } = this;
    this.abort();
    listener?.({ type: 'end' });
  }
}
