import type { LibraryEntry, RecitationResult, RecordChanges } from './LibraryEntry';
import { isSameRecord } from './isSameRecord';
import { applyWordCorrection } from '../mastery/applyWordCorrection';
import type { Recitation, RecitationDetail } from '../records/recitation';
import type { AcceptedSpelling } from '../records/text';
import { applyRecitationGrade } from '../scheduling/applyGrade';
import { toLocalDate } from '../scheduling/localDate';
import { getEndedAt } from '../scheduling/wholeTextRuns';
import { computeScorePct } from '../scoring/computeScorePct';
import { getRangeLength } from '../text/ranges';
import type { ParsedText } from '../text/types';

interface Correction {
  result: RecitationResult;
  /** The parsed `result.body`. */
  parsedText: ParsedText;
  wordIndex: number;
}

function getSpelling(
  detail: RecitationDetail,
  parsedText: ParsedText,
  wordIndex: number,
): AcceptedSpelling {
  const word = parsedText.words[wordIndex]?.text;
  const heard = detail.ops.find(({ type, index }) => type === 'sub' && index === wordIndex)?.heard;
  if (!word || !heard) {
    throw new RangeError(`wordIndex must refer to a substitution, received ${wordIndex}`);
  }
  return { word, heard };
}

function rescoreRecitation(recitation: Recitation, detail: RecitationDetail): Recitation {
  const wordCount = getRangeLength(recitation.wordRange);
  const missCount = detail.ops.filter(({ type }) => type === 'drop' || type === 'sub').length;
  const correctedCount = detail.correctedIndexes.length;
  return {
    ...recitation,
    scorePct: computeScorePct(wordCount - missCount + correctedCount, wordCount),
    isAdjusted: correctedCount > 0,
  };
}

/** A merged log may lack an imported run. Grading that run would count as a new review. */
function regradeRecitation({ text, schedule }: LibraryEntry, recitation: Recitation) {
  const grades = schedule.log.at(-1)?.recitationGrades ?? [];
  if (!grades.some(({ recitationId }) => recitationId === recitation.id)) return schedule;
  return applyRecitationGrade(schedule, { recitation, talkAt: text.talkAt });
}

/** "I said this": turns a substitution in the latest run of `entry` into a match, or back. */
export function toggleWordCorrection(
  entry: LibraryEntry,
  { result, parsedText, wordIndex }: Correction,
): { result: RecitationResult; changes: RecordChanges } {
  if (entry.recitations.at(-1)?.id !== result.recitation.id) {
    throw new Error(
      `Only the latest recitation can be corrected, received ${result.recitation.id}`,
    );
  }
  const spelling = getSpelling(result.detail, parsedText, wordIndex);

  const isCorrected = !result.detail.correctedIndexes.includes(wordIndex);
  const correctedIndexes = result.detail.correctedIndexes.filter((index) => index !== wordIndex);
  if (isCorrected) correctedIndexes.push(wordIndex);
  const detail = { ...result.detail, correctedIndexes };
  const recitation = rescoreRecitation(result.recitation, detail);

  // A spelling stays accepted while any occurrence of it in this run is corrected.
  const isAccepted = correctedIndexes.some((index) =>
    isSameRecord(getSpelling(detail, parsedText, index), spelling),
  );
  const acceptedSpellings = entry.text.acceptedSpellings.filter(
    (other) => !isSameRecord(other, spelling),
  );
  if (isAccepted) acceptedSpellings.push(spelling);

  // A hinted word is weak however it was transcribed.
  const recitedOn = toLocalDate(getEndedAt(recitation));
  const mastery = detail.hintedIndexes.includes(wordIndex)
    ? entry.mastery
    : applyWordCorrection(entry.mastery, { parsedText, wordIndex, isCorrected, recitedOn });

  return {
    result: { ...result, recitation, detail },
    changes: {
      text: { ...entry.text, acceptedSpellings },
      schedule: regradeRecitation(entry, recitation),
      mastery,
      recitations: [recitation],
      recitationDetails: [detail],
    },
  };
}
