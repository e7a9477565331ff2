import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { getLanguageCode } from '@/domain/text/getLanguageCode';

import { deactivateAudioSession, setPlaybackCategory } from '../audioSession';
import { checkDeviceVoice } from './checkDeviceVoice';
import { getFirstChunk } from './getFirstChunk';
import type { Synthesizer, Utterance, UtteranceEvent } from '../../Synthesizer';

/** A removed iOS voice and an Android engine that has shut down both fail without a callback. */
const START_TIMEOUT_MS = 8_000;

/** Speech can also stop without a callback: expo-speech does not report a system pause on iOS. */
const WORD_TIMEOUT_MS = 20_000;

/** An upper bound at rate 1, which covers digits and Chinese characters. */
const MAX_CHARACTER_DURATION_MS = 500;

/** Above 1, Apple's voices speed up about three times as much as the rate says. */
const IOS_FAST_RATE_DIVISOR = 3;

type Listener = (event: UtteranceEvent) => void;

export class DeviceSynthesizer implements Synthesizer {
  /** Invalidates earlier callbacks. iOS can report a stopped utterance as done. */
  private generation = 0;
  private watchdog: ReturnType<typeof setTimeout> | undefined;
  private holdsAudioSession = false;

  checkVoice = checkDeviceVoice;

  speak = (utterance: Utterance, listener: Listener) => {
    if (!this.holdsAudioSession) setPlaybackCategory();
    this.holdsAudioSession = true;
    this.speakChunk(utterance, 0, listener);
  };

  stop = () => {
    const generation = this.startGeneration();
    const releaseAudioSession = () => {
      if (generation !== this.generation) return;
      this.holdsAudioSession = false;
      deactivateAudioSession();
    };
    Speech.stop().then(releaseAudioSession, releaseAudioSession);
  };

  private speakChunk(utterance: Utterance, startIndex: number, listener: Listener): void {
    const chunk = getFirstChunk(utterance.text.slice(startIndex));
    const endIndex = startIndex + chunk.length;
    const generation = this.startGeneration();
    const isCurrent = () => generation === this.generation;
    const emitLastEvent = (type: 'done' | 'interrupted' | 'error') => {
      if (!isCurrent()) return;
      this.startGeneration();
      listener({ type });
    };
    const emitProgress = (event: UtteranceEvent, timeoutMs: number) => {
      if (!isCurrent()) return;
      clearTimeout(this.watchdog);
      this.watchdog = setTimeout(() => emitLastEvent('interrupted'), timeoutMs);
      listener(event);
    };
    // Some Android engines report no words, so the first timeout covers the whole chunk.
    const chunkTimeoutMs =
      WORD_TIMEOUT_MS + (chunk.length * MAX_CHARACTER_DURATION_MS) / utterance.rate;
    const firstEvent: UtteranceEvent =
      startIndex === 0 ? { type: 'start' } : { type: 'word', charIndex: startIndex };

    this.watchdog = setTimeout(() => emitLastEvent('error'), START_TIMEOUT_MS);
    Speech.speak(chunk, {
      ...getVoiceOptions(utterance),
      onStart: () => emitProgress(firstEvent, chunkTimeoutMs),
      onBoundary: ({ charIndex }: { charIndex: number }) =>
        emitProgress({ type: 'word', charIndex: startIndex + charIndex }, WORD_TIMEOUT_MS),
      onDone: () => {
        if (endIndex === utterance.text.length) emitLastEvent('done');
        else if (isCurrent()) this.speakChunk(utterance, endIndex, listener);
      },
      onStopped: () => emitLastEvent('interrupted'),
      onError: () => emitLastEvent('error'),
    });
  }

  private startGeneration(): number {
    clearTimeout(this.watchdog);
    this.generation += 1;
    return this.generation;
  }
}

/** Always includes `rate`, because Android otherwise keeps the previous utterance's. */
function getVoiceOptions({ voice, rate }: Utterance): Speech.SpeechOptions {
  if (Platform.OS === 'android') {
    // Android reads a whole tag such as "de-DE" as an unknown language.
    return { voice: voice.id, language: getLanguageCode(voice.locale), rate };
  }
  const iosRate = rate > 1 ? 1 + (rate - 1) / IOS_FAST_RATE_DIVISOR : rate;
  return { voice: voice.id, language: voice.locale, rate: iosRate };
}
