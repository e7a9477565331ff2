import { compareIsoValues } from './localDate';
import type { Recitation } from '../records/recitation';
import type { TimedRun } from '../records/rehearsal';
import type { TextRecord } from '../records/text';

/** The runs of one text, in any order. */
export interface RunHistory {
  text: Pick<TextRecord, 'revisionId' | 'earlierRevisions'>;
  recitations: readonly Recitation[];
  timedRuns: readonly TimedRun[];
}

export function getEndedAt(recitation: Pick<Recitation, 'startedAt' | 'durationSec'>): string {
  return new Date(Date.parse(recitation.startedAt) + recitation.durationSec * 1000).toISOString();
}

function hasCurrentWords(text: RunHistory['text'], revisionId: string): boolean {
  if (revisionId === text.revisionId) return true;
  return text.earlierRevisions?.find(({ id }) => id === revisionId)?.hasSameWords ?? false;
}

/** Returns the whole-text recitations of the text's current words, oldest first. */
export function listWholeTextRecitations({ text, recitations }: RunHistory): Recitation[] {
  return recitations
    .filter(({ revisionId, sectionRange }) => !sectionRange && hasCurrentWords(text, revisionId))
    .sort((first, second) => compareIsoValues(first.startedAt, second.startedAt));
}

/**
 * Returns the Timer runs of the text's current words and their whole-text recitations that reached
 * the last line, oldest first.
 */
export function listTimedRuns(history: RunHistory): Pick<TimedRun, 'durationSec' | 'endedAt'>[] {
  const recitedRuns = listWholeTextRecitations(history)
    .filter(({ reachedLastLine }) => reachedLastLine)
    .map((run) => ({ durationSec: run.durationSec, endedAt: getEndedAt(run) }));
  const timerRuns = history.timedRuns.filter((run) =>
    hasCurrentWords(history.text, run.revisionId),
  );
  return [...recitedRuns, ...timerRuns].sort((first, second) =>
    compareIsoValues(first.endedAt, second.endedAt),
  );
}
