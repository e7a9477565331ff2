import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durationMs, type FillColor, radius, useColors } from '@/design-system';

const BURST_DURATION_MS = 1800;
const FALL_DISTANCE = 90;
const BAR_HEIGHT = 9;
const BAR_COUNT = 28;
const FILLS: readonly FillColor[] = ['primary', 'success', 'warning', 'primary', 'purple'];

/** Evenly spaced directions, with distances and widths that cycle at different periods. */
const BARS = Array.from({ length: BAR_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / BAR_COUNT;
  const distance = 90 + (index % 4) * 40;
  return {
    offsetX: Math.cos(angle) * distance,
    offsetY: Math.sin(angle) * distance,
    rotationDeg: index % 2 === 0 ? 150 + index * 9 : -150 - index * 9,
    width: 16 + (index % 3) * 8,
    fill: FILLS[index % FILLS.length] ?? 'primary',
  };
});

/** One burst of hidden-word bars over the upper half of the parent, during the count-up. */
export function Celebration() {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    const burst = withTiming(1, { duration: BURST_DURATION_MS, easing: Easing.linear });
    progress.set(withDelay(durationMs.countUp / 2, burst));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden testID="celebration" style={[StyleSheet.absoluteFill, styles.origin]}>
      {BARS.map((bar, index) => (
        <BurstBar key={index} {...bar} progress={progress} />
      ))}
    </View>
  );
}

type BurstBarProps = (typeof BARS)[number] & { progress: SharedValue<number> };

function BurstBar({ offsetX, offsetY, rotationDeg, width, fill, progress }: BurstBarProps) {
  const colors = useColors();
  const burstStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 3;
    return {
      opacity: interpolate(time, [0, 0.08, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: offsetX * spread },
        { translateY: offsetY * spread + FALL_DISTANCE * time ** 2 },
        { rotate: `${Math.round(rotationDeg * time)}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.bar, { width, backgroundColor: colors.fill[fill] }, burstStyle]}
    />
  );
}

const styles = StyleSheet.create({
  origin: { bottom: '50%', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: radius.pill },
});
