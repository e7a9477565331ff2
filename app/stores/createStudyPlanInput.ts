import { supportsTypedRecall } from '@/domain/hiding/typedRecall';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { StudyPlanInput, ToolAvailability } from '@/domain/studyPlan/types';

import { getParsedText } from './getParsedText';

/** The screens and the store both plan from this, so the day that is shown is the day graded. */
export function createStudyPlanInput(
  entry: LibraryEntry,
  tools: Omit<ToolAvailability, 'canTypeRecall'>,
  now: Date,
): StudyPlanInput {
  const parsedText = getParsedText(entry.text);
  const canTypeRecall = supportsTypedRecall(parsedText);
  return { ...entry, parsedText, tools: { ...tools, canTypeRecall }, now };
}
