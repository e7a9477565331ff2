import type { Passage } from '../scoring/createTextLattice';
import { splitWords } from '../text/splitWords';
import { createPositionTracker, type TrackedPosition } from '../tracking/createPositionTracker';
import type { TranscriptUpdate } from '../tracking/createWordBuffer';

/** The words of one run, across its interruptions. */
export class LiveTranscript {
  private readonly trackPosition: (update: TranscriptUpdate) => TrackedPosition;
  private readonly closedSegments: string[] = [];
  private openSegment = '';

  constructor(passage: Passage) {
    this.trackPosition = createPositionTracker(passage);
  }

  /** Whether `update` adds or revises words. A recognizer can repeat a result during silence. */
  hasNewWords({ transcript }: TranscriptUpdate): boolean {
    return transcript !== '' && transcript !== this.openSegment;
  }

  applyUpdate(update: TranscriptUpdate): TrackedPosition {
    if (update.isFinal) this.closedSegments.push(update.transcript);
    this.openSegment = update.isFinal ? '' : update.transcript;
    return this.trackPosition(update);
  }

  /** Keeps the open segment after an abort, which delivers no final result. */
  closeSegment(): void {
    this.applyUpdate({ transcript: this.openSegment, isFinal: true });
  }

  getText(): string {
    return [...this.closedSegments, this.openSegment].join(' ');
  }

  countWords(): number {
    return splitWords(this.getText()).length;
  }
}
