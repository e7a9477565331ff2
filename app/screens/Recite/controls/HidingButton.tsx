import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, size, useLayout } from '@/design-system';

import { HidingOptions, type HidingProps, RECITE_MODE_LABELS } from './HidingOptions';

/** Names the current mode, and opens the sheet that changes it. */
export function HidingButton(hidingProps: HidingProps) {
  const { isNarrow, isShort, isTwoPane, hasLargeText } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const modeLabel = RECITE_MODE_LABELS[hidingProps.hiding.mode];

  return (
    <>
      <Button
        label={modeLabel}
        aria-label={`Hiding mode: ${modeLabel}`}
        variant="secondary"
        isCompact={isNarrow}
        icon={isNarrow || isTwoPane ? undefined : 'eyeOff'}
        trailingIcon="chevronUp"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, hasLargeText && styles.fullWidth]}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title="What to hide"
        onClose={closeSheet}
        footer={isShort ? undefined : <Button label="Done" onPress={closeSheet} />}
      >
        <HidingOptions {...hidingProps} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: size.control },
  fullWidth: { width: '100%' },
});
