import { formatCount } from '@/components/formatCount';
import { BottomSheet, Row, SegmentedBar, Stack, Text } from '@/design-system';
import type { Readiness } from '@/domain/scheduling/computeReadiness';
import { formatDuration } from '@/domain/text/formatDuration';

interface ReadinessSheetProps {
  isOpen: boolean;
  readiness: Readiness | null;
  hasSlot: boolean;
  onClose: () => void;
}

export function ReadinessSheet({ isOpen, readiness, hasSlot, onClose }: ReadinessSheetProps) {
  return (
    <BottomSheet
      isOpen={isOpen}
      title={readiness ? `${readiness.readinessPct}% ready` : 'Readiness'}
      onClose={onClose}
    >
      <Text color="secondary">
        {readiness
          ? 'Three things make you ready. Each counts once there is something to measure.'
          : 'Recite the whole text once to see how ready you are. Three things count.'}
      </Text>
      <Stack gap="lg">
        <ReadinessPart
          title="Recent scores"
          part={readiness?.scores}
          detail={describeScores(readiness)}
        />
        <ReadinessPart
          title="Timing"
          part={readiness?.timing}
          detail={describeTiming(readiness, hasSlot)}
        />
        <ReadinessPart
          title="Reviews on time"
          part={readiness?.reviews}
          detail={describeReviews(readiness)}
        />
      </Stack>
    </BottomSheet>
  );
}

function describeScores(readiness: Readiness | null): string {
  if (!readiness) return 'Your latest recitations of the whole text.';
  const { runCount } = readiness.scores;
  return runCount === 1
    ? 'Your one recitation of the whole text.'
    : `The average of your last ${runCount} whole recitations.`;
}

function describeTiming(readiness: Readiness | null, hasSlot: boolean): string {
  if (!hasSlot) return 'Give this text a time slot to measure it.';
  if (!readiness?.timing) return 'Recite to the last line, or finish a Timer run.';
  const { durationSec, slotSeconds } = readiness.timing;
  return `Your last run took ${formatDuration(durationSec)} of your ${formatDuration(slotSeconds)} slot.`;
}

function describeReviews(readiness: Readiness | null): string {
  if (!readiness?.reviews) return 'Do each review on the day it is due.';
  const { onTimeCount, reviewCount } = readiness.reviews;
  return `${onTimeCount} of ${formatCount(reviewCount, 'review')} done on the day.`;
}

interface ReadinessPartProps {
  title: string;
  part: { valuePct: number; weightPct: number } | null | undefined;
  detail: string;
}

function ReadinessPart({ title, part, detail }: ReadinessPartProps) {
  const weightLabel = part ? `Counts for ${part.weightPct}%` : 'Not counted yet';
  const name = part ? `${title} ${part.valuePct}%` : title;
  return (
    <Stack accessible aria-label={`${name}. ${weightLabel}. ${detail}`} gap="sm">
      <Row gap="md">
        <Row flex={1} gap="sm" align="baseline" wraps>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {weightLabel}
          </Text>
        </Row>
        <Text variant="section" isTabular>
          {part ? `${part.valuePct}%` : '—'}
        </Text>
      </Row>
      <SegmentedBar
        segments={[{ weight: 1, fill: 'primary', progress: (part?.valuePct ?? 0) / 100 }]}
      />
      <Text variant="small" color="secondary">
        {detail}
      </Text>
    </Stack>
  );
}
