import type { FillColor, TextColor } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';

import {
  getOvertimeSeconds,
  type Mark,
  MIN_RUN_SECONDS,
  type TimerReading,
  type TimerStatus,
} from './timerRules';

interface DialTone {
  /** States in words what the colours show. */
  label: string;
  fill: FillColor;
  labelColor: TextColor;
}

export const MARK_TONES: Record<Mark, DialTone> = {
  75: { label: '75% used', fill: 'warning', labelColor: 'warning' },
  90: { label: '90% used', fill: 'primary', labelColor: 'accent' },
  100: { label: "Time's up", fill: 'danger', labelColor: 'danger' },
};

const STATUS_LABELS: Record<TimerStatus, string> = {
  idle: 'Ready',
  running: '',
  paused: 'Paused',
  finished: 'Finished',
};

/** Returns the words and colours of the dial. */
export function describeDial(
  run: TimerReading & { status: TimerStatus },
  activeMark: Mark | null,
): DialTone & { clock: string; caption: string } {
  const { status, elapsedSeconds, slotSeconds } = run;
  const tone = selectTone(run, activeMark);
  if (slotSeconds === null) {
    return { ...tone, clock: formatDuration(elapsedSeconds), caption: 'elapsed' };
  }

  const slot = formatDuration(slotSeconds);
  if (status === 'finished') {
    return { ...tone, clock: formatDuration(elapsedSeconds), caption: `of ${slot}` };
  }
  const caption = elapsedSeconds > slotSeconds ? `over ${slot}` : `left of ${slot}`;
  return { ...tone, clock: formatDuration(Math.abs(slotSeconds - elapsedSeconds)), caption };
}

function selectTone(
  run: TimerReading & { status: TimerStatus },
  activeMark: Mark | null,
): DialTone {
  const isFinished = run.status === 'finished';
  const isTooShort = isFinished && run.elapsedSeconds < MIN_RUN_SECONDS;
  const statusLabel = isTooShort ? 'Stopped' : STATUS_LABELS[run.status];
  if (getOvertimeSeconds(run) > 0) {
    return { label: isFinished ? statusLabel : 'Overtime', fill: 'danger', labelColor: 'danger' };
  }
  if (activeMark !== null && !isFinished) return MARK_TONES[activeMark];
  return { label: statusLabel, fill: 'success', labelColor: 'secondary' };
}
