import { getSpokenText } from './getSpokenText';
import type { IndexRange, ParsedText } from './types';

/** Returns the words in `wordRange` with the punctuation between them. */
export function getWordRangeText(parsedText: ParsedText, wordRange: IndexRange): string {
  const firstWord = parsedText.words[wordRange.start];
  const lastWord = parsedText.words[wordRange.end - 1];
  if (!firstWord || !lastWord) return '';
  return getSpokenText(parsedText, { start: firstWord.tokenIndex, end: lastWord.tokenIndex + 1 });
}
