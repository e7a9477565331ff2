import { getKeyedLines } from './getKeyedLines';
import { getStartOfDayState, hasTestedWord, isMostlyRecalled } from './lineState';
import type { LocalDate } from '../records/fields';
import { type Mastery, WORD_OUTCOME } from '../records/mastery';
import { compareIsoValues } from '../scheduling/localDate';
import type { IndexRange, ParsedText } from '../text/types';

/** A pass over more sections than this is a read-through: it learns only the lines it recalls. */
export const MAX_STUDIED_SECTION_COUNT = 4;
/** With `MAX_REMOVED_LINE_COUNT`, bounds the record. Android cannot read a value over 2 MB. */
const MAX_DAILY_ATTEMPT_COUNT = 20;
const MAX_REMOVED_LINE_COUNT = 200;

/** All indexes are word indexes in the whole text. */
export interface RecallEvidence {
  /** The word ranges that were worked on. Indexes outside their lines are ignored. */
  practicedRanges: readonly IndexRange[];
  /** Hidden and produced correctly: said, typed or chosen. */
  recalledIndexes: readonly number[];
  /** Dropped, swapped, mistyped, wrongly chosen, revealed or hinted. Overrides a recall. */
  missedIndexes: readonly number[];
}

interface EvidenceInput {
  parsedText: ParsedText;
  evidence: RecallEvidence;
  today: LocalDate;
}

function listWordOutcomes(wordCount: number, evidence: RecallEvidence): string[] {
  const outcomes = new Array<string>(wordCount).fill(WORD_OUTCOME.untested);
  for (const index of evidence.recalledIndexes) outcomes[index] = WORD_OUTCOME.recalled;
  for (const index of evidence.missedIndexes) outcomes[index] = WORD_OUTCOME.missed;
  return outcomes;
}

/** An earlier attempt that tested no word has no effect on the line's state, so it is dropped. */
function appendAttempt(attempts: readonly string[], attempt: string): string[] {
  return [...attempts.filter(hasTestedWord), attempt].slice(-MAX_DAILY_ATTEMPT_COUNT);
}

/** Of the lines that edits removed, keeps those practiced last, so that an undo restores them. */
function pruneRemovedLines({ lines }: Mastery, parsedText: ParsedText): Mastery['lines'] {
  const currentKeys = new Set(getKeyedLines(parsedText).map(({ key }) => key));
  const entries = Object.entries(lines);
  const removedEntries = entries
    .filter(([key]) => !currentKeys.has(key))
    .sort(([, first], [, second]) => compareIsoValues(second.practicedOn, first.practicedOn));
  return Object.fromEntries([
    ...entries.filter(([key]) => currentKeys.has(key)),
    ...removedEntries.slice(0, MAX_REMOVED_LINE_COUNT),
  ]);
}

/** Records one attempt on each practiced line. */
export function applyRecallEvidence(
  mastery: Mastery,
  { parsedText, evidence, today }: EvidenceInput,
): Mastery {
  const outcomes = listWordOutcomes(parsedText.words.length, evidence);
  const practicedLines = getKeyedLines(parsedText).filter(({ wordRange }) =>
    evidence.practicedRanges.some(
      ({ start, end }) => Math.max(start, wordRange.start) < Math.min(end, wordRange.end),
    ),
  );
  const sectionCount = new Set(practicedLines.map(({ sectionIndex }) => sectionIndex)).size;

  const lines = pruneRemovedLines(mastery, parsedText);
  for (const { key, wordRange } of practicedLines) {
    const previous = lines[key];
    const attempt = outcomes.slice(wordRange.start, wordRange.end).join('');
    const isLearned = sectionCount <= MAX_STUDIED_SECTION_COUNT || isMostlyRecalled(attempt);
    lines[key] = {
      learnedOn: previous?.learnedOn ?? (isLearned ? today : null),
      practicedOn: today,
      attempts: appendAttempt(previous?.practicedOn === today ? previous.attempts : [], attempt),
      startState: getStartOfDayState(previous, today),
    };
  }
  return { ...mastery, lines };
}
