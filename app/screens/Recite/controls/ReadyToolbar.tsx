import { StyleSheet } from 'react-native';

import { Button, ListGroup, spacing, Text, useLayout } from '@/design-system';
import { useLimits } from '@/stores/StoresContext';

import { HidingButton } from './HidingButton';
import { HidingOptions, type HidingProps, RECITE_MODE_LABELS } from './HidingOptions';
import { Toolbar } from './Toolbar';
import type { StartGate } from '../useStartGate';

/** Start and the modes, which are in a sheet on a phone and on a card on a tablet. */
export function ReadyToolbar({ gate, ...hidingProps }: HidingProps & { gate: StartGate }) {
  const { isTablet, isTwoPane } = useLayout();
  const { isPaid, remainingRecitationCount } = useLimits();
  const hasModeCard = isTablet && isTwoPane;
  const isChecking = gate.status === 'checking';
  const readyCaption = isPaid
    ? 'Your voice stays on this device.'
    : `Free recitations left: ${remainingRecitationCount}`;

  return (
    <>
      <Toolbar caption={isChecking ? 'Checking this device…' : readyCaption}>
        {hasModeCard ? (
          <Text variant="bodyStrong" style={styles.modeLabel}>
            {RECITE_MODE_LABELS[hidingProps.hiding.mode]}
          </Text>
        ) : (
          <HidingButton {...hidingProps} />
        )}
        <Button
          label="Start"
          icon="mic"
          isLoading={isChecking}
          onPress={gate.startRun}
          style={styles.startButton}
        />
      </Toolbar>
      {hasModeCard && (
        <ListGroup>
          <HidingOptions {...hidingProps} />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  startButton: { flexGrow: 1 },
  modeLabel: { paddingHorizontal: spacing.lg },
});
