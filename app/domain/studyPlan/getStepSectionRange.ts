import type { StudyStep } from './types';
import { getRangeLength } from '../text/ranges';
import type { IndexRange, ParsedText } from '../text/types';

/** Returns null when the step covers every section, so that its run is graded as the whole text. */
export function getStepSectionRange(
  { sectionRange }: StudyStep,
  { sections }: ParsedText,
): IndexRange | null {
  return getRangeLength(sectionRange) === sections.length ? null : sectionRange;
}
