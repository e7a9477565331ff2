import { formatCountdown, getCountdown, isTalkDone } from './countdown';
import { addDays, toInstant } from './localDate';
import { getNextReviewDate, type ScheduledText } from './reviewQueue';
import type { LocalDate } from '../records/fields';
import type { TextRecord } from '../records/text';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const DAYS_BEFORE_TALK = [7, 3, 1];

export interface Reminder {
  /** `<textId>:<local date>` */
  id: string;
  textId: string;
  triggerAt: Date;
  title: string;
  body: string;
}

interface RemindedText extends ScheduledText {
  text: Pick<TextRecord, 'id' | 'title' | 'talkAt' | 'remindersOn'>;
}

interface ReminderOptions {
  reminderHour: number;
  now: Date;
}

function getTriggerAt(date: LocalDate, reminderHour: number): Date {
  return toInstant(date, `${String(reminderHour).padStart(2, '0')}:00`);
}

function listReminderDates(item: RemindedText, { reminderHour, now }: ReminderOptions) {
  const { talkAt } = item.text;
  const dates = talkAt ? DAYS_BEFORE_TALK.map((dayCount) => addDays(talkAt.date, -dayCount)) : [];
  const reviewDate = getNextReviewDate(item, now);
  if (reviewDate !== null) {
    // A review that is not done today is still due tomorrow.
    const hasHourPassed = getTriggerAt(reviewDate, reminderHour) <= now;
    dates.push(hasHourPassed ? addDays(reviewDate, 1) : reviewDate);
  }
  return [...new Set(dates)];
}

function createReminder({ text, schedule }: RemindedText, date: LocalDate, reminderHour: number) {
  const triggerAt = getTriggerAt(date, reminderHour);
  const prompt = schedule.dueAt <= date ? 'Time for a review.' : 'Got time for a run-through?';
  const body = text.talkAt
    ? `Your talk is ${formatCountdown(getCountdown(text.talkAt, triggerAt))}. ${prompt}`
    : `${prompt} A few minutes will keep it fresh.`;
  return { id: `${text.id}:${date}`, textId: text.id, triggerAt, title: text.title, body };
}

/** Returns every reminder that should be pending at `now`, soonest first. */
export function computeReminders(
  items: readonly RemindedText[],
  options: ReminderOptions,
): Reminder[] {
  return items
    .filter(({ text }) => text.remindersOn)
    .flatMap((item) =>
      listReminderDates(item, options)
        .map((date) => createReminder(item, date, options.reminderHour))
        .filter(
          ({ triggerAt }) => triggerAt > options.now && !isTalkDone(item.text.talkAt, triggerAt),
        ),
    )
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
