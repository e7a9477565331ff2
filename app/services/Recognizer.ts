import type { Word } from '@/domain/text/types';

import type { PermissionStatus } from './PermissionStatus';

/** `checkFailed` means that the system gave no answer, which is not a negative answer. */
export type RecognizerAvailability = 'available' | 'downloadNeeded' | 'unavailable' | 'checkFailed';

export type RecognizerErrorCause =
  'interrupted' | 'permissionDenied' | 'languageUnavailable' | 'failed';

/**
 * The events of one run. `end` comes last and exactly once. An `error` is always followed by `end`,
 * and an open segment is closed by a final `result` before either.
 */
export type RecognizerEvent =
  | { type: 'start' }
  /**
   * `transcript` is the open segment so far. A final one closes it, which can be as late as the next
   * segment's first word. Segments never overlap, and one can span the whole run.
   */
  | { type: 'result'; transcript: string; isFinal: boolean }
  /** `level` is between 0 and 1, for decoration only. */
  | { type: 'volume'; level: number }
  | { type: 'error'; cause: RecognizerErrorCause }
  | { type: 'end' };

export interface RecognitionRequest {
  locale: string;
  /** The words still to be recited. Their names and rare words become contextual strings. */
  expectedWords: readonly Word[];
}

/** On-device speech recognition. No implementation may send audio off the device. */
export interface Recognizer {
  getAvailability: (locale: string) => Promise<RecognizerAvailability>;
  /** Returns the availability of each of `locales`, in order. */
  listAvailabilities: (locales: readonly string[]) => Promise<RecognizerAvailability[]>;
  /** `started`: the system downloads in the background, so check the availability again later. */
  downloadLanguage: (locale: string) => Promise<'installed' | 'started' | 'failed'>;
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Listens until `stop`, `abort` or an error, across any number of native sessions. */
  start: (request: RecognitionRequest, listener: (event: RecognizerEvent) => void) => void;
  /** Delivers the last words, then `end`. */
  stop: () => void;
  /** Turns the microphone off at once. The listener receives no further event. */
  abort: () => void;
}
