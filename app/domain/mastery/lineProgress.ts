import { getKeyedLines } from './getKeyedLines';
import { getCurrentState, getStartOfDayState } from './lineState';
import type { LocalDate } from '../records/fields';
import type { LineMastery, LineState, Mastery } from '../records/mastery';
import { getRangeLength } from '../text/ranges';
import type { IndexRange, ParsedText } from '../text/types';

/** A line lapses when more than one word, and more than this share of its words, is unresolved. */
const LAPSE_MISS_SHARE = 0.2;
const OFTEN_MISSED_COUNT = 2;

export interface LineProgress {
  lineIndex: number;
  wordCount: number;
  /** Null for a new line. */
  practicedOn: LocalDate | null;
  isLearned: boolean;
  /** Zero while the line is lapsed. */
  cleanDayCount: number;
  /** The words that were missed the last time that they were tested. Any makes the line weak. */
  unresolvedMissCount: number;
  oftenMissedIndexes: number[];
}

function describeState(state: LineState | null, wordRange: IndexRange) {
  const wordCount = getRangeLength(wordRange);
  const missedWords = state?.missedWords ?? [];
  const unresolvedMissCount = missedWords.filter(({ isUnresolved }) => isUnresolved).length;
  const isLapsed =
    unresolvedMissCount === wordCount ||
    unresolvedMissCount > Math.max(1, wordCount * LAPSE_MISS_SHARE);
  return {
    wordCount,
    practicedOn: state?.practicedOn ?? null,
    cleanDayCount: state && !isLapsed ? state.cleanDates.length : 0,
    unresolvedMissCount,
    oftenMissedIndexes: missedWords
      .filter(({ missCount }) => missCount >= OFTEN_MISSED_COUNT)
      .map(({ offset }) => wordRange.start + offset),
  };
}

function getState(lineMastery: LineMastery | undefined, excludedDate: LocalDate | undefined) {
  if (excludedDate !== undefined) return getStartOfDayState(lineMastery, excludedDate);
  return lineMastery ? getCurrentState(lineMastery) : null;
}

/** Describes every line of the text. With `excludedDate`, the work of that day is left out. */
export function listLineProgress(
  mastery: Mastery,
  parsedText: ParsedText,
  excludedDate?: LocalDate,
): LineProgress[] {
  return getKeyedLines(parsedText).map(({ key, wordRange }, lineIndex) => {
    const lineMastery = mastery.lines[key];
    const learnedOn = lineMastery?.learnedOn ?? null;
    return {
      lineIndex,
      isLearned: learnedOn !== null && learnedOn !== excludedDate,
      ...describeState(getState(lineMastery, excludedDate), wordRange),
    };
  });
}
