import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  Badge,
  radius,
  Row,
  spacing,
  useAnnouncement,
  useColors,
  useLayout,
  useScreenInsets,
} from '@/design-system';

const PROMPT = 'Your turn';

/** Shown below the passage during the repeat gap. Its bar shrinks over `durationMs`. */
export function RepeatPrompt({ durationMs }: { durationMs: number }) {
  const colors = useColors();
  const { isTwoPane } = useLayout();
  const insets = useScreenInsets();
  useAnnouncement(PROMPT);

  const remainingShare = useSharedValue(1);
  useEffect(() => {
    // The bar shows the remaining time, so it also runs with reduced motion.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    remainingShare.set(withTiming(0, timing));
  }, [remainingShare, durationMs]);
  const barStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingShare.get() }] }));

  return (
    <Row gap="md" style={[styles.prompt, isTwoPane && { paddingBottom: insets.bottom }]}>
      <Badge label={PROMPT} icon="personVoice" fill="success" isLarge />
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <Animated.View style={[styles.bar, { backgroundColor: colors.fill.success }, barStyle]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  track: { flex: 1, height: spacing.sm, overflow: 'hidden', borderRadius: radius.pill },
  bar: { flex: 1, transformOrigin: 'left' },
});
