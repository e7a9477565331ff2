import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { TextRecord } from '@/domain/records/text';
import { listTodaySteps } from '@/domain/studyPlan/listTodaySteps';
import type { StudyStep } from '@/domain/studyPlan/types';
import { useCanScore } from '@/hooks/useCanScore';
import { useLimits } from '@/stores/StoresContext';
import { createStudyPlanInput } from '@/stores/createStudyPlanInput';

/** Planning parses a text. After this many texts, the search yields before each one. */
const SYNCHRONOUS_TEXT_COUNT = 5;

type UpNext =
  { status: 'searching' | 'finished' } | { status: 'found'; text: TextRecord; step: StudyStep };

/** Finds the first open step of today in `entries`, in their order, while the screen is focused. */
export function useUpNext(entries: readonly LibraryEntry[], now: Date): UpNext {
  const canScore = useCanScore();
  const { remainingRecitationCount } = useLimits();
  const [upNext, setUpNext] = useState<UpNext>({ status: 'searching' });

  useFocusEffect(
    useCallback(() => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function findOpenStep(entry: LibraryEntry): StudyStep | undefined {
        const tools = { canScore: canScore(entry.text.locale), remainingRecitationCount };
        return listTodaySteps(createStudyPlanInput(entry, tools, now)).find((step) => !step.isDone);
      }

      function searchEntries(startIndex: number): void {
        const entry = entries[startIndex];
        const step = entry && findOpenStep(entry);
        const nextIndex = startIndex + 1;
        if (step) {
          setUpNext({ status: 'found', text: entry.text, step });
        } else if (nextIndex >= entries.length) {
          setUpNext({ status: 'finished' });
        } else if (nextIndex < SYNCHRONOUS_TEXT_COUNT) {
          searchEntries(nextIndex);
        } else {
          setUpNext({ status: 'searching' });
          timeoutId = setTimeout(() => searchEntries(nextIndex), 0);
        }
      }

      searchEntries(0);
      return () => clearTimeout(timeoutId);
    }, [entries, now, canScore, remainingRecitationCount]),
  );

  return upNext;
}
