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

/** Lists the gaps between `matches` that have heard words. */
export function listGaps(window: Span, matches: readonly Span[]): Span[] {
  const gaps: Span[] = [];
  for (let index = 0; index <= matches.length; index += 1) {
    const gap = getGap(window, matches[index - 1], matches[index]);
    if (getHeardLength(gap) > 0) gaps.push(gap);
  }
  return gaps;
}

/** Returns `matches` with the result of `align` inserted in each gap that has words on both sides. */
export function fillGaps(
  window: Span,
  matches: readonly Span[],
  align: (gap: Span) => Span[],
): Span[] {
  const addedMatches = listGaps(window, matches)
    .filter((gap) => getTextLength(gap) > 0)
    .flatMap(align);
  return matches.concat(addedMatches).sort((left, right) => left.textStart - right.textStart);
}
