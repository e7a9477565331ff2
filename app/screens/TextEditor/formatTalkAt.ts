import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { formatClockTime } from '@/components/formatClockTime';
import type { TalkAt } from '@/domain/records/text';
import { toInstant } from '@/domain/scheduling/localDate';

/** Formats a talk date as "18 Jan" or "18 Jan, 10:00", with the year unless it is this one. */
export function formatTalkAt({ date, time }: TalkAt): string {
  const instant = toInstant(date, time ?? undefined);
  const day = format(instant, isThisYear(instant) ? 'd MMM' : 'd MMM yyyy');
  return time === null ? day : `${day}, ${formatClockTime(instant)}`;
}
