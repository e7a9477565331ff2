import { compareIsoValues } from './localDate';
import type { Recitation } from '../records/recitation';
import type { TimedRun } from '../records/rehearsal';
import type { TextRecord } from '../records/text';

/** The runs of one text, in any order. */
export interface RunHistory {
  text: Pick<TextRecord, 'revisionId'>;
  recitations: readonly Recitation[];
  timedRuns: readonly TimedRun[];
}

export function getEndedAt(recitation: Pick<Recitation, 'startedAt' | 'durationSec'>): string {
  return new Date(Date.parse(recitation.startedAt) + recitation.durationSec * 1000).toISOString();
}

/** Returns the whole-text recitations of the current revision, oldest first. */
export function listWholeTextRecitations({ text, recitations }: RunHistory): Recitation[] {
  return recitations
    .filter(({ revisionId, sectionRange }) => !sectionRange && revisionId === text.revisionId)
    .sort((first, second) => compareIsoValues(first.startedAt, second.startedAt));
}

/**
 * Returns the Timer runs of the current revision and its whole-text recitations that reached
 * the last line, oldest first.
 */
export function listTimedRuns(history: RunHistory): Pick<TimedRun, 'durationSec' | 'endedAt'>[] {
  const recitedRuns = listWholeTextRecitations(history)
    .filter(({ reachedLastLine }) => reachedLastLine)
    .map((run) => ({ durationSec: run.durationSec, endedAt: getEndedAt(run) }));
  const timerRuns = history.timedRuns.filter((run) => run.revisionId === history.text.revisionId);
  return [...recitedRuns, ...timerRuns].sort((first, second) =>
    compareIsoValues(first.endedAt, second.endedAt),
  );
}
