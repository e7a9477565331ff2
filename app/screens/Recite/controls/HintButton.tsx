import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Button, durationMs, useAnnouncement } from '@/design-system';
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
  const { addHint } = useRunController();
  const hints = useRunState((state) => state.hints);
  const nextHint = getNextHint(setup, usePosition(setup), hints);
  const isSuggested = useIsSilentFor(ATTENTION_DELAY_MS) && nextHint !== null;
  const pulseStyle = usePulse(isSuggested);

  const latestHint = hints.at(-1);
  useAnnouncement(latestHint && formatHint(setup.parsedText, latestHint));

  return (
    <Animated.View style={pulseStyle}>
      <Button
        label="Hint"
        accessibilityHint={isSuggested ? 'Stuck? This shows what comes next.' : undefined}
        icon="hint"
        variant={isSuggested ? 'primary' : 'secondary'}
        disabled={nextHint === null}
        onPress={() => {
          if (nextHint) addHint(nextHint);
        }}
      />
    </Animated.View>
  );
}

/** Reanimated skips the animation when motion is reduced. */
function usePulse(isActive: boolean) {
  const scale = useSharedValue(1);
  useEffect(() => {
    if (!isActive) return;
    const pulse = withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING));
    scale.set(withRepeat(pulse, PULSE_COUNT));
  }, [isActive, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
