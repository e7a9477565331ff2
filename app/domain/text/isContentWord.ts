import { foldWord } from './foldWord';
import { FUNCTION_WORDS } from './functionWords';
import { getLanguageCode } from './getLanguageCode';
import { isUnspacedScript } from './scripts';

const MIN_CONTENT_WORD_LENGTH = 4;
const HIRAGANA_PATTERN = /[\u3041-\u309F]/;
const NUMBER_OR_TWO_HANGUL_SYLLABLES_PATTERN = /\d|[\uAC00-\uD7A3]{2}/;

/** Whether `word` carries meaning of its own, unlike an article, pronoun or preposition. */
export function isContentWord(word: string, locale: string): boolean {
  if (word === '&') return false;
  const foldedWord = foldWord(word, locale);
  const functionWords = FUNCTION_WORDS.get(getLanguageCode(locale));
  if (functionWords) return !functionWords.has(foldedWord);
  // These words are one character long. Japanese writes particles and endings in hiragana.
  if (isUnspacedScript(foldedWord)) return !HIRAGANA_PATTERN.test(foldedWord);
  return (
    foldedWord.length >= MIN_CONTENT_WORD_LENGTH ||
    NUMBER_OR_TWO_HANGUL_SYLLABLES_PATTERN.test(foldedWord)
  );
}
