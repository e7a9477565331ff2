import type { LibraryEntry } from '@/domain/library/LibraryEntry';
import type { LocalDate } from '@/domain/records/fields';
import type { TextRecord } from '@/domain/records/text';
import { isTalkDone } from '@/domain/scheduling/countdown';
import { compareIsoValues, toLocalDate } from '@/domain/scheduling/localDate';
import { getNextReviewDate } from '@/domain/scheduling/reviewQueue';

interface UpcomingEvent {
  kind: 'review' | 'talk';
  date: LocalDate;
  text: TextRecord;
}

/** Lists the talks still to come and the reviews after today, soonest first. */
export function listUpcomingEvents(entries: readonly LibraryEntry[], now: Date): UpcomingEvent[] {
  const events: UpcomingEvent[] = [];
  for (const entry of entries) {
    const { text } = entry;
    const reviewDate = getNextReviewDate(entry, now);
    if (reviewDate !== null && reviewDate > toLocalDate(now)) {
      events.push({ kind: 'review', date: reviewDate, text });
    }
    if (text.talkAt && !isTalkDone(text.talkAt, now)) {
      events.push({ kind: 'talk', date: text.talkAt.date, text });
    }
  }
  return events.sort((first, second) => compareIsoValues(first.date, second.date));
}
