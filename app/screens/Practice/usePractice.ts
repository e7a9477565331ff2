import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { supportsTypedRecall } from '@/domain/hiding/typedRecall';
import { getSelectedWordRanges } from '@/domain/practice/passageSelection';
import { getCurrentWordIndex } from '@/domain/practice/round';
import type { HidingMode } from '@/domain/records/fields';
import type { TextRecord } from '@/domain/records/text';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import type { RootStackParamList } from '@/routes';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/stores/StoresContext';
import { getParsedText } from '@/stores/getParsedText';

import { createPracticeStore } from './createPracticeStore';
import { useRoundSaving } from './useRoundSaving';

const DEFAULT_MODE = 'randomWords';
const DEFAULT_DENSITY_PCT = 30;

export type PracticeParams = Omit<RootStackParamList['Practice'], 'textId'>;
export type Practice = ReturnType<typeof usePractice>;

export function usePractice(text: TextRecord, params: PracticeParams) {
  const { haptics } = useServices();
  const setLastHidingMode = useLibraryStore((state) => state.setLastHidingMode);
  const { hasFailedSave, saveRounds, retrySave } = useRoundSaving(text.revisionId);
  const parsedText = getParsedText(text);
  const canTypeRecall = useMemo(() => supportsTypedRecall(parsedText), [parsedText]);

  const [store] = useState(() => {
    const { sectionRange = null, weakLineRanges = [], startsWithTypedRecall = false } = params;
    const selection = { sectionRange, weakLineRanges };
    const isTypedRecallOn = startsWithTypedRecall && canTypeRecall;
    // A partial mask cannot give a clean recall, and can leave the missed word of a line visible.
    const hidesEveryWord = isTypedRecallOn || weakLineRanges.length > 0;
    const defaultMode = hidesEveryWord ? 'firstLetter' : (text.lastHidingMode ?? DEFAULT_MODE);
    return createPracticeStore({
      selection,
      isTypedRecallOn,
      haptics,
      maskOptions: {
        parsedText,
        locale: text.locale,
        wordRanges: getSelectedWordRanges(parsedText, selection),
        mode: params.initialMode ?? defaultMode,
        densityPct: DEFAULT_DENSITY_PCT,
        round: 1,
        seed: Date.now(),
      },
      saveRound: ({ mode, densityPct, round }, evidence) =>
        saveRounds([{ textId: text.id, mode, density: densityPct, round, evidence }]),
    });
  });
  const state = useStore(store);

  const { saveProgress } = state;
  // The cleanup runs when the screen is covered or removed.
  useFocusEffect(useCallback(() => saveProgress, [saveProgress]));
  useLifecycleEvent('background', saveProgress);

  const checksAnswers = state.isTypedRecallOn || state.round.options.mode === 'fillBlanks';
  return {
    ...state,
    canTypeRecall,
    checksAnswers,
    /** The word that the next choice or keystroke answers. */
    currentWordIndex: checksAnswers ? getCurrentWordIndex(state.round) : null,
    hasFailedSave,
    retrySave,
    selectMode: (mode: HidingMode) => {
      state.selectMode(mode);
      runWithSaveErrorToast(() => setLastHidingMode(text.id, mode));
    },
  };
}
