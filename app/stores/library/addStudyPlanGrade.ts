import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { applyRecordChanges } from '@/domain/library/applyRecordChanges';
import { applyPracticeGrade } from '@/domain/scheduling/applyGrade';
import { toLocalDate } from '@/domain/scheduling/localDate';
import { isReviewDue } from '@/domain/scheduling/reviewQueue';
import { isDayFinished, listTodaySteps } from '@/domain/studyPlan/listTodaySteps';
import { supportsScoring } from '@/services/supportsScoring';
import type { StoredChanges } from '@/storage/encodeChanges';

import { countRemainingRecitations, type LibraryContext } from './LibraryContext';
import { createStudyPlanInput } from '../createStudyPlanInput';

/** Adds the practice grade to `changes` when they finish today's study plan of a due text. */
export async function addStudyPlanGrade(
  context: LibraryContext,
  entry: LibraryEntry,
  changes: StoredChanges,
): Promise<StoredChanges> {
  const now = new Date();
  const nextEntry = applyRecordChanges(entry, changes);
  if (!isReviewDue(nextEntry, now)) return changes;

  const { text, schedule } = nextEntry;
  const remainingRecitationCount = countRemainingRecitations(
    context,
    changes.usage ?? context.usage.getState(),
  );
  const isPlanFinished = (canScore: boolean) => {
    const input = createStudyPlanInput(nextEntry, { canScore, remainingRecitationCount }, now);
    return isDayFinished(listTodaySteps(input));
  };

  // The availability check can take seconds, so it runs only when the result depends on it.
  const canScore =
    isPlanFinished(true) === isPlanFinished(false) ||
    supportsScoring(await context.recognizer.getAvailability(text.locale));
  if (!isPlanFinished(canScore)) return changes;

  const today = toLocalDate(now);
  return { ...changes, schedule: applyPracticeGrade(schedule, { today, talkAt: text.talkAt }) };
}
