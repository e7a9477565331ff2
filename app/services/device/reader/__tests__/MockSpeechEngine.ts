import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

const ANDROID_MAX_INPUT_LENGTH = 4_000;
export const START_DELAY_MS = 50;
export const UTTERANCE_DURATION_MS = 1_000;

interface MockVoice {
  identifier: string;
  language: string;
  quality?: 'Default' | 'Enhanced';
  needsNetwork?: boolean;
}

/** Behaves as the native half of expo-speech and the iOS audio session do on `Platform.OS`. */
export class MockSpeechEngine {
  voices: MockVoice[] = [{ identifier: 'anna', language: 'de-DE' }];
  /** An Android engine that has shut down answers nothing. */
  isResponsive = true;
  isAudioSessionBusy = false;
  readonly utterances: { text: string; options: SpeechOptions }[] = [];
  /** The calls to `speak` and to the audio session, in order. */
  readonly calls: string[] = [];
  private readonly timersByUtterance = new Map<SpeechOptions, ReturnType<typeof setTimeout>[]>();

  listVoices(): Promise<MockVoice[]> {
    return this.isResponsive ? Promise.resolve(this.voices) : new Promise(() => undefined);
  }

  listNetworkVoiceIds(): Promise<string[]> {
    if (Platform.OS !== 'android') throw new TypeError('getNetworkVoiceIds exists on Android only');
    const networkVoices = this.voices.filter(({ needsNetwork }) => needsNetwork);
    return Promise.resolve(networkVoices.map(({ identifier }) => identifier));
  }

  /** A rejected utterance gets no callback, because expo-speech drops the native promise. */
  speak(text: string, options: SpeechOptions): void {
    this.calls.push('speak');
    if (!this.isResponsive) return;
    if (Platform.OS === 'android' && text.length > ANDROID_MAX_INPUT_LENGTH) return;
    this.utterances.push({ text, options });
    this.timersByUtterance.set(options, [
      setTimeout(() => options.onStart?.(), START_DELAY_MS),
      setTimeout(() => {
        this.timersByUtterance.delete(options);
        options.onDone?.();
      }, UTTERANCE_DURATION_MS),
    ]);
  }

  /** The callback arrives later, and iOS reports a stopped utterance as done. */
  stop(): Promise<void> {
    for (const [options, timers] of this.timersByUtterance) {
      for (const timer of timers) clearTimeout(timer);
      setTimeout(() => (Platform.OS === 'ios' ? options.onDone?.() : options.onStopped?.()), 1);
    }
    this.timersByUtterance.clear();
    return Promise.resolve();
  }

  emitWord(charIndex: number): void {
    const onBoundary = this.utterances.at(-1)?.options.onBoundary as (event: object) => void;
    onBoundary({ charIndex });
  }

  /** An interrupted or crashed engine sends no further callback. */
  stall(): void {
    for (const timer of [...this.timersByUtterance.values()].flat()) clearTimeout(timer);
  }

  configureAudioSession(call: string): void {
    this.calls.push(call);
    if (this.isAudioSessionBusy) throw new Error('The audio session is busy');
  }
}
