import type { FillColor, TextColor } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';

import {
  getOvertimeSeconds,
  type Mark,
  MIN_RUN_SECONDS,
  type TimerReading,
  type TimerStatus,
} from './timerRules';

interface DialState extends TimerReading {
  status: TimerStatus;
}

interface DialTone {
  /** States in words what the colours show. */
  label: string;
  fill: FillColor;
  labelColor: TextColor;
}

export const MARK_TONES: Record<Mark, DialTone> = {
  75: { label: 'Past 75%', fill: 'warning', labelColor: 'warning' },
  90: { label: 'Past 90%', fill: 'primary', labelColor: 'accent' },
  100: { label: "Time's up", fill: 'danger', labelColor: 'danger' },
};

const DEFAULT_TONE: DialTone = { label: '', fill: 'success', labelColor: 'secondary' };
const OVERTIME_TONE: DialTone = { label: 'Overtime', fill: 'danger', labelColor: 'danger' };

/** Returns the words and colours of the dial. */
export function describeDial(
  run: DialState,
  activeMark: Mark | null,
): DialTone & { clock: string; caption: string } {
  const { status, elapsedSeconds, slotSeconds } = run;
  const runningTone = selectTone(run, activeMark);
  const tone = { ...runningTone, label: getStatusLabel(run) ?? runningTone.label };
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

function selectTone(run: DialState, activeMark: Mark | null): DialTone {
  if (getOvertimeSeconds(run) > 0) return OVERTIME_TONE;
  return activeMark === null || run.status === 'finished' ? DEFAULT_TONE : MARK_TONES[activeMark];
}

/** Returns null while the timer runs. */
function getStatusLabel({ status, elapsedSeconds }: DialState): string | null {
  switch (status) {
    case 'idle':
      return 'Ready';
    case 'running':
      return null;
    case 'paused':
      return 'Paused';
    case 'finished':
      return elapsedSeconds < MIN_RUN_SECONDS ? 'Stopped' : 'Finished';
  }
}
