import { StyleSheet } from 'react-native';

import { Text } from '@/design-system';
import { toWholeSeconds } from '@/domain/stopwatch';
import { formatDuration } from '@/domain/text/formatDuration';
import { useElapsedMs } from '@/hooks/useElapsedMs';

import { useRunState } from '../RunContext';

export function ElapsedClock() {
  const stopwatch = useRunState((state) => state.stopwatch);
  const elapsedTime = formatDuration(toWholeSeconds(useElapsedMs(stopwatch, 1000)));
  return (
    <Text
      role="timer"
      aria-label={`Elapsed time ${elapsedTime}`}
      variant="bodyStrong"
      isTabular
      style={styles.clock}
    >
      {elapsedTime}
    </Text>
  );
}

const styles = StyleSheet.create({ clock: { flexShrink: 0 } });
