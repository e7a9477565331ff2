import { recordPracticeRound } from '@/domain/library/recordPracticeRound';
import type { RecallEvidence } from '@/domain/mastery/applyRecallEvidence';
import type { PracticeSession, TimedRun } from '@/domain/records/rehearsal';

import { commitChanges, getEntry, type LibraryContext } from './LibraryContext';
import { addStudyPlanGrade } from './addStudyPlanGrade';
import { getParsedText } from '../getParsedText';

export interface PracticeRoundInput extends Pick<
  PracticeSession,
  'textId' | 'mode' | 'density' | 'round'
> {
  evidence: RecallEvidence;
}

export type TimedRunInput = Pick<TimedRun, 'id' | 'textId' | 'durationSec'>;

export async function savePracticeRound(
  context: LibraryContext,
  { evidence, ...fields }: PracticeRoundInput,
): Promise<void> {
  const entry = getEntry(context, fields.textId);
  const session = { ...fields, id: context.createId(), endedAt: new Date().toISOString() };
  const parsedText = getParsedText(entry.text);
  const changes = recordPracticeRound(entry, { session, evidence, parsedText });
  await commitChanges(context, entry, await addStudyPlanGrade(context, entry, changes));
}

export async function saveTimedRun(
  context: LibraryContext,
  { id, textId, durationSec }: TimedRunInput,
): Promise<void> {
  const entry = getEntry(context, textId);
  const timedRun = {
    id,
    textId,
    revisionId: entry.text.revisionId,
    durationSec: Math.round(durationSec),
    endedAt: new Date().toISOString(),
  };
  const changes = { timedRuns: [timedRun] };
  await commitChanges(context, entry, await addStudyPlanGrade(context, entry, changes));
}
