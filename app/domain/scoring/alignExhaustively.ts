import { getTextLength } from './spans';
import { findMatches } from '../spokenForms/findMatches';
import type { LatticePair, Span } from '../spokenForms/types';

/** The weights order the criteria: matched words first, then pairs of adjacent matches. */
const WORD_WEIGHT = 1000;
const ADJACENCY_WEIGHT = 1;

interface Alignment {
  weight: number;
  matches: Span[];
}

const EMPTY: Alignment = { weight: 0, matches: [] };

/** Returns the heavier alignment, then the one that starts earlier in the text, then `first`. */
function chooseBetter(first: Alignment, second: Alignment): Alignment {
  if (first.weight !== second.weight) return first.weight > second.weight ? first : second;
  return (first.matches[0]?.textStart ?? 0) <= (second.matches[0]?.textStart ?? 0) ? first : second;
}

/**
 * Aligns `gap` by dynamic programming over every pair of its words: a weighted longest common
 * subsequence in which one match may cover several words on either side.
 */
export function alignExhaustively(pair: LatticePair, gap: Span): Span[] {
  const { textStart, textEnd, heardStart, heardEnd } = gap;
  const rowLength = heardEnd - heardStart + 1;
  const getCell = (textIndex: number, heardIndex: number) =>
    (textIndex - textStart) * rowLength + heardIndex - heardStart;

  // Both tables hold the best alignment from a cell to the end of the gap. `bestAfterMatch` assumes
  // that a match ends at the cell, so a match that starts there gains `ADJACENCY_WEIGHT`.
  const lastCell = getCell(textEnd, heardEnd);
  const best = new Array<Alignment>(lastCell + 1).fill(EMPTY);
  const bestAfterMatch = [...best];
  const precedesMatch = textEnd < pair.text.terms.length;
  if (precedesMatch) bestAfterMatch[lastCell] = { weight: ADJACENCY_WEIGHT, matches: [] };

  for (let textIndex = textEnd - 1; textIndex >= textStart; textIndex -= 1) {
    for (let heardIndex = heardEnd - 1; heardIndex >= heardStart; heardIndex -= 1) {
      const cell = getCell(textIndex, heardIndex);
      let alignment = chooseBetter(best[cell + 1] ?? EMPTY, best[cell + rowLength] ?? EMPTY);
      let afterMatch = alignment;
      for (const match of findMatches(pair, textIndex, heardIndex)) {
        if (match.textEnd > textEnd || match.heardEnd > heardEnd) continue;
        const rest = bestAfterMatch[getCell(match.textEnd, match.heardEnd)] ?? EMPTY;
        const weight = WORD_WEIGHT * getTextLength(match) + rest.weight;
        const matches = [match, ...rest.matches];
        alignment = chooseBetter({ weight, matches }, alignment);
        afterMatch = chooseBetter({ weight: weight + ADJACENCY_WEIGHT, matches }, afterMatch);
      }
      best[cell] = alignment;
      bestAfterMatch[cell] = afterMatch;
    }
  }

  const followsMatch = textStart > 0;
  return (followsMatch ? bestAfterMatch : best)[0]?.matches ?? [];
}
