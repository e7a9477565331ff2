/** An earlier Finish is a mistaken tap, which must not count as a run within the slot. */
export const MIN_RUN_SECONDS = 5;

/** Percentages of the slot. */
export const WARNING_MARKS = [75, 90] as const;
export type WarningMark = (typeof WARNING_MARKS)[number];

/** The end of the slot is a mark that cannot be turned off. */
export const END_MARK = 100;
export type Mark = WarningMark | typeof END_MARK;

export type TimerStatus = 'idle' | 'running' | 'paused' | 'finished';

export interface TimerReading {
  elapsedSeconds: number;
  slotSeconds: number | null;
}

export function getOvertimeSeconds({ elapsedSeconds, slotSeconds }: TimerReading): number {
  return slotSeconds === null ? 0 : Math.max(0, elapsedSeconds - slotSeconds);
}

/** Returns the highest of `warningMarks` and `END_MARK` that the run has reached. */
export function getReachedMark(
  { elapsedSeconds, slotSeconds }: TimerReading,
  warningMarks: readonly WarningMark[],
): Mark | null {
  if (slotSeconds === null) return null;
  const marks: Mark[] = [...warningMarks, END_MARK];
  const descendingMarks = marks.sort((first, second) => second - first);
  return descendingMarks.find((mark) => elapsedSeconds * 100 >= slotSeconds * mark) ?? null;
}
