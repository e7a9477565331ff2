import { useRef, useState } from 'react';

import { showErrorToast } from '@/design-system';
import { SAVE_ERROR_MESSAGE } from '@/hooks/runWithSaveErrorToast';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useRootNavigation } from '@/routes';
import { useLibraryStore } from '@/stores/StoresContext';
import type { PracticeRoundInput } from '@/stores/library/rehearsalActions';

/** Saves rounds in order. A round whose write fails is kept, and retried by the next call. */
export function useRoundSaving() {
  const navigation = useRootNavigation();
  const savePracticeRound = useLibraryStore((state) => state.savePracticeRound);
  const failedInputsRef = useRef<PracticeRoundInput[]>([]);
  const [hasFailedSave, setHasFailedSave] = useState(false);

  const saveRound = async (input: PracticeRoundInput) => {
    try {
      await savePracticeRound(input);
    } catch {
      failedInputsRef.current.push(input);
      // While Practice has focus, it shows the failure itself.
      if (!navigation.isFocused()) showErrorToast(SAVE_ERROR_MESSAGE);
    } finally {
      setHasFailedSave(failedInputsRef.current.length > 0);
    }
  };

  const saveRounds = useStableCallback((newInputs: PracticeRoundInput[]) => {
    const inputs = [...failedInputsRef.current, ...newInputs];
    failedInputsRef.current = [];
    for (const input of inputs) void saveRound(input);
  });

  return { hasFailedSave, saveRounds, retrySave: () => saveRounds([]) };
}
