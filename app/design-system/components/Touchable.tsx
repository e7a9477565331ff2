import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationMs, easeOut, PRESS_SCALE } from '../tokens/motion';
import { opacity } from '../tokens/scale';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TIMING = {
  duration: durationMs.press,
  easing: easeOut,
  reduceMotion: ReduceMotion.Never,
};

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it fades while pressed, and shrinks unless motion is reduced. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
  const pressedScale = useReducedMotion() ? 1 : PRESS_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, opacity.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
    />
  );
}

/** Extends a control's touch target to its row or card. A screen reader gets the children. */
export function TouchArea(props: TouchableProps) {
  return <Touchable role="none" accessible={false} focusable={false} {...props} />;
}
