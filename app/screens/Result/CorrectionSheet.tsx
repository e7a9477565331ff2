import { StyleSheet } from 'react-native';

import { BottomSheet, Button, Row, Stack, Text, type TextColor } from '@/design-system';

export interface Substitution {
  wordIndex: number;
  word: string;
  heard: string;
  isCorrected: boolean;
}

interface CorrectionSheetProps {
  isOpen: boolean;
  substitution: Substitution;
  onToggle: () => void;
  onClose: () => void;
}

export function CorrectionSheet({ isOpen, substitution, onToggle, onClose }: CorrectionSheetProps) {
  const { word, heard, isCorrected } = substitution;
  return (
    <BottomSheet
      isOpen={isOpen}
      title={isCorrected ? 'Marked as said' : 'Did we mishear?'}
      onClose={onClose}
      footer={
        isCorrected ? (
          <Button label="Undo" icon="undo" variant="secondary" onPress={onToggle} />
        ) : (
          <Button label="I said this" icon="checkmark" onPress={onToggle} />
        )
      }
    >
      <Row gap="lg" align="flex-start" wraps>
        <LabeledWord label="Your text" word={word} color="primary" />
        <LabeledWord label="We heard" word={heard} color="accent" />
      </Row>
      <Text color="secondary">
        {isCorrected
          ? 'This counts as right, here and in later runs of this text. Undo to count it as a miss again.'
          : `If you said “${word}”, we'll count it as right, here and in later runs of this text.`}
      </Text>
    </BottomSheet>
  );
}

function LabeledWord({ label, word, color }: { label: string; word: string; color: TextColor }) {
  return (
    <Stack accessible gap="xs" style={styles.word}>
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      <Text variant="section" color={color}>
        {word}
      </Text>
    </Stack>
  );
}

// A word that is wider than its column takes a row of its own instead of breaking.
const styles = StyleSheet.create({ word: { minWidth: '45%', maxWidth: '100%' } });
