import { formatCount } from '@/components/formatCount';
import { formatRelativeDay } from '@/components/formatDay';
import { formatSectionRange } from '@/components/sectionSelection';
import { Badge, Row } from '@/design-system';
import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { Recitation } from '@/domain/records/recitation';
import type { WordMarks } from '@/domain/result/markWords';
import { toLocalDate } from '@/domain/scheduling/localDate';
import { useNow } from '@/hooks/useNow';

export interface RunSummaryProps {
  entry: LibraryEntry;
  recitation: Recitation;
  marks: WordMarks;
  isNewRun: boolean;
}

export function RunBadges({ entry, recitation, marks, isNewRun }: RunSummaryProps) {
  const { sectionRange, startedAt, isAdjusted, revisionId } = recitation;
  const dayLabel = formatRelativeDay(toLocalDate(startedAt), useNow());
  const hintedCount = marks.hintedIndexes.size;
  const badges = (
    [
      { isShown: !isNewRun, icon: 'calendar', label: dayLabel },
      { isShown: sectionRange !== null, icon: 'book', label: formatSectionRange(sectionRange) },
      {
        isShown: hintedCount > 0,
        icon: 'hint',
        label: `${formatCount(hintedCount, 'word')} hinted`,
      },
      { isShown: isAdjusted, icon: 'checkmarkCircle', label: 'Adjusted' },
      { isShown: revisionId !== entry.text.revisionId, icon: 'edit', label: 'Text edited since' },
    ] as const
  ).filter(({ isShown }) => isShown);

  if (badges.length === 0) return null;
  return (
    <Row gap="sm" wraps>
      {badges.map(({ icon, label }) => (
        <Badge key={icon} icon={icon} label={label} />
      ))}
    </Row>
  );
}
