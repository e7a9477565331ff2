import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { useColors } from '../theme/ThemeContext';
import { size } from '../tokens/scale';

interface LabeledSliderProps {
  label: string;
  valueLabel: string;
  /** Use integers: a fractional accessibility value crashes Android. */
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** Puts the two labels beside the track instead of above it. */
  isInline?: boolean;
  onValueChange: (value: number) => void;
}

export function LabeledSlider({ label, valueLabel, isInline, ...props }: LabeledSliderProps) {
  const colors = useColors();
  const slider = (
    <Slider
      {...props}
      accessible
      role="slider"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueLabel }}
      tapToSeek
      minimumTrackTintColor={colors.fill.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.fill.primary}
      style={[styles.slider, isInline && styles.inlineSlider]}
    />
  );
  return (
    <View>
      <Row justify="space-between" gap="sm">
        <Text variant="label" color="secondary">
          {label}
        </Text>
        {isInline && slider}
        <Text variant="label" isTabular>
          {valueLabel}
        </Text>
      </Row>
      {!isInline && slider}
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touchTarget },
  inlineSlider: { flex: 1, minWidth: '40%' },
});
