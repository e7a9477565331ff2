import { addDays, compareIsoValues, countDaysBetween, toInstant, toLocalDate } from './localDate';
import type { TalkAt } from '../records/text';

export type Countdown =
  { kind: 'none' } | { kind: 'done' } | { kind: 'today' | 'tomorrow' | 'inDays'; dayCount: number };

/** A talk is done from its time, or from the end of its day when it has no time. */
export function isTalkDone(talkAt: TalkAt | null, now: Date): boolean {
  if (!talkAt) return false;
  const { date, time } = talkAt;
  return now >= (time === null ? toInstant(addDays(date, 1)) : toInstant(date, time));
}

export function getCountdown(talkAt: TalkAt | null, now: Date): Countdown {
  if (!talkAt) return { kind: 'none' };
  if (isTalkDone(talkAt, now)) return { kind: 'done' };
  const dayCount = countDaysBetween(toLocalDate(now), talkAt.date);
  if (dayCount === 0) return { kind: 'today', dayCount };
  return { kind: dayCount === 1 ? 'tomorrow' : 'inDays', dayCount };
}

export function formatCountdown(countdown: Countdown): string {
  switch (countdown.kind) {
    case 'none':
      return 'No date';
    case 'done':
      return 'Done';
    case 'today':
      return 'today';
    case 'tomorrow':
      return 'tomorrow';
    case 'inDays':
      return `in ${countdown.dayCount} days`;
  }
}

/** Orders talks earliest first. A talk without a time is last in its day, and null is last. */
export function compareTalkDates(first: TalkAt | null, second: TalkAt | null): number {
  if (!first || !second) return Number(!first) - Number(!second);
  return (
    compareIsoValues(first.date, second.date) ||
    compareIsoValues(first.time ?? '24:00', second.time ?? '24:00')
  );
}
