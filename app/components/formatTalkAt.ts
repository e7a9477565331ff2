import type { TalkAt } from '@/domain/records/text';
import { toInstant } from '@/domain/scheduling/localDate';

import { formatClockTime } from './formatClockTime';
import { formatDay } from './formatDay';

/** Formats a talk date as "Wed 20 Jan" or "Wed 20 Jan, 2:30 PM". */
export function formatTalkAt({ date, time }: TalkAt, now: Date): string {
  const day = formatDay(date, now);
  return time === null ? day : `${day}, ${formatClockTime(toInstant(date, time))}`;
}
