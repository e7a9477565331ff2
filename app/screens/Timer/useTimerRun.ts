import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { TextRecord } from '@/domain/records/text';
import { getElapsedMs, type Stopwatch, toWholeSeconds } from '@/domain/stopwatch';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useElapsedMs } from '@/hooks/useElapsedMs';
import { useLifecycleEvent } from '@/hooks/useLifecycleEvent';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useServices } from '@/services/ServicesContext';
import { useLibraryStore } from '@/stores/StoresContext';

import { getOvertimeSeconds, MIN_RUN_SECONDS, type TimerStatus } from './timerRules';

interface Run extends Stopwatch {
  /** Every save of a run uses this id, so a later save replaces an earlier one. */
  id: string;
  status: TimerStatus;
}

export type TimerRun = ReturnType<typeof useTimerRun>;

/** Times one run of a text, and stores it when it is finished or has passed the slot. */
export function useTimerRun({ id: textId, slotSeconds }: TextRecord) {
  const { createId, haptics } = useServices();
  const saveTimedRun = useLibraryStore((state) => state.saveTimedRun);
  const createRun = (): Run => ({
    id: createId(),
    status: 'idle',
    accumulatedMs: 0,
    runningSinceMs: null,
  });
  const [run, setRun] = useState(createRun);
  const [unsavedRunId, setUnsavedRunId] = useState<string | null>(null);
  const elapsedSeconds = toWholeSeconds(useElapsedMs(run, 1000));
  const isOvertime = getOvertimeSeconds({ elapsedSeconds, slotSeconds }) > 0;

  const saveIfOvertime = useStableCallback(() => {
    const durationSec = toWholeSeconds(getElapsedMs(run, Date.now()));
    const overtimeSeconds = getOvertimeSeconds({ elapsedSeconds: durationSec, slotSeconds });
    if (run.status === 'finished' || overtimeSeconds === 0) return;
    runWithSaveErrorToast(() => saveTimedRun({ id: run.id, textId, durationSec }));
  });

  const saveFinishedRun = (durationSec: number) => {
    setUnsavedRunId(null);
    saveTimedRun({ id: run.id, textId, durationSec }).catch(() => setUnsavedRunId(run.id));
  };

  const stopRun = (status: 'paused' | 'finished') => {
    const accumulatedMs = getElapsedMs(run, Date.now());
    setRun({ ...run, status, accumulatedMs, runningSinceMs: null });
    return toWholeSeconds(accumulatedMs);
  };

  const start = () => {
    haptics.play('impact');
    const stoppedRun = run.status === 'finished' ? createRun() : run;
    setRun({ ...stoppedRun, status: 'running', runningSinceMs: Date.now() });
  };

  const pause = useStableCallback(() => {
    saveIfOvertime();
    if (run.status === 'running') stopRun('paused');
  });

  const reset = () => {
    saveIfOvertime();
    setRun(createRun());
  };

  const finish = () => {
    const durationSec = stopRun('finished');
    if (durationSec < MIN_RUN_SECONDS) return;
    haptics.play(isOvertime ? 'warning' : 'success');
    saveFinishedRun(durationSec);
  };

  // The system can kill the app without notice, so an overtime run is stored before it ends.
  useEffect(() => {
    if (isOvertime) saveIfOvertime();
  }, [isOvertime, saveIfOvertime]);
  useLifecycleEvent('background', saveIfOvertime);
  useFocusEffect(useCallback(() => pause, [pause]));

  const stopwatch: Stopwatch = run;
  return {
    status: run.status,
    isInProgress: run.status === 'running' || run.status === 'paused',
    stopwatch,
    elapsedSeconds,
    slotSeconds,
    isOvertime,
    hasSaveFailed: unsavedRunId === run.id,
    start,
    pause,
    reset,
    finish,
    retrySave: () => saveFinishedRun(elapsedSeconds),
  };
}
