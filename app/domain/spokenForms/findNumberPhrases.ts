import type { Language } from './createLanguage';
import type { Term } from './createTerm';
import { memoize } from './memoize';
import { getFinalNumberWord, getNumberWord, listReadings, type NumberWord } from './numberWords';
import type { Lattice } from './types';
import type { IndexRange } from '../text/types';

/** A word that can stand between two parts of one number. */
type Link = 'decimalPoint' | 'conjunction' | 'unit';

/** The length of "dollars and a" and of "heures moins le". */
const MAX_LINK_COUNT = 3;

export interface NumberPhrase extends IndexRange {
  /** Whether every word is a single digit, so that the speaker may only be counting. */
  isDigitSequence: boolean;
}

interface NumberPart extends NumberWord {
  /** The term's digits, or null when it is spelled out. */
  digits: string | null;
}

function getNumberPart({ key, hasDigit }: Term, language: Language): NumberPart | null {
  if (hasDigit) return { value: NaN, isOrdinal: false, digits: key };
  const numberWord = getFinalNumberWord(key, language);
  return numberWord ? { ...numberWord, digits: null } : null;
}

function isDigitWord({ value, isOrdinal }: NumberPart): boolean {
  return value < 10 && !isOrdinal;
}

function listLinks(language: Language): ReadonlyMap<string, Link> {
  const { decimalPoint, conjunction, article, currencies, units, time } = language.table;
  const toEntries = (link: Link, templates: (string | undefined)[]) =>
    templates.flatMap((template) =>
      listReadings(template, language).map((key) => [key, link] as const),
    );
  return new Map([
    ...toEntries('unit', [...(currencies?.values() ?? []), units?.get('h'), time?.offsetLinks]),
    ...toEntries('conjunction', [conjunction, article]),
    ...toEntries('decimalPoint', [decimalPoint]),
  ]);
}

/** Whether `right` continues the number that `left` belongs to, given the `links` between them. */
function isContinuation(left: NumberPart, links: readonly Link[], right: NumberPart): boolean {
  if (links.includes('decimalPoint') || links.includes('unit')) return true;
  // A group of digits or a fraction: 1 000, 2 1/3.
  if (right.digits !== null) return links.length === 0 && /^(0\d\d|\d+\/\d+)$/.test(right.digits);
  // A smaller part: twenty five, one hundred and five, décimo primero.
  const isRound = left.value >= 10 && left.value % 10 === 0;
  const isSmallerPart = isRound && String(right.value).length < String(left.value).length;
  if (left.isOrdinal) return isSmallerPart && right.isOrdinal;
  if (isSmallerPart) return true;
  // A denominator: two thirds, 2 and a half.
  if (right.isOrdinal) return right.value > 1 && (left.digits === null || links.length > 0);
  if (links.length > 0) return false;

  // A scale or the second half of a year or time, but not counting: two hundred, eight forty.
  return (
    right.value >= 100 ||
    (left.digits === null && right.value >= 10 && right.value !== left.value + 1)
  );
}

/** Returns the ranges of words that each say one number: "minus two point five", "$2 million". */
export function findNumberPhrases({ terms, language }: Lattice): NumberPhrase[] {
  const getPart = memoize((term: Term) => getNumberPart(term, language));
  const linksByKey = listLinks(language);
  const { minus, time } = language.table;
  const prefixKeys = [minus, time?.hourPrefixes].flatMap((prefix) =>
    listReadings(prefix, language),
  );
  const phrases: NumberPhrase[] = [];
  let previousPart: NumberPart | null = null;
  let links: Link[] = [];
  let hasDecimalPoint = false;

  for (const [index, term] of terms.entries()) {
    const part = getPart(term);
    if (part) {
      const phrase = phrases.at(-1);
      const isNextDigit = isDigitWord(part) && links.length === 0;
      const takesDigits = hasDecimalPoint || phrase?.isDigitSequence === true;
      // One number word that is written in parts: fünf und zwanzig, 九十.
      const partKeys = terms.slice(index - links.length - 1, index + 1).map(({ key }) => key);
      const isOneWord = getNumberWord(partKeys.join(''), language) !== undefined;
      if (
        phrase &&
        previousPart &&
        (isOneWord || (takesDigits && isNextDigit) || isContinuation(previousPart, links, part))
      ) {
        phrase.end = index + 1;
        phrase.isDigitSequence &&= isNextDigit;
        hasDecimalPoint ||= links.includes('decimalPoint');
      } else {
        hasDecimalPoint = false;
        const hasPrefix = prefixKeys.includes(terms[index - 1]?.key ?? '');
        phrases.push({
          start: hasPrefix ? index - 1 : index,
          end: index + 1,
          isDigitSequence: isDigitWord(part) && !hasPrefix,
        });
      }
      previousPart = part;
      links = [];
    } else if (previousPart) {
      const link = linksByKey.get(term.key);
      if (link && links.length < MAX_LINK_COUNT) links.push(link);
      else previousPart = null;
    }
  }
  return phrases;
}
