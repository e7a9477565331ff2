/** The content of a regular expression class for Han characters and kana. Needs the `u` flag. */
export const HAN_AND_KANA = String.raw`\u3005-\u3007\u3041-\u3096\u309D-\u309F\u30A1-\u30FA\u30FC-\u30FF\u3400-\u4DBF\u4E00-\u9FFF\uF900-\uFAFF\uFF66-\uFF9D\u{20000}-\u{323AF}`;
export const THAI_LETTERS = String.raw`\u0E01-\u0E30\u0E32\u0E33\u0E40-\u0E46`;

const UNSPACED_SCRIPT_PATTERN = new RegExp(`^[${HAN_AND_KANA}${THAI_LETTERS}]`, 'u');
/** Arabic, Persian, Devanagari and full-width digits. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\uFF10-\uFF19]/g;
const DESCENDING_ZERO_CODES = [0xff10, 0x966, 0x6f0, 0x660];
const WIDE_CHARACTER_PATTERN = /[\u3000-\u9FFF\uAC00-\uD7A3\uFF01-\uFF60]+/g;
const ZERO_WIDTH_PATTERN = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]+/g;

/** Whether `word` is Chinese, Japanese or Thai, and so a single character or syllable. */
export function isUnspacedScript(word: string): boolean {
  return UNSPACED_SCRIPT_PATTERN.test(word);
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (DESCENDING_ZERO_CODES.find((zeroCode) => zeroCode <= code) ?? code));
  });
}

export function startsWithUpperCase(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return firstCharacter !== firstCharacter.toLowerCase();
}

export function startsWithLowerCase(text: string): boolean {
  const firstCharacter = text.charAt(0);
  return firstCharacter !== firstCharacter.toUpperCase();
}

/** Whether `text` has an upper-case letter and no lower-case letter. */
export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** Returns the columns that `text` occupies: two for an East Asian character, none for a mark. */
export function measureWidth(text: string): number {
  const wideCount = text.length - text.replace(WIDE_CHARACTER_PATTERN, '').length;
  return text.replace(ZERO_WIDTH_PATTERN, '').length + wideCount;
}
