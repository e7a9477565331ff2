import { isContentWord } from '../../text/isContentWord';
import { startsWithUpperCase } from '../../text/scripts';
import type { Language } from '../createLanguage';
import type { Term } from '../createTerm';
import { buildNodes, type ReadingNode } from '../pattern';
import { readCalendarName } from './readDate';
import { readRomanNumeral } from './readNumeral';
import { readBookName, readBookNumber } from './readScripture';
import { readNumericExpression } from './readWord';

/** A longer word is read only as written, which bounds the cost of every rule. */
export const MAX_RULE_INPUT_LENGTH = 64;
/** The length of `31 de diciembre de 1992`. */
const MAX_EXPRESSION_WORD_COUNT = 5;
/** Two numbers, of which the second is neither a group of three digits nor a fraction. */
const SEPARATE_NUMBERS = /^[\d ]+ (?:\d\d?|\d{4,})$/;

/** Whether `index` is inside a list such as `120 340 560`, where no grouped number can start. */
function isInsideDigitGroups(terms: readonly Term[], index: number): boolean {
  return [-1, 0, 1].every((offset) => /^[1-9]\d\d$/.test(terms[index + offset]?.key ?? ''));
}

/** Reads quantities, times and dates that span several words: `$2.5 million`, `Jan 15`. */
function readExpressions(terms: readonly Term[], language: Language): ReadingNode[] {
  const [firstTerm, ...laterTerms] = terms;
  let text = firstTerm?.key ?? '';
  const nodes = firstTerm?.hasDigit ? [] : [...buildNodes(readCalendarName(text, language), 1)];
  for (const [index, term] of laterTerms.entries()) {
    text += ` ${term.key}`;
    if (text.length > MAX_RULE_INPUT_LENGTH || SEPARATE_NUMBERS.test(text)) break;
    nodes.push(...buildNodes(readNumericExpression(text, language), index + 2));
  }
  return nodes;
}

/** Returns the readings at `index` that depend on the neighboring words. */
export function readInContext(
  terms: readonly Term[],
  index: number,
  language: Language,
): ReadingNode[] {
  const { read, table, locale } = language;
  const term = terms[index];
  const nextTerm = terms[index + 1];
  const isNearDigit = term?.hasDigit || nextTerm?.hasDigit || terms[index + 2]?.hasDigit;
  const nodes =
    isNearDigit && !isInsideDigitGroups(terms, index)
      ? readExpressions(terms.slice(index, index + MAX_EXPRESSION_WORD_COUNT), language)
      : [];

  if (term && nextTerm?.hasDigit) {
    nodes.push(...buildNodes(read(table.numberLabels?.get(term.key.normalize('NFKC'))), 1));
    nodes.push(...buildNodes(readBookName(term, language), 1));
  }
  if (term && nextTerm) nodes.push(...buildNodes(readBookNumber(term, nextTerm, language), 1));
  // An abbreviation written with a space: `z. B.`
  if (term && nextTerm && term.key.length <= 2) {
    const template = table.abbreviations?.get(term.key + nextTerm.key);
    if (template) nodes.push(...buildNodes(read(template), 2));
  }
  // `I` is a numeral only after a name: `Elizabeth I`, `Scene i`.
  if (term?.key === 'i') {
    const previousWord = terms[index - 1]?.written ?? '';
    if (startsWithUpperCase(previousWord) && isContentWord(previousWord, locale)) {
      nodes.push(...buildNodes(readRomanNumeral('I', language), 1));
    }
  }
  return nodes;
}
