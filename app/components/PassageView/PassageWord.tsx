import { type Ref, useEffect, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  durationMs,
  Icon,
  opacity,
  radius,
  size,
  spacing,
  Text,
  type TextColor,
  useColors,
} from '@/design-system';
import { getFirstLetterHint } from '@/domain/hiding/getFirstLetterHint';

import type { WordAppearance } from './WordDisplay';
import type { PassageTextStyle } from './usePassageTextStyle';

const TEXT_COLORS: Partial<Record<WordAppearance, TextColor>> = {
  dimmed: 'secondary',
  missed: 'accent',
  weak: 'accent',
};

interface PassageWordProps {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  text: string;
  wordIndex: number;
  appearance: WordAppearance;
  heard: string | undefined;
  isOutlined: boolean;
  textStyle: PassageTextStyle;
  onPress: ((wordIndex: number) => void) | undefined;
}

/** The whole word is always laid out, and a mask is drawn over it, so a reveal moves nothing. */
export function PassageWord({
  ref,
  style,
  text,
  wordIndex,
  appearance,
  heard,
  isOutlined,
  textStyle,
  onPress,
}: PassageWordProps) {
  const colors = useColors();
  const isMasked = appearance === 'hidden' || appearance === 'firstLetter';
  const [wasMasked, setWasMasked] = useState(isMasked);
  if (isMasked && !wasMasked) setWasMasked(true);

  const barColor = { backgroundColor: colors.hiddenWord };
  const isTinted = appearance === 'substituted' || appearance === 'weak';
  const content = (
    <>
      {isTinted && (
        <View style={[styles.bar, styles.tint, { backgroundColor: colors.accentTint }]} />
      )}
      <Text
        variant="passage"
        color={TEXT_COLORS[appearance]}
        style={[textStyle, isMasked && styles.invisible]}
      >
        {text}
      </Text>
      {appearance === 'hidden' && <View style={[styles.bar, barColor]} />}
      {appearance === 'firstLetter' && (
        <View style={[StyleSheet.absoluteFill, styles.firstLetterMask]}>
          <Text variant="passage" style={[textStyle, styles.firstLetter]}>
            {getFirstLetterHint(text)}
          </Text>
          <View style={[styles.remainder, barColor]} />
        </View>
      )}
      {wasMasked && (appearance === 'revealed' || appearance === 'missed') && <FadingBar />}
      {appearance === 'missed' && (
        <View style={[styles.underline, { backgroundColor: colors.fill.primary }]} />
      )}
      {appearance === 'corrected' && (
        <Icon name="checkmarkCircle" size={size.iconSmall} color="success" />
      )}
      {appearance === 'hinted' && <Icon name="hint" size={size.iconSmall} color="warning" />}
      {heard !== undefined && (
        <Text variant="label" color="accent" style={styles.heard}>
          “{heard}”
        </Text>
      )}
      {isOutlined && (
        <View style={[styles.bar, styles.outline, { borderColor: colors.fill.primary }]} />
      )}
    </>
  );

  const testID = `word-${wordIndex}`;
  if (!onPress) {
    return (
      <View ref={ref} testID={testID} style={[styles.word, style]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      ref={ref}
      testID={testID}
      accessible={false}
      focusable={false}
      hitSlop={spacing.xs}
      onPress={() => onPress(wordIndex)}
      style={({ pressed }) => [styles.word, style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

function FadingBar() {
  const colors = useColors();
  const barOpacity = useSharedValue(1);
  useEffect(() => {
    barOpacity.set(withTiming(0, { duration: durationMs.fade, reduceMotion: ReduceMotion.Never }));
  }, [barOpacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: barOpacity.get() }));
  return <Animated.View style={[styles.bar, { backgroundColor: colors.hiddenWord }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  pressed: { opacity: opacity.pressed },
  invisible: { opacity: 0 },
  bar: {
    position: 'absolute',
    top: '16%',
    bottom: '16%',
    left: 0,
    right: 0,
    borderRadius: radius.word,
  },
  tint: { top: '10%', bottom: '10%', left: -2, right: -2 },
  outline: { top: '11%', bottom: '11%', left: -3, right: -3, borderWidth: 2 },
  underline: {
    position: 'absolute',
    bottom: '7%',
    left: 0,
    right: 0,
    height: 3,
    borderRadius: radius.pill,
  },
  firstLetterMask: { flexDirection: 'row', gap: 1 },
  firstLetter: { flexShrink: 0 },
  remainder: { flex: 1, alignSelf: 'center', height: '68%', borderRadius: radius.word },
  heard: { paddingHorizontal: spacing.xs },
});
