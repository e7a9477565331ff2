import type { LocalDate } from '../records/fields';
import {
  type LineMastery,
  type LineState,
  type MissedWord,
  WORD_OUTCOME,
} from '../records/mastery';

export const MASTERED_CLEAN_DAY_COUNT = 2;
/** Recognizers mis-hear up to 5% of words, so a long line is seldom transcribed without a miss. */
const TESTED_WORDS_PER_ALLOWED_MISS = 10;
/** Bounds the number of recalls that clear an often-missed word. */
const MAX_MISS_COUNT = 3;

function findOffsets(attempt: string, outcome: string): number[] {
  const offsets = [];
  let offset = attempt.indexOf(outcome);
  while (offset !== -1) {
    offsets.push(offset);
    offset = attempt.indexOf(outcome, offset + 1);
  }
  return offsets;
}

function countOutcomes(attempt: string) {
  const testedCount = attempt.length - findOffsets(attempt, WORD_OUTCOME.untested).length;
  return { testedCount, missCount: findOffsets(attempt, WORD_OUTCOME.missed).length };
}

export function hasTestedWord(attempt: string): boolean {
  return countOutcomes(attempt).testedCount > 0;
}

export function isMostlyRecalled(attempt: string): boolean {
  const { testedCount, missCount } = countOutcomes(attempt);
  return testedCount - missCount > attempt.length / 2;
}

function isCleanRecall(attempt: string): boolean {
  const { testedCount, missCount } = countOutcomes(attempt);
  return missCount <= testedCount / TESTED_WORDS_PER_ALLOWED_MISS && isMostlyRecalled(attempt);
}

function updateMissedWord(word: MissedWord, attempt: string): MissedWord {
  const { offset, missCount } = word;
  switch (attempt[offset]) {
    case WORD_OUTCOME.untested:
      return word;
    case WORD_OUTCOME.missed:
      return { offset, missCount: Math.min(missCount + 1, MAX_MISS_COUNT), isUnresolved: true };
    default:
      return { offset, missCount: missCount - 1, isUnresolved: false };
  }
}

function updateMissedWords(missedWords: MissedWord[], attempt: string): MissedWord[] {
  const knownOffsets = new Set(missedWords.map(({ offset }) => offset));
  const newMissedWords = findOffsets(attempt, WORD_OUTCOME.missed)
    .filter((offset) => !knownOffsets.has(offset))
    .map((offset) => ({ offset, missCount: 1, isUnresolved: true }));
  return missedWords
    .map((word) => updateMissedWord(word, attempt))
    .filter(({ missCount }) => missCount > 0)
    .concat(newMissedWords);
}

/** Returns the latest distinct dates, as many as `mastered` requires. */
export function selectCleanDates(dates: readonly LocalDate[]): LocalDate[] {
  return [...new Set(dates)].sort().slice(-MASTERED_CLEAN_DAY_COUNT);
}

export function getCurrentState({ practicedOn, attempts, startState }: LineMastery): LineState {
  const cleanDates = startState?.cleanDates ?? [];
  return {
    practicedOn,
    cleanDates: attempts.some(isCleanRecall)
      ? selectCleanDates([...cleanDates, practicedOn])
      : cleanDates,
    missedWords: attempts.reduce(updateMissedWords, startState?.missedWords ?? []),
  };
}

/** Returns the state before any attempt of `date`, or null if the line had not been practiced. */
export function getStartOfDayState(
  lineMastery: LineMastery | undefined,
  date: LocalDate,
): LineState | null {
  if (!lineMastery) return null;
  return lineMastery.practicedOn === date ? lineMastery.startState : getCurrentState(lineMastery);
}
