import type { RunSetup } from './RunSetup';
import { getFirstLetterHint } from '../hiding/getFirstLetterHint';
import { getWordRangeText } from '../text/getWordRangeText';
import { listIndexes } from '../text/ranges';
import type { IndexRange, ParsedText } from '../text/types';
import type { TrackedPosition } from '../tracking/createPositionTracker';

const HINT_WORD_COUNT = 3;

export interface Hint {
  kind: 'firstLetter' | 'words';
  wordRange: IndexRange;
}

/** Returns the latest hint that covers `wordIndex`. */
export function findHint(hints: readonly Hint[], wordIndex: number): Hint | undefined {
  return hints.findLast(({ wordRange: { start, end } }) => wordIndex >= start && wordIndex < end);
}

/** Returns the next hidden word. The blank view also hides the words that were already spoken. */
function findNextHiddenIndex(
  { wordRange, mode, hiddenIndexes }: RunSetup,
  { nextWordIndex, spokenIndexes }: TrackedPosition,
): number | null {
  for (let index = nextWordIndex; index < wordRange.end; index += 1) {
    if (hiddenIndexes.has(index) && (mode === 'none' || !spokenIndexes.has(index))) return index;
  }
  return null;
}

/**
 * Returns the hint for the next hidden word: its first letter, then a few words, then a few more.
 * Returns null if there is nothing left to show.
 */
export function getNextHint(
  setup: RunSetup,
  position: TrackedPosition,
  hints: readonly Hint[],
): Hint | null {
  const { parsedText, wordRange, mode } = setup;
  const start = findNextHiddenIndex(setup, position);
  if (start === null) return null;

  const currentHint = findHint(hints, start);
  const hasFirstLetter = getFirstLetterHint(parsedText.words[start]?.text ?? '') !== '';
  if (!currentHint && hasFirstLetter && mode !== 'firstLetter') {
    return { kind: 'firstLetter', wordRange: { start, end: start + 1 } };
  }

  const shownEnd = currentHint?.kind === 'words' ? currentHint.wordRange.end : start;
  if (shownEnd === wordRange.end) return null;
  const end = Math.min(shownEnd + HINT_WORD_COUNT, wordRange.end);
  return { kind: 'words', wordRange: { start, end } };
}

/** Returns the hidden words that `hints` cover, without duplicates. */
export function listHintedIndexes(
  hints: readonly Hint[],
  hiddenIndexes: ReadonlySet<number>,
): number[] {
  const coveredIndexes = new Set(hints.flatMap(({ wordRange }) => listIndexes(wordRange)));
  return [...coveredIndexes].filter((index) => hiddenIndexes.has(index));
}

export function formatHint(parsedText: ParsedText, { kind, wordRange }: Hint): string {
  const words = getWordRangeText(parsedText, wordRange);
  return `${kind === 'firstLetter' ? getFirstLetterHint(words) : words}…`;
}
