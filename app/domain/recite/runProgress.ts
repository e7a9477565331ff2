import type { RunSetup } from './RunSetup';
import { getRangeLength } from '../text/ranges';
import type { IndexRange, Section } from '../text/types';

/** Returns the sections of a run with their one-based numbers in the whole text. */
export function listRunSections({
  parsedText,
  sectionRange,
}: Pick<RunSetup, 'parsedText' | 'sectionRange'>): (Section & { sectionNumber: number })[] {
  return parsedText.sections
    .map((section, index) => ({ ...section, sectionNumber: index + 1 }))
    .slice(sectionRange?.start, sectionRange?.end);
}

/** Returns the share of `wordRange` that lies before `nextWordIndex`, between 0 and 1. */
export function getRangeProgress(wordRange: IndexRange, nextWordIndex: number): number {
  const progress = (nextWordIndex - wordRange.start) / getRangeLength(wordRange);
  return Math.min(1, Math.max(0, progress));
}
