import { getRemainingRecitationCount } from '@/domain/entitlement/limits';
import { getSelectedWordRanges } from '@/domain/practice/passageSelection';
import { listTodaySteps } from '@/domain/studyPlan/listTodaySteps';
import type { StudyStep } from '@/domain/studyPlan/types';
import { getSectionWordRange, listIndexes } from '@/domain/text/ranges';

import { buildRecitationInput, buildRoundInput } from './inputs';
import { createId, type LaunchedStores } from './launchStores';
import { createStudyPlanInput } from '../../createStudyPlanInput';
import { getParsedText } from '../../getParsedText';

export function listSteps(app: LaunchedStores, textId: string): StudyStep[] {
  const remainingRecitationCount = getRemainingRecitationCount({
    isPaid: app.stores.entitlement.getState().isPaid,
    freeRecitationsUsed: app.getUsedCount(),
  });
  const tools = { canScore: true, remainingRecitationCount };
  return listTodaySteps(createStudyPlanInput(app.getEntry(textId), tools, new Date()));
}

/** Saves what the step's tool saves for a pass without a miss. */
export function performStep(
  app: LaunchedStores,
  textId: string,
  step: StudyStep,
): Promise<unknown> {
  const { actions } = app;
  const { text } = app.getEntry(textId);
  const { tool, sectionRange, lineRanges } = step;
  const parsedText = getParsedText(text);
  if (tool === 'timer') return actions.saveTimedRun({ id: createId(), textId, durationSec: 60 });
  if (tool === 'recite') {
    const wordRange = getSectionWordRange(parsedText, sectionRange);
    return actions.saveRecitation(
      buildRecitationInput(text, text.body, { sectionRange, wordRange }),
    );
  }
  const practicedRanges = getSelectedWordRanges(parsedText, {
    sectionRange,
    weakLineRanges: lineRanges,
  });
  const recalledIndexes = tool === 'typedRecall' ? practicedRanges.flatMap(listIndexes) : [];
  const evidence = { practicedRanges, recalledIndexes, missedIndexes: [] };
  return actions.savePracticeRound({ ...buildRoundInput(text), evidence });
}

/** Performs the steps that today's plan lists now, and returns them. */
export async function performSteps(app: LaunchedStores, textId: string): Promise<StudyStep[]> {
  const steps = listSteps(app, textId);
  for (const step of steps) await performStep(app, textId, step);
  return steps;
}
