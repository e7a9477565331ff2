import { StyleSheet } from 'react-native';

import { ScoreRing } from '@/components/ScoreRing';
import { formatRelativeDay } from '@/components/formatDay';
import { Card, Icon, Row, size, spacing, Stack, Text, Touchable } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import { getNextReviewDate } from '@/domain/scheduling/reviewQueue';

import { ScoreChart } from './ScoreChart';
import { useSummaryPane } from './useSummaryPane';

interface ProgressCardProps {
  entry: LibraryEntry;
  readinessPct: number | null;
  now: Date;
  onOpenReadiness: () => void;
  onOpenHistory: () => void;
  onOpenRun: (recitationId: string) => void;
}

/** The readiness ring, the latest scores and the next review. */
export function ProgressCard({
  entry,
  readinessPct,
  now,
  onOpenReadiness,
  onOpenHistory,
  onOpenRun,
}: ProgressCardProps) {
  const { isNarrow } = useSummaryPane();
  const hasRuns = entry.recitations.length > 0;
  const reviewDate = getNextReviewDate(entry, now);
  const reviewLabel = reviewDate === null ? 'None' : formatRelativeDay(reviewDate, now);

  const ring = (
    <Touchable
      aria-label={
        readinessPct === null ? 'Readiness not measured yet' : `Readiness ${readinessPct}%`
      }
      accessibilityHint="Explains how readiness is worked out"
      onPress={onOpenReadiness}
    >
      <Stack aria-hidden>
        <ScoreRing valuePct={readinessPct} label="Readiness" size="large" caption="ready" />
      </Stack>
    </Touchable>
  );
  const chart = <ScoreChart entry={entry} now={now} onOpenRun={onOpenRun} />;
  const historyLink = hasRuns && (
    <Touchable aria-label="History" onPress={onOpenHistory} style={styles.linkRow}>
      <Text variant="label" color="accent">
        History
      </Text>
      <Icon name="chevronRight" size={size.iconSmall} color="accent" />
    </Touchable>
  );

  if (isNarrow) {
    return (
      <Card gap="md">
        <Row gap="lg">
          {ring}
          <Stack flex={1} align="flex-start">
            <Text variant="small" color="secondary">
              {'Next review:\n'}
              <Text variant="bodyStrong">{reviewLabel}</Text>
            </Text>
            {historyLink}
          </Stack>
        </Row>
        {hasRuns && chart}
      </Card>
    );
  }

  return (
    <Card style={styles.sideBySideCard}>
      <Row gap="md">
        <Stack style={styles.ringColumn}>{ring}</Stack>
        <Stack flex={1}>
          {chart}
          <Row gap="xs" justify="space-between" style={styles.linkRow}>
            <Text variant="caption" color="secondary">
              Next review: <Text variant="label">{reviewLabel}</Text>
            </Text>
            {historyLink}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last row is as high as a touch target, which replaces the bottom padding.
  sideBySideCard: { paddingBottom: 0, paddingLeft: spacing.lg - spacing.xxs },
  ringColumn: { paddingBottom: spacing.lg },
  linkRow: { flexDirection: 'row', alignItems: 'center', minHeight: size.touchTarget },
});
