import { getGap } from './spans';
import type { WordOp } from '../records/recitation';
import type { Span } from '../spokenForms/types';
import type { IndexRange } from '../text/types';

interface Alignment {
  whole: Span;
  matches: readonly Span[];
  notReachedIndex: number | null;
  heardWords: readonly string[];
  /** The numbers of the transcript. Each substitutes for one text word: "twenty five" for `20`. */
  numberRanges: readonly IndexRange[];
  /** The heard words that took part in the alignment: no hesitations, fillers or restarts. */
  fluentIndexes: ReadonlySet<number>;
}

/** Returns one op for each text word and each extra word, in order, with the spans' indexes. */
export function buildOps({
  whole,
  matches,
  notReachedIndex,
  heardWords,
  numberRanges,
  fluentIndexes,
}: Alignment): WordOp[] {
  const phraseEnds = new Map(numberRanges.map(({ start, end }) => [start, end]));
  const ops: WordOp[] = [];

  function addGapOps({ textStart, textEnd, heardStart, heardEnd }: Span): void {
    const pairableEnd = Math.min(textEnd, notReachedIndex ?? textEnd);
    // A word may be misheard as a filler, "a" as "uh", and the user can correct only a `sub`.
    const isWordForWord = heardEnd - heardStart === pairableEnd - textStart;
    let index = textStart;
    for (let heardIndex = heardStart; heardIndex < heardEnd; heardIndex += 1) {
      const heard = heardWords[heardIndex] ?? '';
      if (index >= pairableEnd || !(isWordForWord || fluentIndexes.has(heardIndex))) {
        ops.push({ index, type: 'extra', heard });
        continue;
      }
      const end = Math.min(phraseEnds.get(heardIndex) ?? heardIndex + 1, heardEnd);
      ops.push({ index, type: 'sub', heard: heardWords.slice(heardIndex, end).join(' ') });
      index += 1;
      heardIndex = end - 1;
    }
    for (; index < textEnd; index += 1) ops.push({ index, type: 'drop', heard: null });
  }

  matches.forEach((match, matchIndex) => {
    addGapOps(getGap(whole, matches[matchIndex - 1], match));
    const heard = heardWords.slice(match.heardStart, match.heardEnd).join(' ');
    for (let index = match.textStart; index < match.textEnd; index += 1) {
      ops.push({ index, type: 'match', heard });
    }
  });
  addGapOps(getGap(whole, matches.at(-1), undefined));
  return ops;
}
