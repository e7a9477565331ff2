import type { LetterNode, ReadingNode } from './pattern';
import type { LatticePair, Span } from './types';

/** Bounds a search whose sides agree for long without a common word boundary. */
const MAX_STATE_COUNT = 400;

/** The nodes that may come next on each side, and the words at which their readings started. */
interface State {
  textNodes: readonly ReadingNode[];
  textIndex: number;
  heardNodes: readonly ReadingNode[];
  heardIndex: number;
}

function skipLetters({ letters, next }: LetterNode, count: number): readonly ReadingNode[] {
  return count === letters.length ? next : [{ letters: letters.slice(count), next }];
}

/** Alternatives lead to the same nodes, so without this check their combinations would multiply. */
function addUnlessKnown(states: State[], state: State): void {
  const isKnown = states.some(
    ({ textNodes, textIndex, heardNodes, heardIndex }) =>
      textNodes === state.textNodes &&
      heardNodes === state.heardNodes &&
      textIndex === state.textIndex &&
      heardIndex === state.heardIndex,
  );
  if (!isKnown) states.push(state);
}

/**
 * Returns the spans that start at the given words and are the same when spoken.
 *
 * This is the whole mechanism of spoken-form equivalence. The rules give each word of both sides
 * its readings, as folded letters without spaces: `$2.5M` reads "twopointfivemilliondollars" among
 * others, and `two` reads "two". A breadth-first search follows one reading of each side for as
 * long as their letters agree. When only one side's reading ends, that side continues with its next
 * word. When both end together, the words that each side has passed are a match.
 *
 * Both sides have the same rules and spaces are ignored, so the search covers either direction, two
 * written forms, and joined or split compounds.
 */
export function intersectReadings(
  pair: LatticePair,
  textStart: number,
  heardStart: number,
): Span[] {
  const { text, heard } = pair;
  const spans: Span[] = [];
  const states: State[] = [
    {
      textNodes: text.getReadings(textStart),
      textIndex: textStart,
      heardNodes: heard.getReadings(heardStart),
      heardIndex: heardStart,
    },
  ];

  for (const { textNodes, textIndex, heardNodes, heardIndex } of states) {
    if (states.length > MAX_STATE_COUNT) break;
    pair.comparisonCount += textNodes.length * heardNodes.length + states.length;
    for (const textNode of textNodes) {
      for (const heardNode of heardNodes) {
        if (textNode.letters === null) {
          const textEnd = textIndex + textNode.wordCount;
          if (heardNode.letters === null) {
            spans.push({
              textStart,
              textEnd,
              heardStart,
              heardEnd: heardIndex + heardNode.wordCount,
            });
          } else {
            states.push({
              textNodes: text.getReadings(textEnd),
              textIndex: textEnd,
              heardNodes: [heardNode],
              heardIndex,
            });
          }
        } else if (heardNode.letters === null) {
          const heardEnd = heardIndex + heardNode.wordCount;
          states.push({
            textNodes: [textNode],
            textIndex,
            heardNodes: heard.getReadings(heardEnd),
            heardIndex: heardEnd,
          });
        } else if (
          textNode.letters.startsWith(heardNode.letters) ||
          heardNode.letters.startsWith(textNode.letters)
        ) {
          const count = Math.min(textNode.letters.length, heardNode.letters.length);
          addUnlessKnown(states, {
            textNodes: skipLetters(textNode, count),
            textIndex,
            heardNodes: skipLetters(heardNode, count),
            heardIndex,
          });
        }
      }
    }
  }
  return spans;
}
