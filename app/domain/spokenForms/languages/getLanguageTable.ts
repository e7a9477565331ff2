import { CARDINAL_TABLES } from './cardinalTables';
import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { ITALIAN } from './italian';
import { PORTUGUESE } from './portuguese';
import { SPANISH } from './spanish';
import type { LanguageTable } from './types';
import { getLanguageCode } from '../../text/getLanguageCode';

const TABLES_BY_LANGUAGE_CODE: ReadonlyMap<string, LanguageTable> = new Map(
  Object.entries({
    ...CARDINAL_TABLES,
    de: GERMAN,
    en: ENGLISH,
    es: SPANISH,
    fr: FRENCH,
    it: ITALIAN,
    pt: PORTUGUESE,
  }),
);

/** Reads numbers as their digits, so that `1,000` still matches `1000`. */
const DIGITS_ONLY: LanguageTable = {
  spellCardinal: String,
  hasDecimalComma: false,
  decimalPoint: '·',
};

/** Regions that use a decimal point although their language's table has a decimal comma. */
const DECIMAL_POINT_LOCALES = new Set(['es-MX', 'es-US', 'de-CH', 'it-CH']);

export function getLanguageTable(locale: string): LanguageTable {
  const table = TABLES_BY_LANGUAGE_CODE.get(getLanguageCode(locale)) ?? DIGITS_ONLY;
  return DECIMAL_POINT_LOCALES.has(locale) ? { ...table, hasDecimalComma: false } : table;
}
