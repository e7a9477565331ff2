import { createMask, type MaskOptions } from '../hiding/createMask';
import { listIndexes } from '../text/ranges';

/** How many words from the current one a peek gives away: about what fits above a keyboard. */
const PEEKED_WORD_COUNT = 30;

/** `peeked` is a correct answer for a word that `revealAllWords` had just shown. */
export type WordOutcome = 'recalled' | 'peeked' | 'missed' | 'revealed';

/** One pass over a mask. All indexes are word indexes in the whole text. */
export interface Round {
  options: MaskOptions;
  hiddenIndexes: ReadonlySet<number>;
  /** The hidden words that were answered or revealed, in that order. */
  outcomes: ReadonlyMap<number, WordOutcome>;
  peekedIndexes: ReadonlySet<number>;
}

export function createRound(options: MaskOptions): Round {
  return {
    options,
    hiddenIndexes: createMask(options),
    outcomes: new Map(),
    peekedIndexes: new Set(),
  };
}

/** Returns the first word that is still hidden, or null when there is none. */
export function getCurrentWordIndex({ hiddenIndexes, outcomes }: Round): number | null {
  for (const wordIndex of hiddenIndexes) {
    if (!outcomes.has(wordIndex)) return wordIndex;
  }
  return null;
}

export function isRoundComplete({ hiddenIndexes, outcomes }: Round): boolean {
  return outcomes.size > 0 && outcomes.size === hiddenIndexes.size;
}

function setOutcome(round: Round, wordIndex: number, outcome: WordOutcome): Round {
  if (!round.hiddenIndexes.has(wordIndex) || round.outcomes.has(wordIndex)) return round;
  return { ...round, outcomes: new Map(round.outcomes).set(wordIndex, outcome) };
}

/** Returns `round` itself unless the word at `wordIndex` is still hidden. */
export function recordReveal(round: Round, wordIndex: number): Round {
  return setOutcome(round, wordIndex, 'revealed');
}

/** Returns `round` itself unless the word at `wordIndex` is still hidden. */
export function recordAnswer(round: Round, wordIndex: number, isCorrect: boolean): Round {
  const correctOutcome = round.peekedIndexes.has(wordIndex) ? 'peeked' : 'recalled';
  return setOutcome(round, wordIndex, isCorrect ? correctOutcome : 'missed');
}

export function recordPeek(round: Round): Round {
  const currentWordIndex = getCurrentWordIndex(round);
  if (currentWordIndex === null) return round;
  const upcomingIndexes = round.options.wordRanges
    .flatMap(listIndexes)
    .filter((wordIndex) => wordIndex >= currentWordIndex);
  return { ...round, peekedIndexes: new Set(upcomingIndexes.slice(0, PEEKED_WORD_COUNT)) };
}

export function countOutcomes({ outcomes }: Round): Record<WordOutcome, number> {
  const counts = { recalled: 0, peeked: 0, missed: 0, revealed: 0 };
  for (const outcome of outcomes.values()) counts[outcome] += 1;
  return counts;
}
