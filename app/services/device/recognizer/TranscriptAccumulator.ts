import { Platform } from 'react-native';

import { type NativeResult, startsNewSegment } from './startsNewSegment';

const PAUSE_MS = 1000;

/**
 * Turns native results into segments that never overlap.
 *
 * After a final result, iOS may either start a new transcript or repeat, revise and extend the old
 * one. A segment therefore stays open until the next result shows which, or until `closeSegment`.
 */
export class TranscriptAccumulator {
  private previous: NativeResult | null = null;
  private lastGrowthAtMs = 0;
  /** Before iOS 18, an utterance's last revision arrives during the pause and is not marked final. */
  private wasRevisedInPause = false;
  private hasResetAfterFinal = false;

  constructor(private readonly onSegment: (transcript: string, isFinal: boolean) => void) {}

  get hasOpenSegment(): boolean {
    return this.previous !== null;
  }

  addResult(nativeTranscript: string, isFinal: boolean): void {
    const { previous } = this;
    const next = { transcript: nativeTranscript.trim(), isFinal };
    if (next.transcript === '') {
      if (previous && isFinal) previous.isFinal = true;
      return;
    }

    const nowMs = Date.now();
    const isAfterPause = nowMs - this.lastGrowthAtMs >= PAUSE_MS;
    const context = {
      hasPaused: isAfterPause || this.wasRevisedInPause,
      hasResetAfterFinal: this.hasResetAfterFinal,
      isAndroid: Platform.OS === 'android',
    };
    if (previous && startsNewSegment(previous, next, context)) {
      if (previous.isFinal) this.hasResetAfterFinal = true;
      this.closeSegment();
    }
    this.wasRevisedInPause = isAfterPause && this.hasOpenSegment;

    const openTranscript = this.previous?.transcript ?? '';
    if (next.transcript.length > openTranscript.length) this.lastGrowthAtMs = nowMs;
    this.previous = next;
    if (next.transcript !== openTranscript) this.onSegment(next.transcript, false);
  }

  closeSegment(): void {
    const { previous } = this;
    this.previous = null;
    if (previous) this.onSegment(previous.transcript, true);
  }
}
