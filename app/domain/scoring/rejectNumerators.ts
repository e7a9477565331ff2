import { findMatches } from '../spokenForms/findMatches';
import type { LatticePair, Span } from '../spokenForms/types';

const FRACTION = /^(?:\d+[/⁄]\d+|[¼-¾⅐-⅞])$/;

/**
 * Removes the match of a mixed number's whole part when its heard word is the fraction's numerator,
 * so that `1 1/2` does not match "one half".
 */
export function rejectNumerators(pair: LatticePair, matches: readonly Span[]): Span[] {
  return matches.filter((match, index) => {
    const nextMatch = matches[index + 1];
    if (nextMatch?.textStart !== match.textEnd) return true;
    // Unmatched words before the match can hold the whole part: "one and one half".
    if ((matches[index - 1]?.heardEnd ?? 0) < match.heardStart) return true;
    const wholePart = pair.text.terms[match.textStart];
    const fraction = pair.text.terms[nextMatch.textStart];
    if (!wholePart?.hasDigit || !FRACTION.test(fraction?.key ?? '')) return true;
    return !findMatches(pair, nextMatch.textStart, match.heardStart).some(
      ({ heardEnd }) => heardEnd === nextMatch.heardEnd,
    );
  });
}
