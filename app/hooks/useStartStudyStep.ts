import type { TextRecord } from '@/domain/records/text';
import { getStepSectionRange } from '@/domain/studyPlan/getStepSectionRange';
import type { StudyStep } from '@/domain/studyPlan/types';
import { useRootNavigation } from '@/routes';
import { getParsedText } from '@/stores/getParsedText';

import { useStartLimitedAction } from './useStartLimitedAction';

/** Returns a function that opens a step of the study plan in its tool. */
export function useStartStudyStep() {
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();

  return (text: TextRecord, step: StudyStep) => {
    const textId = text.id;
    const sectionRange = getStepSectionRange(step, getParsedText(text)) ?? undefined;
    if (step.kind === 'weakLines') {
      navigation.navigate('Practice', { textId, weakLineRanges: step.lineRanges });
    } else if (step.tool === 'recite') {
      startLimitedAction({ type: 'recite', params: { textId, sectionRange } });
    } else if (step.tool === 'timer') {
      navigation.navigate('Timer', { textId });
    } else if (step.tool === 'typedRecall') {
      navigation.navigate('Practice', { textId, sectionRange, startsWithTypedRecall: true });
    } else {
      const initialMode = step.kind === 'learn' ? 'progressive' : undefined;
      navigation.navigate('Practice', { textId, sectionRange, initialMode });
    }
  };
}
