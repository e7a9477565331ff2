import type { Hint } from '@/domain/recite/hints';
import type { Stopwatch } from '@/domain/stopwatch';
import type { TrackedPosition } from '@/domain/tracking/createPositionTracker';
import type { RecognizerErrorCause } from '@/services/Recognizer';

const VOLUME_LEVEL_COUNT = 16;

/**
 * - `interrupted`: the microphone is off, and the run can be resumed, scored or discarded.
 * - `failed`: the recognizer failed before it heard a word.
 * - `saveFailed`: the run is kept in memory, and can be saved again under the same id.
 */
export type RunPhase =
  | 'ready'
  | 'starting'
  | 'listening'
  | 'interrupted'
  | 'scoring'
  | 'silent'
  | 'failed'
  | 'saveFailed'
  | 'saved';

export interface RunState {
  phase: RunPhase;
  errorCause: RecognizerErrorCause | null;
  /** Null until the first word is heard. */
  position: TrackedPosition | null;
  hints: readonly Hint[];
  /** The latest volume levels, oldest first. */
  volumeLevels: readonly number[];
  /** Runs while the microphone is on. */
  stopwatch: Stopwatch;
  /** When the latest word was heard, or listening began. */
  silentSinceMs: number;
  /** Counted each time the microphone turns off. */
  heardWordCount: number;
  savedRecitationId: string | null;
}

export const INITIAL_RUN_STATE: RunState = {
  phase: 'ready',
  errorCause: null,
  position: null,
  hints: [],
  volumeLevels: Array.from({ length: VOLUME_LEVEL_COUNT }, () => 0),
  stopwatch: { accumulatedMs: 0, runningSinceMs: null },
  silentSinceMs: 0,
  heardWordCount: 0,
  savedRecitationId: null,
};

/** Whether no run is under way, so that the passage and the mode can change. */
export function isIdle(phase: RunPhase): boolean {
  return phase === 'ready' || phase === 'silent' || phase === 'failed';
}

export function isMicrophoneOn(phase: RunPhase): boolean {
  return phase === 'starting' || phase === 'listening';
}

export function hasUnsavedWords({ phase, position }: RunState): boolean {
  return position !== null && phase !== 'saved';
}
