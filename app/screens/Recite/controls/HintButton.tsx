import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Button, durationMs, useLayout } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { formatHint, getNextHint } from '@/domain/recite/hints';

import { usePosition, useRunController, useRunState } from '../RunContext';
import { useIsSilentFor } from '../useIsSilentFor';

const ATTENTION_DELAY_MS = 4000;
const PULSE_SCALE = 1.06;
const PULSE_COUNT = 3;
const PULSE_TIMING = { duration: durationMs.sheet };

/** Turns orange and pulses after a few seconds without a word. */
export function HintButton({ setup }: { setup: RunSetup }) {
  const { hasLargeText } = useLayout();
  const { addHint } = useRunController();
  const hints = useRunState((state) => state.hints);
  const nextHint = getNextHint(setup, usePosition(setup), hints);
  const isSuggested = useIsSilentFor(ATTENTION_DELAY_MS) && nextHint !== null;
  const isMotionReduced = useReducedMotion();
  const pulseStyle = usePulse(isSuggested && !isMotionReduced);

  // The open microphone hears a screen reader, so a hint is announced only when it is requested.
  const showHint = () => {
    if (!nextHint) return;
    addHint(nextHint);
    AccessibilityInfo.announceForAccessibility(formatHint(setup.parsedText, nextHint));
  };

  return (
    <Animated.View testID="hint-pulse" style={pulseStyle}>
      <Button
        label="Hint"
        accessibilityHint={isSuggested ? 'Stuck? This shows what comes next.' : undefined}
        icon={hasLargeText ? undefined : 'hint'}
        variant={isSuggested ? 'primary' : 'secondary'}
        disabled={nextHint === null}
        onPress={showHint}
      />
    </Animated.View>
  );
}

function usePulse(isActive: boolean) {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (!isActive) return;
    const pulse = withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING));
    scale.set(withRepeat(pulse, PULSE_COUNT));
  }, [isActive, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
