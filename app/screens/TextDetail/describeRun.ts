import { formatClockTime } from '@/components/formatClockTime';
import { formatRelativeDay } from '@/components/formatDay';
import { formatSectionRange } from '@/components/sectionSelection';
import type { Recitation } from '@/domain/records/recitation';
import type { TextRecord } from '@/domain/records/text';
import { toLocalDate } from '@/domain/scheduling/localDate';
import { formatDuration } from '@/domain/text/formatDuration';

/** Returns the labels of a run in the history of `text`. */
export function describeRun(run: Recitation, text: TextRecord, now: Date) {
  const day = formatRelativeDay(toLocalDate(run.startedAt), now);
  const startLabel = `${day}, ${formatClockTime(new Date(run.startedAt))}`;
  const details = [formatSectionRange(run.sectionRange), formatDuration(run.durationSec)];
  if (run.isAdjusted) details.push('Adjusted');
  if (run.revisionId !== text.revisionId) details.push('Earlier version');
  return {
    startLabel,
    detailLabel: details.join(' · '),
    accessibleName: [`Score ${run.scorePct}%`, ...details, startLabel].join(', '),
  };
}
