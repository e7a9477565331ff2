import { createStore } from 'zustand/vanilla';

import type { MaskOptions } from '@/domain/hiding/createMask';
import { getProgressiveLevel } from '@/domain/hiding/density';
import type { RecallEvidence } from '@/domain/mastery/applyRecallEvidence';
import { getRoundEvidence } from '@/domain/practice/getRoundEvidence';
import { getSelectedWordRanges, type PassageSelection } from '@/domain/practice/passageSelection';
import {
  countOutcomes,
  createRound,
  isRoundComplete,
  recordAnswer,
  recordPeek,
  recordReveal,
  type Round,
} from '@/domain/practice/round';
import { recordTypedAnswers } from '@/domain/practice/typedAnswers';
import type { HidingMode } from '@/domain/records/fields';
import type { IndexRange } from '@/domain/text/types';
import type { Haptics } from '@/services/Haptics';

export interface PracticeState {
  round: Round;
  /** The round that "Next round" finished, unless its summary had been shown already. */
  previousRound: Round | null;
  selection: PassageSelection;
  isTypedRecallOn: boolean;
  revealAllWords: boolean;
  selectMode: (mode: HidingMode) => void;
  selectSections: (sectionRange: IndexRange | null) => void;
  setDensity: (densityPct: number) => void;
  startNextRound: () => void;
  lowerProgressiveLevel: () => void;
  toggleTypedRecall: () => void;
  toggleRevealAllWords: () => void;
  revealWord: (wordIndex: number) => void;
  answerBlank: (wordIndex: number, isCorrect: boolean) => void;
  typeCharacters: (characters: readonly string[]) => void;
  /** Saves the outcomes that are not saved yet. The round can continue afterwards. */
  saveProgress: () => void;
}

interface PracticeStoreOptions extends Pick<PracticeState, 'selection' | 'isTypedRecallOn'> {
  maskOptions: MaskOptions;
  haptics: Haptics;
  saveRound: (options: MaskOptions, evidence: RecallEvidence) => void;
}

/**
 * The state of one Practice screen. Actions read the store rather than a render's values, because
 * several keystrokes or taps can arrive between two renders.
 */
export function createPracticeStore({
  maskOptions,
  haptics,
  saveRound,
  ...initialState
}: PracticeStoreOptions) {
  return createStore<PracticeState>()((set, get) => {
    let reportedCount = 0;

    function saveEvidence({ isFinished }: { isFinished: boolean }): void {
      const { round } = get();
      saveRound(round.options, getRoundEvidence(round, { isFinished, reportedCount }));
      reportedCount = round.outcomes.size;
    }

    function saveProgress(): void {
      if (get().round.outcomes.size > reportedCount) saveEvidence({ isFinished: false });
    }

    function startRound(changes: Partial<MaskOptions>): void {
      saveProgress();
      reportedCount = 0;
      const round = createRound({ ...get().round.options, ...changes });
      set({ round, previousRound: null, revealAllWords: false });
    }

    function applyOutcomes(round: Round): void {
      if (round === get().round) return;
      set({ round, revealAllWords: false });
      if (isRoundComplete(round)) saveEvidence({ isFinished: true });
    }

    function applyAnswers(round: Round): void {
      if (round === get().round) return;
      if (countOutcomes(round).missed > countOutcomes(get().round).missed) haptics.play('error');
      else haptics.play(isRoundComplete(round) ? 'success' : 'selection');
      applyOutcomes(round);
    }

    return {
      ...initialState,
      round: createRound(maskOptions),
      previousRound: null,
      revealAllWords: false,
      selectMode: (mode) => {
        if (mode !== get().round.options.mode) startRound({ mode, round: 1 });
      },
      selectSections: (sectionRange) => {
        const selection = { sectionRange, weakLineRanges: [] };
        const wordRanges = getSelectedWordRanges(maskOptions.parsedText, selection);
        startRound({ wordRanges, round: 1 });
        set({ selection });
      },
      setDensity: (densityPct) => {
        if (densityPct !== get().round.options.densityPct) startRound({ densityPct });
      },
      startNextRound: () => {
        const { round } = get();
        const isComplete = isRoundComplete(round);
        if (!isComplete) saveEvidence({ isFinished: true });
        startRound({ round: round.options.round + 1 });
        if (!isComplete) set({ previousRound: round });
      },
      lowerProgressiveLevel: () => {
        const level = getProgressiveLevel(get().round.options.round);
        if (level > 1) startRound({ round: level - 1 });
      },
      toggleTypedRecall: () =>
        set({ isTypedRecallOn: !get().isTypedRecallOn, revealAllWords: false }),
      toggleRevealAllWords: () =>
        set({ revealAllWords: !get().revealAllWords, round: recordPeek(get().round) }),
      revealWord: (wordIndex) => applyOutcomes(recordReveal(get().round, wordIndex)),
      answerBlank: (wordIndex, isCorrect) =>
        applyAnswers(recordAnswer(get().round, wordIndex, isCorrect)),
      typeCharacters: (characters) => applyAnswers(recordTypedAnswers(get().round, characters)),
      saveProgress,
    };
  });
}
