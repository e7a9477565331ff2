import type { AcceptedSpelling } from '../records/text';
import { createLanguage } from '../spokenForms/createLanguage';
import { createLatticeBuilder } from '../spokenForms/createLatticeBuilder';
import type { IndexRange, ParsedText, Word } from '../text/types';

/** The words that a speaker is to recite. */
export interface Passage {
  parsedText: ParsedText;
  wordRange: IndexRange;
  locale: string;
  acceptedSpellings: readonly AcceptedSpelling[];
}

const APOSTROPHES = new Set<string | undefined>(["'", '’', '‘']);

function touchesApostrophe(word: Word | undefined, { tokens }: ParsedText): boolean {
  if (!word) return false;
  return (
    APOSTROPHES.has(tokens[word.tokenIndex - 1]?.text.slice(-1)) ||
    APOSTROPHES.has(tokens[word.tokenIndex + 1]?.text.charAt(0))
  );
}

/** Returns the lattice of `wordRange`, indexed from 0, and the builder for its transcripts. */
export function createTextLattice({ parsedText, wordRange, locale, acceptedSpellings }: Passage) {
  const buildLattice = createLatticeBuilder(createLanguage(locale));
  const words = parsedText.words.slice(wordRange.start, wordRange.end);
  const isElided = (index: number) => touchesApostrophe(words[index], parsedText);
  const wordTexts = words.map(({ text }) => text);
  return { text: buildLattice(wordTexts, acceptedSpellings, isElided), buildLattice };
}
