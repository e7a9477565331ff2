import type { Voice, VoiceCheck } from './Synthesizer';

export const MIN_RATE = 0.5;
export const MAX_RATE = 1.5;

export interface PlaybackOptions {
  /** A multiple of the voice's normal speed, from `MIN_RATE` to `MAX_RATE`. */
  rate: number;
  /** Continues with the first sentence after the last. */
  isLooping: boolean;
  /** Follows each sentence with a silence of the same duration. */
  hasRepeatGap: boolean;
}

export interface ReadingRequest {
  sentences: readonly string[];
  startIndex: number;
  voice: Voice;
  options: PlaybackOptions;
}

/** `end`, `interrupted` and `error` each finish the request. */
export type ReaderEvent =
  /** The sentence at `sentenceIndex` has become audible. */
  | { type: 'boundary'; sentenceIndex: number }
  /** `spokenShare`, between 0 and 1, is the position within the current sentence. */
  | { type: 'progress'; spokenShare: number }
  | { type: 'gap'; durationMs: number }
  | { type: 'end' }
  | { type: 'interrupted' }
  | { type: 'error' };

/** Reads sentences aloud with a voice on the device. */
export interface Reader {
  checkVoice: (locale: string) => Promise<VoiceCheck>;
  /** Replaces the current request, if there is one. */
  speak: (request: ReadingRequest, listener: (event: ReaderEvent) => void) => void;
  /** Applies `options` to the current request. */
  setOptions: (options: PlaybackOptions) => void;
  pause: () => void;
  /** Continues from the start of the paused sentence. */
  resume: () => void;
  /** Discards the request. Its listener receives no further event. */
  stop: () => void;
}
