import { getLanguageCode } from './getLanguageCode';
import { convertDigitsToAscii } from './scripts';

/** Lower case is all that ASCII, Russian, kana, Han and Hangul need. "I" depends on the locale. */
const SPECIAL_CHARACTER_PATTERN =
  /[^ -HJ-~А-я\u3041-\u3096\u30A1-\u30FC\u4E00-\u9FFF\uAC00-\uD7A3]/;

/**
 * Ligatures, presentation forms, full-width and half-width forms, and styled letters. NFKC is not
 * applied to the whole word, because it would turn `10²` into `102` and `1½` into `11⁄2`.
 */
const COMPATIBILITY_FORM_PATTERN = /[Ĳĳſ\uFB00-\uFDEF\uFE80-\uFFEE\u{1D400}-\u{1D7FF}]+/gu;

const ACCENTED_LETTER_PATTERN = /([a-zæøα-ω])[\u0300-\u036F]+/g;

/** Stress marks, and the dots of ё. The marks of й, ї, ѓ and ќ make different letters. */
const CYRILLIC_ACCENT_PATTERN = /(?<=[аеиіоуыэюя])[\u0300\u0301]|(?<=е)\u0308/g;

/** Hebrew and Arabic vowel points, hamza and madda on alef, tatweel, and zero-width joiners. */
const OPTIONAL_MARK_PATTERN =
  /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7\u064B-\u0652\u0670\u06D6-\u06ED]|(?<=\u0627[\u064B-\u0652]{0,2})[\u0653-\u0655]|\u0640|\u200C|\u200D/g;

/** The nukta of Hindi loanwords, which everyday spelling omits. On ड and ढ it makes another letter. */
const OPTIONAL_NUKTA_PATTERN = /(?<=[कखगजफ])\u093C/g;

/** A candrabindu, or a nasal before a consonant of its class. Both are also written as anusvara. */
const NASAL_PATTERN = /\u0901|ङ्(?=[क-घ])|ञ्(?=[च-झ])|ण्(?=[ट-ढ])|न्(?=[त-ध])|म्(?=[प-भ])/g;
const ANUSVARA = '\u0902';

const VARIANTS_BY_REPLACEMENT = {
  "'": '’‘ʼ`´′׳',
  '"': '״',
  '-': '‐‑−–־',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  o: 'ø',
  l: 'ł',
  σ: 'ς',
  '\u0627': '\u0671', // Alef wasla
  '\u064A': '\u06CC', // Persian yeh
  '\u0643': '\u06A9', // Persian kaf
};

const REPLACEMENTS = new Map(
  Object.entries(VARIANTS_BY_REPLACEMENT).flatMap(([replacement, variants]) =>
    Array.from(variants, (variant) => [variant, replacement] as const),
  ),
);
const VARIANT_PATTERN = new RegExp(`[${Object.values(VARIANTS_BY_REPLACEMENT).join('')}]`, 'g');

function convertToLowerCase(word: string, languageCode: string): string {
  const hasDotlessI = languageCode === 'tr' || languageCode === 'az';
  return (hasDotlessI ? word.replaceAll('I', 'ı') : word).toLowerCase();
}

/**
 * Returns the form in which two spellings of `word` compare equal. Apostrophes and hyphens become
 * their ASCII forms and stay, so "we'll" differs from "well".
 */
export function foldWord(word: string, locale: string): string {
  if (!SPECIAL_CHARACTER_PATTERN.test(word)) return word.toLowerCase();

  const languageCode = getLanguageCode(locale);
  const plainWord = word.replace(COMPATIBILITY_FORM_PATTERN, (forms) => forms.normalize('NFKC'));
  const decomposedWord = convertToLowerCase(plainWord, languageCode).normalize('NFD');
  // Vietnamese accents mark tones and vowels, so they make different words.
  const unaccentedWord =
    languageCode === 'vi' ? decomposedWord : decomposedWord.replace(ACCENTED_LETTER_PATTERN, '$1');
  return convertDigitsToAscii(unaccentedWord)
    .replace(CYRILLIC_ACCENT_PATTERN, '')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .replace(OPTIONAL_NUKTA_PATTERN, '')
    .replace(NASAL_PATTERN, ANUSVARA)
    .replace(VARIANT_PATTERN, (variant) => REPLACEMENTS.get(variant) ?? variant)
    .normalize('NFC');
}
