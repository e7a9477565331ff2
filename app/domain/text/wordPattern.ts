import { HAN_AND_KANA, THAI_LETTERS } from './scripts';

/**
 * Replaces each character of markup before words are matched, so that `un**believ**able` is one
 * word. `cleanText` removes this character, so it never comes from the body.
 */
export const MARKUP_PLACEHOLDER = '\u2060';

const MARKUP = `${MARKUP_PLACEHOLDER}*`;
const SPOKEN_SYMBOLS = String.raw`&%‰+=@°℃℉№§×÷±＆％＋＝＠٪㎀-㏟\p{Sc}`;
const UNIT_DENOMINATORS = 'h|hr|s|sec|min|d|wk|mo|yr|[ck]?m|[dm]?[lL]|k?g|lb|gal|kWh|ч|с';

/** Most words of a Latin-script text. Trying this first avoids the large Unicode classes. */
const PLAIN_WORD = String.raw`[A-Za-z]+(?=[,.]?[ \n])`;

const WEB_ADDRESS = String.raw`(?:https?://|www\.)[\w./?=&%#~+:@-]*\w`;

/** Scripts without spaces are scored by character, or in Thai by consonant with its vowels. */
const UNSPACED_WORD = [
  String.raw`[${HAN_AND_KANA}][\u3099\u309A\uFF9E\uFF9F\u{E0100}-\u{E01EF}]?`,
  String.raw`[\u0E40-\u0E44]?[${THAI_LETTERS}][\u0E30-\u0E3A\u0E47-\u0E4E]*`,
].join('|');

/** The start of `-5`, `-$5`, `.5` or `#1`. */
const NUMBER_PREFIX = String.raw`(?<![^\s(\["“‘«~${MARKUP_PLACEHOLDER}])(?:[-−–]?\.(?=\d)|[-−–](?=\p{Sc}?\d)|#(?=\d))`;

/** U+FE0F and U+20E3 turn the digit or letter before them into an emoji. */
const BASE_CHARACTER = String.raw`(?![${HAN_AND_KANA}${THAI_LETTERS}])[\p{L}\p{N}${SPOKEN_SYMBOLS}](?![\uFE0F\u20E3])`;
const CHARACTER_RUN = String.raw`(?:${BASE_CHARACTER}[\p{M}\u200C\u200D]*)+`;

/** Punctuation that stays inside a word when a character run follows it. */
const JOINER = [
  // it's, well-known, first_name
  String.raw`['’‘\x60´′＇\-‐‑_]`,
  // A hyphen at a line end, unless it is suspended ("pre- and post-war") or typed for a dash.
  String.raw`[\-‐] *\n[ \t${MARKUP_PLACEHOLDER}]*(?!(?:and|but|the|und|oder) )(?=[\p{Ll}\d]|\p{Lu}{2})`,
  // 2.5, 1,000, 3:30, 1/5
  String.raw`(?<=\p{Nd})[.,:/⁄٫٬．](?=\p{Nd})`,
  // $.50
  String.raw`(?<=\p{Sc})\.(?=\d)`,
  // p.m, example.com, 6.ª, 3.ᵉʳ, Ann.Lee@example.com
  String.raw`\.(?=[\p{Ll}ªº°ᵉ]|[\w.]{1,30}@)`,
  // z.B, U.S and Ph.D, but not "the end.Then"
  String.raw`(?<!\p{Ll}{2})\.(?=\p{Lu}(?!\p{Ll}{2}))`,
  // $20/month, $2M/year and km/h, but not "and/or"
  String.raw`(?<=[\d%\p{Sc}][kKMB]?)/|/(?=(?:${UNIT_DENOMINATORS})(?![\p{Ll}'’]))`,
  // Hebrew acronyms and compounds
  String.raw`[׳״־]|(?<=[א-ת]{2})"(?=[א-ת])`,
  // Catalan l·l
  String.raw`(?<=l)·(?=l)`,
].join('|');

/** `==`, `$$$` and `=>` are decoration, so no word starts inside them. */
const NOT_DECORATION = String.raw`(?!=[=>]|\+\+|\$\$|(?<=[=<])=|(?<=\+)\+|(?<=\$)\$)`;

const SPACED_WORD = `${NOT_DECORATION}(?:${NUMBER_PREFIX})?${CHARACTER_RUN}(?:${MARKUP}(?:(?:${JOINER})${MARKUP})?${CHARACTER_RUN})*`;

/** Matches each word of a text that `cleanText` returned. */
export const WORD_PATTERN = new RegExp(
  [PLAIN_WORD, WEB_ADDRESS, UNSPACED_WORD, SPACED_WORD].join('|'),
  'gu',
);
