import type { Language } from '../createLanguage';
import { createChoice, makeOptional, createSequence, type Pattern } from '../pattern';
import { readAmount } from './readAmount';
import { readCardinal, readOrdinal } from './readInteger';

const ORDINAL = /^(\d{1,3}(?:[., ]\d{3}){1,3}|(?:\d+\/)?\d{1,12})(\D*)$/;
const DECADE = /^'?(\d\d)?(\d0)'?s$/;
const ROMAN_NUMERAL =
  /^(?![LCDM]\P{Lu}*$)(?=[IVXLCDM])(M{0,3}(?:C[MD]|D?C{0,3})(?:X[CL]|L?X{0,3})(?:I[XV]|V?I{0,3}))(\P{Lu}*)$/u;
const ROMAN_VALUES = new Map(Object.entries({ I: 1, V: 5, X: 10, L: 50, C: 100, D: 500, M: 1000 }));

function isOrdinalSuffix(suffix: string, { fold, table }: Language): boolean {
  return table.ordinalSuffix?.test(fold(suffix.normalize('NFKC'))) ?? false;
}

/** Reads `21st`, `4e`, `8.ª` or `1/10th`. */
export function readWrittenOrdinal(text: string, language: Language): Pattern | null {
  const [, digits, suffix = ''] = ORDINAL.exec(text) ?? [];
  if (digits === undefined || !isOrdinalSuffix(suffix, language)) return null;
  if (digits.includes('/')) return readAmount(digits, language);
  return readOrdinal(Number(digits.replace(/\D/g, '')), language);
}

/** Reads `1990s` or `80's`. */
export function readDecade(text: string, language: Language): Pattern | null {
  const [, century = '', decade] = DECADE.exec(text) ?? [];
  if (decade === undefined) return null;
  const readPlural = (value: number) => language.read(language.table.spellDecade?.(value));
  return createChoice(
    readPlural(Number(century + decade)),
    century === ''
      ? null
      : createSequence(readCardinal(Number(century), language), readPlural(Number(decade) || 100)),
  );
}

/** Reads a Roman numeral: `XIV`, `xx`, `XIXe`. A lone L, C, D or M is a letter. */
export function readRomanNumeral(written: string, language: Language): Pattern | null {
  const text = /^[ivx]{2,}$/.test(written) ? written.toUpperCase() : written;
  const [, numeral, suffix = ''] = ROMAN_NUMERAL.exec(text) ?? [];
  if (numeral === undefined) return null;
  if (suffix !== '' && !isOrdinalSuffix(suffix, language)) return null;

  const value = Array.from(numeral, (letter) => ROMAN_VALUES.get(letter) ?? 0).reduce(
    (sum, digit, index, digits) => sum + (digit < (digits[index + 1] ?? 0) ? -digit : digit),
    0,
  );
  const { read, table } = language;
  return createChoice(
    suffix === '' ? readCardinal(value, language) : null,
    createSequence(makeOptional(read(table.regnalArticle)), readOrdinal(value, language)),
  );
}
