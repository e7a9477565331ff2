import { useMemo } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { createStudyPlan } from '@/domain/studyPlan/createStudyPlan';
import type { StudyPlan } from '@/domain/studyPlan/types';
import { useRecognizerAvailability } from '@/hooks/useRecognizerAvailability';
import { supportsScoring } from '@/services/supportsScoring';
import { useLimits } from '@/stores/StoresContext';
import { createStudyPlanInput } from '@/stores/createStudyPlanInput';

export function useStudyPlan(entry: LibraryEntry, now: Date): StudyPlan {
  const canScore = supportsScoring(useRecognizerAvailability(entry.text.locale).availability);
  const { remainingRecitationCount } = useLimits();
  return useMemo(
    () => createStudyPlan(createStudyPlanInput(entry, { canScore, remainingRecitationCount }, now)),
    [entry, canScore, remainingRecitationCount, now],
  );
}
