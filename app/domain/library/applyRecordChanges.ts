import type { LibraryEntry, RecordChanges } from './LibraryEntry';
import { compareIsoValues } from '../scheduling/localDate';

function upsertRuns<Run extends { id: string }>(
  runs: readonly Run[],
  changedRuns: readonly Run[] | undefined,
  getTimestamp: (run: Run) => string,
): readonly Run[] {
  if (!changedRuns?.length) return runs;
  const runsById = new Map([...runs, ...changedRuns].map((run) => [run.id, run]));
  return [...runsById.values()].sort((first, second) =>
    compareIsoValues(getTimestamp(first), getTimestamp(second)),
  );
}

/** Returns a new entry. Each of its fields keeps its identity unless `changes` affects it. */
export function applyRecordChanges(entry: LibraryEntry, changes: RecordChanges): LibraryEntry {
  return {
    text: changes.text ?? entry.text,
    schedule: changes.schedule ?? entry.schedule,
    mastery: changes.mastery ?? entry.mastery,
    recitations: upsertRuns(entry.recitations, changes.recitations, (run) => run.startedAt),
    timedRuns: upsertRuns(entry.timedRuns, changes.timedRuns, (run) => run.endedAt),
  };
}
