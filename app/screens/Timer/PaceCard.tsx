import { Card, SegmentedBar, Text, useLayout } from '@/design-system';

import { findDuePartIndex, type PacedPart } from './pacing';

interface PaceCardProps {
  parts: readonly PacedPart[];
  elapsedSeconds: number;
}

/** Shows the part of the text that the speaker should have reached. */
export function PaceCard({ parts, elapsedSeconds }: PaceCardProps) {
  const { isNarrow, hasLargeText } = useLayout();
  const partIndex = findDuePartIndex(parts, elapsedSeconds);
  const part = parts[partIndex];
  if (!part) return null;

  const segments = parts.map(({ startSeconds, endSeconds }) => {
    const durationSeconds = Math.max(1, endSeconds - startSeconds);
    const progress = Math.min(1, Math.max(0, (elapsedSeconds - startSeconds) / durationSeconds));
    return { weight: durationSeconds, fill: 'primary' as const, progress };
  });
  return (
    <Card accessible gap={isNarrow ? 'xs' : 'sm'}>
      <Text variant="overline" color="secondary">
        {elapsedSeconds < part.endSeconds ? 'To finish on time, be at' : 'Time to wrap up'}
      </Text>
      <Text variant={isNarrow || hasLargeText ? 'section' : 'cardTitle'} numberOfLines={1}>
        {partIndex + 1} · {part.title}
      </Text>
      <SegmentedBar segments={segments} />
    </Card>
  );
}
