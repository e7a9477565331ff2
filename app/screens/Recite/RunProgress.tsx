import { formatCount } from '@/components/formatCount';
import { type BarSegment, Card, Row, SegmentedBar, Stack, Text } from '@/design-system';
import type { RunSetup } from '@/domain/recite/RunSetup';
import { getRangeProgress, listRunSections } from '@/domain/recite/runProgress';
import { getRangeLength } from '@/domain/text/ranges';
import type { IndexRange } from '@/domain/text/types';

import { usePosition } from './RunContext';

function createSegment(wordRange: IndexRange, nextWordIndex: number): BarSegment {
  const progress = getRangeProgress(wordRange, nextWordIndex);
  return { weight: getRangeLength(wordRange), fill: 'primary', progress };
}

/** One segment for each section of the run. */
export function RunProgressBar({ setup }: { setup: RunSetup }) {
  const { nextWordIndex } = usePosition(setup);
  const progressPct = Math.round(100 * getRangeProgress(setup.wordRange, nextWordIndex));
  const segments = listRunSections(setup).map(({ wordRange }) =>
    createSegment(wordRange, nextWordIndex),
  );
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
    >
      <SegmentedBar segments={segments} />
    </Stack>
  );
}

/** The current section by number only, because a section's title is often its first words. */
export function CurrentSectionCard({ setup }: { setup: RunSetup }) {
  const { nextWordIndex } = usePosition(setup);
  const section = listRunSections(setup).findLast(
    ({ wordRange }) => wordRange.start <= nextWordIndex,
  );
  if (!section) return null;

  return (
    <Card gap="md">
      <Row justify="space-between" gap="sm" wraps>
        <Text variant="bodyStrong">
          Section {section.sectionNumber} of {setup.parsedText.sections.length}
        </Text>
        <Text variant="small" color="secondary" isTabular>
          {formatCount(section.wordRange.end - nextWordIndex, 'word')} to go
        </Text>
      </Row>
      <SegmentedBar segments={[createSegment(section.wordRange, nextWordIndex)]} />
    </Card>
  );
}
