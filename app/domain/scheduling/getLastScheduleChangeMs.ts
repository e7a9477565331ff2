import { toInstant, toLocalDate } from './localDate';
import type { TalkAt } from '../records/text';

/**
 * Returns the latest instant up to `now`, in epoch milliseconds, at which a day started or one of
 * `talks` began. Countdowns, reviews and study plans are the same at that instant as at `now`.
 */
export function getLastScheduleChangeMs(talks: readonly (TalkAt | null)[], now: Date): number {
  const today = toLocalDate(now);
  const passedTalkTimesMs = talks
    .flatMap((talkAt) => (talkAt?.date === today && talkAt.time !== null ? [talkAt.time] : []))
    .map((time) => toInstant(today, time).getTime())
    .filter((timeMs) => timeMs <= now.getTime());
  return Math.max(toInstant(today).getTime(), ...passedTalkTimesMs);
}
