import { intersectReadings } from './intersectReadings';
import { isWithinOneLetter } from './isWithinOneLetter';
import type { LatticePair, Span } from './types';

/** Only contrived input reaches this limit. After it, only equal spellings match. */
const MAX_COMPARISON_COUNT = 1_000_000;

const TWO_DIGITS = /^\d\d$/;
const TWO_SEPARATE_NUMBERS = /^\d+[-:/]0?[1-9]$/;

/** Whether two keys have different values although they share a reading: `2-1` and `21`. */
function haveDifferentValues(key: string, otherKey: string): boolean {
  const keys = [key, otherKey];
  return [TWO_DIGITS, TWO_SEPARATE_NUMBERS].every((pattern) =>
    keys.some((text) => pattern.test(text)),
  );
}

function compareEnds(left: Span, right: Span): number {
  return left.textEnd - right.textEnd || left.heardEnd - right.heardEnd;
}

/**
 * Returns the matches that start at the given words, shortest first: words that are the same when
 * spoken (see `intersectReadings`), or else one word within the one-letter tolerance.
 */
export function findMatches(pair: LatticePair, textStart: number, heardStart: number): Span[] {
  const { text, heard } = pair;
  const textTerm = text.terms[textStart];
  const heardTerm = heard.terms[heardStart];
  if (!textTerm || !heardTerm) return [];

  if (
    pair.comparisonCount < MAX_COMPARISON_COUNT &&
    (text.getInitialBits(textStart) & heard.getInitialBits(heardStart)) !== 0
  ) {
    const spans = intersectReadings(pair, textStart, heardStart);
    if (spans.length > 0) {
      return textTerm.hasDigit && haveDifferentValues(textTerm.key, heardTerm.key)
        ? []
        : spans.sort(compareEnds);
    }
  }
  if (textTerm.key !== heardTerm.key && !isWithinOneLetter(textTerm, heardTerm, text.language))
    return [];
  return [{ textStart, textEnd: textStart + 1, heardStart, heardEnd: heardStart + 1 }];
}
