import { RECALL_HIDING } from '@/domain/recite/reciteHiding';
import type { TextRecord } from '@/domain/records/text';
import { getStepSectionRange } from '@/domain/studyPlan/getStepSectionRange';
import type { StudyStep } from '@/domain/studyPlan/types';
import { type RootStackParamList, useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

import { useStartLimitedAction } from './useStartLimitedAction';

/** Returns a function that opens a step of the study plan in its tool. */
export function useStartStudyStep() {
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();

  return (text: TextRecord, step: StudyStep) => {
    const textId = text.id;
    const sectionRange = getStepSectionRange(step, getParsedText(text)) ?? undefined;
    if (step.tool === 'recite') {
      const hiding = step.kind === 'recall' ? RECALL_HIDING : undefined;
      startLimitedAction({ type: 'recite', params: { textId, sectionRange, hiding } });
    } else if (step.tool === 'timer') {
      navigation.navigate('Timer', { textId });
    } else {
      const passage =
        step.kind === 'weakLines' ? { weakLineRanges: step.lineRanges } : { sectionRange };
      navigation.navigate('Practice', { textId, ...passage, ...selectPracticeMode(step) });
    }
  };
}

/** Every step except `learn` needs checked answers, because only those prove recall. */
function selectPracticeMode({ kind, tool }: StudyStep): Partial<RootStackParamList['Practice']> {
  if (tool === 'typedRecall') return { startsWithTypedRecall: true };
  return { initialMode: kind === 'learn' ? 'progressive' : 'fillBlanks' };
}
