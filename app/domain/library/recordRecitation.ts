import type { LibraryEntry, RecordChanges } from './LibraryEntry';
import { applyRecallEvidence } from '../mastery/applyRecallEvidence';
import { getRecitationEvidence } from '../mastery/getRecitationEvidence';
import type { Recitation, RecitationDetail } from '../records/recitation';
import { applyRecitationGrade } from '../scheduling/applyGrade';
import { toLocalDate } from '../scheduling/localDate';
import { getEndedAt } from '../scheduling/wholeTextRuns';
import type { RecitationScore } from '../scoring/scoreRecitation';
import { getRangeLength } from '../text/ranges';
import type { ParsedText } from '../text/types';

/** A run of the current revision. `sectionRange` is null for a whole-text run. */
export interface RecitationInput extends Pick<
  Recitation,
  'id' | 'textId' | 'startedAt' | 'durationSec' | 'mode' | 'sectionRange' | 'wordRange'
> {
  score: RecitationScore;
  /** The words that were hidden when the run started. In the blank view, that is every word. */
  hiddenIndexes: Iterable<number>;
  hintedIndexes: Iterable<number>;
}

interface RecitationContext {
  parsedText: ParsedText;
  /** Whether the run uses a free recitation. */
  counted: boolean;
}

function createDetail(input: RecitationInput): RecitationDetail {
  const { id, textId, score, hintedIndexes } = input;
  const { start, end } = input.wordRange;
  return {
    id,
    textId,
    ops: score.ops.filter(({ type }) => type !== 'match'),
    heardWords: score.heardWords,
    notReachedIndex: score.notReachedIndex,
    hintedIndexes: [...hintedIndexes].filter((index) => start <= index && index < end),
    correctedIndexes: [],
  };
}

export function recordRecitation(
  entry: LibraryEntry,
  input: RecitationInput,
  { parsedText, counted }: RecitationContext,
): { recitation: Recitation; changes: RecordChanges } {
  const { id: textId, revisionId, body, talkAt } = entry.text;
  const { wordRange, score, hiddenIndexes } = input;
  const isWholeText = getRangeLength(wordRange) === parsedText.words.length;
  const recitation: Recitation = {
    id: input.id,
    textId,
    revisionId,
    startedAt: input.startedAt,
    durationSec: Math.round(input.durationSec),
    mode: input.mode,
    sectionRange: isWholeText ? null : input.sectionRange,
    wordRange,
    scorePct: score.scorePct,
    reachedLastLine: score.reachedLastLine,
    counted,
    isAdjusted: false,
  };
  const detail = createDetail(input);
  const evidence = getRecitationEvidence({ ...detail, wordRange, hiddenIndexes });
  const today = toLocalDate(getEndedAt(recitation));
  const isRevisionStored = entry.recitations.some((run) => run.revisionId === revisionId);

  const changes = {
    revisions: isRevisionStored ? [] : [{ id: revisionId, textId, body }],
    recitationDetails: [detail],
    recitations: [recitation],
    schedule: applyRecitationGrade(entry.schedule, { recitation, talkAt }),
    mastery: applyRecallEvidence(entry.mastery, { parsedText, evidence, today }),
  };
  return { recitation, changes };
}
