import { getStartOfDayState, selectCleanDates } from './lineState';
import type { LineMastery, Mastery } from '../records/mastery';

function isPracticedLater(first: LineMastery, second: LineMastery): boolean {
  if (first.practicedOn !== second.practicedOn) return first.practicedOn > second.practicedOn;
  return first.attempts.length > second.attempts.length;
}

function mergeLine(local: LineMastery, imported: LineMastery): LineMastery {
  const [newer, older] = isPracticedLater(imported, local) ? [imported, local] : [local, imported];
  const learnedOn = newer.learnedOn ?? older.learnedOn;
  const olderState = getStartOfDayState(older, newer.practicedOn);
  if (!newer.startState || !olderState) {
    return { ...newer, learnedOn, startState: newer.startState ?? olderState };
  }
  const cleanDates = selectCleanDates([...olderState.cleanDates, ...newer.startState.cleanDates]);
  return { ...newer, learnedOn, startState: { ...newer.startState, cleanDates } };
}

/** Per line, keeps the entry that was practiced last (`local` on a tie) and unites the clean days. */
export function mergeMastery(local: Mastery, imported: Mastery): Mastery {
  const lines = { ...local.lines };
  for (const [key, importedLine] of Object.entries(imported.lines)) {
    const localLine = lines[key];
    lines[key] = localLine ? mergeLine(localLine, importedLine) : importedLine;
  }
  return { ...local, lines };
}
