import type { StudyStep } from '@/domain/studyPlan/types';

/** Joins consecutive steps of one kind over adjacent sections, to summarize a day. */
export function mergeAdjacentSteps(steps: readonly StudyStep[]): StudyStep[] {
  const mergedSteps: StudyStep[] = [];
  for (const step of steps) {
    const previous = mergedSteps.at(-1);
    if (previous?.kind === step.kind && previous.sectionRange.end === step.sectionRange.start) {
      mergedSteps[mergedSteps.length - 1] = {
        ...previous,
        sectionRange: { start: previous.sectionRange.start, end: step.sectionRange.end },
        lineRanges: [...previous.lineRanges, ...step.lineRanges],
        minutes: previous.minutes + step.minutes,
      };
    } else {
      mergedSteps.push(step);
    }
  }
  return mergedSteps;
}
