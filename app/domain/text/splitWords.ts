import { cleanText } from './cleanText';
import { normalizeWords } from './normalizeWords';
import { WORD_PATTERN } from './wordPattern';

/** Splits `transcript` by the word rules of `parseText`, without reading annotations or markup. */
export function splitWords(transcript: string): string[] {
  return normalizeWords(cleanText(transcript).match(WORD_PATTERN) ?? []);
}
