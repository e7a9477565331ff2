import type { StudyStepKind, StudyTool, ToolAvailability } from './types';
import { estimateSpeakingSeconds } from '../text/estimateSpeakingSeconds';

/** Learning is a reading and the five progressive rounds. */
const PASS_COUNTS: Record<StudyStepKind, number> = {
  recall: 1,
  learn: 6,
  weakLines: 3,
  wholeRun: 1,
};
/** The duration of a typed pass relative to a spoken one. */
const TYPING_DURATION_FACTOR = 2;

export function estimateMinutes(kind: StudyStepKind, tool: StudyTool, wordCount: number): number {
  const durationFactor = tool === 'typedRecall' ? TYPING_DURATION_FACTOR : 1;
  const seconds = estimateSpeakingSeconds(wordCount) * PASS_COUNTS[kind] * durationFactor;
  return Math.max(1, Math.round(seconds / 60));
}

function selectUnscoredTool({ canTypeRecall }: ToolAvailability): StudyTool {
  return canTypeRecall ? 'typedRecall' : 'practice';
}

/** Free recitations are kept for whole-text runs. */
export function selectRecallTool(tools: ToolAvailability): StudyTool {
  const canRecite = tools.canScore && tools.remainingRecitationCount === Infinity;
  return canRecite ? 'recite' : selectUnscoredTool(tools);
}

export function selectWholeRunTool(tools: ToolAvailability, needsTiming: boolean): StudyTool {
  if (tools.canScore && tools.remainingRecitationCount > 0) return 'recite';
  return needsTiming ? 'timer' : selectUnscoredTool(tools);
}
