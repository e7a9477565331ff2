import { isWordPerfect, type WordMarks } from './markWords';
import type { Recitation } from '../records/recitation';

const SCORE_HEADLINES = [
  { minScorePct: 90, headline: 'So close' },
  { minScorePct: 75, headline: 'Getting there' },
  { minScorePct: 40, headline: 'Taking shape' },
];

/** Whether `recitation` beats every other run of the same words, of which there is at least one. */
function isBestRun(recitation: Recitation, history: readonly Recitation[]): boolean {
  const comparableRuns = history.filter(
    ({ id, revisionId, wordRange }) =>
      id !== recitation.id &&
      revisionId === recitation.revisionId &&
      wordRange.start === recitation.wordRange.start &&
      wordRange.end === recitation.wordRange.end,
  );
  return (
    comparableRuns.length > 0 &&
    comparableRuns.every(({ scorePct }) => scorePct < recitation.scorePct)
  );
}

export function getHeadline(
  recitation: Recitation,
  marks: WordMarks,
  history: readonly Recitation[],
): string {
  if (isWordPerfect(marks)) return 'Word perfect';
  if (isBestRun(recitation, history)) return 'Your best yet';
  if (marks.notReachedRange?.start === recitation.wordRange.start) return "That didn't match";
  if (marks.notReachedRange) return 'Part of the way';
  const band = SCORE_HEADLINES.find(({ minScorePct }) => recitation.scorePct >= minScorePct);
  return band?.headline ?? 'Keep at it';
}
