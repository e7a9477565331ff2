import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, useLayout } from '@/design-system';
import { useLimits } from '@/stores/StoresContext';

import { HidingOptions, type HidingProps, RECITE_MODE_LABELS } from './HidingOptions';
import { Toolbar } from './Toolbar';
import type { StartGate } from '../useStartGate';

export function ReadyToolbar({ gate, ...hidingProps }: HidingProps & { gate: StartGate }) {
  const { isNarrow, isTwoPane } = useLayout();
  const { isPaid, remainingRecitationCount } = useLimits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const isChecking = gate.status === 'checking';
  const modeLabel = RECITE_MODE_LABELS[hidingProps.hiding.mode];
  const readyCaption = isPaid
    ? 'Your voice stays on this device.'
    : `Free recitations left: ${remainingRecitationCount}`;

  return (
    <>
      <Toolbar caption={isChecking ? 'Checking this device…' : readyCaption}>
        <Button
          label={modeLabel}
          aria-label={`Hiding mode: ${modeLabel}`}
          variant="secondary"
          icon={isNarrow || isTwoPane ? undefined : 'eyeOff'}
          trailingIcon="chevronUp"
          onPress={() => setIsSheetOpen(true)}
          style={styles.modeButton}
        />
        <Button
          label="Start"
          icon="mic"
          isLoading={isChecking}
          onPress={gate.startRun}
          style={styles.startButton}
        />
      </Toolbar>
      <BottomSheet
        isOpen={isSheetOpen}
        title="What to hide"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <HidingOptions {...hidingProps} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ modeButton: { flexShrink: 1 }, startButton: { flexGrow: 1 } });
