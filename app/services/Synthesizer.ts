export interface Voice {
  id: string;
  locale: string;
}

/** `checkFailed` means that the speech engine gave no answer, which is not a negative answer. */
export type VoiceCheck =
  { status: 'available'; voice: Voice } | { status: 'unavailable' | 'checkFailed' };

export interface Utterance {
  text: string;
  voice: Voice;
  /** A multiple of the voice's normal speed. */
  rate: number;
}

/** The last event of an utterance is `done`, `interrupted` or `error`. */
export type UtteranceEvent =
  | { type: 'start' }
  /** The word at `charIndex` of the text is next. Some Android engines never report it. */
  | { type: 'word'; charIndex: number }
  | { type: 'done' }
  /** The system, not the app, stopped the speech. */
  | { type: 'interrupted' }
  | { type: 'error' };

/** Speaks one utterance at a time. No implementation may use a voice that needs the network. */
export interface Synthesizer {
  checkVoice: (locale: string) => Promise<VoiceCheck>;
  /** The previous utterance must have ended or been stopped. */
  speak: (utterance: Utterance, listener: (event: UtteranceEvent) => void) => void;
  /** Stops speaking and releases the audio output. The listener receives no further event. */
  stop: () => void;
}
