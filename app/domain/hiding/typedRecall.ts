import { createLanguage } from '../spokenForms/createLanguage';
import { createLatticeBuilder } from '../spokenForms/createLatticeBuilder';
import { foldWord } from '../text/foldWord';
import { isUnspacedScript } from '../text/scripts';
import type { ParsedText } from '../text/types';

/** A few quoted characters do not rule typed recall out. */
const MAX_UNTYPEABLE_SHARE = 0.2;

const HANGUL_PATTERN = /^[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/;
const LEADING_LETTER_PATTERN = /^\p{L}/u;
const LETTER_OR_DIGIT_PATTERN = /[\p{Ll}\p{Lo}\p{Nd}]/u;

/** Chinese, Japanese and Korean keyboards compose one character from several keys. */
function isTypeable(word: string): boolean {
  return !isUnspacedScript(word) && !HANGUL_PATTERN.test(word);
}

/** Decomposes `text`, so that an accent that needs a second key is never required. */
function foldForTyping(text: string, locale: string): string {
  return foldWord(text, locale).normalize('NFKD').replace('đ', 'd');
}

/** Returns how each reading of `word` begins: "one" and "nineteen" among them for `1999`. */
function listReadingStarts(word: string, locale: string): string[] {
  const buildLattice = createLatticeBuilder(createLanguage(locale));
  return buildLattice([word])
    .getReadings(0)
    .map(({ letters }) => letters ?? '');
}

export function supportsTypedRecall({ words }: ParsedText): boolean {
  const untypeableCount = words.filter((word) => !isTypeable(word.text)).length;
  return untypeableCount < words.length * MAX_UNTYPEABLE_SHARE;
}

/**
 * Whether the first character of `typedText` starts `word`, ignoring case and accents. A number or
 * symbol also accepts the initial of any reading, so `$2.5M` accepts `$`, `2` and `t`. A word that
 * the keyboard composes from several keys accepts any character.
 */
export function matchesFirstLetter(typedText: string, word: string, locale: string): boolean {
  const [typedCharacter] = foldForTyping(typedText.trim(), locale);
  if (typedCharacter === undefined) return false;
  if (!isTypeable(word)) return true;

  const foldedWord = foldForTyping(word, locale);
  const firstLetterOrDigit = LETTER_OR_DIGIT_PATTERN.exec(foldedWord)?.[0] ?? '';
  const readingStarts = LEADING_LETTER_PATTERN.test(word) ? [] : listReadingStarts(word, locale);
  return [foldedWord, firstLetterOrDigit, ...readingStarts].some((start) =>
    start.startsWith(typedCharacter),
  );
}
