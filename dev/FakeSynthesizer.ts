import type { Synthesizer, Utterance, UtteranceEvent, VoiceCheck } from '@/services/Synthesizer';

/** Makes no sound, and takes `wordDurationMs` for each word at a rate of 1. */
export class FakeSynthesizer implements Synthesizer {
  voiceStatus: VoiceCheck['status'] = 'available';
  voiceCheckDelayMs = 0;
  wordDurationMs = 400;
  /** When it is set, an utterance ends with this event instead of starting. */
  failure: 'error' | 'interrupted' | null = null;
  isSpeaking = false;
  readonly utterances: Utterance[] = [];
  private timers: ReturnType<typeof setTimeout>[] = [];

  get spokenTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }

  checkVoice = async (locale: string): Promise<VoiceCheck> => {
    if (this.voiceCheckDelayMs > 0) {
      await new Promise<void>((resolve) => setTimeout(resolve, this.voiceCheckDelayMs));
    }
    const status = this.voiceStatus;
    return status === 'available' ? { status, voice: { id: 'fake', locale } } : { status };
  };

  speak: Synthesizer['speak'] = (utterance, listener) => {
    this.utterances.push(utterance);
    this.isSpeaking = true;
    this.timers = this.listEvents(utterance).map(({ delayMs, event }) =>
      setTimeout(() => {
        this.isSpeaking = event.type === 'start' || event.type === 'word';
        listener(event);
      }, delayMs),
    );
  };

  stop = () => {
    this.isSpeaking = false;
    for (const timer of this.timers) clearTimeout(timer);
  };

  private listEvents({ text, rate }: Utterance): { delayMs: number; event: UtteranceEvent }[] {
    if (this.failure) return [{ delayMs: 0, event: { type: this.failure } }];
    const intervalMs = this.wordDurationMs / rate;
    const wordEvents = [...text.matchAll(/\S+/g)].map((match, wordIndex) => ({
      delayMs: wordIndex * intervalMs,
      event: { type: 'word' as const, charIndex: match.index },
    }));
    return [
      { delayMs: 0, event: { type: 'start' } },
      ...wordEvents,
      { delayMs: wordEvents.length * intervalMs, event: { type: 'done' } },
    ];
  }
}
