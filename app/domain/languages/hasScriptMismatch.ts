import { LANGUAGES } from './languages';
import { resolveLocale } from './resolveLocale';
import { HAN_AND_KANA } from '../text/scripts';
import type { Word } from '../text/types';

const MIN_WORD_COUNT = 3;
/** Low enough that a talk with long quotations in another script still matches. */
const MIN_MATCHING_SHARE = 0.2;

const LETTER_PATTERN = /^\p{L}/u;

/** The first letter of a word in each script of `LANGUAGES`. */
const SCRIPT_PATTERNS = Object.values({
  latin: /^[A-Za-z\u00C0-\u024F\u1E00-\u1EFF\uFB00-\uFB06]/,
  greek: /^[\u0370-\u03FF\u1F00-\u1FFF]/,
  cyrillic: /^[\u0400-\u052F]/,
  hebrew: /^[\u05D0-\u05F2\uFB1D-\uFB4F]/,
  arabic: /^[\u0620-\u06FF\uFB50-\uFDFF\uFE70-\uFEFC]/,
  devanagari: /^[\u0904-\u097F]/,
  hangul: /^[\u1100-\u11FF\uAC00-\uD7A3]/,
  hanAndKana: new RegExp(`^[${HAN_AND_KANA}]`, 'u'),
});

/** A language's `nativeName` is written in its script. An unlisted language has no pattern. */
function findScriptPattern(locale: string): RegExp | undefined {
  const language = LANGUAGES.find((listed) => resolveLocale(locale, [listed.locale]) !== null);
  return language && SCRIPT_PATTERNS.find((pattern) => pattern.test(language.nativeName));
}

/** Whether `words` are plainly not written in the script of `locale`. */
export function hasScriptMismatch(words: readonly Word[], locale: string): boolean {
  const scriptPattern = findScriptPattern(locale);
  const letterWords = words.filter(({ text }) => LETTER_PATTERN.test(text));
  if (!scriptPattern || letterWords.length < MIN_WORD_COUNT) return false;
  const matchCount = letterWords.filter(({ text }) => scriptPattern.test(text)).length;
  return matchCount / letterWords.length < MIN_MATCHING_SHARE;
}
