import { createLcsTable } from './createLcsTable';
import { findSplit } from './findSplit';
import { findLowerBound, indexOccurrences } from './occurrences';
import type { Span } from '../spokenForms/types';

/** How many equally good positions are compared on each side. This bounds repetitive input. */
const MAX_CANDIDATE_COUNT = 32;

interface Run {
  textStart: number;
  heardStart: number;
  length: number;
}

/**
 * Returns a longest common subsequence of the keys, as one-word matches. Wherever several choices
 * keep it longest, it takes the one that starts the longest unbroken run, then the earliest.
 */
function findLcs(textKeys: readonly string[], heardKeys: readonly string[]): Span[] {
  const occurrences = indexOccurrences(textKeys);
  const table = createLcsTable(occurrences, textKeys.length, heardKeys);

  function chooseRun(best: Run | null, textStart: number, heardStart: number): Run | null {
    const minLength = best ? best.length + Number(textStart >= best.textStart) : 1;
    const isEqualAt = (offset: number) =>
      textStart + offset < textKeys.length &&
      textKeys[textStart + offset] === heardKeys[heardStart + offset];
    if (!isEqualAt(minLength - 1)) return best;
    let length = 1;
    while (isEqualAt(length)) length += 1;
    return length >= minLength ? { textStart, heardStart, length } : best;
  }

  function findNextRun(textIndex: number, heardIndex: number): Run | null {
    let best: Run | null = null;
    let heardLimit = heardKeys.length;
    for (let heardStart = heardIndex; heardStart < heardLimit; heardStart += 1) {
      const indexes = occurrences.get(heardKeys[heardStart] ?? '') ?? [];
      const offset = findLowerBound(indexes, textIndex);
      for (const textStart of indexes.slice(offset, offset + MAX_CANDIDATE_COUNT)) {
        if (!table.canSkipTextWords(textIndex, textStart, heardStart)) break;
        best = chooseRun(best, textStart, heardStart);
        heardLimit = Math.min(heardLimit, heardStart + MAX_CANDIDATE_COUNT);
      }
      if (!table.canSkipHeardWord(textIndex, heardStart)) break;
    }
    return best;
  }

  const matches: Span[] = [];
  let run = findNextRun(0, 0);
  while (run) {
    for (let offset = 0; offset < run.length; offset += 1) {
      const textStart = run.textStart + offset;
      const heardStart = run.heardStart + offset;
      matches.push({ textStart, textEnd: textStart + 1, heardStart, heardEnd: heardStart + 1 });
    }
    run = findNextRun(run.textStart + run.length, run.heardStart + run.length);
  }
  return matches;
}

/** Returns the matches between equal keys. A very large input is divided first (see `findSplit`). */
export function findExactMatches(
  textKeys: readonly string[],
  heardKeys: readonly string[],
): Span[] {
  const split = findSplit(textKeys, heardKeys);
  if (!split) return findLcs(textKeys, heardKeys);

  const { textIndex, heardIndex } = split;
  const before = findExactMatches(textKeys.slice(0, textIndex), heardKeys.slice(0, heardIndex));
  const after = findExactMatches(textKeys.slice(textIndex), heardKeys.slice(heardIndex));
  return before.concat(
    after.map((match) => ({
      textStart: textIndex + match.textStart,
      textEnd: textIndex + match.textEnd,
      heardStart: heardIndex + match.heardStart,
      heardEnd: heardIndex + match.heardEnd,
    })),
  );
}
