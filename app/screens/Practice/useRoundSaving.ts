import { useRef, useState } from 'react';

import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useLibraryStore } from '@/stores/StoresContext';
import type { PracticeRoundInput } from '@/stores/library/rehearsalActions';

/** Saves rounds in order. A round whose write fails is kept, and retried by the next call. */
export function useRoundSaving() {
  const savePracticeRound = useLibraryStore((state) => state.savePracticeRound);
  const failedInputsRef = useRef<PracticeRoundInput[]>([]);
  const [hasFailedSave, setHasFailedSave] = useState(false);

  const saveRound = async (input: PracticeRoundInput) => {
    try {
      await savePracticeRound(input);
    } catch (error) {
      failedInputsRef.current.push(input);
      throw error;
    } finally {
      setHasFailedSave(failedInputsRef.current.length > 0);
    }
  };

  const saveRounds = useStableCallback((newInputs: PracticeRoundInput[]) => {
    const inputs = [...failedInputsRef.current, ...newInputs];
    failedInputsRef.current = [];
    runWithSaveErrorToast(() => Promise.all(inputs.map(saveRound)));
  });

  return { hasFailedSave, saveRounds, retrySave: () => saveRounds([]) };
}
