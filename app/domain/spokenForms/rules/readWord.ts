import type { Language } from '../createLanguage';
import { createChoice, createLiteral, createSequence, SILENT, type Pattern } from '../pattern';
import { CURRENCY_BY_SIGN } from './currencySigns';
import { readDate } from './readDate';
import { readDecade, readWrittenOrdinal } from './readNumeral';
import { readQuantity } from './readQuantity';
import { readChapterAndVerse } from './readScripture';
import { readTime } from './readTime';
import { readUnit } from './readUnit';

const NUMERIC_RULES = [
  readQuantity,
  readWrittenOrdinal,
  readDecade,
  readTime,
  readDate,
  readChapterAndVerse,
];

/** A hyphen between two characters. A leading hyphen is a minus sign. */
const HYPHEN = /(?<=[\p{L}\p{N}%.])(-)(?=.)/u;
const SLASH_OR_COLON = /(?<=[\p{L}\p{N}%.])([/:])(?=.)/u;
/** A number with at most one period, a run of letters, or any other character. */
const SEGMENT = /(?:^[.,])?\d+(?:,\d+)*(?:\.\d+)?|[\p{L}\p{M}']+|./gu;
const PLAIN_WORD = /^[\p{L}\p{M}']*$/u;

/** Reads one or more words that together write a quantity, an ordinal, a time or a date. */
export function readNumericExpression(text: string, language: Language): Pattern | null {
  return createChoice(...NUMERIC_RULES.map((rule) => rule(text, language)));
}

/** Reads an abbreviation, a symbol, a currency sign or a unit symbol in full. */
function readLongForms(key: string, language: Language): Pattern | null {
  const { read, table } = language;
  return createChoice(
    read(table.abbreviations?.get(key)),
    read(table.currencies?.get(CURRENCY_BY_SIGN.get(key) ?? '')),
    readUnit(key, language),
  );
}

/** Reads a word or symbol without digits as itself, its other spellings and its long forms. */
function readSpellings(text: string, language: Language): Pattern | null {
  const key = language.fold(text);
  const spellings = new Set([key, ...(language.table.respell?.(key) ?? [key.replaceAll("'", '')])]);
  return createChoice(
    ...Array.from(spellings, createLiteral),
    readLongForms(key || text, language),
  );
}

/** Reads `7.2-millimeter`, `24/7` or `$20/mo` part by part. Odd indexes are the separators. */
function readSeparatedParts(parts: readonly string[], language: Language): Pattern | null {
  const { read, table } = language;
  return createSequence(
    ...parts.map((part, index) => {
      if (index % 2 === 0) return readWord(part, language);
      const [left = '', right = ''] = [parts[index - 1], parts[index + 1]];
      // Without its slash, `1/10` would read as 110.
      const isProperFraction = part === '/' && Number(left) < Number(right);
      return createChoice(
        isProperFraction ? null : SILENT,
        read(table.abbreviations?.get(part)),
        part === '/' ? read(table.per) : null,
        part === '-' && /\d/.test(left) && /\d/.test(right) ? read(table.rangeLink) : null,
      );
    }),
  );
}

/** Reads `B2B`, `R&D`, `401(k)` or `example.com` by its runs of letters, digits and symbols. */
function readSegments(text: string, language: Language): Pattern | null {
  const segments = text.match(SEGMENT) ?? [];
  if (segments.length <= 1 || text.includes('-')) return null;
  const period = language.read(language.table.abbreviations?.get('.'));
  return createSequence(
    ...segments.map((segment, index) => {
      if (segment === '.' && /^\d/.test(segments[index + 1] ?? '')) return period;
      return '()_'.includes(segment) ? SILENT : readWord(segment, language);
    }),
  );
}

/** Reads one normalized word (see `normalizeNotation`) regardless of its neighbors. */
export function readWord(text: string, language: Language): Pattern | null {
  if (PLAIN_WORD.test(text)) return readSpellings(text, language);
  if (/^[^+]+\+$/.test(text)) {
    return createSequence(readWord(text.slice(0, -1), language), readSpellings('+', language));
  }
  // Hyphens are split first, so that `9:00-10:30` is a range of times.
  const parts = text.split(HYPHEN.test(text) ? HYPHEN : SLASH_OR_COLON);
  return createChoice(
    /\d/.test(text)
      ? createChoice(readNumericExpression(text, language), readLongForms(text, language))
      : readSpellings(text, language),
    parts.length > 1 ? readSeparatedParts(parts, language) : readSegments(text, language),
  );
}
