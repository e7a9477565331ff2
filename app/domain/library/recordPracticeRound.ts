import type { LibraryEntry, RecordChanges } from './LibraryEntry';
import { applyRecallEvidence, type RecallEvidence } from '../mastery/applyRecallEvidence';
import type { PracticeSession } from '../records/rehearsal';
import { applyPracticeGrade } from '../scheduling/applyGrade';
import { toLocalDate } from '../scheduling/localDate';
import type { ParsedText } from '../text/types';

interface PracticeRound {
  session: PracticeSession;
  evidence: RecallEvidence;
  parsedText: ParsedText;
}

/** A round whose `practicedRanges` cover every word also earns the practice grade. */
export function recordPracticeRound(
  { text, schedule, mastery }: LibraryEntry,
  { session, evidence, parsedText }: PracticeRound,
): RecordChanges {
  const today = toLocalDate(session.endedAt);
  const isWholeText = parsedText.words.every((_, index) =>
    evidence.practicedRanges.some(({ start, end }) => start <= index && index < end),
  );
  return {
    practiceSessions: [session],
    mastery: applyRecallEvidence(mastery, { parsedText, evidence, today }),
    schedule: isWholeText ? applyPracticeGrade(schedule, { today, talkAt: text.talkAt }) : schedule,
  };
}
