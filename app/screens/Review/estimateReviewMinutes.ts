import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { estimateMinutes } from '@/domain/studyPlan/studyTools';

/** A review is one spoken run of the whole text. */
export function estimateReviewMinutes({ text }: LibraryEntry): number {
  return estimateMinutes('wholeRun', 'recite', text.wordCount);
}
