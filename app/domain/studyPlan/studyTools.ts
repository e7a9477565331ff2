import type { StudyStepKind, StudyTool, ToolAvailability } from './types';
import { estimateSpeakingSeconds } from '../text/estimateSpeakingSeconds';

/** From this many days before the talk, a learned text is run whole every day. */
export const FINAL_RUN_DAY_COUNT = 4;

/** Learning is a reading and the five progressive rounds. */
const PASS_COUNTS: Record<StudyStepKind, number> = {
  recall: 1,
  learn: 6,
  weakLines: 2,
  wholeRun: 1,
};
/** The duration of a typed pass relative to a spoken one. */
const TYPING_DURATION_FACTOR = 2;

export function estimateMinutes(kind: StudyStepKind, tool: StudyTool, wordCount: number): number {
  const durationFactor = tool === 'typedRecall' ? TYPING_DURATION_FACTOR : 1;
  const seconds = estimateSpeakingSeconds(wordCount) * PASS_COUNTS[kind] * durationFactor;
  return Math.max(1, Math.round(seconds / 60));
}

/** Typed recall checks every word, so one pass can clear a weak line or be a clean recall. */
export function selectUnscoredTool({ canTypeRecall }: ToolAvailability): StudyTool {
  return canTypeRecall ? 'typedRecall' : 'practice';
}

/** Free recitations are kept for whole-text runs. */
export function selectRecallTool(tools: ToolAvailability): StudyTool {
  const canRecite = tools.canScore && tools.remainingRecitationCount === Infinity;
  return canRecite ? 'recite' : selectUnscoredTool(tools);
}

/** One free recitation is reserved for each later final-run day, up to the day before the talk. */
function countReservedRecitations(daysLeft: number): number {
  if (daysLeft === Infinity) return 0;
  return Math.max(0, Math.min(daysLeft - 1, FINAL_RUN_DAY_COUNT));
}

/** `daysLeft` is Infinity for a text without a talk date. */
export function selectWholeRunTool(tools: ToolAvailability, daysLeft: number): StudyTool {
  const hasRecitation = tools.remainingRecitationCount > countReservedRecitations(daysLeft);
  if (tools.canScore && hasRecitation) return 'recite';
  return daysLeft <= FINAL_RUN_DAY_COUNT ? 'timer' : selectUnscoredTool(tools);
}
