import type { RecitationInput } from '@/domain/library/recordRecitation';
import type { TextRecord } from '@/domain/records/text';
import { scoreRecitation } from '@/domain/scoring/scoreRecitation';
import { listIndexes } from '@/domain/text/ranges';
import type { IndexRange } from '@/domain/text/types';

import { createId } from './launchStores';
import { getParsedText } from '../../getParsedText';
import type { PracticeRoundInput } from '../../library/rehearsalActions';

/** Scores `transcript` as a run in the blank view that starts now. */
export function buildRecitationInput(
  text: TextRecord,
  transcript: string,
  overrides: Partial<RecitationInput> = {},
): RecitationInput {
  const { locale, acceptedSpellings } = text;
  const wordRange = overrides.wordRange ?? { start: 0, end: text.wordCount };
  const parsedText = getParsedText(text);
  return {
    id: createId(),
    textId: text.id,
    startedAt: new Date().toISOString(),
    durationSec: 5,
    mode: 'none',
    sectionRange: null,
    wordRange,
    score: scoreRecitation({ parsedText, wordRange, transcript, locale, acceptedSpellings }),
    hiddenIndexes: listIndexes(wordRange),
    hintedIndexes: [],
    ...overrides,
  };
}

/** Builds a round in which every word of `wordRange` was recalled. */
export function buildRoundInput(
  text: TextRecord,
  wordRange: IndexRange = { start: 0, end: text.wordCount },
): PracticeRoundInput {
  return {
    textId: text.id,
    mode: 'randomWords',
    density: 50,
    round: 1,
    evidence: {
      practicedRanges: [wordRange],
      recalledIndexes: listIndexes(wordRange),
      missedIndexes: [],
    },
  };
}
