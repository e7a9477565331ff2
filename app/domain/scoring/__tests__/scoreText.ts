import { parseText } from '../../text/parseText';
import { getWholeWordRange } from '../../text/ranges';
import type { Passage } from '../createTextLattice';
import { scoreRecitation, type RecitationScore } from '../scoreRecitation';

export function buildPassage(body: string, overrides: Partial<Passage> = {}): Passage {
  const parsedText = parseText(body);
  const wordRange = getWholeWordRange(parsedText);
  return { parsedText, wordRange, locale: 'en-US', acceptedSpellings: [], ...overrides };
}

export function scoreText(
  body: string,
  transcript: string,
  overrides: Partial<Passage> = {},
): RecitationScore {
  return scoreRecitation({ ...buildPassage(body, overrides), transcript });
}

/** 61 words in three sentences, which start at the indexes 0, 24 and 34. */
export const SPEECH =
  'Now we are engaged in a great civil war, testing whether that nation, or any nation so ' +
  'conceived and so dedicated, can long endure. We are met on a great battlefield of that war. ' +
  'We have come to dedicate a portion of that field, as a final resting place for those who here ' +
  'gave their lives that that nation might live.';

/** Returns the words of `SPEECH` from `start` to `end`. */
export function sliceSpeech(start: number, end?: number): string {
  return SPEECH.split(' ').slice(start, end).join(' ');
}
