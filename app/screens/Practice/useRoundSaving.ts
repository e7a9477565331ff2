import { useState } from 'react';

import { showErrorToast } from '@/design-system';
import { SAVE_ERROR_MESSAGE } from '@/hooks/runWithSaveErrorToast';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useRootNavigation } from '@/routes';
import { useLibraryStore, useStores } from '@/stores/StoresContext';
import type { PracticeRoundInput } from '@/stores/library/rehearsalActions';

/** Saves rounds in order. A round whose write fails is kept, and retried by the next call. */
export function useRoundSaving(revisionId: string) {
  const navigation = useRootNavigation();
  const savePracticeRound = useLibraryStore((state) => state.savePracticeRound);
  const { unsavedRounds } = useStores();
  const [hasFailedSave, setHasFailedSave] = useState(() => unsavedRounds.has(revisionId));

  const saveRound = async (input: PracticeRoundInput) => {
    try {
      await savePracticeRound(input);
    } catch {
      unsavedRounds.set(revisionId, [...(unsavedRounds.get(revisionId) ?? []), input]);
      // While Practice has focus, it shows the failure itself.
      if (!navigation.isFocused()) showErrorToast(SAVE_ERROR_MESSAGE);
    } finally {
      setHasFailedSave(unsavedRounds.has(revisionId));
    }
  };

  const saveRounds = useStableCallback((newInputs: PracticeRoundInput[]) => {
    const inputs = [...(unsavedRounds.get(revisionId) ?? []), ...newInputs];
    unsavedRounds.delete(revisionId);
    for (const input of inputs) void saveRound(input);
  });

  return { hasFailedSave, saveRounds, retrySave: () => saveRounds([]) };
}
