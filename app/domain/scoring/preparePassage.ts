import { createTextLattice, type Passage } from './createTextLattice';
import { listReadings } from '../spokenForms/numberWords';
import type { Lattice, Span } from '../spokenForms/types';
import type { IndexRange } from '../text/types';

export interface PreparedTranscript {
  /** The heard words that take part in the alignment. Hesitations never do. */
  heard: Lattice;
  /** The index of each word of `heard` among all heard words. */
  indexes: readonly number[];
  /** Converts a non-empty range of `heard` to the range of those words among all heard words. */
  restoreRange: (range: IndexRange) => IndexRange;
  /** Returns the same transcript without the words at `heardIndexes` of `heard`. */
  omitWords: (heardIndexes: ReadonlySet<number>) => PreparedTranscript;
}

interface PreparedPassage {
  /** The words of `wordRange`, indexed from 0. */
  text: Lattice;
  prepareTranscript: (heardWords: readonly string[]) => PreparedTranscript;
}

/** Converts the heard indexes of `match` with the `restoreRange` of its transcript. */
export function restoreMatch(match: Span, { restoreRange }: PreparedTranscript): Span {
  const { start, end } = restoreRange({ start: match.heardStart, end: match.heardEnd });
  return { ...match, heardStart: start, heardEnd: end };
}

/** Prepares the normalization that the scorer and the position tracker share. */
export function preparePassage(passage: Passage): PreparedPassage {
  const { text, buildLattice } = createTextLattice(passage);
  const { language } = text;

  // A sound that the text expects, such as the "Ah" of a poem, is an ordinary word.
  const hesitationKeys = new Set(listReadings(language.table.hesitations, language));
  for (const { key } of text.terms) hesitationKeys.delete(key);
  for (const word of passage.acceptedSpellings.flatMap(({ heard }) => heard.split(' '))) {
    hesitationKeys.delete(language.fold(word));
  }
  const isHesitation = (heardWord: string) => hesitationKeys.has(language.fold(heardWord));

  function selectWords(
    heardWords: readonly string[],
    indexes: readonly number[],
  ): PreparedTranscript {
    return {
      heard: buildLattice(indexes.map((index) => heardWords[index] ?? '')),
      indexes,
      restoreRange: ({ start, end }) => ({
        start: indexes[start] ?? 0,
        end: (indexes[end - 1] ?? 0) + 1,
      }),
      omitWords: (heardIndexes) =>
        selectWords(
          heardWords,
          indexes.filter((_, heardIndex) => !heardIndexes.has(heardIndex)),
        ),
    };
  }

  return {
    text,
    prepareTranscript: (heardWords) =>
      selectWords(
        heardWords,
        [...heardWords.keys()].filter((index) => !isHesitation(heardWords[index] ?? '')),
      ),
  };
}
