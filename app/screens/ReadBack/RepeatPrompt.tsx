import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  Icon,
  radius,
  Row,
  spacing,
  Surface,
  Text,
  useAnnouncement,
  useColors,
  useLayout,
  useScreenInsets,
} from '@/design-system';

const PROMPT = 'Your turn';

/** Floats over the passage during the repeat gap. Its bar shrinks over `durationMs`. */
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
    <Surface
      surface="primary"
      gap="xs"
      style={[styles.prompt, { bottom: isTwoPane ? insets.bottom : spacing.sm }]}
    >
      <Row gap="sm">
        <Icon name="personVoice" />
        <Text variant="bodyStrong">{PROMPT}</Text>
      </Row>
      <Animated.View style={[styles.bar, { backgroundColor: colors.text.onFill }, barStyle]} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  bar: { height: 3, borderRadius: radius.pill, transformOrigin: 'left' },
});
