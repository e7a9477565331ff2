import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/design-system';
import { formatDuration } from '@/domain/text/formatDuration';

import { useRunController } from '../RunContext';
import { getElapsedMs } from '../runState';

const TICK_INTERVAL_MS = 200;

export function ElapsedClock() {
  const { store } = useRunController();
  const [elapsedMs, setElapsedMs] = useState(() => getElapsedMs(store.getState()));

  useEffect(() => {
    const readClock = () => setElapsedMs(getElapsedMs(store.getState()));
    const intervalId = setInterval(readClock, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [store]);

  const elapsedTime = formatDuration(elapsedMs / 1000);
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
