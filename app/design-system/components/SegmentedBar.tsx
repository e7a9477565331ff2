import { StyleSheet, View } from 'react-native';

import type { FillColor } from '../theme/ColorRoles';
import { useColors } from '../theme/ThemeContext';
import { radius, spacing } from '../tokens/scale';

/** The width shared by all gaps, so that many segments still fit a narrow card. */
const MAX_TOTAL_GAP = 64;

export interface BarSegment {
  /** The segment's width relative to the others. */
  weight: number;
  /** Null leaves the segment empty. */
  fill: FillColor | null;
  /** The filled share of the segment, between 0 and 1. The default is 1. */
  progress?: number;
}

/** A decorative bar. Nearby text must state what it shows. */
export function SegmentedBar({ segments }: { segments: readonly BarSegment[] }) {
  const colors = useColors();
  const gap = Math.min(spacing.xs, MAX_TOTAL_GAP / segments.length);
  return (
    <View aria-hidden style={[styles.bar, { gap }]}>
      {segments.map(({ weight, fill, progress = 1 }, index) => (
        <View key={index} style={[styles.segment, { flex: weight, backgroundColor: colors.track }]}>
          {fill && (
            <View style={{ width: `${progress * 100}%`, backgroundColor: colors.fill[fill] }} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: spacing.sm },
  segment: { flexDirection: 'row', overflow: 'hidden', borderRadius: radius.pill },
});
