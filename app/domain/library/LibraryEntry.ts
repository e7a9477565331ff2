import type { Mastery } from '../records/mastery';
import type { Recitation, RecitationDetail } from '../records/recitation';
import type { PracticeSession, TimedRun } from '../records/rehearsal';
import type { ReviewSchedule } from '../records/schedule';
import type { TextRecord, TextRevision } from '../records/text';

/** The records of one text that are held in memory. */
export interface LibraryEntry {
  text: TextRecord;
  schedule: ReviewSchedule;
  mastery: Mastery;
  /** Oldest first, of every revision. */
  recitations: readonly Recitation[];
  /** Oldest first, of every revision. */
  timedRuns: readonly TimedRun[];
}

/** Every record of one text. */
export interface TextArchive extends LibraryEntry {
  revisions: readonly TextRevision[];
  recitationDetails: readonly RecitationDetail[];
  practiceSessions: readonly PracticeSession[];
}

/** The records of one text that an action adds or replaces. */
export type RecordChanges = Partial<TextArchive>;

/** A stored run with the body that it was scored against. */
export interface RecitationResult {
  recitation: Recitation;
  detail: RecitationDetail;
  body: string;
}
