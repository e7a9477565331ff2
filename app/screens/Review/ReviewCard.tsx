import { StyleSheet } from 'react-native';

import { Button, Card, Stack, Text, TouchArea, useLayout } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { formatCountdown, getCountdown } from '@/domain/scheduling/countdown';
import { listWholeTextRecitations } from '@/domain/scheduling/wholeTextRuns';
import { useStartLimitedAction } from '@/hooks/useStartLimitedAction';
import { useRootNavigation } from '@/routes';

import { LearnFirstButton } from './LearnFirstButton';
import { estimateReviewMinutes } from './estimateReviewMinutes';

interface ReviewCardProps {
  entry: LibraryEntry;
  now: Date;
  /** When it is false, the review opens in Practice. */
  canRecite: boolean;
  isFirst: boolean;
}

export function ReviewCard({ entry, now, canRecite, isFirst }: ReviewCardProps) {
  const { isTwoPane, hasLargeText } = useLayout();
  const isHorizontal = isTwoPane && !hasLargeText;
  const navigation = useRootNavigation();
  const startLimitedAction = useStartLimitedAction();
  const { id: textId, title, talkAt } = entry.text;
  const countdown = formatCountdown(getCountdown(talkAt, now));
  const lastRun = listWholeTextRecitations(entry).at(-1);
  const scoreLabel = lastRun ? `Last score ${lastRun.scorePct}%` : 'No score yet';
  const actionLabel = canRecite ? 'Recite' : 'Practice';

  const startReview = () => {
    if (canRecite) startLimitedAction({ type: 'recite', params: { textId } });
    else navigation.navigate('Practice', { textId });
  };

  return (
    <TouchArea onPress={startReview}>
      <Card gap="md" style={isHorizontal && styles.horizontalCard}>
        <Stack gap="xxs" style={isHorizontal && styles.summary}>
          <Text variant="overline" color={talkAt ? 'accent' : 'secondary'}>
            {talkAt ? `Talk ${countdown}` : countdown}
          </Text>
          <Text role="heading" variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="secondary">
            {`${scoreLabel} · about ${estimateReviewMinutes(entry)} min`}
          </Text>
        </Stack>
        <Button
          label={actionLabel}
          aria-label={`${actionLabel} ${title}`}
          icon={canRecite ? 'mic' : 'eyeOff'}
          variant={isFirst ? 'primary' : 'secondary'}
          isCompact
          onPress={startReview}
        />
        <LearnFirstButton entry={entry} now={now} />
      </Card>
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  // In a narrow pane the button wraps below the summary.
  horizontalCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1, flexBasis: 200 },
});
