import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { FillColor } from '../theme/ColorRoles';
import { useColors } from '../theme/ThemeContext';

interface ProgressRingProps {
  /** Between 0 and 1. */
  progress: number;
  diameter: number;
  strokeWidth: number;
  fill?: FillColor;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  diameter,
  strokeWidth,
  fill = 'primary',
  children,
}: ProgressRingProps) {
  const colors = useColors();
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.track} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors.fill[fill]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
