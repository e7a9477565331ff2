import type { AcceptedSpelling } from '../records/text';
import { createLanguage } from '../spokenForms/createLanguage';
import { createLatticeBuilder } from '../spokenForms/createLatticeBuilder';
import type { IndexRange, ParsedText } from '../text/types';

/** The words that a speaker is to recite. */
export interface Passage {
  parsedText: ParsedText;
  wordRange: IndexRange;
  locale: string;
  acceptedSpellings: readonly AcceptedSpelling[];
}

/** Returns the lattice of `wordRange`, indexed from 0, and the builder for its transcripts. */
export function createTextLattice({ parsedText, wordRange, locale, acceptedSpellings }: Passage) {
  const buildLattice = createLatticeBuilder(createLanguage(locale));
  const words = parsedText.words.slice(wordRange.start, wordRange.end).map(({ text }) => text);
  return { text: buildLattice(words, acceptedSpellings), buildLattice };
}
