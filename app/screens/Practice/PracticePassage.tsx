import { StyleSheet, View } from 'react-native';

import { PassageView } from '@/components/PassageView/PassageView';
import { VISIBLE_WORD, type WordDisplay } from '@/components/PassageView/WordDisplay';
import { Button, Card, InlineNote, spacing, useLayout, useScreenInsets } from '@/design-system';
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
  const { round } = practice;
  const { parsedText, wordRanges } = round.options;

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
        header={<PassageHeader practice={practice} onRecite={onRecite} />}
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

/** The previous round's summary, or the instruction of a mode that has none in the panel. */
function PassageHeader({ practice, onRecite }: PracticePassageProps) {
  const { round, previousRound, isTypedRecallOn } = practice;
  if (previousRound && !isRoundComplete(round)) {
    return (
      <Card style={styles.statusCard}>
        <RoundSummary round={previousRound} onRecite={onRecite} />
      </Card>
    );
  }

  const { mode, round: roundNumber } = round.options;
  const needsInstruction = (mode === 'randomWords' || mode === 'progressive') && !isTypedRecallOn;
  if (!needsInstruction || roundNumber > 1) return null;
  return (
    <View style={styles.instruction}>
      <InlineNote tone="info" message="Say it aloud. Stuck? Tap a gap." />
    </View>
  );
}

const styles = StyleSheet.create({
  instruction: { marginBottom: spacing.sm },
  statusCard: { marginBottom: spacing.md, paddingVertical: spacing.md },
});
