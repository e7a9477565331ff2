import { foldWord } from '../text/foldWord';
import { isUnspacedScript } from '../text/scripts';
import type { ParsedText } from '../text/types';

/** A few quoted characters do not rule typed recall out. */
const MAX_UNTYPEABLE_SHARE = 0.2;

const HANGUL_PATTERN = /^[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/;
const LETTER_OR_DIGIT_PATTERN = /[\p{Ll}\p{Lo}\p{Nd}]/u;

/** The initials of each symbol's name in English, Spanish, French, German, Italian and Portuguese. */
const INITIALS_BY_SYMBOL = new Map([
  ['&', 'aeuy'],
  ['%', 'p'],
  ['+', 'mp'],
  ['=', 'egiu'],
  ['@', 'ac'],
  ['$', 'd'],
  ['€', 'e'],
  ['£', 'lps'],
]);

/** Chinese, Japanese and Korean keyboards compose one character from several keys. */
function isTypeable(word: string): boolean {
  return !isUnspacedScript(word) && !HANGUL_PATTERN.test(word);
}

/** Decomposes `text`, so that an accent that needs a second key is never required. */
function foldForTyping(text: string, locale: string): string {
  return foldWord(text, locale).normalize('NFKD').replace('đ', 'd');
}

export function supportsTypedRecall({ words }: ParsedText): boolean {
  const untypeableCount = words.filter((word) => !isTypeable(word.text)).length;
  return untypeableCount < words.length * MAX_UNTYPEABLE_SHARE;
}

/**
 * Whether the first character of `typedText` starts `word`, ignoring case and accents. `$2.5M`
 * accepts `$` or `2`. A word that a keyboard may have no key for accepts any character.
 */
export function matchesFirstLetter(typedText: string, word: string, locale: string): boolean {
  const [typedCharacter] = foldForTyping(typedText.trim(), locale);
  if (typedCharacter === undefined) return false;
  const foldedWord = foldForTyping(word, locale);
  if (foldedWord.startsWith(typedCharacter) || !isTypeable(word)) return true;

  const firstLetter = LETTER_OR_DIGIT_PATTERN.exec(foldedWord)?.[0];
  if (firstLetter !== undefined) return typedCharacter === firstLetter;
  return INITIALS_BY_SYMBOL.get(foldedWord)?.includes(typedCharacter) ?? true;
}
