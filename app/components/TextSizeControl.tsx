import { StyleSheet } from 'react-native';

import { radius, Row, size, Stack, Text, Touchable, useColors } from '@/design-system';
import type { Settings } from '@/domain/records/settings';
import { runWithSaveErrorToast } from '@/hooks/runWithSaveErrorToast';
import { useSettingsStore } from '@/stores/StoresContext';

type TextSize = Settings['passageTextSize'];

export const TEXT_SIZE_LABELS: Record<TextSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  extraLarge: 'Extra large',
};

const OPTIONS: { textSize: TextSize; sampleFontSize: number }[] = [
  { textSize: 'small', sampleFontSize: 13 },
  { textSize: 'medium', sampleFontSize: 16 },
  { textSize: 'large', sampleFontSize: 19 },
  { textSize: 'extraLarge', sampleFontSize: 23 },
];

/** Sets the text size of the passage on every screen. */
export function TextSizeControl() {
  const colors = useColors();
  const selectedSize = useSettingsStore((state) => state.settings.passageTextSize);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  return (
    <Stack gap="sm">
      <Text variant="label" color="secondary">
        Text size
      </Text>
      <Row role="radiogroup" aria-label="Text size" gap="sm">
        {OPTIONS.map(({ textSize, sampleFontSize }) => {
          const isSelected = textSize === selectedSize;
          return (
            <Touchable
              key={textSize}
              role="radio"
              aria-label={TEXT_SIZE_LABELS[textSize]}
              aria-checked={isSelected}
              onPress={() =>
                runWithSaveErrorToast(() => updateSettings({ passageTextSize: textSize }))
              }
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.fill.primary : colors.control },
              ]}
            >
              <Text
                variant="cardTitle"
                color={isSelected ? 'onFill' : 'primary'}
                style={{ fontSize: sampleFontSize }}
              >
                A
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
