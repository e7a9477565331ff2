import type { TalkAt } from '@/domain/records/text';
import { addDays, toLocalDate } from '@/domain/scheduling/localDate';

export const LONG_TITLE =
  'Opening keynote for the annual gathering of regional librarians, archivists and everyone else who keeps things safe';

export function getTalkAt(daysFromToday: number, time: string | null = null): TalkAt {
  return { date: addDays(toLocalDate(new Date()), daysFromToday), time };
}
