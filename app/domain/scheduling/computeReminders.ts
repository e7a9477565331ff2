import { compareTalkDates, formatCountdown, getCountdown, isTalkDone } from './countdown';
import { addDays, toInstant, toLocalDate } from './localDate';
import { getNextReviewDate, type ScheduledText } from './reviewQueue';
import type { LocalDate } from '../records/fields';
import type { TextRecord } from '../records/text';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
const DAYS_BEFORE_TALK = [7, 3, 1];
/** A review stays due until it is done, so its reminder repeats this many days later. */
const DAYS_AFTER_REVIEW = [1, 2, 3, 4, 5, 6, 7];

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

function listRepeatDates(item: RemindedText, now: Date): LocalDate[] {
  const reviewDate = getNextReviewDate(item, now);
  return reviewDate ? DAYS_AFTER_REVIEW.map((dayCount) => addDays(reviewDate, dayCount)) : [];
}

function createReminder({ text, schedule }: RemindedText, date: LocalDate, reminderHour: number) {
  const triggerAt = getTriggerAt(date, reminderHour);
  const prompt = schedule.dueAt <= date ? 'Time for a review.' : 'Got time for a run-through?';
  const body = text.talkAt
    ? `Your talk is ${formatCountdown(getCountdown(text.talkAt, triggerAt))}. ${prompt}`
    : `${prompt} A few minutes will keep it fresh.`;
  return { id: `${text.id}:${date}`, textId: text.id, triggerAt, title: text.title, body };
}

/** Leaves out the dates whose reminder would be in the past or after the talk. */
function createReminders(
  item: RemindedText,
  dates: LocalDate[],
  { reminderHour, now }: ReminderOptions,
): Reminder[] {
  return dates
    .map((date) => createReminder(item, date, reminderHour))
    .filter(({ triggerAt }) => triggerAt > now && !isTalkDone(item.text.talkAt, triggerAt));
}

/**
 * Returns every reminder that should be pending at `now`, soonest first. A day without any other
 * reminder gets one repeat, for the overdue text with the nearest talk.
 */
export function computeReminders(
  items: readonly RemindedText[],
  options: ReminderOptions,
): Reminder[] {
  const remindedItems = items
    .filter(({ text }) => text.remindersOn)
    .sort((first, second) => compareTalkDates(first.text.talkAt, second.text.talkAt));
  const reminders = remindedItems.flatMap((item) =>
    createReminders(item, listReminderDates(item, options), options),
  );

  const remindedDates = new Set(reminders.map(({ triggerAt }) => toLocalDate(triggerAt)));
  for (const item of remindedItems) {
    const dates = listRepeatDates(item, options.now).filter((date) => !remindedDates.has(date));
    for (const reminder of createReminders(item, dates, options)) {
      reminders.push(reminder);
      remindedDates.add(toLocalDate(reminder.triggerAt));
    }
  }

  return reminders
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
