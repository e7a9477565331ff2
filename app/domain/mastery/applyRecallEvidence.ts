import { getKeyedLines } from './getKeyedLines';
import { getStartOfDayState, isMostlyRecalled } from './lineState';
import type { LocalDate } from '../records/fields';
import { type Mastery, WORD_OUTCOME } from '../records/mastery';
import type { IndexRange, ParsedText } from '../text/types';

/** A pass over more sections than this is a read-through: it learns only the lines it recalls. */
export const MAX_STUDIED_SECTION_COUNT = 4;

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

/**
 * Records one attempt on each practiced line. Entries of lines that are no longer in the text are
 * kept, so undoing an edit restores their mastery.
 */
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

  const lines = { ...mastery.lines };
  for (const { key, wordRange } of practicedLines) {
    const previous = lines[key];
    const attempt = outcomes.slice(wordRange.start, wordRange.end).join('');
    const isLearned = sectionCount <= MAX_STUDIED_SECTION_COUNT || isMostlyRecalled(attempt);
    lines[key] = {
      learnedOn: previous?.learnedOn ?? (isLearned ? today : null),
      practicedOn: today,
      attempts: previous?.practicedOn === today ? [...previous.attempts, attempt] : [attempt],
      startState: getStartOfDayState(previous, today),
    };
  }
  return { ...mastery, lines };
}
