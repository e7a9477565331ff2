import { getProgressivePct, MAX_DENSITY_PCT, MIN_DENSITY_PCT } from './density';
import { sampleItems } from './sampleItems';
import type { HidingMode } from '../records/fields';
import { isContentWord } from '../text/isContentWord';
import { isUnspacedScript } from '../text/scripts';
import type { IndexRange, ParsedText } from '../text/types';

export interface MaskOptions {
  parsedText: ParsedText;
  locale: string;
  /** The words that may be hidden. The ranges can overlap and come in any order. */
  wordRanges: readonly IndexRange[];
  mode: HidingMode;
  /** Applies to `randomWords` and `fillBlanks`. */
  densityPct: number;
  /** Starts at 1. */
  round: number;
  /** An integer. Keep it for all rounds of a session, so that progressive masks nest. */
  seed: number;
}

/** Returns the indexes that `wordRanges` cover, ascending and without duplicates. */
function listWordIndexes({ parsedText, wordRanges }: MaskOptions): number[] {
  const isCovered = new Uint8Array(parsedText.words.length);
  for (const { start, end } of wordRanges) isCovered.fill(1, start, end);
  const wordIndexes: number[] = [];
  for (let wordIndex = 0; wordIndex < isCovered.length; wordIndex += 1) {
    if (isCovered[wordIndex]) wordIndexes.push(wordIndex);
  }
  return wordIndexes;
}

/** At least one word is hidden and, below 100%, at least one of several stays visible. */
function countHiddenWords(wordCount: number, hiddenPct: number): number {
  if (hiddenPct === 100) return wordCount;
  return Math.max(1, Math.min(wordCount - 1, Math.round((wordCount * hiddenPct) / 100)));
}

/** A word in an unspaced script has no first letter to show, so each phrase shows its first word. */
function selectFirstLetterWords(wordIndexes: number[], { parsedText }: MaskOptions): number[] {
  const { tokens, words } = parsedText;
  return wordIndexes.filter((wordIndex) => {
    const word = words[wordIndex];
    return word && (!isUnspacedScript(word.text) || tokens[word.tokenIndex - 1]?.kind === 'word');
  });
}

/** Round 1 leaves the first line visible as a cue. A single line is hidden in every round. */
function selectAlternateLines(wordIndexes: number[], { parsedText, round }: MaskOptions): number[] {
  const wordIndexesByLine: number[][] = [];
  let previousLineIndex: number | undefined;
  for (const wordIndex of wordIndexes) {
    const lineIndex = parsedText.words[wordIndex]?.lineIndex;
    if (lineIndex !== previousLineIndex) wordIndexesByLine.push([]);
    wordIndexesByLine.at(-1)?.push(wordIndex);
    previousLineIndex = lineIndex;
  }
  if (wordIndexesByLine.length === 1) return wordIndexes;
  return wordIndexesByLine.filter((_, position) => position % 2 === round % 2).flat();
}

function selectBlanks(wordIndexes: number[], options: MaskOptions): number[] {
  const { parsedText, locale, densityPct, round, seed } = options;
  const blankCount = countHiddenWords(wordIndexes.length, densityPct);
  const isContentByWord = new Map<string, boolean>();
  const contentIndexes: number[] = [];
  const functionIndexes: number[] = [];
  for (const wordIndex of sampleItems(wordIndexes, wordIndexes.length, [seed, round])) {
    if (contentIndexes.length === blankCount) break;
    const word = parsedText.words[wordIndex]?.text ?? '';
    const isContent = isContentByWord.get(word) ?? isContentWord(word, locale);
    isContentByWord.set(word, isContent);
    (isContent ? contentIndexes : functionIndexes).push(wordIndex);
  }
  return contentIndexes.concat(functionIndexes).slice(0, blankCount);
}

function selectShare(wordIndexes: number[], hiddenPct: number, seeds: number[]): number[] {
  return sampleItems(wordIndexes, countHiddenWords(wordIndexes.length, hiddenPct), seeds);
}

function selectHiddenWords(options: MaskOptions): number[] {
  const { mode, densityPct, round, seed } = options;
  const wordIndexes = listWordIndexes(options);
  switch (mode) {
    case 'firstLetter':
      return selectFirstLetterWords(wordIndexes, options);
    case 'randomWords':
      return selectShare(wordIndexes, densityPct, [seed, round]);
    case 'wholeLines':
      return selectAlternateLines(wordIndexes, options);
    case 'fillBlanks':
      return selectBlanks(wordIndexes, options);
    case 'progressive':
      return selectShare(wordIndexes, getProgressivePct(round), [seed]);
  }
}

/** Returns the indexes of the hidden words. The set iterates in reading order. */
export function createMask(options: MaskOptions): ReadonlySet<number> {
  const { densityPct, round } = options;
  if (!(densityPct >= MIN_DENSITY_PCT && densityPct <= MAX_DENSITY_PCT)) {
    throw new RangeError(
      `densityPct must be between ${MIN_DENSITY_PCT} and ${MAX_DENSITY_PCT}, received ${densityPct}`,
    );
  }
  if (!Number.isInteger(round) || round < 1) {
    throw new RangeError(`round must be a positive integer, received ${round}`);
  }
  // A typed array sorts numerically in native code, without a comparator call for each pair.
  return new Set(new Uint32Array(selectHiddenWords(options)).sort());
}
