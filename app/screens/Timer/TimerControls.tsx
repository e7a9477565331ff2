import { StyleSheet } from 'react-native';

import { Button, Capsule, IconButton, size, spacing, useLayout } from '@/design-system';

import type { TimerStatus } from './timerRules';
import type { TimerRun } from './useTimerRun';

const MAIN_ACTION_LABELS: Record<TimerStatus, string> = {
  idle: 'Start',
  running: 'Pause',
  paused: 'Resume',
  finished: 'Restart',
};

export function TimerControls({ run }: { run: TimerRun }) {
  const { hasLargeText } = useLayout();
  const isRunning = run.status === 'running';
  const mainAction = {
    label: MAIN_ACTION_LABELS[run.status],
    icon: isRunning ? 'pause' : 'play',
    variant: 'primary',
    onPress: isRunning ? run.pause : run.start,
    style: styles.mainAction,
  } as const;
  return (
    <Capsule>
      <IconButton
        icon="reset"
        label="Reset"
        diameter={size.control}
        disabled={run.status === 'idle'}
        onPress={run.reset}
      />
      {hasLargeText ? (
        <IconButton {...mainAction} diameter={size.control} />
      ) : (
        <Button {...mainAction} />
      )}
      <Button
        label="Finish"
        variant="secondary"
        disabled={!run.isInProgress}
        onPress={run.finish}
      />
    </Capsule>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1, paddingHorizontal: spacing.xs } });
