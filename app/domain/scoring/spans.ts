import type { LatticePair, Span } from '../spokenForms/types';
import { sumBy } from '../sumBy';

export function getWholeSpan({ text, heard }: LatticePair): Span {
  return { textStart: 0, textEnd: text.terms.length, heardStart: 0, heardEnd: heard.terms.length };
}

export function getTextLength({ textStart, textEnd }: Span): number {
  return textEnd - textStart;
}

export function getHeardLength({ heardStart, heardEnd }: Span): number {
  return heardEnd - heardStart;
}

export function countTextWords(matches: readonly Span[]): number {
  return sumBy(matches, getTextLength);
}

/** Returns the part of `window` between two matches. A missing match stands for its edge. */
export function getGap(window: Span, previous: Span | undefined, next: Span | undefined): Span {
  return {
    textStart: previous?.textEnd ?? window.textStart,
    textEnd: next?.textStart ?? window.textEnd,
    heardStart: previous?.heardEnd ?? window.heardStart,
    heardEnd: next?.heardStart ?? window.heardEnd,
  };
}

/** Returns `matches` with the result of `align` inserted in each gap that has words on both sides. */
export function fillGaps(
  window: Span,
  matches: readonly Span[],
  align: (gap: Span) => Span[],
): Span[] {
  const allMatches: Span[] = [];
  for (let index = 0; index <= matches.length; index += 1) {
    const match = matches[index];
    const gap = getGap(window, matches[index - 1], match);
    if (getTextLength(gap) > 0 && getHeardLength(gap) > 0) allMatches.push(...align(gap));
    if (match) allMatches.push(match);
  }
  return allMatches;
}
