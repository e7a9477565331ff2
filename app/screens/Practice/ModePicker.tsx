import { StyleSheet } from 'react-native';

import { HIDING_MODE_LABELS } from '@/components/hidingModeLabels';
import { Chip, radius, Row, size, spacing, Text, Touchable, useColors } from '@/design-system';
import { HIDING_MODES, type HidingMode } from '@/domain/records/fields';

const LAST_SPACE_PATTERN = / (?=\S+$)/;

interface ModePickerProps {
  selectedMode: HidingMode;
  onSelect: (mode: HidingMode) => void;
}

export function ModePicker({ selectedMode, onSelect }: ModePickerProps) {
  return (
    <Row role="radiogroup" aria-label="Hiding mode" wraps gap="sm">
      {HIDING_MODES.map((mode) => (
        <Chip
          key={mode}
          role="radio"
          label={HIDING_MODE_LABELS[mode]}
          isSelected={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

/** Fits the five modes in one row of a 320-point window, by breaking each name into two lines. */
export function CompactModePicker({ selectedMode, onSelect }: ModePickerProps) {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label="Hiding mode"
      wraps
      align="stretch"
      style={[styles.track, { backgroundColor: colors.control }]}
    >
      {HIDING_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={HIDING_MODE_LABELS[mode]}
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={[styles.segment, isSelected && { backgroundColor: colors.fill.primary }]}
          >
            <Text variant="caption" align="center" color={isSelected ? 'onFill' : 'primary'}>
              {HIDING_MODE_LABELS[mode].replace(LAST_SPACE_PATTERN, '\n')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  track: { borderRadius: radius.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
});
