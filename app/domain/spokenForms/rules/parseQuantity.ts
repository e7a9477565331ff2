import type { Language } from '../createLanguage';
import { getNumberWord } from '../numberWords';
import { CURRENCY_BY_SIGN } from './currencySigns';

export interface Quantity {
  isNegative: boolean;
  /** The `5` of `$5-10M`. */
  rangeStart: string | null;
  amount: string;
  /** A scale word or its abbreviation, with its power of ten. */
  scale: { key: string; exponent: number } | null;
  /** The possible currency sign or unit symbol, or an empty string. */
  symbol: string;
}

/** Groups: the text before the first digit, the digits with their separators, and the rest. */
const QUANTITY = /^(\D*?)([.,]?\d(?:[\d.,'/ \p{Sc}-]*\d)?) ?(.*)$/u;
const RANGE = /^([\d.,]+)-\p{Sc}?([\d.,]+)$/u;

const EXPONENT_BY_ABBREVIATION: ReadonlyMap<string, number> = new Map([
  ...['k', 'tsd'].map((key) => [key, 3] as const),
  ...['m', 'mm', 'mn', 'mi', 'mio', 'mln', 'mill'].map((key) => [key, 6] as const),
  ...['b', 'bn', 'bi', 'md', 'mds', 'mld', 'mrd'].map((key) => [key, 9] as const),
  ...['t', 'tn', 'tri', 'bio'].map((key) => [key, 12] as const),
]);

function parseScale(word: string, language: Language): Quantity['scale'] {
  if (word === '') return null;
  const key = language.fold(word);
  const exponent =
    EXPONENT_BY_ABBREVIATION.get(key) ?? Math.log10(getNumberWord(key, language)?.value ?? 1);
  const isOrdinal = getNumberWord(key, language)?.isOrdinal ?? false;
  return language.table.scales?.[exponent] && !isOrdinal ? { key, exponent } : null;
}

/** Returns each possible analysis of `text`: the `m` of `5m` is a unit or a scale. */
export function parseQuantity(text: string, language: Language): Quantity[] {
  const [, prefix = '', number, suffix = ''] = QUANTITY.exec(text) ?? [];
  const sign = language.fold(prefix);
  if (number === undefined || (sign !== '' && !CURRENCY_BY_SIGN.has(sign))) return [];

  const [, rangeStart = null, amount = number] = RANGE.exec(number) ?? [];
  const [, firstWord = '', afterFirstWord = ''] = /^(\p{L}*)(.*)$/u.exec(suffix) ?? [];
  const scale = parseScale(firstWord, language);
  const base = { isNegative: prefix.includes('-'), rangeStart, amount };
  return [
    { ...base, scale: null, symbol: sign + language.fold(suffix) },
    ...(scale ? [{ ...base, scale, symbol: sign + language.fold(afterFirstWord) }] : []),
  ];
}
