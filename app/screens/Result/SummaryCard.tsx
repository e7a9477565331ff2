import { StyleSheet } from 'react-native';

import { HeartLogo } from '@/components/HeartLogo';
import { ScoreRing } from '@/components/ScoreRing';
import { formatNumber } from '@/components/formatCount';
import {
  Card,
  radius,
  Row,
  size,
  spacing,
  Stack,
  Text,
  useColors,
  useCountUp,
  useLayout,
} from '@/design-system';
import type { Recitation } from '@/domain/records/recitation';
import { isWordPerfect } from '@/domain/result/markWords';
import { formatDuration } from '@/domain/text/formatDuration';
import { useLimits } from '@/stores/StoresContext';

import { RunBadges, type RunSummaryProps } from './RunBadges';

interface SummaryCardProps extends RunSummaryProps {
  headline: string;
  isCountingUp: boolean;
}

export function SummaryCard({ headline, isCountingUp, ...props }: SummaryCardProps) {
  const { entry, recitation, marks, isNewRun } = props;
  const { hasLargeText } = useLayout();

  return (
    <Card gap="md">
      <Row gap="lg" style={hasLargeText && styles.stacked}>
        {isCountingUp ? (
          <CountingRing scorePct={recitation.scorePct} />
        ) : (
          <ScoreRing label="Score" size="large" valuePct={recitation.scorePct} />
        )}
        <Stack flex={hasLargeText ? undefined : 1} gap="xxs">
          <Row gap="sm">
            <Text role="heading" variant="cardTitle">
              {headline}
            </Text>
            {isWordPerfect(marks) && <HeartLogo size={size.iconLarge} />}
          </Row>
          <DurationLine recitation={recitation} slotSeconds={entry.text.slotSeconds} />
          <UsageLine isCounted={recitation.counted} isNewRun={isNewRun} />
        </Stack>
      </Row>
      <Row gap="sm" align="stretch" style={hasLargeText && styles.stacked}>
        <CountTile count={marks.droppedIndexes.size} label="dropped" />
        <CountTile count={marks.substitutedIndexes.size} label="swapped" />
        <CountTile count={marks.extraCount} label="extra" />
      </Row>
      <RunBadges {...props} />
    </Card>
  );
}

/** A component of its own, so that the count-up renders only the ring. */
function CountingRing({ scorePct }: { scorePct: number }) {
  const displayedPct = useCountUp(scorePct);
  return <ScoreRing label="Score" size="large" valuePct={scorePct} displayedPct={displayedPct} />;
}

function DurationLine({
  recitation,
  slotSeconds,
}: {
  recitation: Recitation;
  slotSeconds: number | null;
}) {
  const { durationSec, sectionRange } = recitation;
  // The slot applies to the whole text.
  const hasSlot = slotSeconds !== null && sectionRange === null;
  const duration = formatDuration(durationSec);
  return (
    <>
      <Text variant="small" color="secondary">
        {hasSlot ? `${duration} of a ${formatDuration(slotSeconds)} slot` : `Took ${duration}`}
      </Text>
      {hasSlot && durationSec > slotSeconds && (
        <Text variant="smallStrong" color="danger">
          {formatDuration(durationSec - slotSeconds)} over
        </Text>
      )}
    </>
  );
}

function UsageLine({ isCounted, isNewRun }: { isCounted: boolean; isNewRun: boolean }) {
  const { isPaid, remainingRecitationCount } = useLimits();
  const remainder = isNewRun && !isPaid ? `\u00A0·\u00A0${remainingRecitationCount}\u00A0left` : '';
  return (
    <Text variant="small" color="secondary">
      {isCounted ? `Used 1 free recitation${remainder}` : 'No free recitation used'}
    </Text>
  );
}

function CountTile({ count, label }: { count: number; label: string }) {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const Container = hasLargeText ? Row : Stack;
  return (
    <Container
      accessible
      aria-label={`${count} ${label}`}
      flex={hasLargeText ? undefined : 1}
      style={[styles.tile, { backgroundColor: colors.control }]}
    >
      <Text variant="bodyStrong">{formatNumber(count)}</Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  tile: {
    columnGap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
  },
});
