import { findLowerBound } from './occurrences';
import { isUnrecited, MIN_RUN_LENGTH, selectRuns } from './runs';
import { countTextWords, getHeardLength, getWholeSpan, listGaps } from './spans';
import { listReadings } from '../spokenForms/numberWords';
import type { Lattice, LatticePair, Span } from '../spokenForms/types';
import { listIndexes } from '../text/ranges';

const MIN_RESTART_LENGTH = 4;
/** A restart can match a shorter run by chance, because texts repeat their phrases. */
const MIN_RECITED_RUN_LENGTH = 10;
/** Even a poorly recognized recitation has this share of its heard words matched. */
const MIN_RECITED_SHARE = 2 / 3;
/** A longer gap in the transcript is unrelated speech, whose fillers cannot matter. */
const MAX_FILLER_GAP_LENGTH = 40;

interface Ngram {
  key: string;
  indexes: number[];
}

/** Lists every sequence of `length` adjacent words from `start` to `end`. */
function listNgrams({ terms }: Lattice, start: number, end: number, length: number): Ngram[] {
  const ngrams: Ngram[] = [];
  for (let index = start; index + length <= end; index += 1) {
    const indexes = listIndexes({ start: index, end: index + length });
    ngrams.push({ key: indexes.map((termIndex) => terms[termIndex]?.key).join(''), indexes });
  }
  return ngrams;
}

/** Lists the gaps between the runs of `minRunLength` words, each with the matches inside it. */
function listGapsBetweenRuns(pair: LatticePair, matches: readonly Span[], minRunLength: number) {
  const textStarts = matches.map(({ textStart }) => textStart);
  return listGaps(getWholeSpan(pair), selectRuns(matches, minRunLength)).map((gap) => ({
    gap,
    scattered: matches.slice(
      findLowerBound(textStarts, gap.textStart),
      findLowerBound(textStarts, gap.textEnd),
    ),
  }));
}

/** Finds the fillers. A word that matched recited text is not one, such as a simile's "like". */
function findFillers(pair: LatticePair, matches: readonly Span[]): number[] {
  const { language } = pair.text;
  const fillerKeys = new Set(listReadings(language.table.fillers, language));
  return listGapsBetweenRuns(pair, matches, MIN_RUN_LENGTH).flatMap(({ gap, scattered }) => {
    if (getHeardLength(gap) > MAX_FILLER_GAP_LENGTH) return [];
    const recited = isUnrecited(gap, scattered) ? [] : scattered;
    const isRecited = (index: number) =>
      recited.some(({ heardStart, heardEnd }) => heardStart <= index && index < heardEnd);
    return [1, 2]
      .flatMap((length) => listNgrams(pair.heard, gap.heardStart, gap.heardEnd, length))
      .filter(({ key, indexes }) => fillerKeys.has(key) && !indexes.some(isRecited))
      .flatMap(({ indexes }) => indexes);
  });
}

/** Whether `scattered` has matches, but too few to explain either side of `gap`. */
function areChanceMatches(scattered: readonly Span[], gap: Span): boolean {
  const wordCount = countTextWords(scattered);
  return (
    wordCount > 0 &&
    wordCount < MIN_RECITED_SHARE * getHeardLength(gap) &&
    isUnrecited(gap, scattered)
  );
}

/** Finds the heard words that repeat earlier text but were aligned with text that was left out. */
function findRestarts(pair: LatticePair, matches: readonly Span[]): number[] {
  const gaps = listGapsBetweenRuns(pair, matches, MIN_RECITED_RUN_LENGTH)
    .filter(({ gap, scattered }) => gap.textStart > 0 && areChanceMatches(scattered, gap))
    .map(({ gap }) => gap);
  const firstTextEnds = new Map<string, number>();
  listNgrams(pair.text, 0, gaps.at(-1)?.textStart ?? 0, MIN_RESTART_LENGTH).forEach(
    ({ key }, index) => {
      if (!firstTextEnds.has(key)) firstTextEnds.set(key, index + MIN_RESTART_LENGTH);
    },
  );
  return gaps.flatMap((gap) =>
    listNgrams(pair.heard, gap.heardStart, gap.heardEnd, MIN_RESTART_LENGTH)
      .filter(({ key }) => (firstTextEnds.get(key) ?? Infinity) <= gap.textStart)
      .flatMap(({ indexes }) => indexes),
  );
}

/**
 * Returns the heard indexes of the fillers and restarts that may have distorted `matches`: a filler
 * divides a reading ("twenty, you know, five"), and both match unrecited text by chance.
 */
export function findDisfluencies(pair: LatticePair, matches: readonly Span[]): ReadonlySet<number> {
  return new Set([...findFillers(pair, matches), ...findRestarts(pair, matches)]);
}
