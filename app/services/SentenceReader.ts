import type { PlaybackOptions, Reader, ReaderEvent, ReadingRequest } from './Reader';
import type { Synthesizer, UtteranceEvent } from './Synthesizer';

/** Leaves time to react after a sentence of one or two words. */
const MIN_GAP_MS = 1_500;
/** A slider reports every step of a drag, and each new rate restarts the sentence. */
const RATE_DEBOUNCE_MS = 300;

interface Playback extends Omit<ReadingRequest, 'startIndex'> {
  listener: (event: ReaderEvent) => void;
  state: 'speaking' | 'gap' | 'paused';
  sentenceIndex: number;
  sentenceStartMs: number;
}

/** Sends one sentence at a time to a synthesizer, because Android cannot pause an utterance. */
export class SentenceReader implements Reader {
  private playback: Playback | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly synthesizer: Synthesizer) {}

  checkVoice: Reader['checkVoice'] = (locale) => this.synthesizer.checkVoice(locale);

  speak: Reader['speak'] = ({ startIndex: sentenceIndex, ...request }, listener) => {
    this.stop();
    this.playback = { ...request, listener, state: 'speaking', sentenceIndex, sentenceStartMs: 0 };
    this.speakSentence(this.playback);
  };

  setOptions = (options: PlaybackOptions) => {
    const { playback } = this;
    if (!playback) return;
    const hasRateChanged = options.rate !== playback.options.rate;
    playback.options = options;

    if (playback.state === 'gap' && !options.hasRepeatGap) {
      this.speakNextSentence(playback);
    } else if (playback.state === 'speaking' && hasRateChanged) {
      this.startTimer(RATE_DEBOUNCE_MS, () => {
        this.synthesizer.stop();
        this.speakSentence(playback);
      });
    }
  };

  pause = () => {
    if (!this.playback || this.playback.state === 'paused') return;
    this.playback.state = 'paused';
    clearTimeout(this.timer);
    this.synthesizer.stop();
  };

  resume = () => {
    if (this.playback?.state === 'paused') this.speakSentence(this.playback);
  };

  stop = () => {
    this.pause();
    this.playback = null;
  };

  private speakSentence(playback: Playback): void {
    clearTimeout(this.timer);
    const text = playback.sentences[playback.sentenceIndex];
    if (text === undefined) {
      this.finishPlayback(playback, { type: 'end' });
      return;
    }
    playback.state = 'speaking';
    // An engine can skip `start` for a sentence that it cannot pronounce.
    playback.sentenceStartMs = performance.now();
    this.synthesizer.speak({ text, voice: playback.voice, rate: playback.options.rate }, (event) =>
      this.handleEvent(playback, text, event),
    );
  }

  private speakNextSentence(playback: Playback): void {
    playback.sentenceIndex += 1;
    if (playback.options.isLooping) playback.sentenceIndex %= playback.sentences.length;
    this.speakSentence(playback);
  }

  private handleEvent(playback: Playback, text: string, event: UtteranceEvent): void {
    switch (event.type) {
      case 'start':
        playback.sentenceStartMs = performance.now();
        playback.listener({ type: 'boundary', sentenceIndex: playback.sentenceIndex });
        break;
      case 'word':
        playback.listener({ type: 'progress', spokenShare: event.charIndex / text.length });
        break;
      case 'done':
        if (playback.options.hasRepeatGap) this.startGap(playback);
        else this.speakNextSentence(playback);
        break;
      default:
        this.finishPlayback(playback, event);
    }
  }

  private startGap(playback: Playback): void {
    const durationMs = Math.max(MIN_GAP_MS, performance.now() - playback.sentenceStartMs);
    playback.state = 'gap';
    this.startTimer(durationMs, () => this.speakNextSentence(playback));
    playback.listener({ type: 'gap', durationMs });
  }

  private finishPlayback({ listener }: Playback, lastEvent: ReaderEvent): void {
    this.stop();
    listener(lastEvent);
  }

  private startTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, delayMs);
  }
}
