import { getStepSectionRange } from '@/domain/studyPlan/getStepSectionRange';
import type { StudyStep } from '@/domain/studyPlan/types';
import { sumBy } from '@/domain/sumBy';
import { getRangeLength } from '@/domain/text/ranges';
import type { ParsedText } from '@/domain/text/types';

import { formatCount } from './formatCount';
import { formatSectionRange } from './sectionSelection';

/** Formats a step as an instruction: "Learn section 3", "Practice 2 weak lines". */
export function formatStudyStep(step: StudyStep, parsedText: ParsedText): string {
  const sectionRange = getStepSectionRange(step, parsedText);
  const passage = sectionRange ? formatSectionRange(sectionRange).toLowerCase() : 'the whole text';
  switch (step.kind) {
    case 'learn':
      return `Learn ${passage}`;
    case 'recall':
      return `Recall ${passage}`;
    case 'weakLines':
      return `Practice ${formatCount(sumBy(step.lineRanges, getRangeLength), 'weak line')}`;
    case 'wholeRun':
      return step.tool === 'timer' ? 'Run it against the clock' : `Run ${passage}`;
  }
}
