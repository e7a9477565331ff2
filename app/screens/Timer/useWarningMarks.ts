import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { MARK_TONES } from './describeDial';
import { END_MARK, getReachedMark, type Mark, WARNING_MARKS, type WarningMark } from './timerRules';
import type { TimerRun } from './useTimerRun';

/** Holds the enabled marks, and signals each one when the run reaches it. */
export function useWarningMarks(run: TimerRun) {
  const { haptics } = useServices();
  const [enabledMarks, setEnabledMarks] = useState<readonly WarningMark[]>(WARNING_MARKS);
  const activeMark = getReachedMark(run, enabledMarks);

  const signalMark = useEffectEvent((mark: Mark) => {
    if (mark !== activeMark || run.status !== 'running') return;
    haptics.play(mark === END_MARK ? 'error' : 'warning');
    AccessibilityInfo.announceForAccessibility(MARK_TONES[mark].label);
  });

  // This ignores `enabledMarks`, so that toggling a mark that has passed signals nothing.
  const reachedMark = getReachedMark(run, WARNING_MARKS);
  useEffect(() => {
    if (reachedMark !== null) signalMark(reachedMark);
  }, [reachedMark]);

  const toggleMark = (mark: WarningMark) =>
    setEnabledMarks(
      enabledMarks.includes(mark)
        ? enabledMarks.filter((enabledMark) => enabledMark !== mark)
        : [...enabledMarks, mark],
    );

  return { enabledMarks, activeMark, toggleMark };
}
