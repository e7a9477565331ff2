import { format } from 'date-fns/format';

import type { LocalDate } from '@/domain/records/fields';
import { countDaysBetween, toInstant, toLocalDate } from '@/domain/scheduling/localDate';

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns "Wed 20 Jan", with the year when it is not that of `now`. */
export function formatDay(date: LocalDate, now: Date): string {
  const instant = toInstant(date);
  return format(
    instant,
    instant.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'EEE d MMM yyyy',
  );
}

/** Returns "Yesterday", "Today" or "Tomorrow", and otherwise the result of `formatDay`. */
export function formatRelativeDay(date: LocalDate, now: Date): string {
  return RELATIVE_DAY_NAMES.get(countDaysBetween(toLocalDate(now), date)) ?? formatDay(date, now);
}
