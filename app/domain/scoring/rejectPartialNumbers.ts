import { findLowerBound } from './occurrences';
import { getGap, getTextLength, getWholeSpan } from './spans';
import type { Term } from '../spokenForms/createTerm';
import type { NumberPhrase } from '../spokenForms/findNumberPhrases';
import { getFinalNumberWord, listReadings } from '../spokenForms/numberWords';
import type { LatticePair, Span } from '../spokenForms/types';

/**
 * Removes each match whose heard words are only part of a longer number, so that `20` does not
 * match the "twenty" of "twenty five". A match stays when the other words restart the number, or
 * when they replace a missed part of the text's number: "three billion" keeps the "three" of
 * "three million".
 *
 * @param phrases The numbers of the transcript, from `findNumberPhrases`.
 */
export function rejectPartialNumbers(
  pair: LatticePair,
  matches: readonly Span[],
  phrases: readonly NumberPhrase[],
): Span[] {
  const { text, heard } = pair;
  const { language } = text;
  const { minus, decimalPoint } = language.table;
  const signKeys = [minus, decimalPoint].flatMap((template) => listReadings(template, language));
  const heardEnds = matches.map(({ heardEnd }) => heardEnd);
  const whole = getWholeSpan(pair);

  function isNumeric(term: Term | undefined): boolean {
    if (!term) return false;
    return (
      term.hasDigit ||
      signKeys.includes(term.key) ||
      getFinalNumberWord(term.key, language) !== undefined
    );
  }

  /** Whether the unmatched heard words from `start` to `end` change the value of `phrase`. */
  function changesValue(start: number, end: number, phrase: NumberPhrase): boolean {
    const terms = heard.terms.slice(Math.max(start, phrase.start), Math.min(end, phrase.end));
    const isRepeatedAt = (index: number) =>
      terms.every(({ key }, offset) => key === heard.terms[index + offset]?.key);
    const isRestart =
      isRepeatedAt(end) || (start - terms.length === phrase.start && isRepeatedAt(phrase.start));
    return terms.some(isNumeric) && !isRestart;
  }

  function isPartial(match: Span, index: number, phrase: NumberPhrase): boolean {
    if (phrase.isDigitSequence && !text.terms[match.textStart]?.hasDigit) return false;
    const before = getGap(whole, matches[index - 1], match);
    const after = getGap(whole, match, matches[index + 1]);
    const isReplacedBefore =
      getTextLength(before) > 0 && isNumeric(text.terms[match.textStart - 1]);
    const isReplacedAfter = getTextLength(after) > 0 && isNumeric(text.terms[match.textEnd]);
    // Words between two matches of one phrase count against the earlier match only.
    const isFirstOfPhrase = before.heardStart <= phrase.start;
    return (
      (isFirstOfPhrase &&
        !isReplacedBefore &&
        changesValue(before.heardStart, before.heardEnd, phrase)) ||
      (!isReplacedAfter && changesValue(after.heardStart, after.heardEnd, phrase))
    );
  }

  const partialMatches = new Set<Span>();
  for (const phrase of phrases) {
    for (let index = findLowerBound(heardEnds, phrase.start + 1); ; index += 1) {
      const match = matches[index];
      if (!match || match.heardStart >= phrase.end) break;
      if (isPartial(match, index, phrase)) partialMatches.add(match);
    }
  }
  return matches.filter((match) => !partialMatches.has(match));
}
