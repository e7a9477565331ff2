import { memo, useMemo } from 'react';

import { PassageView } from '@/components/PassageView/PassageView';
import type { WordAppearance } from '@/components/PassageView/WordDisplay';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { findHint } from '@/domain/recite/hints';

import { usePosition, useRunState } from './RunContext';
import { isIdle } from './runState';

/** The masked passage. A hidden word appears when it is said, or dimmed when it is hinted. */
export const LivePassage = memo(function LivePassage({ setup }: { setup: RunSetup }) {
  const { parsedText, wordRange, mode, hiddenIndexes } = setup;
  const { nextWordIndex, spokenIndexes } = usePosition(setup);
  const hints = useRunState((state) => state.hints);
  const isRunning = useRunState((state) => !isIdle(state.phase));
  const { start, end } = wordRange;
  const wordRanges = useMemo(() => [{ start, end }], [start, end]);

  const getAppearance = (wordIndex: number): WordAppearance => {
    if (!hiddenIndexes.has(wordIndex)) return 'visible';
    const isSpoken = spokenIndexes.has(wordIndex);
    const hint = findHint(hints, wordIndex);
    if (hint?.kind === 'words') return isSpoken ? 'visible' : 'dimmed';
    if (isSpoken) return 'revealed';
    return hint || mode === 'firstLetter' ? 'firstLetter' : 'hidden';
  };

  return (
    <PassageView
      parsedText={parsedText}
      wordRanges={wordRanges}
      showsContextLine
      getWordDisplay={(wordIndex) => ({ appearance: getAppearance(wordIndex) })}
      outlinedWordIndex={isRunning ? nextWordIndex : null}
      scrollWordIndex={nextWordIndex}
    />
  );
});
