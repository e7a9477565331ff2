import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, size } from '@/design-system';

import { useIsPanelCompact } from './useIsPanelCompact';
import type { Practice } from './usePractice';
import { useSingleTap } from './useSingleTap';

export function PeekButton({ practice, diameter }: { practice: Practice; diameter: number }) {
  const { revealAllWords, toggleRevealAllWords } = practice;
  return (
    <IconButton
      role="checkbox"
      aria-checked={revealAllWords}
      label="Peek at all words"
      icon={revealAllWords ? 'eyeOff' : 'eye'}
      variant={revealAllWords ? 'primary' : 'secondary'}
      diameter={diameter}
      onPress={toggleRevealAllWords}
    />
  );
}

export function PracticeActions({ practice }: { practice: Practice }) {
  const isCompact = useIsPanelCompact();
  const startNextRound = useSingleTap(practice.startNextRound);
  const diameter = isCompact ? size.touchTarget : size.control;
  return (
    <Row gap="sm">
      <PeekButton practice={practice} diameter={diameter} />
      {practice.canTypeRecall && (
        <IconButton
          role="checkbox"
          aria-checked={practice.isTypedRecallOn}
          label="Typed recall"
          icon="keyboard"
          variant={practice.isTypedRecallOn ? 'primary' : 'secondary'}
          diameter={diameter}
          onPress={practice.toggleTypedRecall}
        />
      )}
      <Button
        label="Next round"
        isCompact={isCompact}
        onPress={startNextRound}
        style={styles.nextRound}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ nextRound: { flex: 1 } });
