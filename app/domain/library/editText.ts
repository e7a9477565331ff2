import type { LibraryEntry } from './LibraryEntry';
import { isSameRecord } from './isSameRecord';
import type { ReviewSchedule } from '../records/schedule';
import type { TalkAt, TextRecord } from '../records/text';
import { applyTalkDateChange } from '../scheduling/applyTalkDateChange';

/** The fields of a text that the user enters. */
export type TextInput = Pick<
  TextRecord,
  'title' | 'body' | 'locale' | 'talkAt' | 'slotSeconds' | 'remindersOn'
>;

/** `updatedAt` increases even if the clock went back, so an older backup never wins a merge. */
export function markUpdated(text: TextRecord, now: Date): TextRecord {
  const updatedAtMs = Math.max(now.getTime(), Date.parse(text.updatedAt) + 1);
  return { ...text, updatedAt: new Date(updatedAtMs).toISOString() };
}

/** Returns the schedule that `entry` has once its talk date is `talkAt`. */
export function rescheduleForTalk(
  { text, schedule }: LibraryEntry,
  talkAt: TalkAt | null,
  now: Date,
): ReviewSchedule {
  if (isSameRecord(text.talkAt, talkAt)) return schedule;
  return applyTalkDateChange(schedule, { previousTalkAt: text.talkAt, talkAt, now });
}
