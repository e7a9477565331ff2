import type { ReactNode } from 'react';

import { CompactHeader } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';
import { useRootNavigation } from '@/routes';

import { useRunState } from './RunContext';
import { isIdle, type RunState } from './runState';

/** Returns null when no run is under way. */
function formatRunStatus({ phase, stopwatch }: RunState): string | null {
  if (isIdle(phase)) return null;
  if (phase === 'starting') return 'Turning on the microphone';
  if (phase === 'listening') return 'Listening on this device';
  const elapsedTime = formatDuration(stopwatch.accumulatedMs / 1000);
  return `${phase === 'interrupted' ? 'Paused' : 'Stopped'} at ${elapsedTime}`;
}

interface ReciteHeaderProps {
  textTitle: string;
  /** Shown only before a run. */
  children: ReactNode;
}

export function ReciteHeader({ textTitle, children }: ReciteHeaderProps) {
  const navigation = useRootNavigation();
  const runStatus = useRunState(formatRunStatus);
  return (
    <CompactHeader
      title={runStatus === null ? 'Recite' : textTitle}
      subtitle={runStatus ?? textTitle}
      backIcon="close"
      onBack={() => navigation.goBack()}
    >
      {runStatus === null && children}
    </CompactHeader>
  );
}
