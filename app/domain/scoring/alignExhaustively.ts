import { getTextLength } from './spans';
import { findMatches, type LatticePair, type Span } from '../spokenForms/findMatches';

/** The weights order the criteria: matched words first, then pairs of adjacent matches. */
const WORD_WEIGHT = 1000;
const ADJACENCY_WEIGHT = 1;

/** A linked list of matches, with the total weight of the list. */
interface Alignment {
  weight: number;
  match: Span;
  rest: Alignment | null;
}

function isBetter(alignment: Alignment, other: Alignment): boolean {
  if (alignment.weight !== other.weight) return alignment.weight > other.weight;
  return alignment.match.textStart < other.match.textStart;
}

/** Returns the weight of `alignment` when it follows a match that ends at the given indexes. */
function weighAfter({ weight, match }: Alignment, textEnd: number, heardEnd: number): number {
  const isAdjacent = match.textStart === textEnd && match.heardStart === heardEnd;
  return weight + (isAdjacent ? ADJACENCY_WEIGHT : 0);
}

/**
 * Aligns `window` by dynamic programming over every pair of its words: a weighted longest common
 * subsequence in which one match may cover several words. Ties go to the earliest text position.
 */
export function alignExhaustively(pair: LatticePair, window: Span): Span[] {
  const { textStart, textEnd, heardStart, heardEnd } = window;
  // A sentinel for the match after the window. After the last text word nothing is adjacent.
  const sentinelStart = textEnd < pair.text.terms.length ? textEnd : Infinity;
  const sentinel = { ...window, textStart: sentinelStart, heardStart: heardEnd };
  const empty: Alignment = { weight: 0, match: sentinel, rest: null };

  // Each cell holds the best alignment of the words from its indexes to the end of the window.
  const rowLength = heardEnd - heardStart + 1;
  const cells = new Array<Alignment>((textEnd - textStart + 1) * rowLength).fill(empty);
  const getOffset = (textIndex: number, heardIndex: number) =>
    (textIndex - textStart) * rowLength + heardIndex - heardStart;

  for (let textIndex = textEnd - 1; textIndex >= textStart; textIndex -= 1) {
    for (let heardIndex = heardEnd - 1; heardIndex >= heardStart; heardIndex -= 1) {
      const offset = getOffset(textIndex, heardIndex);
      const withoutHeardWord = cells[offset + 1] ?? empty;
      const withoutTextWord = cells[offset + rowLength] ?? empty;
      let best = isBetter(withoutTextWord, withoutHeardWord) ? withoutTextWord : withoutHeardWord;
      for (const match of findMatches(pair, textIndex, heardIndex)) {
        if (match.textEnd > textEnd || match.heardEnd > heardEnd) continue;
        const rest = cells[getOffset(match.textEnd, match.heardEnd)] ?? empty;
        const weight =
          WORD_WEIGHT * getTextLength(match) + weighAfter(rest, match.textEnd, match.heardEnd);
        if (weight >= best.weight) best = { weight, match, rest };
      }
      cells[offset] = best;
    }
  }

  const matches: Span[] = [];
  for (let cell = cells[0]; cell?.rest; cell = cell.rest) matches.push(cell.match);
  return matches;
}
