import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { opacity, radius, Row, useColors } from '@/design-system';

import { useRunState } from '../RunContext';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 30;

/** The latest volume levels, as bar heights or, with reduced motion, as bar opacities. */
export function Waveform() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const volumeLevels = useRunState((state) => state.volumeLevels);
  const getLevelStyle = (level: number) =>
    isMotionReduced
      ? { height: MAX_BAR_HEIGHT / 2, opacity: Math.max(level, opacity.disabled) }
      : { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) };

  return (
    <Row aria-hidden flex={1} justify="space-between">
      {volumeLevels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor: colors.fill.primary }, getLevelStyle(level)]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: '3%', borderRadius: radius.pill } });
