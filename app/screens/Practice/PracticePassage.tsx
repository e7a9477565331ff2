import { StyleSheet } from 'react-native';

import { PassageView } from '@/components/PassageView/PassageView';
import { VISIBLE_WORD, type WordDisplay } from '@/components/PassageView/WordDisplay';
import { Button, Card, spacing, useLayout, useScreenInsets } from '@/design-system';
import { isRoundComplete } from '@/domain/practice/round';

import { RoundSummary } from './RoundSummary';
import { StatusRow } from './StatusRow';
import type { Practice } from './usePractice';

function getWordDisplay(practice: Practice, wordIndex: number): WordDisplay {
  const { round, checksAnswers, revealAllWords, isTypedRecallOn } = practice;
  if (!round.hiddenIndexes.has(wordIndex)) return VISIBLE_WORD;

  const outcome = round.outcomes.get(wordIndex);
  if (outcome === 'missed' || (outcome === 'revealed' && checksAnswers)) {
    return { appearance: 'missed' };
  }
  if (outcome !== undefined) return { appearance: 'revealed' };
  if (revealAllWords) return VISIBLE_WORD;

  const showsFirstLetter = round.options.mode === 'firstLetter' && !isTypedRecallOn;
  return {
    appearance: showsFirstLetter ? 'firstLetter' : 'hidden',
    actionLabel: 'Reveal next word',
  };
}

interface PracticePassageProps {
  practice: Practice;
  onRecite: () => void;
}

export function PracticePassage({ practice, onRecite }: PracticePassageProps) {
  const { isTwoPane } = useLayout();
  const insets = useScreenInsets();
  const { round, previousRound } = practice;
  const { parsedText, wordRanges } = round.options;
  const previousSummary =
    previousRound && !isRoundComplete(round) ? (
      <Card style={styles.statusCard}>
        <RoundSummary round={previousRound} onRecite={onRecite} />
      </Card>
    ) : undefined;

  return (
    <>
      <PassageView
        // A new round or passage starts scrolled to the top.
        key={`${round.options.round}:${wordRanges[0]?.start ?? 0}`}
        parsedText={parsedText}
        wordRanges={wordRanges}
        showsContextLine
        getWordDisplay={(wordIndex) => getWordDisplay(practice, wordIndex)}
        onPressWord={practice.revealWord}
        outlinedWordIndex={practice.currentWordIndex}
        header={previousSummary}
      />
      {practice.hasFailedSave && (
        <Card style={[styles.statusCard, isTwoPane && { marginBottom: insets.bottom }]}>
          <StatusRow icon="warning" color="red" title="Not saved yet" message="Free up some space.">
            <Button label="Try again" variant="secondary" isCompact onPress={practice.retrySave} />
          </StatusRow>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusCard: { marginBottom: spacing.md, paddingVertical: spacing.md },
});
