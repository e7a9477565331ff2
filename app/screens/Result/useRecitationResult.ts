import { useEffect, useState } from 'react';

import type { RecitationResult } from '@/domain/library/LibraryEntry';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useStores } from '@/stores/StoresContext';

/** Loads a run's word detail and the body that it was scored against. */
export function useRecitationResult(textId: string, recitationId: string) {
  const { library } = useStores();
  const [result, setResult] = useState<RecitationResult | 'loading' | 'unreadable'>('loading');

  useEffect(() => {
    const { loadRecitationDetail } = library.getState();
    loadRecitationDetail(textId, recitationId).then(setResult, () => setResult('unreadable'));
  }, [library, textId, recitationId]);

  const toggleCorrection = (wordIndex: number) =>
    runWithSaveErrorToast(async () => {
      setResult(await library.getState().toggleCorrection(textId, recitationId, wordIndex));
    });

  return { result, toggleCorrection };
}
