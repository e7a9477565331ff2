import type { Lattice } from './createLatticeBuilder';
import { isHesitation } from './isHesitation';
import { isWithinOneLetter } from './isWithinOneLetter';
import type { LetterNode, ReadingNode } from './pattern';

/** The two word sequences that are compared. */
export interface LatticePair {
  text: Lattice;
  heard: Lattice;
}

/** A half-open range of text words paired with a half-open range of heard words. */
export interface Span {
  textStart: number;
  textEnd: number;
  heardStart: number;
  heardEnd: number;
}

/** Bounds one search. A 15-digit number takes under 100 steps. */
const MAX_STEP_COUNT = 400;

function compareEnds(left: Span, right: Span): number {
  return left.textEnd - right.textEnd || left.heardEnd - right.heardEnd;
}

function skipLetters({ letters, next }: LetterNode, count: number): readonly ReadingNode[] {
  return count === letters.length ? next : [{ letters: letters.slice(count), next }];
}

/**
 * Returns the spans that start at the given words and are the same when spoken, shortest first.
 *
 * This is the whole mechanism of spoken-form equivalence. The rules give each word of both sides
 * its readings, as folded letters without spaces: `$2.5M` reads "twopointfivemilliondollars" among
 * others, and `two` reads "two". The search follows one reading of each side for as long as their
 * letters agree. When only one side's reading ends, that side continues with its next word. When
 * both end together, the words that each side has passed are a match.
 *
 * Both sides have the same rules and spaces are ignored, so the search covers either direction, two
 * written forms, and joined or split compounds.
 */
export function findMatches(
  { text, heard }: LatticePair,
  textStart: number,
  heardStart: number,
): Span[] {
  const matches: Span[] = [];
  let stepCount = 0;

  function search(
    textNodes: readonly ReadingNode[],
    textIndex: number,
    heardNodes: readonly ReadingNode[],
    heardIndex: number,
  ): void {
    stepCount += 1;
    if (stepCount > MAX_STEP_COUNT) return;
    for (const textNode of textNodes) {
      for (const heardNode of heardNodes) {
        if (textNode.letters === null) {
          const textEnd = textIndex + textNode.wordCount;
          if (heardNode.letters === null) {
            const heardEnd = heardIndex + heardNode.wordCount;
            matches.push({ textStart, textEnd, heardStart, heardEnd });
          } else {
            search(text.getReadings(textEnd), textEnd, [heardNode], heardIndex);
          }
        } else if (heardNode.letters === null) {
          // A hesitation may interrupt a reading: "twenty um five".
          let nextIndex = heardIndex + heardNode.wordCount - 1;
          do {
            nextIndex += 1;
            search([textNode], textIndex, heard.getReadings(nextIndex), nextIndex);
          } while (isHesitation(heard.terms[nextIndex]?.written ?? ''));
        } else if (
          textNode.letters.startsWith(heardNode.letters) ||
          heardNode.letters.startsWith(textNode.letters)
        ) {
          const count = Math.min(textNode.letters.length, heardNode.letters.length);
          search(
            skipLetters(textNode, count),
            textIndex,
            skipLetters(heardNode, count),
            heardIndex,
          );
        }
      }
    }
  }

  const textTerm = text.terms[textStart];
  const heardTerm = heard.terms[heardStart];
  if (!textTerm || !heardTerm) return matches;
  search(text.getReadings(textStart), textStart, heard.getReadings(heardStart), heardStart);
  if (matches.length === 0 && isWithinOneLetter(textTerm, heardTerm, text.language)) {
    matches.push({ textStart, textEnd: textStart + 1, heardStart, heardEnd: heardStart + 1 });
  }
  return matches.length > 1 ? matches.sort(compareEnds) : matches;
}
